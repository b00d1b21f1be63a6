import { expect, test } from 'vitest';
import { ticketDesk } from '../../../testing/tickets';
import { postMessage } from '../../tickets';

const { desk, open, set, say, bring, inbox } = ticketDesk();

test('a second channel hears what the inbox does, with the message and why each person hears', async () => {
  const { id } = await open();
  await bring(id, 'open');
  const told = [];
  const channel = { 'news.told': async (_change, event) => void told.push(event) };
  const messageId = await desk.act('dispatcher', 0, (change) =>
    postMessage({ ...change, listeners: [...change.listeners, channel] }, id, { body: 'Friday', internal: false }),
  );
  expect(told).toMatchObject([
    {
      news: { type: 'ticket.replied', recordId: id, messageId },
      recipients: [
        { userId: desk.userIds.requester, role: 'requester' },
        { userId: desk.userIds.technician, role: 'assignee' },
      ],
    },
  ]);
});

test('taking a reply back leaves the news of another from the same instant', async () => {
  const { id, number } = await open();
  const [first] = await desk.act('technician', 0, async (change) => [
    await postMessage(change, id, { body: 'Wrong ticket', internal: false }),
    await postMessage(change, id, { body: 'Friday', internal: false }),
  ]);
  expect((await desk.as('admin').delete(`/tickets/${id}/messages/${first}`)).status).toBeLessThan(300);
  expect(await inbox('requester', id)).toEqual([`Taylor Kim replied on #${number}`]);
});

test('a ticket that is reopened after its assignee left tells its queue, once', async () => {
  const [reopened, answered] = [await open(), await open()];
  for (const { id } of [reopened, answered]) await bring(id, 'resolved');
  await desk.platform.db.updateTable('users').set({ active: 0 }).where('id', '=', desk.userIds.technician).execute();
  await set('dispatcher', reopened.id, 'status', 'open');
  await say('requester', answered.id, 'Still broken');
  expect((await inbox('technician2', reopened.id)).slice(1)).toEqual([`#${reopened.number} is back in its queue`]);
  expect((await inbox('technician2', answered.id)).slice(1)).toEqual([`Marisol Ortiz replied on #${answered.number}`]);
});
