import { describe, expect, test } from 'vitest';
import { dumpRecords } from '../../testing/dump';
import { ticketDesk } from '../../testing/tickets';

const { desk, open, read, set, personOf, auditOf } = ticketDesk();
const admin = () => desk.as('admin');
const stranger = () => desk.as('admin@other.example');
const add = async (list, fields, who = admin()) => (await who.post(`/${list}`, fields)).body;
const retire = (list, { id }) => admin().patch(`/${list}/${id}`, { retired: true });
const ownSchool = async (who) => (await desk.as(who).get('/me/school')).body;
const EQUIPMENT = { type: 'equipment', formData: { item: 'Mouse', quantity: 1, reason: 'Broken' } };
const QUEUED = { 'written-seconds-ago': '3600' };

async function newcomer(name, fields = {}) {
  const email = `${name}@demo.example`;
  return { ...(await add('users', { name, email, roles: ['requester'], ...fields })), email };
}

describe('the lists', () => {
  test('anyone reads them, only admins write, and a workspace starts with categories but no schools', async () => {
    const { items } = (await desk.as('requester').get('/schools')).body;
    expect(items.map(({ name }) => name)).toEqual(['Elm Street Elementary', 'Harbor High', 'Maple Middle']);
    expect((await desk.as('dispatcher').post('/schools', { name: 'Mine' })).status).toBe(403);
    expect((await stranger().get('/schools')).body.items).toEqual([]);
    const categories = (await stranger().get('/categories')).body.items;
    expect(categories[0]).toMatchObject({ name: 'Computer or tablet', kind: 'it', retired: false });
    expect(categories.at(-1)).toMatchObject({ name: 'Cleaning', kind: 'facilities' });
  });

  test('a name is taken whatever its case, and a category only within its kind', async () => {
    expect((await add('schools', { name: 'harbor HIGH' })).errors).toEqual({ name: 'Another school has this name.' });
    expect((await add('categories', { name: 'Printing', kind: 'it' })).errors.name).toMatch(/Another category/);
    expect((await add('categories', { name: 'Printing', kind: 'facilities' })).kind).toBe('facilities');
  });

  test('a school is renamed, retired and brought back, and each is logged', async () => {
    const { id } = await add('schools', { name: 'Annex' });
    const edit = async (body) => (await admin().patch(`/schools/${id}`, body)).body;
    expect(await edit({ name: 'North Annex', retired: true })).toEqual({ id, name: 'North Annex', retired: true });
    expect((await add('schools', { name: 'North Annex' })).errors.name).toMatch(/retired/);
    expect((await edit({ retired: false })).retired).toBe(false);
    expect(await auditOf(id)).toEqual(['school.created', 'school.changed', 'school.changed', 'school.changed']);
  });

  test('the suggested categories fill only the gaps', async () => {
    const before = (await stranger().get('/categories')).body.items;
    await stranger().patch(`/categories/${before[0].id}`, { retired: true });
    await stranger().patch(`/categories/${before[1].id}`, { name: 'Screens' });
    const { items } = (await stranger().post('/categories/suggested')).body;
    expect(items.slice(before.length).map(({ name }) => name)).toEqual([before[1].name]);
    expect(items[0].retired).toBe(true);
  });
});

