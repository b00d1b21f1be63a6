import { describe, expect, test } from 'vitest';
import { upload } from '../../testing/uploads';
import { createAsset } from '../assets/service';
import { createPerson } from '../people/service';
import { delegateTicket } from './assignment';
import { ticketDesk } from '../../testing/tickets';

const { desk, open, insert, read, set, say, bring, list, finds, inbox, auditOf, personOf } = ticketDesk();

const fetchFile = async (who, file) => (await desk.as(who).get(`/attachments/${file.body.id}/content`)).status;

describe.each(['requester', 'facilities'])('%s, who only asked for the ticket,', (who) => {
  test('sees nothing of a note, its file or the time spent', async () => {
    const { id } = await bring((await open({}, who)).id, 'open');
    const everything = async () => [
      await read(id, who),
      await list(who),
      await inbox(who, id),
      (await desk.as(who).get('/ticket-counts')).body,
    ];
    const before = await everything();
    const note = await say('technician', id, 'may have been dropped on purpose', true);
    const file = await upload(
      desk.as('technician'),
      { parentId: id, messageId: note.body.id },
      { name: 'damage-invoice.pdf' },
    );
    await desk.as('technician').post(`/tickets/${id}/time-entries`, { minutes: 20, note: 'Inspected it' });
    expect(await everything()).toEqual(before);
    expect([await fetchFile('technician', file), await fetchFile(who, file)]).toEqual([200, 404]);

    await say('technician', id, 'Ready Friday');
    expect((await read(id, who)).messages.map(({ body }) => body)).toEqual(['Ready Friday']);
    for (const q of ['dropped', 'drop', 'on purpose', 'purpose friday', 'dropped cracked']) {
      expect([q, await finds('technician', q, id), await finds(who, q, id)]).toEqual([q, true, false]);
    }
    expect(await finds(who, 'friday', id)).toBe(true);
  });
});

describe('directory records', () => {
  let links;
  async function linked(who) {
    links ??= await desk.act('admin', 0, async (change) => ({
      assetId: await createAsset(change, { tag: 'C-77', name: 'Chromebook of Zoë Carter' }),
      personId: await createPerson(change, { name: 'Zoë Carter', kind: 'student' }),
    }));
    return open(links, who);
  }

  test('a requester learns nothing of an asset or a person by passing its id', async () => {
    const ticket = await linked('requester');
    await set('technician', ticket.id, 'asset', null);
    await set('technician', ticket.id, 'asset', links.assetId);
    expect(JSON.stringify([ticket, await read(ticket.id, 'requester'), await list('requester')])).not.toMatch(
      /Zoë|C-77/,
    );
  });

  test('a requester cannot find out by filtering whom their ticket is about', async () => {
    const { id } = await linked('requester');
    const about = async (who) => (await list(who, { personId: links.personId })).map((ticket) => ticket.id);
    expect([await about('requester'), await about('technician')]).toEqual([[], expect.arrayContaining([id])]);
  });

  test("a worker gets a student's name only with the permission to look students up", async () => {
    const { id } = await linked('requester');
    expect(await read(id, 'technician')).toMatchObject({ asset: { tag: 'C-77' }, person: { name: 'Zoë Carter' } });
    await desk.as('admin').put('/roles/dispatcher', { permissions: ['tickets.ask', 'tickets.workAll', 'people.read'] });
    expect((await read(id, 'dispatcher')).person).toBeNull();
  });

  test("another workspace's records cannot be linked", async () => {
    await linked('requester');
    for (const [field, id] of Object.entries({
      ...links,
      queueId: desk.queueIds.Facilities,
      followUpOfId: (await open()).id,
    })) {
      expect((await open({ [field]: id }, 'admin@other.example')).errors).toHaveProperty(field);
    }
  });
});

