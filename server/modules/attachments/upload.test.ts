import { randomBytes, randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import contentDisposition from 'content-disposition';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../testing';
import { contentPath } from './disk';
import { encodeUpload, filesOnDisk, openTicket, postMessage, upload } from '../../testing/uploads';

let desk: TestServer;
let requester: ReturnType<TestServer['as']>;
let parentId: string;
beforeAll(async () => {
  desk = await startTestServer();
  requester = desk.as('requester');
});
beforeEach(async () => {
  parentId = await openTicket(desk);
});
afterAll(() => desk.close());

const download = (id: string) => requester.get(`/attachments/${id}/content`);
const listed = async () => (await requester.get(`/tickets/${parentId}`)).body.attachments;

describe('limits', () => {
  it('takes exactly 26,214,400 bytes and gives the same bytes back', async () => {
    const bytes = Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(26_214_400 - 9)]);
    const { status, body } = await upload(requester, { parentId }, { name: 'manual.pdf', bytes });
    expect([status, body.sizeBytes, body.mimeType]).toEqual([201, 26_214_400, 'application/pdf']);
    expect((await download(body.id)).bytes.equals(bytes)).toBe(true);
  });

  it('refuses one byte more, and keeps nothing', async () => {
    const before = filesOnDisk(desk);
    const { body } = await upload(requester, { parentId }, { bytes: Buffer.alloc(26_214_401) });
    expect(body).toMatchObject({ status: 413, code: 'too_large', detail: 'A file can be at most 25 MB.' });
    expect(await listed()).toEqual([]);
    expect(filesOnDisk(desk)).toEqual(before);
  });

  it('takes ten files for a message when twelve arrive at once', async () => {
    const messageId = await postMessage(requester, parentId, false);
    const answers = await Promise.all(range(12).map(() => upload(requester, { parentId, messageId })));
    expect(answers.filter(({ body }) => body.code === 'too_many_files')).toHaveLength(2);
    expect(await listed()).toHaveLength(10);
  });
});

describe('a retry', () => {
  it.each([
    ['the same key', false, () => 'one-key'],
    ['the same id', true, () => undefined],
    ['the same id under a new key', true, () => randomUUID()],
  ])('with %s makes one row and one file', async (_, withId, keyOf) => {
    const before = filesOnDisk(desk).length;
    const fields = { parentId, ...(withId && { id: randomUUID() }) };
    const answers = await Promise.all(range(3).map(() => upload(requester, fields, { key: keyOf() })));

    const [file, ...others] = await listed();
    expect(others).toEqual([]);
    for (const answer of answers) expect(answer).toMatchObject({ status: 201, body: file });
    expect(filesOnDisk(desk)).toHaveLength(before + 1);
    expect((await download(file.id)).bytes.toString()).toBe('The lamp flickers.');
  });

  it('is refused when the key comes with other bytes', async () => {
    await upload(requester, { parentId }, { key: 'reused', bytes: 'one' });
    expect((await upload(requester, { parentId }, { key: 'reused', bytes: 'two' })).body.code).toBe('key_reused');
  });
});

describe('names and types', () => {
  it.each(['Cafétéria.txt', '投影仪 故障.txt', 'تقرير.txt', 'Счёт 100%.txt', '📎 list.txt'])(
    'keeps the name %s',
    async (name) => {
      const { body } = await upload(requester, { parentId }, { name });
      const header = String((await download(body.id)).headers['content-disposition']);
      expect(body.fileName).toBe(name);
      expect(contentDisposition.parse(header)).toMatchObject({ type: 'attachment', parameters: { filename: name } });
    },
  );

  it('prefers the fileName field, without folders or line breaks', async () => {
    const { body } = await upload(requester, { parentId, fileName: '../../Laptop 13"\r\n.txt' });
    expect(body.fileName).toBe('Laptop 13".txt');
    expect((await download(body.id)).status).toBe(200);
  });

  it.each([
    ['page.html', 'text/html', '<!doctype html><script>alert(1)</script>'],
    ['logo.svg', 'image/svg+xml', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
    ['photo.png', 'image/png', '<script>alert(1)</script>'],
  ])('serves %s as an inert download', async (name, type, bytes) => {
    const { body } = await upload(requester, { parentId }, { name, type, bytes });
    const answer = await download(body.id);
    expect(answer.bytes.toString()).toBe(bytes);
    expect(answer.headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': `attachment; filename="${name}"`,
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });
});

describe('bad input', () => {
  it('names the field at fault', async () => {
    const faultOf = async (...input: [Record<string, string>, { bytes: string }?]) =>
      Object.keys((await upload(requester, ...input)).body.errors);
    expect(await faultOf({ parentId, parentType: 'user' })).toEqual(['parentType']);
    expect(await faultOf({})).toEqual(['parentId']);
    expect(await faultOf({ parentId: 'a\0b' })).toEqual(['parentId']);
    expect(await faultOf({ parentId, id: '../x' })).toEqual(['id']);
    expect(await faultOf({ parentId }, { bytes: '' })).toEqual(['file']);
  });

  it('refuses JSON, a missing boundary and a body that is cut short, and keeps nothing', async () => {
    const before = filesOnDisk(desk);
    const fields = { parentType: 'ticket', parentId };
    const answers = [await requester.post('/attachments', fields)];
    for (const size of [200, 300_000]) {
      const { payload, headers } = await encodeUpload(fields, { bytes: 'x'.repeat(size) });
      answers.push(
        await requester.send('POST', '/attachments', payload, { 'content-type': 'multipart/form-data' }),
        await requester.send('POST', '/attachments', payload.subarray(0, -100), headers),
        await requester.send('POST', '/attachments', payload.subarray(0, 70), headers),
      );
    }
    expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 400));
    expect(filesOnDisk(desk)).toEqual(before);
  });

  it('says so when the bytes are gone from the disk', async () => {
    const { body } = await upload(requester, { parentId });
    rmSync(contentPath(desk.platform.filesDir, body.storageKey));
    expect((await download(body.id)).body).toMatchObject({ status: 404, code: 'file_missing' });
  });
});
