import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer } from './testing';
import { startProgram, storageArguments } from './testing/program';

let desk;
beforeAll(async () => {
  desk = await startTestServer({ onDisk: true });
});
afterAll(() => desk.close());

const serve = () => startProgram(['serve', ...storageArguments(desk.platform.storage)]);

async function call({ origin }, path, { token, body, key } = {}) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    ...(key && { 'idempotency-key': key }),
  };
  const response = await fetch(`${origin}/api${path}`, {
    method: body ? 'POST' : 'GET',
    headers,
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

test(
  'two servers share sessions and counters, and one killed amid writes loses and doubles none',
  { timeout: 120_000 },
  async () => {
    const [doomed, survivor] = await Promise.all([serve(), serve()]);
    const login = { address: 'demo.example', email: 'technician@demo.example', password: 'demo-password' };
    const { refreshToken } = (await call(doomed, '/auth/login', { body: login })).body;
    const token = (await call(survivor, '/auth/refresh', { body: { refreshToken } })).body.accessToken;
    const ticket = (await call(doomed, '/tickets', { token, body: { subject: 'Busy ticket' } })).body;
    expect((await call(survivor, '/changes', { token })).body.counters.tickets).toBe(1);

    const acknowledged = [];
    const unanswered = [];
    const post = (server, key) => call(server, `/tickets/${ticket.id}/messages`, { token, key, body: { body: key } });
    async function writeTo(server) {
      for (let count = 0; count < 25; count++) {
        const key = randomUUID();
        const answer = await post(server, key).catch(() => undefined);
        (answer?.status === 201 ? acknowledged : unanswered).push(key);
        if (acknowledged.length === 40) void doomed.stop('SIGKILL');
      }
    }
    await Promise.all([doomed, doomed, doomed, doomed, survivor].map(writeTo));
    const stored = async () =>
      (await call(survivor, `/tickets/${ticket.id}`, { token })).body.messages.map(({ body }) => body);
    expect(unanswered).not.toHaveLength(0);
    expect(await stored()).toEqual(expect.arrayContaining(acknowledged));

    for (const key of unanswered) expect((await post(survivor, key)).status).toBe(201);
    expect((await stored()).sort()).toEqual([...acknowledged, ...unanswered].sort());

    // PostgreSQL ends every connection like this when it restarts.
    if (desk.platform.dialect === 'postgres') {
      await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(desk.platform.db);
    }
    await vi.waitFor(async () => expect((await post(survivor, 'after-restart')).status).toBe(201), 10_000);
  },
);
