import { WIDGET_KEYS } from '@schooldesk/contract/dashboard/rules';
import { ROLES } from '@schooldesk/contract/permissions';
import { REQUEST_TYPES } from '@schooldesk/contract/requests/catalog';
import { camelCase, findKey, mapValues, sortBy } from 'es-toolkit';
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

/** The paths and fields that are not named after their table. */
const TABLES = {
  assets: /^assetId$/,
  people: /^personId$/,
  queues: /^queueIds?$/,
  services: /^serviceId$/,
  teams: /^teamIds?$/,
  tickets: /^(duplicateOf|followUpOf|outage|ticket)Id$/,
  users: /^((account|assignee|member|requester|user)Ids?|to)$/,
};

let desk;
let leaves;
beforeAll(async () => {
  desk = await startTestServer({ seeded: true });
  const isUsable = (id) => typeof id === 'string' && id !== desk.userIds.admin;
  const real = {
    ...mapValues(await dumpRecords(desk.platform), (rows) => rows.map((row) => row.id).filter(isUsable)),
    roles: ROLES,
    requestWorkflows: REQUEST_TYPES,
    widgets: WIDGET_KEYS,
  };
  const ids = fc.oneof(fc.constantFrom(...Object.values(real).flatMap((list) => list.slice(-2))), hostile.map(String));
  const idsFor = (name) => {
    const fitting = real[findKey(TABLES, (names) => names.test(name)) ?? camelCase(name)];
    return fitting?.length ? fc.oneof({ arbitrary: fc.constantFrom(...fitting), weight: 3 }, ids) : undefined;
  };
  leaves = { ids, idsFor };
});
afterAll(() => desk.close());

// Deletions come last, so that the other routes find their records.
const routes = sortBy(
  modules.flatMap((module) => module.routes ?? []),
  [({ key }) => key.startsWith('DELETE')],
);

test.each(routes.map(({ key }) => key))(
  '%s answers bad input with a problem, never a 500',
  { timeout: 120_000 },
  async (key) => {
    const { accessToken } = await desk.signIn('admin');
    const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };
    for (const { method, path, body } of fc.sample(callsOf(key, { ...leaves, hostile }), {
      seed: 11,
      numRuns: RUNS,
    })) {
      const answer = await desk.visitor.send(method, path, JSON.stringify(body), headers);
      const call = `${method} ${path.slice(0, 300)} ${JSON.stringify(body)?.slice(0, 600)}`;
      expect(answer.status, call).toBeLessThan(500);
      expect(answer.body?.code, call).not.toBe('module_disabled');
      if (answer.status >= 400)
        expect(answer.body, call).toMatchObject({ code: expect.any(String), detail: expect.any(String) });
    }
  },
);

const FORM = 'multipart/form-data; boundary=b';
const part = (disposition, text = 'x') => `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${text}\r\n`;
const FILE = part('name="file"; filename="a.csv"');
const ODD_BODIES = [
  ['text/plain', 'x'],
  ['nonsense', 'x'],
  ['application/json', Buffer.from([0x22, 0xff, 0xfe, 0x22])],
  ['multipart/form-data', 'no boundary'],
  [FORM, ''],
  [FORM, '--b--'],
  [FORM, '--b\r\nno header\r\n\r\n--b--'],
  [FORM, FILE],
  [FORM, `${FILE.repeat(20)}--b--`],
  [FORM, `${part('name="__proto__"')}${FILE}--b--`],
  [FORM, `${part('name="parentId"').repeat(2000)}${FILE}--b--`],
  [FORM, `${part('name="parentId"\r\nContent-Type: application/json', '{')}${FILE}--b--`],
  [FORM, `${part('name="file"; filename*=UTF-8\'\'%00%ff')}--b--`],
];
const ODD_HEADERS = {
  accept: ';;,',
  cookie: '=; %=%; __proto__=1',
  range: 'bytes=9-1,-',
  'if-none-match': '"',
  'user-agent': `${'('.repeat(8000)}\xff`,
};

test.each(routes.map(({ key }) => key))('%s takes odd headers and bodies without a 500', async (key) => {
  const { accessToken } = await desk.signIn('admin');
  const headers = { ...ODD_HEADERS, authorization: `Bearer ${accessToken}` };
  const [{ method, path, body }] = fc.sample(callsOf(key, leaves), { seed: 11, numRuns: 1 });
  for (const [type, payload] of [...ODD_BODIES, ['application/json', JSON.stringify(body)]]) {
    const answer = await desk.visitor.send(method, path, payload, { ...headers, 'content-type': type });
    expect.soft(answer.status, `${type} ${String(payload).slice(0, 200)}`).toBeLessThan(500);
  }
});

test.each([
  ['broken JSON', '{"subject": ', 400],
  ['a prototype key', '{"__proto__": {"admin": true}, "subject": "x"}', 400],
  ['100,000 levels of nesting', '['.repeat(100_000) + ']'.repeat(100_000), 400],
  ['100 lists of 100 values', JSON.stringify({ subject: 'x', extra: Array(100).fill(Array(100).fill(0)) }), 413],
  ['more than a megabyte', JSON.stringify({ subject: 'x'.repeat(2 ** 20) }), 413],
])('a body with %s is refused', async (_name, body, status) => {
  const answer = await desk
    .as('admin@other.example')
    .send('POST', '/tickets', body, { 'content-type': 'application/json' });
  expect(answer.status).toBe(status);
  expect(answer.headers['content-type']).toContain('application/problem+json');
});
