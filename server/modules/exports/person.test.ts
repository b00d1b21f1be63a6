import { rmSync } from 'node:fs';
import { mapValues } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dumpRecords } from '../../testing/dump';
import { startTestServer } from '../../testing';
import { DESK, rawMail } from '../../testing/mails';
import { upload } from '../../testing/uploads';
import { transact } from '../../platform/change';
import { contentPath } from '../attachments';
import { storeOriginal } from '../mail/incoming/originals';
import { adoptNumbering } from '../mail/incoming/position';
import { readStored } from '../mail/incoming/reading';
import { takeMail } from '../mail/incoming/taking';
import { COUNTED, LEFT_OUT, SHOWN } from './person/coverage';

let desk, admin;
beforeAll(async () => {
  desk = await startTestServer({ seeded: true, publicUrl: 'https://desk.example' });
  admin = desk.as('admin');
  const server = { host: '127.0.0.1', port: 9, security: 'none', user: 'help', password: 'secret' };
  await admin.put('/mail-settings', { address: DESK, smtp: server, imap: server });
  await transact(desk.platform, desk.workspaceId, (change) => adoptNumbering(change, 'help', 'one', 1, true));
});
afterAll(() => desk.close());

async function post(who, path, body) {
  const answer = await desk.as(who).post(path, body);
  expect(answer.status, JSON.stringify(answer.body)).toBeLessThan(300);
  return answer.body;
}
const personOf = async (who) => (await desk.as(who).get('/me')).body.user.personId;
const download = async (id, who = 'admin') =>
  mapValues(unzipSync((await desk.as(who).get(`/people/${id}/export`)).bytes), (bytes) => strFromU8(bytes));

let uid = 0;
async function receive(words, headers) {
  const { platform, workspaceId } = desk;
  const storageKey = await storeOriginal(platform, workspaceId, [rawMail(words, headers)]);
  const arrival = await readStored(platform, storageKey, { address: DESK });
  await takeMail(platform, workspaceId, {
    place: { numbering: 'one', uid: ++uid, arrivedAt: new Date() },
    arrival,
    storageKey,
  });
}

const NAMES_SOMEONE =
  /(^(user|person|by|for|cover|sender|email)|User|Person|author|requester|assignee|approver|edBy)(Ids?)?$/;

test('every table that refers to a person or a user is shown, counted or named as left out', async () => {
  const records = await dumpRecords(desk.platform);
  const ids = new Set([...records.people, ...records.users].map(({ id }) => id));
  const holdsAnId = (rows) =>
    JSON.stringify(rows)
      .match(/[0-9a-f-]{36}/g)
      ?.some((id) => ids.has(id));
  const tables = await desk.platform.db.introspection.getTables();
  const referring = tables.filter(
    ({ name, columns }) =>
      records[name] && (holdsAnId(records[name]) || columns.some((column) => NAMES_SOMEONE.test(column.name))),
  );
  const covered = [...SHOWN, ...COUNTED.map(({ table }) => table), ...Object.values(LEFT_OUT).flat()];
  expect(referring.map(({ name }) => name)).toEqual(expect.arrayContaining(['custody', 'timers', 'receivedMails']));
  expect(referring.map(({ name }) => name).filter((name) => !covered.includes(name))).toEqual([]);
  expect(covered.filter((name) => !records[name])).toEqual([]);
});

