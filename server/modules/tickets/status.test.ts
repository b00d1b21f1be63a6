import { randomUUID } from 'node:crypto';
import { STATUSES } from '@schooldesk/contract/tickets/rules';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { closeResolvedTickets } from './closing';
import { changeField } from './fieldChanges';
import { ticketDesk } from '../../testing/tickets';
import { upload } from '../../testing/uploads';

const { desk, open, read, set, say, bring, inbox } = ticketDesk();
const ticketIn = async (status) => bring((await open()).id, status);

describe('moves', () => {
  const LEGAL = ['open pending', 'pending open', 'open resolved', 'pending resolved', 'resolved open'];

  test.each(STATUSES.flatMap((from) => STATUSES.map((to) => [from, to])))('%s to %s', async (from, to) => {
    const before = await ticketIn(from);
    const { status, body } = await set('technician', before.id, 'status', to);
    const legal = LEGAL.includes(`${from} ${to}`);
    const refusal = from === 'closed' ? 'ticket_closed' : legal || from === to ? undefined : 'illegal_move';
    expect([status, body.code]).toEqual([refusal ? 409 : 200, refusal]);
    expect(await read(before.id)).toMatchObject(legal ? { status: to, version: before.version + 1 } : before);
  });

  test('a new ticket opens on assignment or a public staff reply, and on nothing else', async () => {
    const { id } = await open();
    await say('technician', id, 'Only a note', true);
    await say('requester', id, 'Any news?');
    await set('technician', id, 'priority', 'high');
    await desk.as('technician').post(`/tickets/${id}/time-entries`, { minutes: 3 });
    expect((await read(id)).status).toBe('new');
    await say('technician', id, 'On my way');
    expect((await read(id)).status).toBe('open');
    expect((await set('dispatcher', (await open()).id, 'assignee', desk.userIds.technician)).body.status).toBe('open');
  });

  test.each(['pending', 'resolved'])("only the requester's reply reopens a %s ticket", async (status) => {
    const { id } = await ticketIn(status);
    await say('technician', id, 'One more thing');
    expect((await read(id)).status).toBe(status);
    await say('requester', id, 'It is back');
    expect((await read(id)).status).toBe('open');
  });

  test("a requester's file is her reply, once, while a worker's changes nothing", async () => {
    const { id, number } = await ticketIn('pending');
    await upload(desk.as('technician'), { parentId: id });
    expect(await read(id)).toMatchObject({ status: 'pending', messages: [] });

    const add = () => upload(desk.as('requester'), { parentId: id }, { key: id });
    const [{ body: file }] = [await add(), await add()];
    const messages = [{ id: file.messageId, authorName: 'Marisol Ortiz', internal: false }];
    expect(await read(id)).toMatchObject({ status: 'open', messages });
    expect(await inbox('technician', id)).toContain(`Marisol Ortiz replied on #${number}`);
  });

  test.each([
    ['admin', 'open'],
    ['technician', 'resolved'],
  ])('a ticket that %s asked for and the technician resolved is %s after their reply', async (who, status) => {
    const { id } = await bring((await open({}, who)).id, 'resolved');
    await say(who, id, 'One more thing');
    expect((await read(id)).status).toBe(status);
  });

  test('an admin who asked reopens a ticket that was resolved without an assignee, and its queue is told', async () => {
    const { id, number, requesterName } = await open({}, 'admin');
    await say('technician', id, 'Fixed');
    await set('technician', id, 'status', 'resolved');
    await say('admin', id, 'It is back');
    expect((await read(id)).status).toBe('open');
    expect(await inbox('technician', id)).toContain(`${requesterName} replied on #${number}`);
  });
});