describe("a ticket's school and category", () => {
  test('the school is the given one, else that of the asset, else that of the requester', async () => {
    const { middle, high, elementary } = desk.schoolIds;
    const asset = await add('assets', { tag: 'H-1', name: 'Projector', schoolId: high });
    expect((await open({ schoolId: elementary, assetId: asset.id })).schoolId).toBe(elementary);
    expect((await open({ assetId: asset.id })).schoolId).toBe(high);
    expect((await open()).schoolId).toBe(middle);
    expect((await open({ requesterId: desk.userIds.requester2 }, 'technician')).schoolId).toBe(high);
    expect((await open({}, 'dispatcher')).schoolId).toBeNull();
  });

  test('a category implies its kind, and a follow-up keeps both fields', async () => {
    const fields = { categoryId: desk.categoryIds.Plumbing, schoolId: desk.schoolIds.high };
    const ticket = await open(fields);
    expect(ticket).toMatchObject({ ...fields, queueName: 'Facilities' });
    expect(await open({ followUpOfId: ticket.id })).toMatchObject({ ...fields, queueName: 'Facilities' });
    expect((await open({ ...fields, kind: 'it' })).errors).toHaveProperty('categoryId');
  });

  test.each([
    ['school', () => [desk.schoolIds.high, desk.schoolIds.elementary], 'Maple Middle', 'Harbor High'],
    ['category', () => [desk.categoryIds.Network, desk.categoryIds.Software], null, 'Network'],
  ])(
    'a change of %s is a line of history, and one made without seeing it conflicts',
    async (field, ids, fromName, toName) => {
      const { id, version } = await open();
      const [first, second] = ids();
      expect((await set('requester', id, field, first)).status).toBe(403);
      await set('technician', id, field, first);
      expect((await read(id)).statusChanges).toMatchObject([{ field, to: first, fromName, toName }]);
      const late = await set('technician2', id, field, second, { seenVersion: version });
      expect([late.status, late.body.detail]).toEqual([409, `Taylor Kim changed the ${field} first.`]);
      expect((await set('technician', id, field, null)).body[`${field}Id`]).toBeNull();
    },
  );
});

describe("a user's school", () => {
  test('the first that they put on a form is kept for the next, and stays out of the directory', async () => {
    const { high, middle } = desk.schoolIds;
    const user = await newcomer('asked');
    expect(await ownSchool(user.email)).toEqual({ schoolId: null, assigned: false });
    await open({ schoolId: high }, user.email);
    await open({ schoolId: middle }, user.email);
    expect(await ownSchool(user.email)).toEqual({ schoolId: high, assigned: false });
    expect((await open({}, user.email)).schoolId).toBe(high);
    expect((await admin().get(`/people/${user.personId}`)).body.schoolId).toBeNull();
    expect((await admin().get(`/users/${user.id}`)).body).toMatchObject({ schoolId: null, namedSchoolId: high });
    expect((await desk.as(user.email).put('/me/school', { schoolId: middle })).body.schoolId).toBe(middle);
  });

  test('is not taken from a ticket that a technician opens, who may roam', async () => {
    const { email } = await newcomer('roaming', { roles: ['technician'] });
    expect((await open({ schoolId: desk.schoolIds.high }, email)).schoolId).toBe(desk.schoolIds.high);
    expect((await open({}, email)).schoolId).toBeNull();
  });

  test("an admin's choice wins, and the user cannot change it", async () => {
    const { high, middle } = desk.schoolIds;
    const user = await newcomer('placed');
    await desk.as(user.email).put('/me/school', { schoolId: high });
    await admin().patch(`/users/${user.id}`, { schoolId: middle });
    expect(await ownSchool(user.email)).toEqual({ schoolId: middle, assigned: true });
    expect((await desk.as(user.email).put('/me/school', { schoolId: high })).status).toBe(409);
    expect(await auditOf(user.id)).toContain('user.schoolChanged');
  });

  test('it is that of a record joined to their account, and none once the school retires', async () => {
    const school = await add('schools', { name: 'Closing' });
    const user = await newcomer('joined');
    const person = await add('people', { name: 'Jo Ined', kind: 'staff', schoolId: school.id });
    await admin().put(`/people/${person.id}/account`, { userId: user.id });
    expect(await ownSchool(user.email)).toEqual({ schoolId: school.id, assigned: true });
    await retire('schools', school);
    expect((await open({}, user.email)).schoolId).toBeNull();
    expect((await admin().patch(`/people/${person.id}`, { name: 'Jo', schoolId: school.id })).status).toBe(200);
  });

  test("a role that edits the directory cannot set an employee's", async () => {
    const { permissions } = (await admin().get('/roles')).body.items.find(({ name }) => name === 'dispatcher');
    await admin().put('/roles/dispatcher', { permissions: [...permissions, 'people.edit'] });
    const schoolId = desk.schoolIds.high;
    const editor = desk.as('dispatcher');
    expect((await editor.patch(`/people/${await personOf('dispatcher')}`, { schoolId })).status).toBe(403);
    expect((await editor.post('/people', { name: 'A', kind: 'staff', schoolId })).status).toBe(403);
    expect((await editor.post('/people', { name: 'B', kind: 'student', schoolId })).body.schoolId).toBe(schoolId);
  });

  test("a request takes the given school or the requester's, and hands it to its ticket", async () => {
    const { middle, high } = desk.schoolIds;
    expect((await add('requests', EQUIPMENT, desk.as('requester'))).schoolId).toBe(middle);
    const { id } = await add('requests', { ...EQUIPMENT, schoolId: high }, desk.as('requester'));
    const approved = (await admin().post(`/requests/${id}/decision`, { decision: 'approved' })).body;
    expect((await read(approved.linkedTicketId)).schoolId).toBe(high);
  });
});

