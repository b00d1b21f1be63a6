import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { transact } from '../../platform/change';
import { dumpRecords } from '../../testing/dump';
import { announceRestore } from '../workspaces';
import { recordFailure, watchMailHealth } from './health';
import { queueLetter } from './outgoing/queue';
import { mailDesk, PUBLIC_URL } from '../../testing/mailDesk';

const { desk, open, read, say, smtp, save, flush, later, status } = mailDesk();
const admin = () => desk.as('admin');
const inChange = (work) => transact(desk.platform, desk.workspaceId, work);
const post = (subject, { address = 'someone@demo.example', urgent } = {}) =>
  inChange((change) =>
    queueLetter(
      change,
      { kind: 'plain', data: { subject, heading: subject, blocks: [] } },
      { to: { address }, urgent },
    ),
  );
const subjects = (mails) => mails.map(({ subject }) => subject);
const lastCheck = async () => (await admin().post('/mail-settings/test')).body.checks.at(-1);
const signedIn = (more) => ({ smtp: { ...smtp.settings, user: 'help', ...more } });

test('a secret is never given back or stored plainly, and goes to no new host', async () => {
  const saved = await save(signedIn({ password: 'hunter-two' }));
  expect((await save(signedIn())).status).toBe(200);
  expect(await lastCheck()).toMatchObject({ name: 'send', outcome: 'passed' });
  expect(smtp.signIns).toEqual([['help', 'hunter-two']]);
  const seen = [saved.body, (await admin().get('/mail-settings')).body, await dumpRecords(desk.platform)];
  expect(JSON.stringify(seen)).not.toContain('hunter-two');

  expect((await save(signedIn({ host: 'localhost' }))).body.errors).toHaveProperty(['smtp.password']);
  expect((await save(signedIn({ host: 'mail.demo.example', password: 'x' }))).body.errors).toHaveProperty([
    'smtp.security',
  ]);
  const stale = { smtp: { ...smtp.settings, host: 'localhost' } };
  expect((await save({ ...signedIn({ host: 'localhost', password: 'x' }), seen: stale })).status).toBe(409);
  expect((await desk.as('dispatcher').get('/mail-settings')).status).toBe(403);
});

test('mail cannot be turned on without a public address', async () => {
  desk.platform.publicUrl = undefined;
  onTestFinished(() => void (desk.platform.publicUrl = PUBLIC_URL));
  expect((await save()).body.code).toBe('no_public_url');
});

test('the test names the step that failed, and no password goes out before TLS', async () => {
  await save(signedIn({ password: 'x', security: 'starttls' }));
  expect(await lastCheck()).toMatchObject({ name: 'smtpConnect', outcome: 'failed' });
  expect(smtp.signIns).toEqual([]);
  await save(signedIn());
  smtp.faults.to = () => 550;
  expect(await lastCheck()).toMatchObject({ name: 'send', outcome: 'failed', detail: expect.stringContaining('550') });
  smtp.faults.auth = () => 535;
  expect(await lastCheck()).toMatchObject({ name: 'smtpSignIn', outcome: 'failed' });
});

