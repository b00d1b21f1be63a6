import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';

const SCRIPT = `app-${'a'.repeat(32)}.js`;
let desk;
let log = '';
let webDir;
beforeAll(async () => {
  webDir = mkdtempSync(path.join(tmpdir(), 'schooldesk-web-'));
  writeFileSync(path.join(webDir, 'index.html'), '<title>The app</title>');
  writeFileSync(path.join(webDir, SCRIPT), '0');
  const logStream = new PassThrough().on('data', (chunk) => (log += chunk));
  desk = await startTestServer({ webDir, logStream, logLevel: 'debug' });
});
afterAll(async () => {
  await desk.close();
  rmSync(webDir, { recursive: true });
});

test('the log names routes but holds no password, token, search word or message text', async () => {
  const login = { address: 'demo.example', email: 'technician@demo.example', password: 'demo-password' };
  const { accessToken, refreshToken } = (await desk.visitor.post('/auth/login', login)).body;
  const headers = { authorization: `Bearer ${accessToken}` };
  const ticket = await desk.visitor.post('/tickets', { subject: 'Sensitive subject' }, headers);
  await desk.visitor.post(`/tickets/${ticket.body.id}/messages`, { body: 'Sensitive note' }, headers);
  await desk.visitor.get('/tickets?q=Sensitive', headers);
  await desk.visitor.get('/nowhere?code=Sensitive');
  expect(log).toContain('"route":"/api/tickets/:id/messages"');
  for (const secret of [login.password, accessToken, refreshToken, 'Sensitive']) expect(log).not.toContain(secret);
});

test.each(['/', '/tickets/42?pinned=7', '/assets/42'])(
  'the page %s gets the app, under a strict content policy',
  async (url) => {
    const page = await desk.app.inject(url);
    expect(page.body).toContain('The app');
    expect(page.headers['cache-control']).toBe('no-cache');
    expect(page.headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  },
);

test.each(['/api/nowhere', '/_expo/static/js/web/gone.js', '/assets/fonts/gone.woff2'])(
  '%s is a 404, not the app',
  async (url) => {
    expect((await desk.app.inject(url)).statusCode).toBe(404);
  },
);

test('a script with a hash in its name is cached for good', async () => {
  expect((await desk.app.inject(`/${SCRIPT}`)).headers['cache-control']).toContain('immutable');
});

test('an invalid body names each field', async () => {
  const { status, body } = await desk.as('technician').post('/tickets', { subject: ' ', priority: 'asap' });
  expect(status).toBe(400);
  expect(Object.keys(body.errors).sort()).toEqual(['priority', 'subject']);
});

test('a write moves the counter of its topic in its own workspace only', async () => {
  const counter = async (who) => (await desk.as(who).get('/changes')).body.counters.tickets ?? 0;
  const before = await counter('requester');
  await desk.as('requester').post('/tickets', { subject: 'Door sticks' });
  expect([await counter('requester'), await counter('admin@other.example')]).toEqual([before + 1, 0]);
});