describe.each(['technician2', 'admin'])('a ticket hidden from %s', (who) => {
  test('reaches them by no list, count, search, notification, assignment, link or follow-up', async () => {
    const everything = async () => [await list(who), (await desk.as(who).get('/ticket-counts')).body];
    const ordinary = await bring((await open()).id, 'open');
    const before = await everything();
    const hidden = await insert({
      subject: 'Departure',
      location: `Desk of ${who}`,
      hiddenFromPersonId: await personOf(who),
    });
    await say('requester', hidden.id, 'Any news?');
    const followUp = await open({ followUpOfId: hidden.id }, 'technician');

    expect((await set('technician', hidden.id, 'assignee', desk.userIds[who])).status).toBe(400);
    expect((await set('technician', ordinary.id, 'status', 'resolved', { duplicateOfId: hidden.id })).status).toBe(400);
    for (const { id, number } of [hidden, followUp]) {
      expect((await desk.as(who).get(`/tickets/${id}`)).status).toBe(404);
      expect([await finds(who, `#${number}`, id), await finds(who, 'departure', id), await inbox(who, id)]).toEqual([
        false,
        false,
        [],
      ]);
    }
    expect(await everything()).toEqual(before);
    expect((await desk.as(who).get('/ticket-locations')).body.items).not.toContain(hidden.location);
  });
});

test('a delegate works one ticket and sees no other of its queue', async () => {
  const ticket = await insert({ subject: 'Name change' });
  await desk.act('admin', 0, (change) => delegateTicket(change, ticket, desk.userIds.approver));
  await say('approver', ticket.id, 'Payroll knows', true);
  expect(await list('approver')).toMatchObject([{ id: ticket.id, canWork: true, assigneeId: desk.userIds.approver }]);
  expect(await list('approver', { view: 'asked' })).toMatchObject([{ id: ticket.id }]);
  expect(await finds('approver', 'payroll', ticket.id)).toBe(true);
});

describe('a message posted by mistake', () => {
  async function mistake() {
    const { id } = await bring((await open()).id, 'open');
    const message = await say('technician', id, 'The code is tangerine');
    const file = await upload(desk.as('technician'), { parentId: id, messageId: message.body.id });
    expect([await finds('requester', 'tangerine', id), await fetchFile('requester', file)]).toEqual([true, 200]);
    expect(await inbox('requester', id)).toHaveLength(1);
    return { id, file, path: `/tickets/${id}/messages/${message.body.id}` };
  }

  test('made internal, leaves the thread, files, search and inbox of the requester', async () => {
    const { id, file, path } = await mistake();
    expect((await desk.as('technician').post(`${path}/make-internal`)).body.messages).toMatchObject([
      { internal: true },
    ]);
    expect(await read(id, 'requester')).toMatchObject({ messages: [], attachments: [] });
    expect([await finds('requester', 'tangerine', id), await fetchFile('requester', file)]).toEqual([false, 404]);
    expect([await finds('technician', 'tangerine', id), await inbox('requester', id)]).toEqual([true, []]);
    expect(await auditOf(id)).toEqual(['ticket.messageMadeInternal']);
  });

  test('removed, is gone for everyone', async () => {
    const { id, file, path } = await mistake();
    expect((await desk.as('admin').delete(path)).body).toMatchObject({ messages: [], attachments: [] });
    expect([await finds('admin', 'tangerine', id), await fetchFile('admin', file)]).toEqual([false, 404]);
    expect([await inbox('requester', id), await auditOf(id)]).toEqual([[], ['ticket.messageRemoved']]);
  });

  test('in a description, is removed with its files by an admin alone, and the rest stays', async () => {
    const { id } = await open({ description: 'Her password is clementine' });
    const file = await upload(desk.as('requester'), { parentId: id, messageId: id });
    await say('technician', id, 'Please never send a password');
    const path = `/tickets/${id}/messages/${id}`;
    expect((await desk.as('technician').delete(path)).status).toBe(403);
    expect([await finds('admin', 'clementine', id), await fetchFile('admin', file)]).toEqual([true, 200]);

    expect((await desk.as('admin').delete(path)).body).toMatchObject({
      description: '',
      attachments: [],
      messages: [{}],
    });
    expect([await finds('admin', 'clementine', id), await fetchFile('admin', file)]).toEqual([false, 404]);
    expect(await auditOf(id)).toEqual(['ticket.messageRemoved']);
  });

  test('is not reached through another ticket', async () => {
    const { id, path } = await mistake();
    expect((await desk.as('admin').delete(path.replace(id, (await open()).id))).status).toBe(404);
  });
});

test("a message cannot take its ticket's id, which would make a note's files public", async () => {
  const { id } = await open();
  expect(
    (await desk.as('technician').post(`/tickets/${id}/messages`, { id, body: 'A note', internal: true })).status,
  ).toBe(400);
});
