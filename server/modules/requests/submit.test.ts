import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PICKER_ALLOWANCE } from './pickers';
import { EQUIPMENT, FACILITIES, startRequestDesk } from './testing';

let desk;
beforeAll(async () => {
  desk = await startRequestDesk();
});
afterAll(() => desk.close());

async function refusedFields(request) {
  const { status, body } = await desk.as('requester').post('/requests', request);
  expect(status).toBe(400);
  return Object.keys(body.errors);
}

describe('submitting', () => {
  test('keeps the answers of each type as they were given', async () => {
    const rename = await desk.studentChange({ changeKind: 'name_change', details: { newName: 'Jo Núñez' } });
    for (const request of [EQUIPMENT, FACILITIES, desk.hire({ details: { role: 'Aide' } }), rename]) {
      const { status, body } = await desk.as('requester').post('/requests', request);
      expect(status).toBe(201);
      expect(body).toMatchObject({ status: 'submitted', requesterId: desk.userIds.requester, waitingFor: 'team' });
      expect(body.formData).toEqual(request.formData);
    }
  });

  test.each([0, -1, 1.5, '2', null, 10_000])('refuses a quantity of %j', async (quantity) => {
    expect(await refusedFields({ ...EQUIPMENT, formData: { ...EQUIPMENT.formData, quantity } })).toEqual([
      'formData.quantity',
    ]);
  });

  test.each([
    ['a date that does not exist', { effectiveDate: '2027-02-30' }, 'effectiveDate'],
    ['an instant for a date', { effectiveDate: '2027-03-01T00:00:00Z' }, 'effectiveDate'],
    ["an employee's kind", { changeKind: 'departure' }, 'changeKind'],
    ['a typed name for someone on record', { newPersonName: 'Ana' }, 'newPersonName'],
    ['no person', { personId: undefined }, 'personId'],
    ['an unknown person', { personId: 'nobody' }, 'personId'],
    ["another kind's detail", { details: { newName: 'Ana' } }, 'details.newName'],
  ])('refuses a student change with %s, at that field', async (_what, formData, field) => {
    expect(await refusedFields(await desk.studentChange(formData))).toEqual([`formData.${field}`]);
  });

  test('refuses a student change about a member of staff, and a change about another workspace', async () => {
    const stranger = await desk.db
      .selectFrom('people')
      .select('id')
      .where('name', '=', 'Olive Hart')
      .executeTakeFirstOrThrow();
    const abroad = await desk.departureOf('technician');
    abroad.formData.personId = stranger.id;
    expect(await refusedFields(await desk.studentChange({ personId: await desk.personIdOf('admin') }))).toEqual([
      'formData.personId',
    ]);
    expect(await refusedFields(abroad)).toEqual(['formData.personId']);
  });

  test('lets a script leave out the details, or give them as text', async () => {
    expect((await desk.submit(await desk.studentChange({ changeKind: 'transfer' }))).formData.details).toBeUndefined();
    expect((await desk.submit(await desk.studentChange({ details: 'Moving away' }))).formData.details).toEqual({
      note: 'Moving away',
    });
  });

  test('makes one request and one comment however often they are sent', async () => {
    const request = { ...FACILITIES, id: crypto.randomUUID() };
    const comment = { id: crypto.randomUUID(), body: 'It is worse today' };
    await Promise.all([1, 2, 3].map(() => desk.submit(request, 'requester2')));
    await Promise.all([1, 2, 3].map(() => desk.post('requester2', `/requests/${request.id}/comments`, comment)));
    expect(await desk.listed('requester2', 'mine')).toEqual([request.id]);
    expect((await desk.get('approver', `/requests/${request.id}`)).comments).toMatchObject([comment]);
  });
});

test('my requests filter by type and status, and page newest first without gaps', async () => {
  const ids = [];
  for (const request of [EQUIPMENT, FACILITIES, EQUIPMENT, EQUIPMENT])
    ids.unshift((await desk.submit(request, 'facilities')).id);
  await desk.post('facilities', `/requests/${ids[0]}/cancel`);
  expect(await desk.listed('facilities', 'mine&type=facilities')).toEqual([ids[2]]);
  expect(await desk.listed('facilities', 'mine&type=equipment&status=submitted')).toEqual([ids[1], ids[3]]);
  const first = await desk.get('facilities', '/requests?limit=3');
  const second = await desk.get('facilities', `/requests?limit=3&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeNull();
});

describe('the picker', () => {
  const pick = (q, type = 'student_change', who = 'requester') =>
    desk.as(who).get(`/request-form/people?${new URLSearchParams({ type, q })}`);

  test('tells namesakes apart by ID and shows nothing more', async () => {
    const { items } = (await pick('maya')).body;
    expect(items.map(({ name, externalId }) => [name, externalId]).sort()).toEqual([
      ['Maya Patel', '004219'],
      ['Maya Patel', '004220'],
    ]);
    expect(Object.keys(items[0]).sort()).toEqual(['externalId', 'id', 'name']);
  });

  test('ignores accents, and keeps students and staff apart', async () => {
    expect((await pick('jose nunez')).body.items).toMatchObject([{ name: 'José Núñez' }]);
    expect((await pick('jose nunez', 'employee_change')).body.items).toEqual([]);
  });

  test('needs three characters, gives at most ten names and does not search email addresses', async () => {
    for (const q of ['ma', 'm  ', '%%%']) expect((await pick(q)).status).toBe(400);
    expect((await pick('0042')).body.items).toHaveLength(10);
    expect((await pick('demo.example', 'employee_change')).body.items).toEqual([]);
  });

  test('is audited without what was typed, and rate-limited for each user', async () => {
    for (let tries = 0; tries < PICKER_ALLOWANCE.tries; tries++)
      expect((await pick('patel', undefined, 'technician')).status).toBe(200);
    expect((await pick('patel', undefined, 'technician')).status).toBe(429);
    expect((await pick('patel', undefined, 'technician2')).status).toBe(200);
    const entries = await desk.db
      .selectFrom('auditEntries')
      .select('summary')
      .where('actorId', '=', desk.userIds.technician)
      .execute();
    expect(entries).toEqual(
      Array(PICKER_ALLOWANCE.tries).fill({ summary: 'Searched students from a request form (2 found)' }),
    );
  });
});

test("suggestions hold this workspace's models and locations only", async () => {
  const { models, locations } = await desk.get('requester', '/request-form/suggestions');
  expect(models).toContain('Epson PowerLite L210W');
  expect(locations).toEqual(expect.arrayContaining(['Room 12', 'Band room']));
  expect(await desk.get('admin@other.example', '/request-form/suggestions')).toEqual({ models: [], locations: [] });
});
