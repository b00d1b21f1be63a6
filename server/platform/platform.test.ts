import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { makeTestStorage } from '../testing/storage';
import { transact } from './change';
import { connect, openPlatform } from './platform';

let place;
let opened;
beforeEach(async () => {
  place = await makeTestStorage({ onDisk: true });
  opened = [];
});
afterEach(async () => {
  await Promise.all(opened.map(({ db }) => db.destroy()));
  await place.remove();
});

async function open(...modules) {
  opened.push(await openPlatform(place.storage, modules));
  return opened.at(-1);
}

const addsTable = (name, table) => ({
  migrations: { [name]: ({ db }) => db.schema.createTable(table).addColumn('id', 'text').execute() },
});

test('data from a newer release is refused and left as it was', async () => {
  const newer = await open(addsTable('9999_000_future', 'future'));
  await sql`insert into future values ('kept')`.execute(newer.db);
  await expect(open()).rejects.toThrow('newer release');
  expect((await sql`select id from future`.execute(newer.db)).rows).toEqual([{ id: 'kept' }]);
});

test('a migration that fails leaves nothing behind', async () => {
  const failing = { migrations: { '0002_001_fails': () => Promise.reject(new Error('No good')) } };
  await expect(open(addsTable('0002_000_half', 'half'), failing)).rejects.toThrow('No good');
  opened.push(connect(place.storage));
  await expect(sql`select * from half`.execute(opened[0].db)).rejects.toThrow();
});

test('a migration that was merged late runs after one with a later name', async () => {
  await open(addsTable('0002_902_later', 'later'));
  const { db } = await open(addsTable('0002_901_earlier', 'earlier'), addsTable('0002_902_later', 'later'));
  expect((await sql`select id from earlier`.execute(db)).rows).toEqual([]);
});

test('two migrations of one name are refused', async () => {
  const twins = [addsTable('0002_900_twin', 'one'), addsTable('0002_900_twin', 'other')];
  await expect(open(...twins)).rejects.toThrow('Two migrations are named 0002_900_twin.');
});

test('a step before the commit runs once with every distinct item, and its failure undoes the write', async () => {
  const platform = await open();
  const last = vi.fn();
  const step = vi.fn(async (change) => change.beforeCommit(last));
  await transact(platform, 'school', async (change) => {
    change.beforeCommit(step, 'a', 'b');
    change.beforeCommit(step, 'a', 'c');
  });
  expect(step.mock.calls).toEqual([[expect.anything(), ['a', 'b', 'c']]]);
  expect(last).toHaveBeenCalledOnce();

  const failing = transact(platform, 'school', async (change) => {
    await change.db.insertInto('meta').values({ key: 'undone', value: '' }).execute();
    change.beforeCommit(() => Promise.reject(new Error('No good')));
  });
  await expect(failing).rejects.toThrow('No good');
  expect(await platform.db.selectFrom('meta').selectAll().where('key', '=', 'undone').execute()).toEqual([]);
});

test('servers that share a place share one key', async () => {
  expect((await open()).secret).toEqual((await open()).secret);
});
