import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { newBrowser } from '../testing/signOn';
import { startDemoProvider } from './provider';

let desk;
let stop;
beforeEach(async () => {
  desk = await startTestServer();
  stop = await startDemoProvider(desk.platform, 'http://127.0.0.1:8080');
});
afterEach(() => Promise.all([stop(), desk.close()]));

async function signOn(account, host, browser = newBrowser()) {
  const { url, nonce, verifier } = (await desk.visitor.get('/auth/sso/start?address=demo.example', { host })).body;
  const { search } = await browser.visit(url, { account });
  return (await desk.visitor.post('/auth/sso/callback', { address: 'demo.example', nonce, verifier, result: search }))
    .body;
}

test('one browser can try several accounts, by either name of this machine', async () => {
  const browser = newBrowser();
  expect((await signOn('demo-technician', 'localhost:8080', browser)).user.name).toBe('Taylor Kim');
  expect((await signOn('demo-admin', '127.0.0.1:8080', browser)).user.name).toBe('Alex Morgan');
  expect((await signOn('demo-stranger', '127.0.0.1:8080', browser)).code).toBe('sso_refused');
  expect((await desk.visitor.get('/workspace-config?address=other.example')).body.ssoEnabled).toBe(false);
});

test('a kept demo on a new port keeps its links', async () => {
  await signOn('demo-technician', 'localhost:8080');
  await desk
    .as('admin')
    .patch(`/users/${desk.userIds.technician}`, { email: 'renamed@demo.example', samePerson: true });
  await stop();
  stop = await startDemoProvider(desk.platform, 'http://127.0.0.1:9090');
  expect((await signOn('demo-technician', 'localhost:9090')).user.email).toBe('renamed@demo.example');
});

test('a kept demo leaves alone a provider that its admin has chosen', async () => {
  const { body } = await desk.as('admin').get('/sso-settings');
  await desk.as('admin').put('/sso-settings', { ...body, issuer: 'https://id.school.example', clientSecret: 'theirs' });
  await stop();
  stop = await startDemoProvider(desk.platform, 'http://127.0.0.1:9090');
  expect((await desk.as('admin').get('/sso-settings')).body.issuer).toBe('https://id.school.example');
});