describe('conflicts', () => {
  const from = (outboxId, { version }) => ({ outboxId, seenVersion: version });

  test('a worker who asked can send and resolve, although their reply reopens the ticket', async () => {
    const seen = await bring((await open({}, 'admin')).id, 'pending');
    await say('admin', seen.id, 'It works now');
    expect((await set('admin', seen.id, 'status', 'resolved', from(randomUUID(), seen))).body.status).toBe('resolved');
  });

  test("another outbox's later change to the same field conflicts, and says who made it", async () => {
    const seen = await ticketIn('open');
    await set('technician2', seen.id, 'priority', 'low', from('b', seen));
    const { status, body } = await set('technician', seen.id, 'priority', 'high', from('a', seen));
    expect(status).toBe(409);
    expect(body).toMatchObject({
      code: 'conflict',
      detail: 'Robin Ames changed the priority first.',
      current: { priority: 'low' },
    });
  });

  test('a field that was changed and changed back still conflicts', async () => {
    const seen = await ticketIn('open');
    await set('technician2', seen.id, 'priority', 'low');
    await set('technician2', seen.id, 'priority', 'normal');
    expect((await set('technician', seen.id, 'priority', 'high', from('a', seen))).status).toBe(409);
  });

  test("other fields, replies and one's own outbox never conflict", async () => {
    const seen = await ticketIn('open');
    await set('technician2', seen.id, 'subject', 'Shattered screen', from('b', seen));
    await say('requester', seen.id, 'Any news?');
    expect((await set('technician', seen.id, 'priority', 'low', from('a', seen))).status).toBe(200);
    expect((await set('technician', seen.id, 'priority', 'high', from('a', seen))).status).toBe(200);
  });

  test('a missing outbox counts as another, and without a seen version nothing is checked', async () => {
    const seen = await ticketIn('open');
    await set('technician', seen.id, 'priority', 'low', from(undefined, seen));
    expect((await set('technician', seen.id, 'priority', 'high', from(undefined, seen))).status).toBe(409);
    expect((await set('technician', seen.id, 'priority', 'high')).status).toBe(200);
  });

  test('setting the value that a field has succeeds and writes nothing', async () => {
    const seen = await ticketIn('open');
    const { body: changed } = await set('technician2', seen.id, 'priority', 'low', from('b', seen));
    expect((await set('technician', seen.id, 'priority', 'low', from('a', seen))).body).toEqual(changed);
  });

  test("an automatic move is not deliberate, but a requester's reopening is", async () => {
    const fresh = await ticketIn('new');
    await say('technician2', fresh.id, 'On my way');
    const { status, body: pending } = await set('technician', fresh.id, 'status', 'pending', from('a', fresh));
    expect(status).toBe(200);
    await say('requester', fresh.id, 'Here is the photo');
    expect((await set('technician', fresh.id, 'status', 'resolved', from('a', pending))).body.code).toBe('conflict');
  });

  test.each(['requester', 'admin'])(
    'a status change conflicts until it has seen the reply of %s, who asked',
    async (who) => {
      const seen = await bring((await open({}, who)).id, 'open');
      await say(who, seen.id, 'Still down');
      const { body } = await set('technician', seen.id, 'status', 'resolved', { ...from('a', seen), bulk: true });
      expect(body).toMatchObject({
        code: 'conflict',
        detail: `${seen.requesterName} replied first.`,
        current: { status: 'open', messages: [{ body: 'Still down', replyVersion: seen.version + 1 }] },
      });
      await say('technician2', seen.id, 'Looking into it');
      await say('technician2', seen.id, 'It is the switch', true);
      expect((await set('technician', seen.id, 'status', 'resolved', from('a', body.current))).status).toBe(200);
    },
  );

  test("a move conflicts with a colleague's take that it has not seen, but not with one's own", async () => {
    const move = (seen) => set('technician', seen.id, 'queue', desk.queueIds['Summer Projects'], from('a', seen));
    const [theirs, mine] = [await ticketIn('new'), await ticketIn('new')];
    await set('technician2', theirs.id, 'assignee', desk.userIds.technician2, from('b', theirs));
    await set('technician', mine.id, 'assignee', desk.userIds.technician, from('a', mine));
    expect((await move(theirs)).body).toMatchObject({ code: 'conflict', detail: 'Robin Ames has this ticket.' });
    expect((await move(mine)).status).toBe(200);
  });

  test('an unseen link to an original is neither replaced nor ended, except by its own outbox', async () => {
    const [seen, first, second] = [await ticketIn('resolved'), await open(), await open()];
    const mark = (who, { id }) => set(who, seen.id, 'status', 'resolved', { ...from(who, seen), duplicateOfId: id });
    await mark('technician2', first);
    expect((await mark('technician', first)).status).toBe(200);
    expect((await mark('technician', second)).body.detail).toBe('Robin Ames marked it as a duplicate first.');
    expect((await set('technician', seen.id, 'status', 'open', from('a', seen))).body.code).toBe('conflict');
    expect((await mark('technician2', second)).body.links).toMatchObject([{ id: second.id }]);
  });

  test('a version from the future, as after a restore, conflicts unless nothing would change', async () => {
    const { id, version } = await ticketIn('open');
    const ahead = from('a', { version: version + 1 });
    expect((await set('technician', id, 'priority', 'high', ahead)).body.code).toBe('conflict');
    expect((await set('technician', id, 'priority', 'normal', ahead)).status).toBe(200);
  });

  test('when two people take a ticket at once, the second is told who has it', async () => {
    const seen = await ticketIn('new');
    const answers = await Promise.all(
      ['technician', 'technician2'].map((who) => set(who, seen.id, 'assignee', desk.userIds[who], from(who, seen))),
    );
    const { assigneeName } = await read(seen.id);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(answers.find(({ status }) => status === 409).body.detail).toBe(`${assigneeName} has this ticket.`);
  });

  test('a reply sent three times makes one message and one notification, even after the ticket closed', async () => {
    const { id } = await ticketIn('open');
    const [body, key] = [{ id: randomUUID(), body: 'Ready Friday' }, { 'idempotency-key': randomUUID() }];
    const send = () => desk.as('technician').post(`/tickets/${id}/messages`, body, key);
    await Promise.all([send(), send()]);
    await bring(id, 'closed');
    expect((await send()).status).toBe(201);
    expect((await read(id)).messages).toHaveLength(1);
    expect((await inbox('requester', id)).filter((title) => title.includes('replied'))).toHaveLength(1);
  });

  test('twenty tickets opened at once get twenty numbers in a row', async () => {
    const numbers = (await Promise.all(range(20).map(() => open()))).map(({ number }) => number).sort((a, b) => a - b);
    expect(numbers).toEqual(range(numbers[0], numbers[0] + 20));
  });
});

