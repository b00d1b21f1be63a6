import { noop, range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../../testing';
import { toProblem } from '../http/problems';
import { connect } from '../platform';
import { POSTGRES_POOL, WRITE_LIMITS } from './limits';
import { insertRow } from './rows';
import { showSignOfLife, withWriteLock } from './writeLock';

const usualLimits = { ...WRITE_LIMITS };
let desk, other;
beforeAll(async () => {
  desk = await startTestServer({ onDisk: true });
  other = connect(desk.platform.storage);
  await desk.as('requester').get('/tickets');
});
afterEach(() => void Object.assign(WRITE_LIMITS, usualLimits));
afterAll(() => other.db.destroy().then(desk.close));

const file = (subject) => desk.as('requester').post('/tickets', { subject });
const write = ({ db, dialect }, work, workspaceId = desk.workspaceId) => withWriteLock(db, dialect, workspaceId, work);

/** Another server's write, which holds the lock until it is told to finish. */
function holdLock(workspaceId) {
  return new Promise((held) => {
    const outcome = write(
      other,
      (tx) => new Promise((resume) => held({ tx, finish: () => (resume(), outcome) })),
      workspaceId,
    );
  });
}

it('answers reads while more writes wait than there are connections, and then saves them all', async () => {
  const holder = await holdLock();
  let answered = 0;
  const writes = range(30).map((at) => file(`Waiting ${at}`).finally(() => answered++));
  for (let turn = 0; turn < 10; turn++) expect((await desk.as('requester').get('/tickets')).status).toBe(200);
  expect(answered).toBe(0);
  await holder.finish();
  expect((await Promise.all(writes)).map(({ status }) => status)).toEqual(Array(30).fill(201));
});

it('refuses a write at once when the line is full, and the rest when they have waited too long', async () => {
  Object.assign(WRITE_LIMITS, { waiting: 40, waitMs: 300 });
  const holder = await holdLock();
  const refused = [];
  await Promise.all(
    range(41).map((at) => write(desk.platform, vi.fn()).catch((error) => refused.push([at, toProblem(error).status]))),
  );
  expect(refused).toEqual([40, ...range(40)].map((at) => [at, 503]));
  await holder.finish();
  expect((await file('Afterwards')).status).toBe(201);
});

it('keeps the writes that share a commit with one whose statement the database refuses', async () => {
  const add = (value, keys) =>
    write(desk.platform, async (tx) => {
      for (const key of keys) await insertRow(tx, 'meta', { key, value });
    }).then(
      () => 'kept',
      () => 'undone',
    );
  const outcomes = await Promise.all([add('a', ['shared1']), add('b', ['shared2', 'shared1']), add('c', ['shared3'])]);
  const rows = await other.db
    .selectFrom('meta')
    .select('value')
    .where('key', 'like', 'shared_')
    .orderBy('key')
    .execute();
  expect([outcomes, rows]).toEqual([
    ['kept', 'undone', 'kept'],
    [{ value: 'a' }, { value: 'c' }],
  ]);
});

describe.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL', () => {
  // Their keys have both signs.
  it.each(['a', 'b', 'c'])('undoes the write of a server that has gone silent in workspace %s', async (workspaceId) => {
    WRITE_LIMITS.silenceMs = 100;
    const holder = await holdLock(workspaceId);
    await holder.tx.insertInto('meta').values({ key: workspaceId, value: 'stalled' }).execute();
    await write(
      desk.platform,
      (tx) => tx.insertInto('meta').values({ key: workspaceId, value: 'healthy' }).execute(),
      workspaceId,
    );
    expect(await holder.finish().catch((error) => toProblem(error).status)).toBe(503);
  });

  it('lets a long write finish while it shows signs of life, or keeps the database working', async () => {
    WRITE_LIMITS.silenceMs = 800;
    const holder = await holdLock();
    const waiting = file('Behind an import');
    await sql`select pg_sleep(1.2)`.execute(holder.tx);
    for (const end = performance.now() + 1200; performance.now() < end;) await showSignOfLife(holder.tx);
    await holder.finish();
    expect((await waiting).status).toBe(201);
  });

  it('answers 503 when no connection comes free', async () => {
    const usualPool = { ...POSTGRES_POOL };
    Object.assign(POSTGRES_POOL, { connections: 1, waitMs: 1000 });
    const { db } = connect(desk.platform.storage);
    Object.assign(POSTGRES_POOL, usualPool);
    onTestFinished(() => db.destroy());
    const problem = await db.connection().execute(() => sql`select 1`.execute(db).then(noop, toProblem));
    expect(problem).toMatchObject({ status: 503, detail: expect.stringContaining('too busy') });
  });
});
