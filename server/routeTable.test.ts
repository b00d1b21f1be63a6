import { randomUUID } from 'node:crypto';
import { endpoints } from '@schooldesk/contract/endpoints';
import { MODULES } from '@schooldesk/contract/permissions';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { modules } from './app';
import { startTestServer } from './testing';
import { dumpRecords } from './testing/dump';
import { callsOf } from './testing/samples';

/** Each of these is public by design or checks a credential of its own. */
const REACHABLE_WITHOUT_SESSION = [
  'GET /health',
  'GET /workspace-config',
  'GET /workspace-hints',
  'POST /setup',
  'POST /setup/check',
  'GET /auth/sso/start',
  'GET /auth/sso/return',
  'POST /auth/sso/callback',
  'POST /monitoring/checks',
  'POST /monitoring/alerts',
  'GET /mailed-files/:mailId/:key/:id',
  'POST /auth/forgot',
  'POST /auth/link',
  'POST /auth/link/check',
  'POST /auth/second-factor',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/refresh',
];

const routes = modules.flatMap((module) => module.routes ?? []);
const guarded = routes.filter(({ key }) => !REACHABLE_WITHOUT_SESSION.includes(key));
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const STAND_IN = 'some-id';
const idsIn = (text) => text.match(UUID) ?? [];
const sample = (key, ids, numRuns) => fc.sample(callsOf(key, { ids: fc.constantFrom(...ids) }), { seed: 7, numRuns });

let desk;
const served = [];
beforeAll(async () => {
  const extend = (app) => app.addHook('onRoute', ({ method, url }) => void served.push(`${method} ${url}`));
  desk = await startTestServer({ seeded: true, extend });
});
afterAll(() => desk.close());

test('the server has exactly the routes that the contract describes', () => {
  const described = Object.keys(endpoints).filter((key) => !key.includes('/demo/'));
  const actual = served.filter((key) => !key.startsWith('HEAD') && key !== 'GET /api/openapi.json');
  expect(actual.map((key) => key.replace('/api', '')).sort()).toEqual(described.sort());
});

test('the OpenAPI document describes every route', async () => {
  const { body } = await desk.visitor.get('/openapi.json');
  const missing = routes.filter(({ key }) => {
    const [method, path] = key.split(' ');
    return !body.paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`]?.[method.toLowerCase()];
  });
  expect(missing).toEqual([]);
});

test('the OpenAPI document names the media types of uploads, downloads and errors', async () => {
  const { paths } = (await desk.visitor.get('/openapi.json')).body;
  const upload = paths['/api/attachments'].post.requestBody.content['multipart/form-data'];
  expect(upload.schema.required).toEqual(['parentType', 'parentId', 'file']);
  const answers = (operation) =>
    Object.entries(operation.responses).map(([status, { content = {} }]) =>
      [status, ...Object.keys(content)].join(' '),
    );
  const problem = '4XX application/problem+json';
  expect(answers(paths['/api/exports/assets'].get)).toEqual(['200 text/csv', problem]);
  expect(answers(paths['/api/tickets'].post)).toEqual(['201 application/json', problem]);
  expect(answers(paths['/api/auth/logout'].post)).toEqual(['204', problem]);
});

test('no other route answers without a token or with a made-up one', async () => {
  const answered = [];
  for (const { key } of guarded) {
    const [{ method, path, body }] = sample(key, [desk.workspaceId], 1);
    for (const headers of [{}, { authorization: 'Bearer made-up' }]) {
      const { status } = await desk.visitor.send(method, path, body, headers);
      if (status !== 401) answered.push(`${key}: ${status}`);
    }
  }
  expect(answered).toEqual([]);
});

describe("another workspace's admin", () => {
  let before;
  let demoIds;
  let oneOfEach;
  let isDemos;
  beforeAll(async () => {
    const { db } = desk.platform;
    await db
      .updateTable('workspaces')
      .set({ enabledModules: JSON.stringify(MODULES) })
      .execute();
    await desk.as('admin').get('/me');
    const other = await db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', 'admin@other.example')
      .executeTakeFirst();
    isDemos = (row) => row.workspaceId !== other.workspaceId && row.id !== other.workspaceId && row.userId !== other.id;
    before = Object.entries(await dumpRecords(desk.platform)).map(([table, rows]) => [table, rows.filter(isDemos)]);
    const ids = before.map(([, rows]) => rows.map((row) => row.id).filter((id) => typeof id === 'string'));
    demoIds = new Set(ids.flat());
    oneOfEach = ids.flatMap((list) => list.slice(-1));
  });

  test("reads and changes nothing of the demo's, by any route and any of its ids", { timeout: 120_000 }, async () => {
    const intruder = desk.as('admin@other.example');
    const reached = [];
    for (const { key } of guarded) {
      const calls = sample(key, [STAND_IN], 3).map((call) => JSON.stringify(call));
      const withEachId = new Set(calls.flatMap((call) => oneOfEach.map((id) => call.replaceAll(STAND_IN, id))));
      for (const { method, path, body } of [...withEachId].map((call) => JSON.parse(call))) {
        const answer = await intruder.send(method, path, body);
        const sent = JSON.stringify([path, body]);
        const leaked = idsIn(answer.bytes.toString()).some((id) => demoIds.has(id) && !sent.includes(id));
        // A route may accept any id at all, but must not treat a real one better than a made-up one.
        const madeUp = path.replace(UUID, randomUUID());
        const favoured =
          answer.status < 300 && madeUp !== path && (await intruder.send(method, madeUp, body)).status >= 400;
        if (leaked || favoured || answer.status === 401) reached.push(`${method} ${path}: ${answer.status}`);
      }
    }
    expect(reached).toEqual([]);

    const after = await dumpRecords(desk.platform);
    for (const [table, rows] of before.filter(([name]) => name !== 'throttles')) {
      const touchingDemo = (row) =>
        idsIn(JSON.stringify(isDemos(row) ? row : { ...row, id: null })).some((id) => demoIds.has(id));
      expect(after[table].filter(touchingDemo), table).toEqual(rows.filter(touchingDemo));
    }
  });
});

test('a module that is turned off refuses its routes, even to an admin', async () => {
  await desk.platform.db.updateTable('workspaces').set({ enabledModules: '[]' }).execute();
  const answered = [];
  for (const { key } of routes.filter(({ access }) => access.module)) {
    const statuses = [];
    for (const { method, path, body } of sample(key, [desk.workspaceId], 5)) {
      statuses.push((await desk.as('admin').send(method, path, body)).status);
    }
    if (statuses.some((status) => status !== 400 && status !== 403)) answered.push(`${key}: ${statuses.join()}`);
  }
  expect(answered).toEqual([]);
  expect((await desk.as('admin').get('/tickets')).body.code).toBe('module_disabled');
});
