import { afterEach, expect, test, vi } from 'vitest';
import { ticketDesk } from '../../../testing/tickets';
import { updateTicketRow } from '../store';
import { searchEngines } from './engines';

const { desk, open, set, say, bring, finds } = ticketDesk();

afterEach(() => vi.restoreAllMocks());

async function countIndexWrites(work) {
  const write = vi.spyOn(searchEngines[desk.platform.dialect], 'write');
  await work();
  return write.mock.calls.length;
}

test('a reply that also reopens its ticket is indexed once, and found by the start of a word', async () => {
  const { id } = await bring((await open()).id, 'resolved');
  expect(await countIndexWrites(() => say('requester', id, 'Still flickering'))).toBe(1);
  expect(await finds('technician', 'flick', id)).toBe(true);
});

test('an assignment that also opens its ticket is indexed once', async () => {
  const { id } = await open();
  expect(await countIndexWrites(() => set('technician', id, 'assignee', desk.userIds.technician))).toBe(1);
});

test('a change that search does not cover leaves the index alone', async () => {
  const { id } = await open();
  const logTime = async () => {
    expect((await desk.as('technician').post(`/tickets/${id}/time-entries`, { minutes: 5 })).status).toBe(201);
  };
  expect(await countIndexWrites(logTime)).toBe(0);
});

test('the index holds the ticket as it stands at the commit', async () => {
  const { id } = await open({ subject: 'Squeaky hinge' });
  await desk.act('admin', 0, async (change) => {
    await updateTicketRow(change, id, { subject: 'Wobbly hinge' });
    await updateTicketRow(change, id, { subject: 'Rusty hinge' });
  });
  const found = await Promise.all(['squeak', 'wobb', 'rust'].map((word) => finds('technician', word, id)));
  expect(found).toEqual([false, false, true]);
});
