import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ApiError, OfflineError } from '@/common/api/errors';
import { createLocalLock } from '@/common/storage/lock';
import { manualClock, memoryStore, quiet } from '@/testing/outbox/fakes';
import { Outbox } from './engine';
import { outboxPrefix } from './ledger';
import { uploadOf } from './uploads';

const refusal = (status, code = 'refused') => new ApiError({ status, code, detail: 'No.' });
const photo = (id = 'photo') => ({ id, name: 'lamp.jpg', mimeType: 'image/jpeg', sizeBytes: 10 });

function note(key, lane = 'ticket', text = key) {
  const endpoint = 'POST /tickets/:id/messages';
  return {
    key,
    lane,
    endpoint,
    params: { id: lane },
    body: { id: key, body: text },
    label: key,
    text,
  };
}

const newTicket = {
  ...note('ticket', 'ticket', 'Lamp\n\nIt is dead'),
  endpoint: 'POST /tickets',
  params: undefined,
  body: { id: 'ticket', subject: 'Lamp', description: 'It is dead' },
};

async function open({ storage = memoryStore(), ...overrides } = {}) {
  const clock = manualClock();
  const calls = [];
  const released = [];
  const outbox = new Outbox({
    scope: 'me',
    storage,
    clock,
    lock: createLocalLock(),
    newId: randomUUID,
    reachable: () => true,
    refresh: () => Promise.resolve(),
    released: ({ id }) => released.push(id),
    send: (item, { signal }) =>
      new Promise((resolve, reject) => {
        calls.push({ item, resolve, reject, signal });
        signal.addEventListener('abort', () => reject(new OfflineError()));
      }),
    ...overrides,
  });
  await outbox.start();
  return {
    outbox,
    storage,
    clock,
    calls,
    released,
    sent: () => quiet().then(() => calls.map(({ item }) => item.id)),
    states: () => outbox.state.getState().items.map(({ id, state }) => `${id} ${state}`),
    async answer(id, result) {
      await quiet();
      const call = calls.findLast(({ item }) => item.id === id);
      if (result instanceof Error) call.reject(result);
      else call.resolve(result);
      await quiet();
    },
  };
}

test('only the head of each record is sent, and a parked item holds no other record', async () => {
  const { outbox, sent, answer, states } = await open();
  await outbox.enqueue(note('a1', 'a'), note('a2', 'a'), note('b1', 'b'), note('b2', 'b'));
  await answer('a1', refusal(403));
  await answer('b1');
  expect(await sent()).toEqual(['a1', 'b1', 'b2']);
  expect(states()).toEqual(['a1 parked', 'a2 waiting', 'b2 waiting']);
});

test.each([
  ['a lost connection', new OfflineError()],
  ['a 401', refusal(401)],
  ['a 429', refusal(429)],
  ['a 503', refusal(503)],
])('after %s an item goes again under the same key, with a capped backoff', async (_, error) => {
  const { outbox, clock, calls, answer } = await open();
  await outbox.enqueue(note('a'));
  const delays = [];
  for (let round = 0; round < 8; round++) {
    await answer('a', error);
    delays.push(...clock.delays());
    clock.fire();
  }
  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  expect(new Set(calls.map(({ item }) => item.key))).toEqual(new Set(['a']));
});

test('an edited item keeps its place and takes a new key', async () => {
  const { outbox, calls, answer, sent } = await open();
  await outbox.enqueue(note('a'), note('b'));
  await answer('a', refusal(400));
  await outbox.retry('a', 'Better words');
  expect(await sent()).toEqual(['a', 'a']);
  expect(calls[1].item).toMatchObject({ body: { id: 'a', body: 'Better words' }, text: 'Better words' });
  expect(calls[1].item.key).not.toBe('a');
});

test('a second tap adds nothing, but other words under the same key are kept', async () => {
  const { outbox } = await open({ reachable: () => false });
  await Promise.all([outbox.enqueue(note('a')), outbox.enqueue(note('a'))]);
  await outbox.enqueue(note('a', 'ticket', 'Other words'));
  expect(outbox.state.getState().items.map(({ text }) => text)).toEqual(['a', 'Other words']);
});

