import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { makeTestStorage } from '../testing/storage';
import { DOUBT_MS, noteClock, surelyAgo } from './clock';
import { openPlatform } from './platform';
import { spendTry } from './throttle';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const YEAR = 365 * DAY;

let place, db;
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  place = await makeTestStorage();
  ({ db } = await openPlatform(place.storage, []));
  await noteClock(db);
});
afterEach(async () => {
  vi.useRealTimers();
  await db.destroy();
  await place.remove();
});

const move = (ms) => vi.setSystemTime(Date.now() + ms);
const doubted = async () => Date.now() - Date.parse(await surelyAgo(db));

async function run(ms) {
  await noteClock(db);
  for (let left = ms; left > 0; left -= 10 * MINUTE) {
    move(10 * MINUTE);
    await noteClock(db);
  }
}

test('time that the desk ran through is believed', async () => {
  await run(60 * MINUTE);
  expect(await surelyAgo(db, DAY)).toBe(new Date(Date.now() - DAY).toISOString());
});

test('a jump is doubted at once and through restarts, and forgotten when the clock is put right', async () => {
  move(YEAR);
  expect(await doubted()).toBe(YEAR);
  await run(60 * MINUTE);
  move(30 * MINUTE);
  await run(0);
  expect(await doubted()).toBe(YEAR + 30 * MINUTE);
  move(-YEAR);
  await run(0);
  expect(await doubted()).toBe(30 * MINUTE);
});

test('a summer switched off is believed after three days of running, but not a jump near their end', async () => {
  move(60 * DAY);
  await run(DOUBT_MS - 10 * MINUTE);
  expect(await doubted()).toBe(60 * DAY);
  move(YEAR);
  await run(10 * MINUTE);
  expect(await doubted()).toBe(YEAR);
});

test('tries that were spent under a clock a year ahead lock nobody out afterwards', async () => {
  const spend = () => spendTry(db, 'someone', { tries: 1, windowMs: 15 * MINUTE });
  move(YEAR);
  await spend();
  await expect(spend()).rejects.toThrow('Too many tries');
  move(-YEAR);
  await expect(spend()).resolves.toBeUndefined();
});
