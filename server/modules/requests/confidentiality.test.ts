import { endpoints } from '@schooldesk/contract/endpoints';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { tasks } from '../../app';
import { TaskRunner } from '../../platform/tasks/runner';
import { importsOf } from '../../testing/imports';
import { startRequestDesk } from './testing';

let desk;
beforeEach(async () => {
  desk = await startRequestDesk();
});
afterEach(() => desk.close());

const pick = async (q) => (await desk.get('requester', `/request-form/people?type=employee_change&q=${q}`)).items;
const departure = (personId) => ({
  type: 'employee_change',
  formData: { personId, changeKind: 'departure', effectiveDate: '2027-03-01' },
});
const departureOf = ({ id }) => desk.submit(departure(id));
const seeOff = ({ id }) => desk.fulfil(departure(id));
const addRecord = (name, fields) => desk.post('admin', '/people', { kind: 'staff', name, ...fields });
const addAdmin = (name, email) => desk.post('admin', '/users', { name, email, roles: ['admin'] });
const deactivate = ({ id }) => desk.administer(`/users/${id}`, { active: false });
const sees = async (who, path) => (await desk.as(who).get(path)).status === 200;
const searchesSeenBy = async (who) =>
  (await desk.get(who, '/audit')).items.filter(({ summary }) => summary.startsWith('Searched staff')).length;

test('every list and export answers an admin as it did before a change about them was made', async () => {
  const paths = Object.keys(endpoints).flatMap((key) => /^GET (\/(?!auth|changes|audit)[^:]*)$/.exec(key)?.[1] ?? []);
  paths.push(`/people/${await desk.personIdOf('admin')}`, `/people/${await desk.personIdOf('requester')}`);
  paths.push(`/users/${desk.userIds.admin}`, `/users/${desk.userIds.technician}`);
  async function readAll() {
    const seen = {};
    for (const path of paths) seen[path] = String((await desk.as('admin').get(path)).bytes);
    const log = (await desk.get('admin', '/audit')).items.filter(({ actorId }) => actorId !== desk.userIds.admin);
    // The log grows by the admin's own exports.
    seen['/exports/audit'] = seen['/exports/audit'].split('\r\n').filter((line) => !line.includes('.exported"'));
    return { ...seen, log, lookup: await desk.get('admin', '/search?q=morgan') };
  }
  const before = await readAll();
  expect(before['/exports/people']).toContain('Alex Morgan');

  const [alex] = await pick('alex morgan');
  expect(await readAll()).toEqual(before);
  const { linkedTicketId } = await desk.approve((await departureOf(alex)).id);
  await desk.take(linkedTicketId);
  await desk.resolve(linkedTicketId);
  expect(await readAll()).toEqual(before);
});

test('the searches that led to a change are logged for every admin but the one concerned', async () => {
  const other = 'sam@demo.example';
  const sam = await addAdmin('Sam Morgan', other);
  await pick('mogran');
  await pick('morgan');
  await departureOf({ id: sam.personId });
  expect([await searchesSeenBy(other), await searchesSeenBy('admin')]).toEqual([0, 2]);

  await departureOf((await pick('alex morgan'))[0]);
  expect([await searchesSeenBy(other), await searchesSeenBy('admin')]).toEqual([1, 2]);
});

describe("a directory record that is not an account's", () => {
  const email = 'sam@demo.example';

  test('keeps its change from the account of the same name, which does not decide it either', async () => {
    await addAdmin('Sam Núñez', email);
    await desk.administer('/request-workflows/employee_change', { teamId: null });
    const { id } = await departureOf(await addRecord('Nunez, Sam', { externalId: 'E0900' }));
    expect(await sees(email, `/requests/${id}`)).toBe(false);
    expect(await desk.db.selectFrom('notifications').select('userId').execute()).toEqual([
      { userId: desk.userIds.admin },
    ]);
    const { linkedTicketId } = await desk.approve(id, 'admin');
    expect(await sees(email, `/tickets/${linkedTicketId}`)).toBe(false);
  });

  test('does so too when that account comes later, under another email', async () => {
    const record = await addRecord('Sam Núñez', { externalId: 'E0900', email: 'snunez@demo.example' });
    const { id, linkedTicketId } = await desk.approve((await departureOf(record)).id);
    await addAdmin('Sam Núñez', email);
    expect([await sees(email, `/requests/${id}`), await sees(email, `/tickets/${linkedTicketId}`)]).toEqual([
      false,
      false,
    ]);
    expect(JSON.stringify(await desk.get(email, '/audit'))).not.toContain(id);
  });

  test("takes the ticket from a technician once their account's name is corrected", async () => {
    const { id } = await departureOf(await addRecord('Taylor Reyes'));
    const { linkedTicketId } = await desk.approve(id);
    await desk.take(linkedTicketId);
    await desk.administer(`/users/${desk.userIds.technician}`, { name: 'Taylor Reyes' });
    expect(await sees('technician', `/tickets/${linkedTicketId}`)).toBe(false);
    expect((await desk.get('technician2', `/tickets/${linkedTicketId}`)).assigneeId).toBeNull();
    expect((await desk.inbox('technician2')).at(-1)).toBe('#1 is back in its queue');
  });

  test('is hidden from every account of that name', async () => {
    await addAdmin('Sam Núñez', email);
    const { id } = await departureOf(await addRecord('Sam Núñez'));
    await addAdmin('Sam Núñez', 'snunez@demo.example');
    expect([await sees(email, `/requests/${id}`), await sees('snunez@demo.example', `/requests/${id}`)]).toEqual([
      false,
      false,
    ]);
  });

  test('is hidden from the account whose email an import gives it', async () => {
    const { personId } = await addAdmin('Bob Jones', email);
    await desk.administer(`/people/${personId}`, { email: null });
    const { id } = await departureOf(await addRecord('Robert Jones', { externalId: 'E0900' }));
    expect(await sees(email, `/requests/${id}`)).toBe(true);
    await importsOf(desk).run('people', Buffer.from(`Name,Kind,School ID,Email\nRobert Jones,staff,E0900,${email}`));
    await new TaskRunner(desk.platform, tasks, console).runDue();
    expect([await sees(email, `/requests/${id}`), (await desk.get('admin', `/requests/${id}`)).confidential]).toEqual([
      false,
      true,
    ]);
  });

  test('hides nothing from a namesake with another ID', async () => {
    const { id } = await departureOf(await addRecord('Alex Morgan', { externalId: 'E0900' }));
    expect(await sees('admin', `/requests/${id}`)).toBe(true);
  });

  test('stays hidden from a namesake once it has an account of its own', async () => {
    const { id } = await departureOf(await addRecord('Alex Morgan', { email }));
    expect(await sees('admin', `/requests/${id}`)).toBe(false);
    await addAdmin('A. J. Morgan', email);
    expect([await sees(email, `/requests/${id}`), await sees('admin', `/requests/${id}`)]).toEqual([false, false]);
  });
});

