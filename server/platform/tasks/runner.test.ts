import { delay, range } from 'es-toolkit';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { makeTestStorage } from '../../testing/storage';
import { transact } from '../change';
import { openPlatform } from '../platform';
import { leaseNext, queueTask } from './queue';
import { TaskRunner } from './runner';

const SECOND = 1000;
const HOUR = 3600 * SECOND;
const YEAR = 365 * 24 * HOUR;

const workspaces = {
  migrations: {
    '0001_010_workspaces': ({ db }) => db.schema.createTable('workspaces').addColumn('id', 'text').execute(),
  },
};

let place, platform, log;
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  place = await makeTestStorage({ onDisk: true });
  platform = await openPlatform(place.storage, [workspaces]);
  log = { error: vi.fn() };
});
afterEach(async () => {
  vi.useRealTimers();
  await platform.db.destroy();
  await place.remove();
});

const taskOf = (run = async () => {}, more = {}) => ({ name: 'work', run: vi.fn(run), ...more });
const failure = () => Promise.reject(new Error('No good'));
const queue = (task, payload = {}, { workspaceId = 'north', ...options } = {}) =>
  transact(platform, workspaceId, (change) => queueTask(change, task, payload, options));
const stored = () => platform.db.selectFrom('tasks').selectAll().execute();
const payloadsOf = (task) => task.run.mock.calls.map(([, { payload }]) => payload);

/** Moves the clock, runs what is due, and gives how often the task has run in all. */
async function runsAfter(ms, task) {
  vi.setSystemTime(Date.now() + ms);
  await new TaskRunner(platform, [task], log).runDue();
  return task.run.mock.calls.length;
}

test('a task runs once with its payload, and only if its change committed', async () => {
  const task = taskOf();
  const undone = transact(platform, 'north', (change) => queueTask(change, task, { id: 'undone' }).then(failure));
  await expect(undone).rejects.toThrow('No good');
  await queue(task, { id: 'kept' });
  expect([await runsAfter(0, task), await runsAfter(HOUR, task)]).toEqual([1, 1]);
  expect(task.run.mock.calls[0][1]).toMatchObject({ workspaceId: 'north', payload: { id: 'kept' } });
  expect(await stored()).toEqual([]);
});

test('a running server starts a task by itself, and finishes it before stopping', async () => {
  let finish;
  const task = taskOf(() => new Promise((resolve) => (finish = resolve)));
  const runner = new TaskRunner(platform, [task], log);
  runner.start();
  await queue(task);
  await vi.waitFor(() => expect(task.run).toHaveBeenCalled(), 10 * SECOND);
  const stopped = runner.stop();
  finish();
  await stopped;
  expect(await stored()).toEqual([]);
});

test('tasks that run side by side start in order, and one that fails holds up no other', async () => {
  const task = taskOf((_platform, { payload }) => (payload.at === 1 ? failure() : undefined), { atOnce: 3 });
  for (const at of range(5)) await queue(task, { at });
  await runsAfter(0, task);
  expect(payloadsOf(task).map(({ at }) => at)).toEqual(range(5));
  expect(await stored()).toMatchObject([{ payload: '{"at":1}', lastError: 'No good' }]);
});

test('a delayed task waits', async () => {
  const task = taskOf();
  await queue(task, {}, { delayMs: 30 * SECOND });
  expect([await runsAfter(29 * SECOND, task), await runsAfter(SECOND, task)]).toEqual([0, 1]);
});

test('a failing task waits twice as long each time, and is kept with its error when given up', async () => {
  const task = taskOf(failure, { maxAttempts: 3 });
  await queue(task);
  const runs = [];
  for (const seconds of [0, 9, 1, 19, 1, 9999]) runs.push(await runsAfter(seconds * SECOND, task));
  expect(runs).toEqual([1, 1, 2, 2, 3, 3]);
  expect(await stored()).toMatchObject([{ dueAt: null, attempts: 3, lastError: 'No good' }]);
  expect(log.error).toHaveBeenLastCalledWith(expect.objectContaining({ task: 'work' }), 'task given up');
});

test('a task that hangs is told to stop and is tried again', async () => {
  const task = taskOf(() => new Promise(() => {}), { timeoutMs: 10 });
  await queue(task);
  expect([await runsAfter(0, task), await runsAfter(10 * SECOND, task)]).toEqual([1, 2]);
  expect(task.run.mock.calls[0][1].signal.aborted).toBe(true);
});

test('a task whose server died is taken over when its lease ends', async () => {
  const task = taskOf();
  await queue(task);
  await leaseNext(platform.db, { name: 'work', workspaceId: 'north' }, 90 * SECOND);
  expect([await runsAfter(89 * SECOND, task), await runsAfter(SECOND, task)]).toEqual([0, 1]);
});

test('servers that share a database run each task and each job once', async () => {
  const [task, job] = [taskOf(), taskOf(undefined, { name: 'job', everyMs: HOUR })];
  const other = await openPlatform(place.storage, [workspaces]);
  for (const id of range(30)) await queue(task, { id });
  await Promise.all([platform, other].map((server) => new TaskRunner(server, [task, job], log).runDue()));
  await other.db.destroy();
  expect(payloadsOf(task).sort((a, b) => a.id - b.id)).toEqual(range(30).map((id) => ({ id })));
  expect(job.run).toHaveBeenCalledOnce();
  expect(log.error).not.toHaveBeenCalled();
});

test('slow tasks hold up neither the rest of their own lane nor another workspace', async () => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  onTestFinished(() => release());
  const task = taskOf((_platform, { payload }) => (payload.slow ? released : undefined));
  for (const workspaceId of ['a', 'b', 'c']) await queue(task, { slow: true }, { workspaceId });
  vi.setSystemTime(Date.now() + 1);
  for (const workspaceId of ['a', 'd']) await queue(task, {}, { workspaceId });
  const round = runsAfter(0, task);
  await vi.waitFor(() => expect(task.run).toHaveBeenCalledTimes(5), 30 * SECOND);
  release();
  await round;
});

test("one workspace's backlog does not keep another's task at the back", async () => {
  const task = taskOf(() => delay(50));
  for (const workspaceId of ['a', 'b', 'c']) for (const id of range(10)) await queue(task, { id }, { workspaceId });
  vi.setSystemTime(Date.now() + 1);
  await queue(task, { id: 'last' }, { workspaceId: 'd' });
  await runsAfter(0, task);
  expect(payloadsOf(task).findIndex(({ id }) => id === 'last')).toBeLessThan(25);
});

test('a job comes round for each workspace, although it fails for one', async () => {
  await platform.db
    .insertInto('workspaces')
    .values([{ id: 'broken' }, { id: 'sound' }])
    .execute();
  const job = taskOf((_platform, { workspaceId }) => (workspaceId === 'broken' ? failure() : undefined), {
    everyMs: HOUR,
    perWorkspace: true,
  });
  for (const ms of [0, 10 * SECOND, HOUR]) await runsAfter(ms, job);
  const runsFor = (id) => job.run.mock.calls.filter(([, { workspaceId }]) => workspaceId === id).length;
  expect([runsFor('broken'), runsFor('sound')]).toEqual([3, 2]);
});

test('jobs and tasks go on after a start with the clock a year ahead', async () => {
  const [task, job] = [taskOf(), taskOf(undefined, { name: 'job', everyMs: HOUR })];
  expect(await runsAfter(YEAR, job)).toBe(1);
  await queue(task);
  expect(await runsAfter(-YEAR, task)).toBe(1);
  expect(await runsAfter(HOUR, job)).toBe(2);
});
