import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ticketDesk } from '../../testing/tickets';
import { encodeUpload, upload } from '../../testing/uploads';

const { desk, open, insert, read, set, bring, personOf } = ticketDesk();
const DAY = 24 * 3600;
const aged = (seconds) => ({ 'written-seconds-ago': String(seconds) });
const late = (path, body, seconds = 3600, who = 'technician') => desk.as(who).post(path, body, aged(seconds));
const secondsWaited = ({ createdAt, writtenAt }) => Math.round((Date.parse(createdAt) - Date.parse(writtenAt)) / 1000);
const note = { body: 'The lamp is gone', internal: true };

describe('the time of writing', () => {
  test('is kept beside the time of arrival, and a repeat at a greater age is the same write', async () => {
    const { body: ticket } = await late('/tickets', { subject: 'Lamp' }, 7200);
    const message = { ...note, id: randomUUID() };
    for (const seconds of [3600, 4000]) await late(`/tickets/${ticket.id}/messages`, message, seconds);
    expect([ticket, ...(await read(ticket.id)).messages].map(secondsWaited)).toEqual([7200, 3600]);
  });

  test.each([-500, 20_000 * DAY])('is not believed at %i seconds', async (seconds) => {
    expect(secondsWaited((await late(`/tickets/${(await open()).id}/messages`, note, seconds)).body)).toBe(0);
  });

  test('is kept for a change of a field, and for a new request', async () => {
    const { id } = await open();
    const { body: ticket } = await late(`/tickets/${id}/status-changes`, { field: 'subject', to: 'Bulb' });
    const leak = { type: 'facilities', formData: { location: 'Room 12', issue: 'The sink leaks' } };
    const { body: request } = await late('/requests', leak, 7200, 'requester');
    const lines = [ticket.statusChanges.at(-1), request.timeline[0]];
    expect(lines.map(({ at, writtenAt }) => secondsWaited({ createdAt: at, writtenAt }))).toEqual([3600, 7200]);
  });

  test('dates minutes that were logged by hand', async () => {
    const { body } = await late(`/tickets/${(await open()).id}/time-entries`, { minutes: 5 }, 9 * DAY);
    expect(secondsWaited({ ...body, writtenAt: body.startedAt })).toBe(9 * DAY);
  });
});

describe('a ticket that moved away meanwhile', () => {
  async function moved(fields = {}) {
    const { id } = await insert(fields);
    await set('dispatcher', id, 'queue', desk.queueIds.Facilities);
    return { id, path: `/tickets/${id}` };
  }

  test.each([
    ['requester', 404],
    ['technician', 200],
  ])('from the %s takes a note, its file, a timer and minutes, and shows their author no more', async (asker, seen) => {
    const { id, path } = await moved({ requesterId: desk.userIds[asker] });
    const [messageId, timerId] = [randomUUID(), randomUUID()];
    const file = await encodeUpload({ parentType: 'ticket', parentId: id, messageId });
    const answers = [
      await late(`${path}/messages`, { ...note, id: messageId }),
      await desk.as('technician').send('POST', '/attachments', file.payload, { ...file.headers, ...aged(3600) }),
      await late(`${path}/timer`, { id: timerId }),
      await late(`${path}/time-entries`, { id: timerId, minutes: 12 }),
      await late(`${path}/time-entries`, { minutes: 3 }),
      await desk.as('technician').get(path),
    ];
    expect(answers.map(({ status }) => status)).toEqual([204, 204, 200, 204, 204, seen]);
    expect(await read(id)).toMatchObject({ messages: [note], attachments: [{ internal: true }], totalMinutes: 15 });
    expect((await desk.as('technician').get('/timer')).body).toEqual({ running: null, unlogged: [] });
  });

  test('takes nothing from someone who joined its old queue only after it had left', async () => {
    const { path } = await moved();
    const setQueues = (queueIds) => desk.as('admin').patch(`/users/${desk.userIds.technician}`, { queueIds });
    const { queueIds } = (await desk.as('admin').get(`/users/${desk.userIds.technician}`)).body;
    const statuses = [];
    for (const steps of [[queueIds], [[], queueIds]]) {
      for (const step of steps) await setQueues(step);
      statuses.push((await late(`${path}/messages`, note)).status);
    }
    expect(statuses).toEqual([204, 404]);
  });

  test('takes no change of a field, and nothing from someone who never worked it or must not learn of it', async () => {
    const { path } = await moved();
    const hidden = await moved({ hiddenFromPersonId: await personOf('technician') });
    const elsewhere = await insert({ queueId: desk.queueIds.Facilities });
    const answers = [
      await late(`${path}/status-changes`, { field: 'priority', to: 'low' }),
      await late(`${hidden.path}/messages`, note),
      await late(`/tickets/${elsewhere.id}/messages`, note),
      await late(`${path}/messages`, note, 60, 'requester'),
    ];
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 403]);
  });
});

describe('files sent without words', () => {
  test.each([
    ['reply', false],
    ['note', true],
  ])('post one %s when the first arrives', async (postAs, internal) => {
    const { id } = await bring((await open()).id, 'open');
    const messageId = randomUUID();
    const send = () => upload(desk.as('technician'), { parentType: 'ticket', parentId: id, messageId, postAs });
    await send();
    await send();
    expect(await read(id)).toMatchObject({
      messages: [{ id: messageId, body: 'Added a file.', internal }],
      attachments: Array(2).fill({ messageId, internal }),
    });
  });

  test('cannot be a note from the requester', async () => {
    const fields = { parentType: 'ticket', parentId: (await open()).id, messageId: randomUUID(), postAs: 'note' };
    expect((await upload(desk.as('requester'), fields)).status).toBe(400);
  });
});
