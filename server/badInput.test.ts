import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { modules } from './app';
import { startTestServer } from './testing';
import { dumpRecords } from './testing/dump';
import { callsOf } from './testing/samples';

const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 30);

const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
const cursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');
const hostile = fc.constantFrom(
  ...[null, true, -1, 0, 1.5, 2 ** 31, 2 ** 53, 1e308, [], {}, [null], { constructor: 1 }, nested(40)],
  ...['', ' ', '\0', 'a\0b', '\ud800', '"', "'; --", '%', '_', '\\', '*', 'a AND (', 'a:* & !b', 'NEAR("a', '-', '#'],
  ...[
    'A-1042',
    '#99999999999999999999',
    '../../x',
    '__proto__',
    'constructor',
    '=1+1',
    '<b>',
    '😀',
    '日本語',
    'ﷺ'.repeat(100),
  ],
  ...[
    '0000-00-00',
    '2027-02-30',
    '9999-12-31',
    '0000-01-01',
    '9999-12-31T23:59:59-23:59',
    'x'.repeat(190),
    'x '.repeat(3000),
  ],
  ...[1, 2 ** 40, -1, 'a', '\0', [1, 2], ['a', 'b'], ['a', 1], [1.5, 2 ** 40], [null, null], {}].map(cursor),
);

let desk;
let ids;
beforeAll(async () => {
  desk = await startTestServer({ seeded: true });
  const records = await dumpRecords(desk.platform);
  const spared = [desk.userIds.admin];
  const real = Object.values(records).flatMap((rows) => rows.slice(-2).map((row) => row.id));
  const usable = real.filter((id) => typeof id === 'string' && !spared.includes(id));
  ids = (key) => {
    const table = Object.keys(records).find((name) => key.includes(`/${name}/:`));
    const fitting = table
      ? records[table]
          .slice(-10)
          .map((row) => row.id)
          .filter((id) => typeof id === 'string' && !spared.includes(id))
      : [];
    const likely = fc.constantFrom(...(fitting.length > 0 ? fitting : usable));
    return fc.oneof(likely, likely, fc.constantFrom(...usable), hostile.map(String));
  };
});
afterAll(() => desk.close());

const routes = modules.flatMap((module) => module.routes ?? []);

test.each(routes.map(({ key }) => key))(
  '%s answers bad input with a problem, never a 500',
  { timeout: 120_000 },
  async (key) => {
    const { accessToken } = await desk.signIn('admin');
    const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };
    for (const { method, path, body } of fc.sample(callsOf(key, { ids: ids(key), hostile }), {
      seed: 11,
      numRuns: RUNS,
    })) {
      const answer = await desk.visitor.send(method, path, JSON.stringify(body), headers);
      const call = `${method} ${path.slice(0, 300)} ${JSON.stringify(body)?.slice(0, 600)}`;
      expect(answer.status, call).toBeLessThan(500);
      if (answer.status >= 400)
        expect(answer.body, call).toMatchObject({ code: expect.any(String), detail: expect.any(String) });
    }
  },
);

test.each([
  ['broken JSON', '{"subject": ', 400],
  ['a prototype key', '{"__proto__": {"admin": true}, "subject": "x"}', 400],
  ['100,000 levels of nesting', '['.repeat(100_000) + ']'.repeat(100_000), 400],
  ['more than a megabyte', JSON.stringify({ subject: 'x'.repeat(2 ** 20) }), 413],
])('a body with %s is refused', async (_name, body, status) => {
  const answer = await desk
    .as('admin@other.example')
    .send('POST', '/tickets', body, { 'content-type': 'application/json' });
  expect(answer.status).toBe(status);
  expect(answer.headers['content-type']).toContain('application/problem+json');
});