describe("a request's ticket", () => {
  async function requestTicket() {
    const formData = { item: 'Headset', quantity: 1, reason: 'Online tutoring' };
    const { body: request } = await desk.as('requester').post('/requests', { type: 'equipment', formData });
    const { body: approved } = await desk
      .as('admin')
      .post(`/requests/${request.id}/decision`, { decision: 'approved' });
    return bring(approved.linkedTicketId, 'open');
  }

  test('cannot be resolved in bulk or as a duplicate, while other bulk changes work', async () => {
    const { id } = await requestTicket();
    for (const how of [{ bulk: true }, { duplicateOfId: (await open()).id }]) {
      expect((await set('technician', id, 'status', 'resolved', how)).body.code).toBe('needs_outcome');
    }
    expect((await set('technician', id, 'priority', 'low', { bulk: true })).status).toBe(200);
  });

  test('needs a note when the work was not carried out', async () => {
    const { id } = await requestTicket();
    const { body } = await set('technician', id, 'status', 'resolved', { outcome: { carriedOut: false, note: ' ' } });
    expect(body.errors).toHaveProperty(['outcome.note']);
  });

  test.each([
    [undefined, { carriedOut: true }],
    [
      { carriedOut: false, note: 'The hire fell through' },
      { carriedOut: false, note: 'The hire fell through' },
    ],
  ])('tells listeners the outcome %j', async (outcome, expected) => {
    const { id } = await ticketIn('open');
    const heard = [];
    const listeners = [{ 'ticket.statusChanged': async (_change, event) => void heard.push(event.outcome) }];
    await desk.act('technician', 0, (change) =>
      changeField({ ...change, listeners }, id, { field: 'status', to: 'resolved', outcome }),
    );
    expect(heard).toEqual([expected]);
  });
});

describe('closing', () => {
  const close = () => closeResolvedTickets.run(desk.platform, { workspaceId: desk.workspaceId });

  async function resolvedDaysAgo(days) {
    const { id } = await ticketIn('open');
    await desk.act('technician', days * 24 * 60, (change) =>
      changeField(change, id, { field: 'status', to: 'resolved' }),
    );
    return id;
  }

  test('closes a ticket seven days after it was resolved, once, however many servers run', async () => {
    const [old, recent, reopened] = [
      await resolvedDaysAgo(7.01),
      await resolvedDaysAgo(6.99),
      await resolvedDaysAgo(8),
    ];
    await say('requester', reopened, 'It is back');
    await Promise.all([close(), close()]);
    expect((await read(old)).statusChanges.filter(({ to }) => to === 'closed')).toMatchObject([{ byId: null }]);
    expect([(await read(recent)).status, (await read(reopened)).status]).toEqual(['resolved', 'open']);
  });

  test("follows the workspace's number of days", async () => {
    const id = await resolvedDaysAgo(2.5);
    await desk.as('admin').put('/ticket-settings', { autoCloseDays: 2 });
    await close();
    expect((await read(id)).status).toBe('closed');
  });
});
