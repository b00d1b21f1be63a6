import { createHash } from 'node:crypto';
import type { MultipartFile } from '@fastify/multipart';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES, safeFileName } from '@schooldesk/contract/attachments/rules';
import { type UploadFields, uploadFieldsInput } from '@schooldesk/contract/attachments/schemas';
import type { FastifyRequest } from 'fastify';
import { flawInInput } from '../../platform/http/inputGuard';
import type { UserCall } from '../../platform/http/routes';
import { Problem } from '../../platform/problem';
import { contentPath, writePart } from './disk';
import { finishContent, type StoredContent } from './store';

export interface Upload {
  fields: UploadFields;
  content: StoredContent;
  /** A hash of the bytes as sent. It tells a retry apart from a different file under the same idempotency key. */
  digest: string;
}

const LIMITS = { fileSize: MAX_FILE_BYTES, fieldSize: 4096, parts: 20 };

async function saveFilePart({ file, filename }: MultipartFile, target: string) {
  const hash = createHash('sha256');
  async function* hashed() {
    for await (const chunk of file as AsyncIterable<Buffer>) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await writePart(target, hashed());
  // The parser ends an oversize file at the limit as though it were whole.
  if (file.truncated) throw new Problem(413, 'too_large', `A file can be at most ${MAX_FILE_MEGABYTES} MB.`);
  return { name: filename as string | undefined, digest: hash.digest('hex') };
}

async function readParts(request: FastifyRequest, target: string) {
  const values: Record<string, unknown> = {};
  let file: Awaited<ReturnType<typeof saveFilePart>> | undefined;
  for await (const part of request.parts({ limits: LIMITS })) {
    if (part.type === 'field') values[part.fieldname] = part.value === '' ? undefined : part.value;
    else if (file || part.fieldname !== 'file') throw Problem.invalid('file', 'Send one file, in the part "file".');
    else file = await saveFilePart(part, target);
  }
  if (!file) throw Problem.invalid('file', 'Choose a file.');
  return { values, file };
}

/** A failing disk is the server's fault. Whatever else the parser throws is the sender's. */
function blameSender(error: unknown): never {
  const isDiskError = error instanceof Error && 'syscall' in error;
  if (error instanceof Problem || isDiskError) throw error;
  throw Problem.invalid('file', 'Send a complete multipart/form-data upload.');
}

function parseFields(values: Record<string, unknown>): UploadFields {
  const flaw = flawInInput(values);
  if (flaw) throw flaw;
  const { data, error } = uploadFieldsInput.safeParse(values);
  if (data) return data;
  const errors = Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message]));
  const detail = Object.entries(errors).map(([field, message]) => `${field}: ${message}`);
  throw new Problem(400, 'invalid', detail.join(' '), errors);
}

/** Streams the request's file to disk under `storageKey`. */
export async function receiveUpload(
  { platform, request, actor }: UserCall<'POST /attachments'>,
  storageKey: string,
): Promise<Upload> {
  const { values, file } = await readParts(request, contentPath(platform.filesDir, storageKey)).catch(blameSender);
  const fields = parseFields(values);
  const fileName = safeFileName(fields.fileName ?? file.name ?? '');
  const content = await finishContent(platform, { storageKey, fileName, uploadedBy: actor.id });
  return { fields, content, digest: file.digest };
}
