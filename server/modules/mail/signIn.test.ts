import { expect, test } from 'vitest';
import { DEMO_ADDRESS, DEMO_PASSWORD } from '../../demo/cast';
import { TaskRunner } from '../../platform/tasks/runner';
import { codeFor, GOOD_PASSWORD } from '../../testing/accounts';
import { dumpRecords } from '../../testing/dump';
import { mailDesk, PUBLIC_URL } from '../../testing/mailDesk';
import { answerForgotten } from '../auth/forgot';

const { desk, smtp, save, flush, later, status } = mailDesk();
const admin = () => desk.as('admin');
const at = (name) => `${name}@${DEMO_ADDRESS}`;
const tokenIn = ({ text }) => new RegExp(`${PUBLIC_URL}/welcome#(\\S+)`).exec(text)?.[1];
const headlines = (mails) => mails.map(({ recipients, subject }) => `${recipients[0]}: ${subject}`).sort();
const works = async (token) => (await desk.visitor.post('/auth/link/check', { token })).status === 200;
const use = (token) => desk.visitor.post('/auth/link', { token, password: GOOD_PASSWORD });
const invite = async (name, more = {}) =>
  (await admin().post('/users', { name, email: at(name), roles: ['requester'], ...more })).body;

async function forget(...names) {
  const answers = [];
  for (const name of names) {
    const { status, bytes } = await desk.visitor.post('/auth/forgot', { address: DEMO_ADDRESS, email: at(name) });
    answers.push(`${status}${bytes}`);
  }
  await new TaskRunner(desk.platform, [answerForgotten], { error() {} }).runDue();
  return answers;
}

test('an invitation is mailed once, is stored nowhere, and dies with its twin or a corrected address', async () => {
  await invite('nia');
  const [mail, ...others] = await flush();
  expect(headlines([mail, ...others])).toEqual([`${at('nia')}: You are invited to the service desk`]);
  expect(mail.text).not.toContain('/settings/email');
  expect(JSON.stringify(await dumpRecords(desk.platform))).not.toContain(tokenIn(mail));
  const { letter } = await desk.platform.db.selectFrom('mails').selectAll().executeTakeFirstOrThrow();
  expect(await works(JSON.parse(letter).data.promise)).toBe(false);
  expect((await use(tokenIn(mail))).body.user.email).toBe(at('nia'));
  expect(await flush()).toEqual([]);

  const omar = await invite('omar', { sendInvitation: false });
  const { body: shown } = await admin().post(`/users/${omar.id}/links`);
  const twins = await flush();
  expect([shown.mailed, twins.length, await works(tokenIn(twins[0]))]).toEqual([true, 1, true]);
  await use(new URL(shown.url).hash.slice(1));
  expect(await works(tokenIn(twins[0]))).toBe(false);

  await admin().patch(`/users/${(await invite('typo')).id}`, { email: at('pia') });
  const notices = await flush();
  expect(headlines(notices)).toEqual([
    `${at('pia')}: Your account now uses this email address`,
    `${at('typo')}: Your account no longer uses this email address`,
  ]);
  expect(notices.find(({ recipients }) => recipients[0] === at('typo')).raw).not.toContain(at('pia'));
});

test('many invitations wait behind a reset, and the link of a try that seemed lost still works', async () => {
  const personIds = [];
  for (const name of ['ana', 'ben']) {
    personIds.push((await admin().post('/people', { name, email: at(name), kind: 'staff' })).body.id);
  }
  expect((await admin().post('/invitations', { personIds })).body.mailed).toBe(true);
  await forget('facilities');
  smtp.faults.data = () => 'drop';
  const [lost] = await flush();
  expect(lost.recipients).toEqual([at('facilities')]);
  expect(JSON.stringify(await status())).not.toContain(tokenIn(lost));
  smtp.faults.data = undefined;
  const mails = [lost, ...(await later())];
  expect(await Promise.all(mails.map(tokenIn).map(works))).toEqual([true, true, true, true]);
});

test('forgetting answers alike for anyone, ends nothing, and gives no first password', async () => {
  const gone = await invite('gone', { sendInvitation: false });
  await admin().patch(`/users/${gone.id}`, { active: false });
  await invite('signon', { sendInvitation: false });
  const own = desk.as('requester2');
  await own.get('/me');
  expect(await forget('requester2', 'nobody', 'gone', 'signon')).toEqual(['202', '202', '202', '202']);
  const mails = await flush();
  expect(headlines(mails)).toEqual([
    `${at('requester2')}: Choose a new password`,
    `${at('signon')}: Your account has no password`,
  ]);
  const [first, ...otherLinks] = mails.map(tokenIn).filter(Boolean);
  expect(otherLinks).toEqual([]);

  expect(new Set(await forget(...Array(7).fill('requester2')))).toEqual(new Set(['202']));
  const more = await flush();
  expect(more).toHaveLength(4);
  const login = { address: DEMO_ADDRESS, email: at('requester2'), password: DEMO_PASSWORD };
  expect([(await own.get('/me')).status, (await desk.visitor.post('/auth/login', login)).status]).toEqual([200, 200]);

  expect((await use(first)).status).toBe(200);
  expect([(await own.get('/me')).status, await works(tokenIn(more[0]))]).toEqual([401, false]);
  expect(headlines(await flush())).toEqual([`${at('requester2')}: Your password was changed`]);

  await desk.platform.db.updateTable('throttles').set({ count: 100 }).where('key', 'like', 'forgot:%').execute();
  const [known, unknown] = await forget('requester', 'nobody');
  expect([known.slice(0, 3), known]).toEqual(['429', unknown]);
});

test('a mailed link still asks for the code, and the user hears of each change to the authenticator', async () => {
  const own = desk.as('approver2');
  const { id } = (await own.get('/me')).body.user;
  const { secret } = (await own.post('/me/authenticator', { password: DEMO_PASSWORD })).body;
  await own.post('/me/authenticator/confirm', { code: codeFor(secret) });
  await own.post('/me/recovery-codes', { password: DEMO_PASSWORD });
  await forget('approver2');
  const mails = await flush();
  expect(Object.keys((await use(mails.map(tokenIn).find(Boolean))).body)).toEqual(['challenge']);
  await admin().delete(`/users/${id}/authenticator`);
  expect([...mails, ...(await flush())].map(({ subject }) => subject).sort()).toEqual([
    'An authenticator app was set up for your account',
    'Choose a new password',
    'Your authenticator app was removed',
    'Your password was changed',
    'Your recovery codes were replaced',
  ]);
});

test('no link leaves once passwords or mail are off', async () => {
  const allowPasswords = (localSignIn) => desk.platform.db.updateTable('workspaces').set({ localSignIn }).execute();
  await forget('technician2');
  await allowPasswords(0);
  expect(await forget('technician2')).toEqual(['202']);
  await invite('sol');
  const mails = await flush();
  await allowPasswords(1);
  expect([headlines(mails), tokenIn(mails[0])]).toEqual([
    [`${at('sol')}: You are invited to the service desk`],
    undefined,
  ]);

  const offers = async () => (await desk.visitor.get(`/workspace-config?address=${DEMO_ADDRESS}`)).body.sendsMail;
  expect(await offers()).toBe(true);
  await save({ enabled: false });
  expect([await offers(), await forget('technician2'), await flush()]).toEqual([undefined, ['202'], []]);
});
