import { randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { connect, dataLayout } from '../platform/platform';
import { makeTestStorage } from '../testing/storage';
import { inspect, requireDesk, requireOneDesk, usingPlatform } from './openDesk';

let place, layout;
beforeEach(async () => {
  place = await makeTestStorage({ onDisk: true });
  layout = dataLayout(place.storage.dataDir);
});
afterEach(() => place.remove());

test('a place without a desk is refused, and stays empty', async () => {
  await expect(requireDesk(place.storage)).rejects.toThrow('There is no desk');
  expect(readdirSync(place.storage.dataDir)).toEqual([]);
});

test("a desk is refused with another desk's key", async () => {
  await usingPlatform(place.storage, () => requireDesk(place.storage));
  writeFileSync(layout.secret, randomBytes(32));
  await expect(requireDesk(place.storage)).rejects.toThrow('does not hold the secret.key');
});

test('a folder in use is not paired with a new database', () => {
  const start = (databaseUrl) => () => requireOneDesk({ ...place.storage, databaseUrl }, { holds: 'nothing' });
  writeFileSync(layout.secret, randomBytes(32));
  expect(start(undefined)).toThrow('belongs to another database');
  expect(start('postgres://')).not.toThrow();
  mkdirSync(layout.files);
  writeFileSync(path.join(layout.files, 'photo'), '');
  expect(start('postgres://')).toThrow('belongs to another database');
  writeFileSync(layout.database, '');
  expect(start('postgres://')).toThrow('back it up and restore it');
});

test("another program's database is refused", async () => {
  const { db } = connect(place.storage);
  await db.schema
    .createTable('grades')
    .addColumn('id', 'text')
    .execute()
    .finally(() => db.destroy());
  await expect(inspect(place.storage)).rejects.toThrow("another program's tables");
});
