import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import type { AttachmentStream, HeaderLines, MessageText } from 'mailparser';

export interface MailFile {
  index: number;
  name: string;
  type: string;
  /** What the HTML calls a picture that it shows. */
  cid?: string;
  size: number;
  digest: string;
}

export interface ParsedMail {
  /** Every header of that name, top first, unfolded and not decoded. */
  headers(name: string): string[];
  from: { address: string; name: string }[];
  subject: string;
  messageId?: string;
  /** The mails that it answers, the latest first. */
  answers: string[];
  text: string;
  html: string;
  files: MailFile[];
}

export type Chunks = AsyncIterable<Buffer> | Iterable<Buffer>;

/** Gets each file's bytes with its index, and must read them to the end or not at all. */
export type FileSink = (index: number, bytes: Chunks) => Promise<void> | undefined;

const EMBEDDED_PICTURE = /\bsrc="data:(image\/[\w.+-]+);base64,([^"]*)"/gi;

/** No database stores a NUL or half of a surrogate pair. */
export const storable = (text: string) => text.replaceAll('\0', '').toWellFormed();

const valuesOf = (lines: HeaderLines, name: string) =>
  lines
    .filter(({ key }) => key === name)
    .map(({ line }) => storable(line.slice(line.indexOf(':') + 1).replace(/\s+/g, ' ')).trim());

const idsIn = (values: string[]) => values.join().match(/<[^<>\s]{1,500}>/g) ?? [];

export const isAttachedMail = ({ type }: Pick<MailFile, 'type'>) => type === 'message/rfc822';

/** Some clients leave a pasted picture or a forwarded mail without a name. */
const nameByType = (type: string) =>
  isAttachedMail({ type }) ? 'forwarded.eml' : type.startsWith('image/') ? `picture.${type.slice(6)}` : 'file';

/** Files pass through in pieces, so a large mail is never in memory whole. */
export async function parseMail(source: Chunks, sink?: FileSink): Promise<ParsedMail> {
  const { MailParser } = await import('mailparser');
  const parser = new MailParser({ skipHtmlToText: true, skipTextLinks: true });
  const files: MailFile[] = [];
  let body: MessageText = { type: 'text' };

  async function addFile(bytes: Chunks, { name, type, cid }: { name?: string; type: string; cid?: string }) {
    const hash = createHash('sha256');
    let size = 0;
    async function* measured() {
      for await (const chunk of bytes) {
        hash.update(chunk);
        size += chunk.length;
        yield chunk;
      }
    }
    const chunks = measured();
    await sink?.(files.length, chunks);
    while (!(await chunks.next()).done);
    files.push({ index: files.length, name: name ?? nameByType(type), type, cid, size, digest: hash.digest('hex') });
  }

  async function readParts() {
    for await (const part of parser as AsyncIterable<AttachmentStream | MessageText>) {
      if (part.type === 'text') body = part;
      else {
        await addFile(part.content, { name: part.filename, type: part.contentType, cid: part.cid });
        part.release?.();
      }
    }
  }
  await Promise.all([pipeline(source, parser), readParts()]);

  const embedded: { type: string; cid: string; base64: string }[] = [];
  const html = (body.html ?? '').replace(EMBEDDED_PICTURE, (_source, type: string, base64: string) => {
    const cid = `embedded-${embedded.length}`;
    embedded.push({ type, cid, base64 });
    return `src="cid:${cid}"`;
  });
  for (const { base64, ...file } of embedded) await addFile([Buffer.from(base64, 'base64')], file);

  const headers = (name: string) => valuesOf(parser.headerLines || [], name);
  return {
    headers,
    from: (parser.from?.value ?? []).map(({ address = '', name }) => ({
      address: storable(address).toLowerCase(),
      name: storable(name),
    })),
    subject: storable(parser.subject ?? ''),
    messageId: idsIn(headers('message-id'))[0],
    answers: [...idsIn(headers('in-reply-to')), ...idsIn(headers('references')).reverse()],
    text: storable(body.text ?? ''),
    html,
    files,
  };
}