test("a student's facts are apart from all that people typed, and the download is logged", async () => {
  const email = 'wren@pupils.example';
  const { id } = await post('admin', '/people', { kind: 'student', name: 'Wren <Quill>', externalId: '0099', email });
  const device = await post('admin', '/assets', { tag: 'OWN-1', name: 'Chromebook' });
  const spare = await post('admin', '/assets', { tag: 'LENT-1', name: 'Chromebook', status: 'spare' });
  await post('admin', `/assets/${device.id}/assign`, { personId: id });
  const ticket = await post('technician', '/tickets', {
    subject: 'Zed broke it',
    description: '<script>Zed</script>',
    assetId: device.id,
  });
  const path = `/tickets/${ticket.id}`;
  await post('technician', `${path}/loaner`, { assetId: spare.id });
  await post('technician', `${path}/messages`, { body: 'Zed may have pushed', internal: true });
  await post('technician', `${path}/steps`, { label: 'Ask Zed' });
  await post('technician', `${path}/time-entries`, { minutes: 5, note: 'With Zed' });
  await desk.as('technician').put(`${path}/followers/${desk.userIds.approver}`);
  await upload(desk.as('technician'), { parentId: ticket.id }, { name: 'Zed: why?.txt', bytes: 'The bill' });
  const lost = (await upload(desk.as('technician'), { parentId: ticket.id }, { name: 'lost.txt' })).body;
  rmSync(contentPath(desk.platform.filesDir, lost.storageKey));
  const formData = { personId: id, changeKind: 'withdrawal', effectiveDate: '2027-03-01' };
  const request = await post('requester', '/requests', { type: 'student_change', formData });
  await post('requester', `/requests/${request.id}/comments`, { body: 'Leaves with Zed' });
  await receive('Zed took my charger', { From: email, Subject: 'Charger' });
  const mention = await post('requester', '/tickets', { subject: 'Wren Quill lost a pen' });
  const old = await post('requester', '/tickets', { subject: 'From the old desk' });
  const former = { requesterId: null, formerRequester: email, formerNumber: 'ZD-77' };
  await desk.platform.db.updateTable('tickets').set(former).where('id', '=', old.id).execute();
  await desk.as('dispatcher').get(`/people/${id}`);

  const { 'records.html': facts, 'for-review/notes.html': notes, ...files } = await download(id);
  const { name: dispatcher } = (await desk.as('dispatcher').get('/me')).body.user;
  const { name: follower } = (await desk.as('approver').get('/me')).body.user;
  for (const fact of [
    'Wren &lt;Quill&gt;',
    '0099',
    'OWN-1',
    'LENT-1',
    'On loan',
    `#${ticket.number}`,
    'Student change',
    dispatcher,
  ])
    expect(facts).toContain(fact);
  expect(facts).not.toContain('Zed');
  for (const words of [
    'Zed broke it',
    '&lt;script&gt;',
    'INTERNAL NOTE',
    'Zed may have',
    'Ask Zed',
    'With Zed',
    follower,
  ])
    expect(notes).toContain(words);
  for (const words of ['Leaves with Zed', 'Zed took my charger', `#${mention.number}`, 'disk: lost.txt', 'ZD-77'])
    expect(notes).toContain(words);
  expect(files).toEqual({
    'for-review/files/1-Zed_why_.txt': 'The bill',
    'for-review/files/3-original.eml': expect.stringContaining(`From: ${email}`),
  });

  const [entry] = (await admin.get(`/audit?personId=${id}`)).body.items;
  expect(entry).toMatchObject({ action: 'person.exported', actorId: desk.userIds.admin, personName: 'Wren <Quill>' });
  expect((await desk.as('dispatcher').get(`/people/${id}/export`)).status).toBe(403);
});

test("an employee's has their account, mail and what they follow, and counts their work", async () => {
  await receive('The bell is stuck', { From: 'facilities@demo.example', Subject: 'Bell' });
  const ticket = await post('requester', '/tickets', { subject: 'Followed fault' });
  await desk.as('admin').put(`/tickets/${ticket.id}/followers/${desk.userIds.facilities}`);
  const { 'records.html': facts, ...review } = await download(await personOf('facilities'));
  for (const fact of [
    'Roles',
    'Followed by them',
    'Asked for by them',
    'Mail sent to them',
    'Replies and notes written',
  ])
    expect(facts).toContain(fact);
  expect(Object.values(review).filter((content) => content.includes('The bell is stuck'))).toHaveLength(2);
  expect(facts).not.toContain('$argon2');
});

test('a request that is kept from an admin leaves no trace in what they download', async () => {
  const [own, submitter, worker] = await Promise.all(['admin', 'requester', 'technician'].map(personOf));
  const lasting = async (id) => {
    const { 'records.html': facts, 'for-review/notes.html': notes } = await download(id);
    return (facts + notes).split('\n').filter((line) => !/Made on|Downloaded everything|last seen/.test(line));
  };
  await Promise.all([own, submitter, worker].map(lasting));
  const before = await Promise.all([own, submitter, worker].map(lasting));
  const formData = { personId: own, changeKind: 'departure', effectiveDate: '2027-03-01' };
  const { id } = await post('requester', '/requests', { type: 'employee_change', formData });
  const { linkedTicketId } = await post('approver', `/requests/${id}/decision`, { decision: 'approved' });
  await post('technician', `/tickets/${linkedTicketId}/messages`, { body: 'Account closes on Friday' });
  expect(await Promise.all([own, submitter, worker].map(lasting))).toEqual(before);
});
