import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { stories } from '@/testing/outbox/steps';
import { World } from '@/testing/outbox/world';
import { startTestServer, type TestServer } from '../../../server/testing';

const numRuns = Number(process.env.OUTBOX_CASES ?? 150);
const seed = Number(process.env.OUTBOX_SEED ?? 6);

let desk: TestServer;
beforeAll(async () => {
  desk = await startTestServer();
  // Every story opens tickets, so a long run would pass the hourly limit.
  await desk.as('admin').patch('/user-limits', { newRecordsAnHour: 500_000 });
});
afterAll(() => desk.close());

test(
  'whatever the network, the devices and the other user do, a change is applied once and in order, or stays in sight',
  { timeout: numRuns * 1000 },
  async () => {
    const totals = { applied: 0, repeats: 0, conflicts: 0, refusals: 0 };
    await fc.assert(
      fc.asyncProperty(stories, async (story) => {
        const world = new World(desk);
        await world.begin();
        for (const step of story) await world.play(step);
        await world.end();
        for (const [name, count] of Object.entries(world.referee.tally)) totals[name] += count;
      }),
      { seed, numRuns, includeErrorInReport: true },
    );

    // The stories must reach the hard cases, or the run shows nothing.
    for (const [name, count] of Object.entries(totals)) expect(count, name).toBeGreaterThan(numRuns / 20);
  },
);
