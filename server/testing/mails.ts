import { randomUUID } from 'node:crypto';

export const DESK = 'help@demo.example';

type Headers = Record<string, string | undefined>;
export type Part = { headers: Headers; body: string | Buffer };

const join = (...pieces: (string | Buffer)[]) => Buffer.concat(pieces.map((piece) => Buffer.from(piece)));

function bytesOf({ headers, body }: Part): Buffer {
  const lines = Object.entries(headers).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}: ${value}\r\n`,
  );
  return join(...lines, '\r\n', typeof body === 'string' ? body.replace(/\r?\n/g, '\r\n') : body);
}

export const textPart = (body: string | Buffer, type = 'text/plain; charset=utf-8', headers: Headers = {}): Part => ({
  headers: { 'Content-Type': type, ...headers },
  body,
});

export const htmlPart = (html: string) => textPart(html, 'text/html; charset=utf-8');

/** With a `cid` it is a pasted picture. */
export const filePart = (name: string, type: string, bytes: Buffer | string, cid?: string): Part =>
  textPart(Buffer.from(bytes).toString('base64').replace(/.{76}/g, '$&\n'), type, {
    'Content-Transfer-Encoding': 'base64',
    'Content-Disposition': `${cid ? 'inline' : 'attachment'}; filename="${name}"`,
    'Content-ID': cid && `<${cid}>`,
  });

export function multipart(subtype: string, ...parts: Part[]): Part {
  const boundary = randomUUID();
  const body = join(...parts.flatMap((part) => [`--${boundary}\r\n`, bytesOf(part), '\r\n']), `--${boundary}--\r\n`);
  return textPart(body, `multipart/${subtype}; boundary="${boundary}"`);
}

/** From the demo's teacher to the desk, unless the headers say otherwise. One that is undefined is left out. */
export function rawMail(content: string | Part, headers: Headers = {}): Buffer {
  const part = typeof content === 'string' ? textPart(content) : content;
  const usual = {
    From: 'Marisol <requester@demo.example>',
    To: DESK,
    Subject: 'Projector',
    'Message-ID': `<${randomUUID()}@demo.example>`,
    'MIME-Version': '1.0',
  };
  return bytesOf({ ...part, headers: { ...usual, ...headers, ...part.headers } });
}

export const bounceOf = (messageId: string, action = 'failed') =>
  rawMail(
    multipart(
      'report; report-type=delivery-status',
      textPart('Your message was not delivered.'),
      textPart(
        `Reporting-MTA: dns; mx.demo.example\n\nAction: ${action}\nStatus: 5.2.2\nDiagnostic-Code: smtp; 552 Mailbox full\n`,
        'message/delivery-status',
      ),
      textPart(`Message-ID: ${messageId}\nSubject: Projector\n`, 'text/rfc822-headers'),
    ),
    { From: 'MAILER-DAEMON@mx.demo.example', Subject: 'Undelivered Mail', 'Return-Path': '<>' },
  );
