import { expect, it } from 'vitest';
import { keepingPlans, PLAN_ONCE } from './plannedOnce';

async function namesSent({ backendPid, failure }, statements) {
  const names = [];
  const client = {
    processID: 7,
    async query(sent) {
      if (String(sent).includes('pg_backend_pid')) return { rows: [{ pid: backendPid }] };
      names.push(sent.name);
      if (sent.name && failure) throw failure;
    },
  };
  const pool = keepingPlans({ connect: () => client });
  for (const text of statements) await (await pool.connect()).query(text, []).catch((error) => names.push(error));
  return names;
}

it('prepares each marked statement under one name, and no other', async () => {
  const [first, plain, second, again] = await namesSent({ backendPid: 7 }, [
    `select 1${PLAN_ONCE}`,
    'select 1',
    `select 2${PLAN_ONCE}`,
    `select 1${PLAN_ONCE}`,
  ]);
  expect([plain, again]).toEqual([undefined, first]);
  expect(new Set([first, second, undefined]).size).toBe(3);
});

it('prepares nothing behind a pooler, whose next backend would lack it', async () => {
  expect(await namesSent({ backendPid: 8 }, [`select 1${PLAN_ONCE}`])).toEqual([undefined]);
});

it("stops using what it prepared once another server's migration has outdated it", async () => {
  const failure = Object.assign(new Error('cached plan must not change result type'), { code: '0A000' });
  const sent = await namesSent({ backendPid: 7, failure }, [`select *${PLAN_ONCE}`, `select *${PLAN_ONCE}`]);
  expect(sent).toEqual([expect.any(String), failure, undefined]);
});
