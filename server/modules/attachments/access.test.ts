import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../testing';
import { makeMessageFilesInternal, removeFilesOf } from './messageFiles';
import { openTicket, plainPicture, postMessage, upload } from '../../testing/uploads';

let desk: TestServer;
let picture: { name: string; bytes: Buffer };
beforeAll(async () => {
  desk = await startTestServer();
  picture = { name: 'screen.png', bytes: await plainPicture(8, 8).png().toBuffer() };
});
afterAll(() => desk.close());

async function attachToMessage(parentId: string, internal: boolean, sample = picture) {
  const messageId = await postMessage(desk.as('technician'), parentId, internal);
  return (await upload(desk.as('technician'), { parentId, messageId }, sample)).body;
}

const listedFor = async (who: Parameters<TestServer['as']>[0], ticketId: string) =>
  (await desk.as(who).get(`/tickets/${ticketId}`)).body.attachments;

describe('files that a technician put on a ticket of IT Support', () => {
  it.each([
    // who, add, read a reply's file, read a note's file, remove a reply's file, remove a note's file
    ['technician', 201, 200, 200, 204, 204],
    ['technician2', 201, 200, 200, 403, 403],
    ['dispatcher', 201, 200, 200, 403, 403],
    ['admin', 201, 200, 200, 204, 204],
    ['requester', 201, 200, 404, 403, 404],
    ['requester2', 404, 404, 404, 404, 404],
    ['facilities', 404, 404, 404, 404, 404],
    ['approver', 404, 404, 404, 404, 404],
    ['admin@other.example', 404, 404, 404, 404, 404],
    ['a visitor', 401, 401, 401, 401, 401],
  ] as const)('answer %s by role', async (who, add, readPublic, readInternal, removePublic, removeInternal) => {
    const caller = who === 'a visitor' ? desk.visitor : desk.as(who);
    const parentId = await openTicket(desk);
    const onReply = await attachToMessage(parentId, false);
    const onNote = await attachToMessage(parentId, true);

    expect((await upload(caller, { parentId })).status).toBe(add);
    for (const part of ['content', 'thumbnail']) {
      expect((await caller.get(`/attachments/${onReply.id}/${part}`)).status).toBe(readPublic);
      expect((await caller.get(`/attachments/${onNote.id}/${part}`)).status).toBe(readInternal);
    }
    expect((await caller.delete(`/attachments/${onReply.id}`)).status).toBe(removePublic);
    expect((await caller.delete(`/attachments/${onNote.id}`)).status).toBe(removeInternal);
  });
});

describe('who sees a file', () => {
  it('hides the invoice on a note from the requester, even with its id', async () => {
    const parentId = await openTicket(desk);
    const invoice = await attachToMessage(parentId, true, {
      name: 'damage-invoice.pdf',
      bytes: Buffer.from('%PDF-1.4\n'),
    });

    expect(await listedFor('technician', parentId)).toEqual([invoice]);
    expect(await listedFor('requester', parentId)).toEqual([]);
    const hidden = await desk.as('requester').get(`/attachments/${invoice.id}/content`);
    const absent = await desk.as('requester').get('/attachments/nothing/content');
    expect(hidden.status).toBe(404);
    expect(hidden.body).toEqual(absent.body);
  });

  it("makes a worker's file without a message internal, and a requester's public", async () => {
    const parentId = await openTicket(desk);
    expect((await upload(desk.as('technician'), { parentId })).body.internal).toBe(true);
    expect((await upload(desk.as('requester'), { parentId })).body.internal).toBe(false);
  });

  it('treats a technician of another queue as the requester that they are', async () => {
    const ticket = { subject: 'Radio dead', queueId: desk.queueIds['IT Support'] };
    const parentId = (await desk.as('facilities').post('/tickets', ticket)).body.id;
    const onNote = await attachToMessage(parentId, true);

    expect((await upload(desk.as('facilities'), { parentId })).body.internal).toBe(false);
    expect((await desk.as('facilities').get(`/attachments/${onNote.id}/content`)).status).toBe(404);
  });

  it("shows the requester a description's photo when a technician opened the ticket", async () => {
    const parentId = await openTicket(desk, 'technician');
    await upload(desk.as('technician'), { parentId, messageId: parentId }, picture);
    expect(await listedFor('requester', parentId)).toMatchObject([{ messageId: parentId, internal: false }]);
  });

  it('lets only the author of a description add files to it', async () => {
    const [reported, logged] = [await openTicket(desk), await openTicket(desk, 'technician')];
    const add = async (who, parentId) => (await upload(desk.as(who), { parentId, messageId: parentId })).status;
    expect([await add('requester', reported), await add('technician', reported)]).toEqual([201, 400]);
    expect([await add('requester', logged), await add('technician2', logged)]).toEqual([400, 400]);
  });

  it("refuses another author's message, another ticket's and an unknown one alike", async () => {
    const [parentId, elsewhere] = [await openTicket(desk), await openTicket(desk)];
    const messageIds = [
      await postMessage(desk.as('technician'), parentId, false),
      await postMessage(desk.as('technician'), parentId, true),
      await postMessage(desk.as('requester'), elsewhere, false),
      elsewhere,
      'unknown',
    ];
    for (const messageId of messageIds) {
      const { status, body } = await upload(desk.as('requester'), { parentId, messageId });
      expect([status, body.errors]).toEqual([400, { messageId: 'Name a message that you wrote on this record.' }]);
    }
  });

  it('follows its message when that is made internal or removed', async () => {
    const parentId = await openTicket(desk);
    const [file, other] = [await attachToMessage(parentId, false), await attachToMessage(parentId, false)];

    await desk.act('technician', 0, (change) => makeMessageFilesInternal(change, file));
    expect(await listedFor('requester', parentId)).toEqual([other]);

    expect(await desk.act('admin', 0, (change) => removeFilesOf(change, file))).toBe(1);
    expect(await listedFor('technician', parentId)).toEqual([other]);
  });
});

describe('a closed ticket', () => {
  it('keeps its files readable, refuses changes, and still confirms an upload that landed', async () => {
    const parentId = await openTicket(desk);
    const requester = desk.as('requester');
    const { body: file } = await upload(requester, { parentId }, { key: 'before-closing' });
    await desk.platform.db.updateTable('tickets').set({ status: 'closed' }).where('id', '=', parentId).execute();

    expect((await requester.get(`/attachments/${file.id}/content`)).status).toBe(200);
    expect((await upload(requester, { parentId })).body).toMatchObject({ status: 409, code: 'ticket_closed' });
    expect((await desk.as('admin').delete(`/attachments/${file.id}`)).status).toBe(409);
    expect(await upload(requester, { parentId }, { key: 'before-closing' })).toMatchObject({ status: 201, body: file });
  });
});

describe('removing a file', () => {
  it("is audited without the file's name", async () => {
    const parentId = await openTicket(desk);
    const { body: file } = await upload(desk.as('requester'), { parentId }, { name: 'Sam Lee IEP.txt' });
    await desk.as('admin').delete(`/attachments/${file.id}`);

    const entries = await desk.platform.db
      .selectFrom('auditEntries')
      .selectAll()
      .where('recordId', '=', parentId)
      .where('action', '=', 'attachment.removed')
      .execute();
    expect(entries).toMatchObject([{ actorId: desk.userIds.admin }]);
    expect(entries[0]?.summary).toMatch(/^Removed a file that Marisol Ortiz added to ticket #\d+$/);
    expect((await desk.as('requester').get(`/attachments/${file.id}/content`)).status).toBe(404);
  });
});
