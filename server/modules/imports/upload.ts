import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { IMPORT_LIMITS, largerThan } from '@schooldesk/contract/imports/rules';
import { importChoicesInput } from '@schooldesk/contract/imports/schemas';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Problem } from '../../platform/problem';

const PARTS = { files: 2, fields: 1 };
const MULTIPART_OVERHEAD = 1_100_000;
const STALLED_AFTER_MS = 60_000;

const tooLarge = (bytes: number) => new Problem(413, 'too_large', largerThan(bytes));
const malformed = () => Problem.invalid('file', 'Send the file as the multipart part "file". Options go in the query.');

function choicesIn(json: unknown) {
  try {
    return importChoicesInput.parse(typeof json === 'string' ? JSON.parse(json) : json);
  } catch {
    throw Problem.invalid('choices', 'Send the choices as JSON with any of: columns, values, skipWrong, markLeft.');
  }
}

async function readParts(request: FastifyRequest, file: Writable, secondBytes: number) {
  const second: { roles?: Buffer; messages?: Buffer } = {};
  let mostBytes = secondBytes;
  let choices: unknown;
  try {
    for await (const part of request.parts({ limits: { ...PARTS, fileSize: secondBytes } })) {
      if (part.type === 'field') {
        if (part.fieldname !== 'choices') throw malformed();
        choices = part.value;
        continue;
      }
      mostBytes = part.fieldname === 'file' ? IMPORT_LIMITS.bytes : secondBytes;
      if (part.fieldname === 'file') await pipeline(part.file, file);
      else if (part.fieldname === 'roles' || part.fieldname === 'messages')
        second[part.fieldname] = await part.toBuffer();
      else part.file.resume();
      // The parser ends an oversize file at the limit as though it were whole.
      if (part.file.truncated || part.file.bytesRead > mostBytes)
        throw new request.server.multipartErrors.RequestFileTooLargeError();
    }
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError ? tooLarge(mostBytes) : malformed();
  }
  if (!file.writableEnded) throw malformed();
  return { ...second, choices: choices === undefined ? undefined : choicesIn(choices) };
}

/** The files never touch the disk, since they may hold passwords. Other imports wait, so a stalled upload is cut off. */
export async function receiveFiles(request: FastifyRequest, reply: FastifyReply, file: Writable, secondBytes: number) {
  if (Number(request.headers['content-length']) > IMPORT_LIMITS.bytes + secondBytes + MULTIPART_OVERHEAD)
    throw tooLarge(secondBytes);
  // The parser would wait for ever on a caller who has left already.
  if (request.raw.destroyed) throw malformed();
  reply.raw.setTimeout(STALLED_AFTER_MS, () => {
    if (!request.raw.complete) reply.raw.destroy();
  });
  return readParts(request, file, secondBytes);
}
