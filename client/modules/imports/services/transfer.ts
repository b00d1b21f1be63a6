import { API_HEADER } from '@schooldesk/contract/api';
import { IMPORT_LIMITS, PROGRESS_TYPE, TOO_LARGE, type ImportSubject } from '@schooldesk/contract/imports/rules';
import type { ImportEvent, ImportProgress, ImportReport } from '@schooldesk/contract/imports/schemas';
import type { PersonKind } from '@schooldesk/contract/lookup/rules';
import { getDocumentAsync } from 'expo-document-picker';
import { ApiError, authorized, OfflineError, serverUrl } from '@/common/api/client';
import { headersOf, readAnswer, urlOf } from '@/common/api/http';
import { saveFile } from '@/common/device/saveFile';
import { t } from '@/i18n/en/imports';
import { formPartOf } from './formPart';

export type ChosenFile = { name: string; part: Blob };
export type ImportInput = { file: ChosenFile; roles?: ChosenFile; kind?: PersonKind };

const tooLarge = () => new ApiError({ status: 413, code: 'too_large', detail: TOO_LARGE });

function unreachable(cause: unknown): never {
  throw new OfflineError({ cause });
}

/** Gives nothing when the user cancels. */
export async function chooseFile(): Promise<ChosenFile | undefined> {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked) return undefined;
  if ((picked.size ?? 0) > IMPORT_LIMITS.bytes) throw tooLarge();
  return { name: picked.name, part: await formPartOf(picked) };
}

/** A request whose answer is not one JSON document. It throws as `api` does. */
function request(
  url: string,
  { headers, ...init }: RequestInit & { headers?: Record<string, string> } = {},
): Promise<Response> {
  return authorized(async (accessToken) => {
    const response = await fetch(url, { ...init, headers: { ...headersOf({ accessToken }), ...headers } }).catch(
      unreachable,
    );
    const marked = response.headers.has(API_HEADER);
    if (response.status === 413 && !marked)
      throw new ApiError({ status: 413, code: 'too_large', detail: t('proxyLimit') });
    if (!marked || !response.ok) readAnswer({ status: response.status, marked, text: await response.text() });
    return response;
  });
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
  { file, roles, kind, dryRun }: ImportInput & { dryRun: boolean },
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportReport> {
  const body = new FormData();
  body.append('file', file.part, file.name);
  if (roles) body.append('roles', roles.part, roles.name);
  const url = urlOf(serverUrl(), `POST /imports/${subject}`, { query: { dryRun, kind } });
  return readEvents(await request(url, { method: 'POST', body, headers: { accept: PROGRESS_TYPE } }), onProgress);
}

export async function saveExport(subject: ImportSubject): Promise<void> {
  const response = await request(urlOf(serverUrl(), `GET /exports/${subject}`));
  const content = new Uint8Array(await response.arrayBuffer().catch(unreachable));
  await saveFile({ name: `${subject}.csv`, mimeType: 'text/csv', content });
}
