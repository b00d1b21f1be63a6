import { request } from 'node:http';
import { PROGRESS_TYPE } from '@schooldesk/contract/imports/rules';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../../testing';
import { encodeUpload } from '../../testing/uploads';

let desk;
let url;
beforeAll(async () => {
  desk = await startTestServer({ onDisk: true });
  url = await desk.app.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => desk.close());

async function beginImport(tag, moreRows = 0) {
  const others = Array.from({ length: moreRows }, (_, at) => `\nT-${at}`).join('');
  const { payload, headers } = await encodeUpload({}, { bytes: `Tag\n${tag}${others}` });
  const authorization = `Bearer ${(await desk.signIn('admin')).accessToken}`;
  const options = { method: 'POST', agent: false, headers: { ...headers, authorization, accept: PROGRESS_TYPE } };
  const sending = request(`${url}/api/imports/assets`, options).on('error', () => undefined);
  return { sending, payload, answer: new Promise((resolve) => sending.on('response', resolve)) };
}

const wasSaved = async (tag) => (await desk.as('admin').get(`/search?q=${tag}`)).body.assets.length > 0;

it('ends when its caller leaves, while waiting, uploading or reading, and the next one has its turn', async () => {
  const reading = await beginImport('READING', 199_000);
  reading.sending.end(reading.payload);
  await reading.answer;
  const waiting = await beginImport('WAITING');
  await new Promise((sent) => waiting.sending.end(waiting.payload, sent));
  const uploading = await beginImport('UPLOADING');
  await new Promise((sent) => uploading.sending.write(uploading.payload.subarray(0, -50), sent));
  for (const { sending } of [waiting, reading, uploading]) sending.destroy();

  const last = await beginImport('LAST');
  last.sending.end(last.payload);
  await (await last.answer).toArray();
  const tags = ['READING', 'WAITING', 'UPLOADING', 'LAST'];
  expect(await Promise.all(tags.map(wasSaved))).toEqual([false, false, false, true]);
});
