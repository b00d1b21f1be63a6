import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import type { TestServer } from './server';

type Caller = ReturnType<TestServer['as']>;

interface Sample {
  name?: string;
  type?: string;
  bytes?: string | Uint8Array;
  key?: string;
}

export async function encodeUpload(fields: Record<string, string>, sample: Sample = {}) {
  const { name = 'notes.txt', type, bytes = 'The lamp flickers.' } = sample;
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append('file', new Blob([bytes], { type }), name);
  const encoded = new Response(form);
  const headers = { 'content-type': encoded.headers.get('content-type') ?? '' };
  return { payload: Buffer.from(await encoded.arrayBuffer()), headers };
}

/** Uploads to a ticket unless the fields name another kind of parent. */
export async function upload(caller: Caller, fields: Record<string, string>, sample: Sample = {}) {
  const { payload, headers } = await encodeUpload({ parentType: 'ticket', ...fields }, sample);
  const key = sample.key ? { 'idempotency-key': sample.key } : undefined;
  return caller.send('POST', '/attachments', payload, { ...headers, ...key });
}

export async function openTicket(desk: TestServer, who: Parameters<TestServer['as']>[0] = 'requester') {
  const ticket = { subject: 'Cracked screen', queueId: desk.queueIds['IT Support'] };
  const { body } = await desk.as(who).post('/tickets', { ...ticket, requesterId: desk.userIds.requester });
  return String(body.id);
}

export async function postMessage(caller: Caller, ticketId: string, internal: boolean) {
  return String((await caller.post(`/tickets/${ticketId}/messages`, { body: 'See the file.', internal })).body.id);
}

export const filesOnDisk = ({ platform }: TestServer) =>
  readdirSync(platform.filesDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();

export const plainPicture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'blue' } });
