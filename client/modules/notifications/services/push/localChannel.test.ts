import { expect, test, vi } from 'vitest';
import { LocalPushChannel } from './localChannel';

const item = (minute, read = false) => ({
  id: `n${minute}`,
  kind: 'ticket',
  recordId: 't1',
  title: 'New reply on #12',
  subject: 'Maya Patel cannot sign in',
  read,
  createdAt: `2027-03-01T09:${minute}:00.000Z`,
});

async function registered(overrides) {
  const tray = { isAllowed: async () => true, show: vi.fn(), clear: vi.fn(), onOpen: () => () => {}, ...overrides };
  const channel = new LocalPushChannel(tray);
  const heard = [];
  channel.onMessage(({ notice, state }) => heard.push(`${notice.id} ${state}`));
  await channel.register();
  await channel.receive([item(20)]);
  return { channel, tray, heard };
}

test('only new unread items are shown, once each and without their subject', async () => {
  const { channel, tray, heard } = await registered();
  const inbox = [item(22), item(21, true), item(20), item(10)];
  await channel.receive(inbox);
  await channel.receive(inbox);
  expect(heard).toEqual(['n22 shown']);
  expect(tray.show.mock.calls).toEqual([[{ id: 'n22', kind: 'ticket', recordId: 't1', title: 'New reply on #12' }]]);
});

test.each([
  ['access is denied', { isAllowed: async () => false }],
  ['the device fails to show it', { show: () => Promise.reject(new TypeError('Illegal constructor')) }],
])('the app still hears of an item when %s', async (_case, tray) => {
  const { channel, heard } = await registered(tray);
  await channel.receive([item(21), item(20)]);
  expect(heard).toEqual(['n21 blocked']);
});

test('unregistering clears the tray, and what arrives meanwhile is never shown', async () => {
  const { channel, tray, heard } = await registered();
  await channel.unregister();
  await channel.receive([item(21)]);
  await channel.register();
  await channel.receive([item(22), item(21)]);
  expect(heard).toEqual([]);
  expect(tray.clear).toHaveBeenCalledOnce();
});