test('a message whose id was taken by an earlier send of its draft gets a new id, and keeps its files', async () => {
  const { outbox, calls, answer, sent } = await open();
  await outbox.enqueue(note('a'), uploadOf(photo(), { parentType: 'ticket', parentId: 'ticket', messageId: 'a' }));
  await answer('a', refusal(400, 'key_reused'));
  await outbox.retry('a');
  expect(await sent()).toEqual(['a', 'a']);
  await answer('a');
  expect(calls[1].item.body.id).not.toBe('a');
  expect(calls[2].item.body.messageId).toBe(calls[1].item.body.id);
});

test('a new ticket that takes a new id takes what was written on it along', async () => {
  const { outbox, calls, answer } = await open();
  await outbox.enqueue(newTicket, note('a'));
  await answer('ticket', refusal(409, 'already_exists'));
  await outbox.retry('ticket');
  await answer('ticket');
  expect(calls[1].item.body.id).not.toBe('ticket');
  expect(calls[2].item.params).toEqual({ id: calls[1].item.body.id });
});

test('the description of a refused ticket can be edited, and its copy still holds the subject', async () => {
  const { outbox, calls, answer } = await open();
  await outbox.enqueue(newTicket);
  await answer('ticket', refusal(400));
  await outbox.retry('ticket', 'Costs $& more');
  await quiet();
  expect(calls[1].item).toMatchObject({ body: { description: 'Costs $& more' }, text: 'Lamp\n\nCosts $& more' });
});

test('what another tab discards offline does not pass for sent', async () => {
  const offline = { reachable: () => false, refresh: () => new Promise(() => {}) };
  const first = await open(offline);
  await first.outbox.enqueue(note('a'));
  const second = await open({ ...offline, storage: first.storage });
  await first.outbox.discard('a');
  await second.outbox.reread();
  expect(second.states()).toEqual([]);
});

test('an upload waits for its new record and its message, and delays nothing', async () => {
  const { outbox, sent, answer } = await open();
  const upload = uploadOf(photo(), { parentType: 'ticket', parentId: 'ticket', messageId: 'message' });
  await outbox.enqueue(note('ticket'), note('message'), upload, note('later'));
  await answer('ticket');
  expect(await sent()).toEqual(['ticket', 'message']);
  await answer('message');
  expect(await sent()).toEqual(['ticket', 'message', 'photo', 'later']);
});

test('discarding an upload cancels it and releases its file', async () => {
  const { outbox, calls, released, clock, states } = await open();
  await outbox.enqueue(uploadOf(photo(), { parentType: 'ticket', parentId: 'ticket' }));
  await quiet();
  await outbox.discard('photo');
  await quiet();
  expect([calls[0].signal.aborted, released, states(), clock.delays()]).toEqual([true, ['photo'], [], []]);
});

test('a delivered item stays listed until fresh data has arrived', async () => {
  let arrive;
  const { outbox, answer, states, storage } = await open({ refresh: () => new Promise((done) => (arrive = done)) });
  await outbox.enqueue(note('a'));
  await answer('a');
  expect([states(), storage.entries.size]).toEqual([['a sent'], 0]);
  arrive();
  await quiet();
  expect(states()).toEqual([]);
});

test('outcomes tell what was sent, what was parked and what has to wait', async () => {
  const { outbox, answer } = await open();
  const { outcomes } = await outbox.enqueue(note('a', 'a'), note('b', 'b'), note('b2', 'b'), note('c', 'c'));
  await answer('a', { number: 7 });
  await answer('b', refusal(409, 'ticket_closed'));
  await answer('c', new OfflineError());
  expect(await outcomes).toMatchObject([
    { state: 'sent', answer: { number: 7 } },
    { state: 'parked', refusal: { code: 'ticket_closed' } },
    { state: 'waiting' },
    { state: 'waiting' },
  ]);
});