test('OAuth keeps a token while it lasts, follows a new refresh token, and says why it has none', async () => {
  const asked = [];
  let answer = { access_token: 'first', expires_in: 3600 };
  const endpoint = createServer(async (request, response) => {
    asked.push(Object.fromEntries(new URLSearchParams(String(Buffer.concat(await request.toArray())))));
    response.end(JSON.stringify(answer));
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void endpoint.close());
  await once(endpoint, 'listening');
  const oauth = { tokenUrl: `http://127.0.0.1:${endpoint.address().port}/token`, clientId: 'desk', scope: 'mail' };
  await save({ oauth: { ...oauth, clientSecret: 'shh' } });
  await post('One');
  await post('Two');
  await flush();
  expect(asked).toEqual([{ grant_type: 'client_credentials', client_id: 'desk', client_secret: 'shh', scope: 'mail' }]);
  expect(smtp.signIns).toEqual(Array(2).fill(['help@demo.example', 'first']));

  const elsewhere = await save({ oauth, smtp: { ...smtp.settings, host: 'localhost' } });
  expect(elsewhere.body.errors).toHaveProperty(['oauth.clientSecret']);
  await save({ oauth: { ...oauth, refreshToken: 'old' } });
  answer = { access_token: 'second', refresh_token: 'new' };
  await lastCheck();
  answer = { error: 'invalid_client', error_description: 'The secret has expired' };
  expect(await lastCheck()).toMatchObject({ name: 'token', detail: expect.stringContaining('has expired') });
  expect(asked.slice(1).map((form) => form.refresh_token)).toEqual(['old', 'new']);
});

test.each([451, 'drop'])('after %s a mail is tried again with the same Message-ID', async (fault) => {
  smtp.faults.data = () => fault;
  await post('Again');
  const [first] = await flush();
  expect(await status()).toMatchObject({ waiting: 1, troubled: [{ state: 'waiting' }] });
  smtp.faults.data = undefined;
  expect((await later()).map(({ messageId }) => messageId)).toEqual([first.messageId]);
  expect(await status()).toMatchObject({ waiting: 0, sending: { failure: null, succeededAt: expect.any(String) } });
});

test('a 5xx is given up and shown on the ticket, holds up nobody, and can be retried', async () => {
  smtp.faults.to = (address) => (address.startsWith('requester') ? 550 : undefined);
  const { id } = await open();
  await say('technician', id, 'Try this');
  await flush();
  await post('Next');
  expect(subjects(await later())).toEqual(['Next']);
  expect((await read(id)).mails).toMatchObject([{ state: 'failed', error: expect.stringContaining('550') }]);
  expect(await status()).toMatchObject({ failed: 1, sending: { failure: null } });
  smtp.faults.to = undefined;
  await admin().post('/mail-status/retry');
  expect(await flush()).toHaveLength(1);
  expect((await read(id)).mails).toMatchObject([{ state: 'sent' }]);
});

test('a refused password loses no mail and is tried once, until Retry', async () => {
  await save(signedIn({ password: 'expired' }));
  smtp.faults.auth = () => 535;
  await post('One');
  await post('Two');
  await flush();
  expect(smtp.signIns).toHaveLength(1);
  expect(await status()).toMatchObject({ waiting: 2, failed: 0, sending: { failure: expect.stringContaining('535') } });
  smtp.faults.auth = undefined;
  await admin().post('/mail-status/retry');
  expect(subjects(await flush()).sort()).toEqual(['One', 'Two']);
});

test('sending keeps its pace, and urgent mail goes first', async () => {
  await save({ mailsPerMinute: 12 });
  for (const subject of ['One', 'Two']) await post(subject);
  await post('Sign in', { urgent: true });
  expect(subjects(await flush())).toEqual(['Sign in', 'One']);
  expect(subjects(await later())).toEqual(['Two']);
});

test('fifteen minutes of failure either way raise one alert that names the cause', async () => {
  const { db } = desk.platform;
  const alerts = async () => {
    await watchMailHealth.run(desk.platform, { workspaceId: desk.workspaceId });
    return (await admin().get('/alerts')).body.items.map(({ title }) => title).sort();
  };
  smtp.faults.from = () => 550;
  await post('Stuck');
  await flush();
  await inChange((change) => recordFailure(change, 'fetching', 'Wrong password'));
  expect(await alerts()).toEqual([]);
  await db
    .updateTable('mailHealth')
    .set({ failingSince: new Date(Date.now() - 901_000).toISOString() })
    .execute();
  await alerts();
  expect(await alerts()).toEqual([
    'Email is not being fetched: Wrong password',
    expect.stringMatching(/not being sent: .*550/),
  ]);
});

test('after a restore nothing leaves until an admin resumes', async () => {
  await post('From before');
  await announceRestore(desk.platform, new Date().toISOString());
  // A restore signs everyone out.
  const session = { authorization: `Bearer ${(await desk.signIn('admin')).accessToken}` };
  const press = async (path) => (await desk.visitor.post(path, undefined, session)).body;
  expect(await press('/mail-status/retry')).toMatchObject({ paused: true, waiting: 1 });
  expect((await press('/mail-settings/test')).code).toBe('mail_paused');
  expect(await later()).toEqual([]);
  await press('/mail-status/resume');
  expect(subjects(await flush())).toEqual(['From before']);
});
