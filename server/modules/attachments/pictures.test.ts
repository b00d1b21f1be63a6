import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../testing';
import { openTicket, plainPicture, upload } from '../../testing/uploads';

let desk: TestServer;
let parentId: string;
beforeAll(async () => {
  desk = await startTestServer();
  parentId = await openTicket(desk);
});
afterAll(() => desk.close());

const GPS = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 44/1 54/1' } };

async function send(name: string, bytes: Buffer) {
  const { body } = await upload(desk.as('requester'), { parentId }, { name, bytes });
  const get = (part: string) => desk.as('requester').get(`/attachments/${body.id}/${part}`);
  return { file: body, content: (await get('content')).bytes, thumbnail: await get('thumbnail') };
}

describe('a photo', () => {
  it('that is sideways with a GPS tag ends upright at 1536 by 2048, without it', async () => {
    const redEdge = { left: 1000, background: 'red' };
    const sideways = plainPicture(3032, 3024).extend(redEdge).withExif(GPS).withMetadata({ orientation: 6 });
    const { file, content, thumbnail } = await send('IMG_0042.jpg', await sideways.jpeg().toBuffer());

    expect(file).toMatchObject({ mimeType: 'image/jpeg', width: 1536, height: 2048, sizeBytes: content.length });
    const stored = await sharp(content).metadata();
    expect([stored.width, stored.height, stored.exif]).toEqual([1536, 2048, undefined]);
    const [red] = await sharp(content).extract({ left: 1500, top: 10, width: 1, height: 1 }).raw().toBuffer();
    expect(red).toBeGreaterThan(240);
    expect(await sharp(thumbnail.bytes).metadata()).toMatchObject({ format: 'webp', width: 360, height: 480 });
  });

  it.each(['jpeg', 'png', 'webp'] as const)('in %s loses its location however small it is', async (format) => {
    const bytes = await plainPicture(40, 30).withExif(GPS).toFormat(format).toBuffer();
    expect((await sharp(bytes).metadata()).exif).toBeDefined();

    const stored = await sharp((await send('named-wrongly.txt', bytes)).content).metadata();
    expect([stored.format, stored.width, stored.exif]).toEqual([format, 40, undefined]);
  });

  it('that is clean already is not compressed again', async () => {
    const bytes = await plainPicture(2048, 100).jpeg().toBuffer();
    expect((await send('clean.jpg', bytes)).content).toEqual(bytes);
  });

  it('beyond the pixel limit is refused before it is decoded', async () => {
    const bytes = await plainPicture(16, 16).jpeg().toBuffer();
    const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(20_000, frame + 5);
    bytes.writeUInt16BE(20_000, frame + 7);
    expect((await send('huge.jpg', bytes)).file).toMatchObject({ status: 413, code: 'too_many_pixels' });
  });

  it('that would take too much memory to decode is refused, though its pixels are within the limit', async () => {
    const bytes = await plainPicture(16, 16).jpeg({ progressive: true }).toBuffer();
    const frame = bytes.indexOf(Buffer.from([0xff, 0xc2]));
    bytes.writeUInt16BE(10_000, frame + 5);
    bytes.writeUInt16BE(10_000, frame + 7);
    expect((await send('huge.jpg', bytes)).file).toMatchObject({
      status: 413,
      detail: expect.stringMatching(/not progressive/),
    });
  });

  it("does not wait behind another user's pictures", async () => {
    const [large, small] = await Promise.all([5100, 40].map((edge) => plainPicture(edge, edge).png().toBuffer()));
    const theirs = await openTicket(desk, 'technician');
    const finished = [];
    const sendAs = (who, id, bytes) => upload(desk.as(who), { parentId: id }, { bytes }).then(() => finished.push(who));
    const crowd = [1, 2, 3].map(() => sendAs('technician', theirs, large));
    await Promise.race(crowd);
    await Promise.all([...crowd, sendAs('requester', parentId, small)]);
    expect(finished.at(-1)).toBe('technician');
    const { attachments } = (await desk.as('technician').get(`/tickets/${theirs}`)).body;
    expect(attachments.map(({ width }) => width)).toEqual([2048, 2048, 2048]);
  });
});

describe('a picture that cannot be shown', () => {
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic' + '\0'.repeat(64), 'latin1');
  const broken = Buffer.from('\xff\xd8\xff\xe0 and then nothing of use', 'latin1');

  it.each([
    ['IMG_0042.HEIC', 'image/heic', heic],
    ['broken.jpg', 'application/octet-stream', broken],
  ])('such as %s is a download of type %s', async (name, mimeType, bytes) => {
    const { file, content, thumbnail } = await send(name, bytes);
    expect(file).toMatchObject({ fileName: name, mimeType, width: null });
    expect(content).toEqual(bytes);
    expect(thumbnail.status).toBe(404);
  });

  const LATITUDE = Buffer.from(Uint32Array.of(40, 1, 44, 1, 54, 1).buffer);
  const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><a exif:GPSLatitude="40,44.9N"><exif:GPSLongitude>73,59.1W</exif:GPSLongitude></a></x:xmpmeta>`;
  const located = () => plainPicture(64, 48).withExif(GPS).withXmp(XMP);

  // AVIF has the container of HEIC, which sharp cannot write.
  it('in the container of HEIC loses its location and none of its pixels', async () => {
    const bytes = await located().avif({ effort: 0 }).toBuffer();
    expect([bytes.includes(LATITUDE), bytes.includes('40,44.9N')]).toEqual([true, true]);

    const { content } = await send('IMG_0042.avif', bytes);
    expect([LATITUDE, '40,44.9N', '73,59.1W'].filter((place) => content.includes(place))).toEqual([]);
    expect(await sharp(content).raw().toBuffer()).toEqual(await sharp(bytes).raw().toBuffer());
  });

  it('because it is damaged loses its location', async () => {
    const whole = await located().jpeg().toBuffer();
    const bytes = whole.subarray(0, whole.indexOf(Buffer.from([0xff, 0xdb])));
    expect(bytes.includes(LATITUDE)).toBe(true);

    const { file, content } = await send('cut-short.jpg', bytes);
    expect([file.width, content.length, content.includes(LATITUDE)]).toEqual([null, bytes.length, false]);
  });

  it("loses a location in an iPhone's byte order, and keeps its other tags", async () => {
    const head = '4d4d002a00000008 0002 011200030000000100060000 882500040000000100000026 00000000';
    const gps = '0001 000200050000000100000038 00000000 0000002800000001';
    const hex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex');
    const { content } = await send('IMG_0043.HEIC', Buffer.concat([heic, hex(head), hex(gps)]));
    expect(content).toEqual(Buffer.concat([heic, hex(head), Buffer.alloc(hex(gps).length)]));
  });
});