test('offline, nothing is tried and outcomes come at once', async () => {
  const { outbox, sent } = await open({ reachable: () => false });
  const { outcomes } = await outbox.enqueue(note('a'));
  expect([await outcomes, await sent()]).toEqual([[{ state: 'waiting' }], []]);
});

test('when storage takes only part of a batch, none of it is kept or sent', async () => {
  const storage = memoryStore();
  const set = (key, value) => (storage.entries.size > 0 ? Promise.reject(new Error('Full')) : storage.set(key, value));
  const { outbox, sent, states } = await open({ storage: { ...storage, set } });
  await expect(outbox.enqueue(note('a'), note('b'))).rejects.toThrow('Full');
  expect([storage.entries.size, states(), await sent()]).toEqual([0, [], []]);
});

test('an item of an unknown format is neither rewritten nor dropped, and holds its record', async () => {
  const stored = { newer: '{"format":2,"lane":"a"}', broken: '{"form' };
  const entries = Object.entries(stored).map(([id, raw]) => [outboxPrefix('me') + id, raw]);
  const { outbox, sent, storage } = await open({ storage: memoryStore(new Map(entries)) });
  await outbox.enqueue(note('a', 'a'), note('b', 'b'));
  expect(await sent()).toEqual(['b']);
  expect(outbox.state.getState().unreadable.map(({ raw }) => raw)).toEqual(Object.values(stored));
  expect([...storage.entries].slice(0, 2)).toEqual(entries);
});

test('order follows position when the clock is set back between two starts', async () => {
  const first = await open({ reachable: () => false });
  await first.outbox.enqueue(note('z'));
  first.clock.time -= 86_400_000;
  await first.outbox.enqueue(note('a'));
  expect((await open({ storage: first.storage })).states()).toEqual(['z waiting', 'a waiting']);
});

const holdsIn = (outbox) => Object.fromEntries(outbox.state.getState().items.map(({ id, hold }) => [id, hold]));

test('what waits behind a refused change names it and its reason, until that is given up', async () => {
  const { outbox, answer } = await open();
  await outbox.enqueue(
    note('first'),
    uploadOf(photo(), { parentType: 'ticket', parentId: 'ticket', messageId: 'first' }),
  );
  await answer('first', refusal(400));
  const { outcomes } = await outbox.enqueue(note('second'));
  const hold = { behind: 'first', reason: 'No.' };
  expect(await outcomes).toEqual([{ state: 'waiting', hold }]);
  expect(holdsIn(outbox)).toEqual({ photo: hold, second: hold });
  await outbox.discard('first');
  expect(holdsIn(outbox)).toEqual({});
});

test.each([403, 404])('a change of a field that meets a %i holds back no note', async (status) => {
  const { outbox, answer, states } = await open();
  const endpoint = 'POST /tickets/:id/status-changes';
  await outbox.enqueue({ ...note('low'), endpoint, body: { field: 'priority', to: 'low' } }, note('a'), note('b'));
  await answer('low', refusal(status));
  expect(holdsIn(outbox)).toEqual({});
  await answer('a');
  await answer('b');
  expect(states()).toEqual(['low parked']);
});

test('a limit holds back its kind with the reason, lets other kinds go, and is tried until it lifts', async () => {
  const { outbox, answer, sent, states } = await open();
  const { outcomes } = await outbox.enqueue(newTicket);
  await answer('ticket', refusal(429, 'user_limit'));
  const hold = { reason: 'No.' };
  expect(await outcomes).toEqual([{ state: 'waiting', hold }]);
  await outbox.enqueue({ ...newTicket, key: 'next', lane: 'next', body: { id: 'next' } }, note('reply', 'other'));
  expect(await sent()).toEqual(['ticket', 'reply']);
  expect(holdsIn(outbox)).toEqual({ ticket: hold, next: hold });

  outbox.wake();
  for (const id of ['ticket', 'next', 'reply']) await answer(id, {});
  expect(states()).toEqual([]);
});
