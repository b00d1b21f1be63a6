import { DEFAULT_ROLE_PERMISSIONS } from '@schooldesk/contract/permissions';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { seedLookup } from '../../demo/records/lookup';
import { transact } from '../../platform/change';
import { startTestServer } from '../../testing';

let desk, admin, technician, jose, chromebook, spare;
beforeEach(async () => {
  desk = await startTestServer();
  await seedLookup(desk, 'small');
  [admin, technician] = [desk.as('admin'), desk.as('technician')];
  [jose] = (await admin.get('/search?q=nunez')).body.people;
  [chromebook] = (await admin.get('/search?q=C-5001')).body.assets;
  [spare] = (await admin.get('/search?q=C-5101')).body.assets;
});
afterEach(() => desk.close());

describe('assets', () => {
  it('edits only the given fields, and refuses a tag that is taken in any case', async () => {
    const edited = await technician.patch(`/assets/${chromebook.id}`, { location: ' Cart 3 ', model: '' });
    expect(edited.body).toEqual({ ...chromebook, location: 'Cart 3', model: null });
    const taken = { status: 400, body: { errors: { tag: 'Another asset has this tag.' } } };
    expect(await technician.patch(`/assets/${chromebook.id}`, { tag: 'a-1042' })).toMatchObject(taken);
    expect(await technician.post('/assets', { tag: 'a-1042', name: 'Twin' })).toMatchObject(taken);
  });

  it('undoes a return from a leaver or of a retired asset, unless someone else has it by now', async () => {
    const path = `/assets/${chromebook.id}`;
    const undo = () => technician.post(`${path}/assign`, { personId: jose.id, undoesReturn: true });
    await admin.patch(`/people/${jose.id}`, { active: false });
    await technician.patch(path, { status: 'retired' });
    await technician.post(`${path}/return`);
    expect((await undo()).body).toMatchObject({ status: 'retired', assignedPersonId: jose.id });

    await technician.patch(path, { status: 'in_use' });
    await technician.post(`${path}/assign`, { personId: (await admin.get('/me')).body.user.personId });
    expect((await undo()).status).toBe(409);
  });

  it('puts a spare to use when it is assigned, and back when it is returned', async () => {
    const assigned = await technician.post(`/assets/${spare.id}/assign`, { personId: jose.id });
    expect(assigned.body).toMatchObject({
      status: 'in_use',
      assignedPersonId: jose.id,
      assignedPersonName: 'José Núñez',
    });
    expect((await technician.get(`/people/${jose.id}`)).body.assets.map(({ tag }) => tag)).toEqual([
      'C-5001',
      'C-5101',
    ]);
    expect((await technician.post(`/assets/${spare.id}/return`)).body).toEqual(spare);
  });

  it('assigns neither a retired asset nor to an inactive person', async () => {
    await admin.patch(`/assets/${chromebook.id}`, { status: 'retired' });
    expect((await admin.post(`/assets/${chromebook.id}/assign`, { personId: jose.id })).body.code).toBe(
      'asset_retired',
    );
    await admin.patch(`/people/${jose.id}`, { active: false });
    expect((await admin.post(`/assets/${spare.id}/assign`, { personId: jose.id })).status).toBe(400);
  });
});

describe('people', () => {
  it('adds a person without an account, and keeps IDs apart', async () => {
    const person = { name: 'Ada Byron', kind: 'student', email: 'Ada@Demo.example', externalId: '0099' };
    expect(await admin.post('/people', person)).toMatchObject({
      status: 201,
      body: { email: 'ada@demo.example', active: true },
    });
    expect((await admin.post('/people', { ...person, email: '' })).body.errors).toEqual({
      externalId: 'Someone else has this ID.',
    });
    expect(
      await desk.platform.db.selectFrom('users').select('id').where('email', '=', 'ada@demo.example').execute(),
    ).toEqual([]);
    expect((await technician.post('/people', { name: 'Eve', kind: 'staff' })).status).toBe(403);
  });

  it('never turns a student into staff', async () => {
    expect((await admin.patch(`/people/${jose.id}`, { kind: 'staff' })).status).toBe(400);
    expect((await admin.get(`/people/${jose.id}`)).body).toMatchObject(jose);
  });

  it("audits each user's look at a student once, without the name, and no look at staff", async () => {
    const [maeve] = (await admin.get('/search?q=maeve')).body.people;
    for (const id of [jose.id, jose.id, maeve.id]) await technician.get(`/people/${id}`);
    const entries = await desk.platform.db
      .selectFrom('auditEntries')
      .selectAll()
      .where('action', '=', 'student.opened')
      .execute();
    expect(entries).toMatchObject([
      { actorId: desk.userIds.technician, recordId: jose.id, summary: "Opened a student's record" },
    ]);
  });

  it('shows no trace of a student to a user who may not look them up', async () => {
    const permissions = [
      ...DEFAULT_ROLE_PERMISSIONS.technician.filter((name) => name !== 'students.read'),
      'people.edit',
    ];
    await transact(desk.platform, desk.workspaceId, async (change) => {
      await change.db
        .updateTable('roles')
        .set({ permissions: JSON.stringify(permissions) })
        .where('name', '=', 'technician')
        .execute();
      change.touch('access');
    });
    const answers = await Promise.all(
      ['/search?q=nunez', '/search?q=5001', '/assets', `/assets/${chromebook.id}`].map((path) => technician.get(path)),
    );
    expect(JSON.stringify(answers.map(({ body }) => body))).not.toMatch(new RegExp(`Núñez|${jose.id}`));
    expect(answers[3].body).toMatchObject({ assigned: true, assignedPersonId: null });
    expect((await technician.get(`/people/${jose.id}`)).status).toBe(404);
    expect((await technician.patch(`/people/${jose.id}`, { name: 'X' })).status).toBe(404);
    expect((await technician.post(`/assets/${spare.id}/assign`, { personId: jose.id })).status).toBe(400);
    expect((await technician.post('/people', { name: 'X', kind: 'student' })).status).toBe(403);
  });
});

it("keeps another workspace's admin away from every record", async () => {
  const other = desk.as('admin@other.example');
  const own = (await other.post('/assets', { tag: 'C-5001', name: 'Same tag' })).body;
  const answers = [
    await other.get(`/assets/${chromebook.id}`),
    await other.patch(`/assets/${chromebook.id}`, { name: 'X' }),
    await other.post(`/assets/${chromebook.id}/return`),
    await other.get(`/people/${jose.id}`),
    await other.patch(`/people/${jose.id}`, { name: 'X' }),
    await other.post(`/assets/${own.id}/assign`, { personId: jose.id }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 400]);
  expect((await other.get('/assets')).body.items).toEqual([own]);
});
