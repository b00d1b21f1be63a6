import { open } from 'node:fs/promises';
import type { Attachment } from '@schooldesk/contract/attachments/schemas';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { Problem } from '../../platform/problem';

function explainMissing(error: NodeJS.ErrnoException): never {
  if (error.code !== 'ENOENT') throw error;
  throw new Problem(404, 'file_missing', "This file is missing from the server's disk. Tell an admin.");
}

/** Always a sandboxed download, so that nothing uploaded can run as a page on our origin. */
export async function sendDownload(
  reply: FastifyReply,
  file: string,
  { fileName, mimeType }: Pick<Attachment, 'fileName' | 'mimeType'>,
): Promise<FastifyReply> {
  const handle = await open(file).catch(explainMissing);
  const { size } = await handle.stat();
  return reply
    .headers({
      'content-type': mimeType,
      'content-length': size,
      'content-disposition': contentDisposition(fileName, { fallback: fileName.replace(/[^\x20-\x7e]/gu, '_') }),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    })
    .send(handle.createReadStream());
}