test("another workspace's entry or a retired one is refused and changes nothing, unless the write was queued", async () => {
  const foreign = {
    schools: await add('schools', { name: 'Theirs' }, stranger()),
    categories: await add('categories', { name: 'Theirs', kind: 'it' }, stranger()),
  };
  const retired = {
    schools: await add('schools', { name: 'Old' }),
    categories: await add('categories', { name: 'Old', kind: 'it' }),
  };
  for (const [list, entry] of Object.entries(retired)) await retire(list, entry);
  const ticket = await open();
  const asset = await add('assets', { tag: 'H-2', name: 'Printer' });
  const personId = await personOf('requester');
  const callsWith = ({ schools: { id: schoolId }, categories: { id: categoryId } }) => [
    ['POST', '/tickets', { subject: 'Leak', schoolId }],
    ['POST', '/tickets', { subject: 'Leak', categoryId }],
    ['POST', `/tickets/${ticket.id}/status-changes`, { field: 'school', to: schoolId }],
    ['POST', `/tickets/${ticket.id}/status-changes`, { field: 'category', to: categoryId }],
    ['POST', '/requests', { ...EQUIPMENT, schoolId }],
    ['POST', '/people', { name: 'New', kind: 'staff', schoolId }],
    ['PATCH', `/people/${personId}`, { name: 'Renamed', schoolId }],
    ['POST', '/assets', { tag: 'H-3', name: 'New', schoolId }],
    ['PATCH', `/assets/${asset.id}`, { schoolId }],
    ['POST', '/users', { name: 'New', email: 'new@demo.example', roles: ['requester'], schoolId }],
    ['PATCH', `/users/${desk.userIds.requester}`, { schoolId }],
    ['PUT', '/me/school', { schoolId }],
  ];
  const records = async () => ({ ...(await dumpRecords(desk.platform)), throttles: [] });
  const before = await records();
  for (const call of [...callsWith(foreign), ...callsWith(retired)]) {
    const { status, body } = await admin().send(...call);
    expect([status, Object.values(body.errors ?? {}).join()], call[1]).toEqual([
      400,
      expect.stringMatching(/not found|retired/),
    ]);
  }
  expect(await records()).toEqual(before);

  const queued = ({ schools, categories }) =>
    desk.as('requester').post('/tickets', { subject: 'Leak', schoolId: schools.id, categoryId: categories.id }, QUEUED);
  expect((await queued(retired)).body).toMatchObject({
    schoolId: retired.schools.id,
    categoryId: retired.categories.id,
  });
  expect((await queued(foreign)).status).toBe(400);
});
