import { expect, test } from 'vitest';
import { formatElapsed, overlayTimers } from './timers';

const none = { id: '', startedAt: '' };
const timer = (id, more) => ({
  id,
  ticketId: 'ticket',
  ticketNumber: 7,
  startedAt: '2027-01-04T09:00:00.000Z',
  ...more,
});
const start = (id, state = 'waiting') => ({
  state,
  lane: 'ticket',
  endpoint: 'POST /tickets/:id/timer',
  body: { id, startedAt: timer(id).startedAt },
  shown: { number: '7' },
});
const log = (id, state = 'waiting') => ({
  state,
  endpoint: 'POST /tickets/:id/time-entries',
  body: { id, minutes: 2 },
});
const serverRuns = (id) => ({ running: timer(id), unlogged: [] });

test('a timer started offline runs from the outbox alone, also once its start was refused', () => {
  expect(overlayTimers(undefined, [start('a')], none).running).toEqual(timer('a'));
  expect(overlayTimers(undefined, [start('a', 'parked')], none).running).toEqual(timer('a'));
});

test.each(['waiting', 'sent', 'parked'])('an entry that is %s has ended its timer', (state) => {
  expect(overlayTimers(serverRuns('a'), [log('a', state)], none).running).toBeNull();
});

test('a manual entry leaves the timer running, and a discard ends it', () => {
  expect(overlayTimers(serverRuns('a'), [log('manual')], none).running?.id).toBe('a');
  const discard = { endpoint: 'DELETE /timer/:id', params: { id: 'a' } };
  expect(overlayTimers(serverRuns('a'), [discard], none).running).toBeNull();
});

test('the next timer takes over from a stopped one', () => {
  expect(overlayTimers(serverRuns('a'), [log('a'), start('b')], none).running?.id).toBe('b');
});

test('a start that another device has overtaken waits to be logged and does not run', () => {
  const overtaken = timer('a', { stoppedAt: '2027-01-04T09:10:00.000Z' });
  const server = { running: timer('b'), unlogged: [overtaken] };
  expect(overlayTimers(server, [start('a', 'sent')], none)).toEqual(server);
  expect(overlayTimers(server, [log('a')], none).unlogged).toEqual([]);
});

test('a device whose clock is fast measures from its own start', () => {
  const own = { id: 'a', startedAt: '2027-01-04T09:30:00.000Z' };
  expect(overlayTimers(serverRuns('a'), [], own).running?.startedAt).toBe(own.startedAt);
  expect(overlayTimers(serverRuns('b'), [], own).running).toEqual(timer('b'));
});

test('the clock gains hours when it needs them and never runs backwards', () => {
  expect([-5000, 7000, 761_000, 3_725_000].map(formatElapsed)).toEqual(['0:00', '0:07', '12:41', '1:02:05']);
});