describe('an employee whose account was replaced', () => {
  const [oldEmail, email] = ['sam@old.example', 'sam@demo.example'];

  test("does not see a change about the old account's record", async () => {
    const old = await addAdmin('Sam Núñez', oldEmail);
    await addAdmin('Sam Núñez', email);
    await deactivate(old);
    const { id } = await departureOf({ id: old.personId });
    expect(await sees(email, `/requests/${id}`)).toBe(false);
  });

  test('does not find their departure on returning, whichever account they use', async () => {
    const old = await addAdmin('Sam Núñez', oldEmail);
    const { id, linkedTicketId } = await seeOff({ id: old.personId });
    await deactivate(old);
    const replacement = await addAdmin('Sam Núñez', email);
    expect([await desk.listed(email, 'all'), await sees(email, `/tickets/${linkedTicketId}`)]).toEqual([[], false]);
    expect((await desk.get('admin', `/requests/${id}`)).accountToDeactivate).toBeNull();

    await deactivate(replacement);
    await desk.administer(`/users/${old.id}`, { active: true });
    expect(await desk.listed(oldEmail, 'all')).toEqual([]);
  });

  test('does not find their hire after a mistyped invitation, and their email finds the right record', async () => {
    const { id } = await desk.fulfil(desk.hire({ newPersonName: 'Sam Núñez' }));
    const mistyped = await addAdmin('Sam Núñez', oldEmail);
    const { personId } = await addAdmin('Sam Núñez', email);
    await deactivate(mistyped);
    expect(await desk.listed(email, 'all')).toEqual([]);
    await desk.post('technician', `/requests/${id}/record-change`, { externalId: 'E0300', email });
    expect((await desk.person('E0300')).id).toBe(personId);
  });
});

test('a hire is kept from an account that was made for them beforehand, also once their record is made', async () => {
  const email = 'devon@demo.example';
  await addAdmin('Devon Clarke', email);
  const { id, linkedTicketId } = await desk.fulfil(desk.hire({ details: { note: 'Second choice' } }));
  expect(await desk.listed(email, 'all')).toEqual([]);
  await desk.post('technician', `/requests/${id}/record-change`, { externalId: 'E0300' });
  expect([await desk.listed(email, 'all'), await sees(email, `/tickets/${linkedTicketId}`)]).toEqual([[], false]);
});

test("a hire that was kept from an older namesake is kept from the hire's later account too", async () => {
  const [older, later] = ['clarke@demo.example', 'devon@demo.example'];
  await addAdmin('Devon Clarke', older);
  const { id, linkedTicketId } = await desk.approve((await desk.submit(desk.hire())).id);
  await addAdmin('Devon Clarke', later);
  const { number } = await desk.get('admin', `/tickets/${linkedTicketId}`);
  await desk.post('technician', `/tickets/${linkedTicketId}/messages`, { body: 'Badge ordered', internal: false });
  const followUp = await desk.post('requester', '/tickets', { subject: 'Badge', followUpOfId: linkedTicketId });

  const paths = [
    '/requests?view=all',
    '/tickets?view=all',
    '/tickets?q=badge',
    `/tickets?q=${number}`,
    '/audit',
    '/notifications',
  ];
  const mentions = async (who) => {
    const answers = JSON.stringify(await Promise.all(paths.map((path) => desk.get(who, path))));
    return [id, linkedTicketId, followUp.id].map((recordId) => answers.includes(recordId));
  };
  expect(await mentions('admin')).toEqual([true, true, true]);
  for (const who of [older, later]) {
    expect([...(await mentions(who)), await sees(who, `/tickets/${linkedTicketId}`)]).toEqual(Array(4).fill(false));
  }
});
