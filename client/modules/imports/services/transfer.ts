import { IMPORT_LIMITS, type ImportSubject, PROGRESS_TYPE, largerThan } from '@schooldesk/contract/imports/rules';
import type { ImportChoices, ImportEvent, ImportProgress, ImportReport } from '@schooldesk/contract/imports/schemas';
import type { PersonKind } from '@schooldesk/contract/people/rules';
import { getDocumentAsync } from 'expo-document-picker';
import { ApiError, OfflineError, serverUrl } from '@/common/api/client';
import { downloadCsv, fetchRaw, unreachable } from '@/common/api/download';
import { urlOf } from '@/common/api/http';
import { saveFile } from '@/common/device/saveFile';
import { formPartOf } from './formPart';

export type ChosenFile = { name: string; part: Blob };
export type ImportInput = {
  file: ChosenFile;
  roles?: ChosenFile;
  messages?: ChosenFile;
  kind?: PersonKind;
  choices?: ImportChoices;
};

const tooLarge = (bytes: number) => new ApiError({ status: 413, code: 'too_large', detail: largerThan(bytes) });

/** Gives nothing when the user cancels. */
export async function chooseFile(mostBytes = IMPORT_LIMITS.bytes): Promise<ChosenFile | undefined> {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked) return undefined;
  if ((picked.size ?? 0) > mostBytes) throw tooLarge(mostBytes);
  return { name: picked.name, part: await formPartOf(picked) };
}

async function readEvents({ body }: Response, onProgress: (progress: ImportProgress) => void): Promise<ImportReport> {
  const reader = body?.getReader();
  const decoder = new TextDecoder();
  let unfinished = '';
  for (;;) {
    const chunk = await reader?.read().catch(unreachable);
    if (!chunk || chunk.done) throw new OfflineError();
    const lines = (unfinished + decoder.decode(chunk.value, { stream: true })).split('\n');
    unfinished = lines.pop() ?? '';
    for (const event of lines.map((line) => JSON.parse(line) as ImportEvent)) {
      if ('report' in event) return event.report;
      if ('problem' in event) throw new ApiError(event.problem);
      onProgress(event.progress);
    }
  }
}

export async function sendImport(
  subject: ImportSubject,
  { file, roles, messages, kind, choices = {}, dryRun }: ImportInput & { dryRun: boolean },
  onProgress: (progress: ImportProgress) => void,
  signal?: AbortSignal,
): Promise<ImportReport> {
  const body = new FormData();
  body.append('choices', JSON.stringify(choices));
  body.append('file', file.part, file.name);
  if (roles) body.append('roles', roles.part, roles.name);
  if (messages) body.append('messages', messages.part, messages.name);
  const url = urlOf(serverUrl(), `POST /imports/${subject}`, { query: { dryRun, kind } });
  return readEvents(
    await fetchRaw(url, { method: 'POST', body, signal, headers: { accept: PROGRESS_TYPE } }),
    onProgress,
  );
}

export const saveRest = (content: string, name = 'not-imported.csv') =>
  saveFile({ name, mimeType: 'text/csv', content });

export const saveExport = (subject: Exclude<ImportSubject, 'tickets'>) =>
  downloadCsv(`GET /exports/${subject}`, subject);
