import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { EQUIPMENT, FACILITIES, startRequestDesk } from './testing';

let desk;
beforeEach(async () => {
  desk = await startRequestDesk();
});
afterEach(() => desk.close());

const approved = async (request) => desk.approve((await desk.submit(request)).id);
const read = (id, who = 'requester') => desk.get(who, `/requests/${id}`);
const kinds = ({ timeline }) => timeline.map(({ kind }) => kind);

describe('the linked ticket', () => {
  test("is the requester's, in the type's queue", async () => {
    const { id, linkedTicketId } = await approved(FACILITIES);
    expect(await desk.get('facilities', `/tickets/${linkedTicketId}`)).toMatchObject({
      subject: 'Facilities: Room 12',
      description: 'Location: Room 12\nWork needed: The sink leaks',
      location: 'Room 12',
      status: 'new',
      queueName: 'Facilities',
      requesterId: desk.userIds.requester,
      requestId: id,
    });
  });

  test.each([
    ['America/Los_Angeles', '2027-03-02T00:00:00.000Z'],
    ['Pacific/Auckland', '2027-03-01T03:00:00.000Z'],
  ])('of a change on 2027-03-01 is due when school closes that day in %s', async (timeZone, dueAt) => {
    await desk.db.updateTable('workspaces').set({ timeZone }).execute();
    const { formData, linkedTicketId } = await approved(await desk.studentChange());
    expect(formData.effectiveDate).toBe('2027-03-01');
    expect(await desk.get('technician', `/tickets/${linkedTicketId}`)).toMatchObject({
      dueAt,
      subject: 'Student change: Withdrawal on Mar 1',
      aboutName: (await desk.person('004218')).name,
    });
  });

  test('takes the queue and steps that were set when it was approved', async () => {
    const workflow = { queueId: desk.queueIds['Summer Projects'], steps: { withdrawal: ['Wipe', 'Shelve'] } };
    const { steps } = await desk.administer('/request-workflows/student_change', workflow);
    expect(steps.graduation).not.toHaveLength(0);
    const { id } = await approved(await desk.studentChange());
    await desk.administer('/request-workflows/student_change', { steps: { withdrawal: [] } });
    expect(await read(id)).toMatchObject({
      ticket: { queueName: 'Summer Projects' },
      steps: [{ label: 'Wipe' }, { label: 'Shelve' }],
    });
    expect(await approved(await desk.studentChange())).toMatchObject({
      ticket: { queueName: 'Summer Projects' },
      steps: [],
    });
  });

  test('moves the request along, tells the requester each time, and leaves it fulfilled when reopened', async () => {
    const { id, linkedTicketId } = await approved(EQUIPMENT);
    await desk.post('technician', `/tickets/${linkedTicketId}/messages`, { body: 'On it' });
    await desk.setTicket('technician', linkedTicketId, { field: 'status', to: 'pending' });
    await desk.setTicket('technician', linkedTicketId, { field: 'status', to: 'open' });
    expect((await read(id)).status).toBe('in_progress');
    await desk.resolve(linkedTicketId);
    await desk.post('requester', `/tickets/${linkedTicketId}/messages`, { body: 'One has no charger' });

    const request = await read(id);
    expect(request).toMatchObject({ status: 'fulfilled', carriedOut: true, ticket: { status: 'open' } });
    expect(kinds(request)).toEqual(['submitted', 'approved', 'in_progress', 'fulfilled', 'reopened']);
    expect((await desk.inbox('requester')).filter((title) => title.startsWith('Equipment'))).toEqual([
      'Equipment request was approved',
      'Equipment request is in progress',
      'Equipment request was fulfilled',
    ]);
  });

  test("has its queue told of the request's comments until someone takes it", async () => {
    const { id, linkedTicketId } = await approved(EQUIPMENT);
    const comment = () => desk.post('requester', `/requests/${id}/comments`, { body: 'By Friday, please' });
    await comment();
    await desk.take(linkedTicketId);
    await comment();
    const told = async (who) => (await desk.inbox(who)).filter((title) => title.endsWith('comment')).length;
    expect([await told('technician'), await told('technician2'), await told('facilities')]).toEqual([2, 1, 0]);
  });

  test('cannot be resolved in bulk, as a duplicate, or as not carried out without a note', async () => {
    const { id, linkedTicketId } = await approved(EQUIPMENT);
    const other = await desk.post('technician', '/tickets', { subject: 'Chromebooks', description: '' });
    await desk.take(linkedTicketId);
    const resolve = async (how) =>
      (
        await desk
          .as('technician')
          .post(`/tickets/${linkedTicketId}/status-changes`, { field: 'status', to: 'resolved', ...how })
      ).status;
    expect(await resolve({ bulk: true })).toBe(409);
    expect(await resolve({ duplicateOfId: other.id })).toBe(409);
    expect(await resolve({ outcome: { carriedOut: false, note: ' ' } })).toBe(400);
    expect((await read(id)).status).toBe('in_progress');
  });
});

describe("the person's record", () => {
  test.each([
    ['transfer', { newLocation: 'North Campus' }, { location: 'North Campus' }],
    ['name_change', { newName: 'Jo Núñez' }, { name: 'Jo Núñez' }],
    ['withdrawal', undefined, { active: 0 }],
    ['graduation', undefined, { active: 0 }],
  ])('follows a %s once, and only when the technician says so', async (changeKind, details, changed) => {
    const before = await desk.person('004218');
    const { id } = await desk.fulfil(await desk.studentChange({ changeKind, details }));
    expect(await desk.person('004218')).toEqual(before);
    const request = await desk.post('technician', `/requests/${id}/record-change`);
    expect(await desk.person('004218')).toMatchObject({ name: before.name, active: 1, ...changed });
    expect(request).toMatchObject({ canChangeRecord: false, person: { name: 'José Núñez' } });
    expect((await desk.as('technician').post(`/requests/${id}/record-change`)).status).toBe(409);
  });

  test('moves to the school that a transfer names', async () => {
    const details = { newLocation: 'elm street elementary' };
    const { id } = await desk.fulfil(await desk.studentChange({ changeKind: 'transfer', details }));
    expect((await desk.person('004218')).schoolId).not.toBe(desk.schoolIds.elementary);
    await desk.post('technician', `/requests/${id}/record-change`);
    expect((await desk.person('004218')).schoolId).toBe(desk.schoolIds.elementary);
  });

  test('is made for a hire, at its school and without an account, and an ID that is taken can be corrected', async () => {
    const { id: schoolId } = await desk.post('admin', '/schools', { name: 'North' });
    const { id } = await desk.fulfil({ ...desk.hire({ details: { role: 'Aide', newLocation: 'Room 3' } }), schoolId });
    const refused = await desk.as('technician').post(`/requests/${id}/record-change`, { externalId: 'E0201' });
    expect(Object.keys(refused.body.errors)).toEqual(['externalId']);
    await desk.post('technician', `/requests/${id}/record-change`, { externalId: 'E0300' });
    const person = await desk.person('E0300');
    expect(person).toMatchObject({ name: 'Devon Clarke', kind: 'staff', role: 'Aide', location: 'Room 3', schoolId });
    expect(await desk.db.selectFrom('users').select('id').where('personId', '=', person.id).execute()).toEqual([]);
  });

  test('of a student who returns is brought back by their ID, but not under another name', async () => {
    const { id: personId } = await desk.person('004218');
    const enroll = async (newPersonName) => {
      const formData = { changeKind: 'enrollment', personId: undefined, newPersonName };
      const { id } = await desk.fulfil(await desk.studentChange(formData));
      return (await desk.as('technician').post(`/requests/${id}/record-change`, { externalId: '004218' })).status;
    };
    await desk.post('technician', `/requests/${(await desk.fulfil(await desk.studentChange())).id}/record-change`);
    expect([await enroll('Ana Núñez'), (await desk.person('004218')).active]).toEqual([400, 0]);
    expect(await enroll('Jose Nunez')).toBe(200);
    expect(await desk.person('004218')).toMatchObject({ id: personId, name: 'José Núñez', active: 1 });
  });

  test('is left alone when the work was not carried out, or the detail is missing', async () => {
    const dropped = await desk.fulfil(desk.hire(), { carriedOut: false, note: 'Offer declined' });
    expect(await read(dropped.id)).toMatchObject({
      status: 'fulfilled',
      carriedOut: false,
      outcomeNote: 'Offer declined',
    });
    expect(await desk.inbox('requester')).toContain('Employee change request was not carried out');
    for (const { id } of [dropped, await desk.fulfil(await desk.studentChange({ changeKind: 'transfer' }))]) {
      expect((await desk.as('technician').post(`/requests/${id}/record-change`)).status).toBe(409);
    }
  });

  test('of a leaver with an account prompts admins until they deactivate it', async () => {
    const dropped = await desk.fulfil(await desk.departureOf('facilities'), { carriedOut: false, note: 'Staying' });
    const { id, accountToDeactivate } = await desk.fulfil(await desk.departureOf('requester2'));
    expect([accountToDeactivate, (await read(dropped.id, 'admin')).accountToDeactivate]).toEqual([null, null]);
    expect((await desk.inbox('admin')).filter((title) => title.includes('deactivate'))).toHaveLength(1);
    expect((await read(id, 'admin')).accountToDeactivate).toEqual({ id: desk.userIds.requester2, name: 'Jordan Wu' });
    await desk.administer(`/users/${desk.userIds.requester2}`, { active: false });
    expect((await read(id, 'admin')).accountToDeactivate).toBeNull();
  });
});

describe('devices', () => {
  const move = async (id, route, tag, who = 'technician') =>
    (await desk.as(who).post(`/requests/${id}/${route}`, { assetId: (await desk.asset(tag)).id })).status;

  test("of a leaver are listed for those who act, and checked in one by one, but nobody else's", async () => {
    const { id, toCollect } = await approved(await desk.studentChange());
    expect(toCollect).toMatchObject([{ tag: 'C-5001', collected: false }]);
    expect((await read(id)).toCollect).toEqual([]);
    expect([await move(id, 'check-in', 'C-5002'), await move(id, 'check-in', 'C-5001', 'approver')]).toEqual([
      409, 403,
    ]);
    expect([await move(id, 'check-in', 'C-5001'), await move(id, 'check-in', 'C-5001')]).toEqual([200, 200]);
    expect(await desk.asset('C-5001')).toMatchObject({ status: 'spare', assignedPersonId: null });
    expect((await read(id, 'technician')).toCollect).toMatchObject([{ tag: 'C-5001', collected: true }]);
  });

  test('stay with someone whose leaving was not carried out', async () => {
    const { id } = await desk.fulfil(await desk.studentChange(), { carriedOut: false, note: 'Staying' });
    expect(await move(id, 'check-in', 'C-5001')).toBe(409);
  });

  test('are handed out from the spares, closest first, up to the approved quantity', async () => {
    const { id } = await approved(EQUIPMENT);
    const spares = async (q) =>
      (await desk.get('technician', `/requests/${id}/spares?q=${q}`)).items.map(({ tag }) => tag);
    expect((await spares('')).slice(0, 2)).toEqual(['C-5101', 'C-5102']);
    expect(await spares('2102')).toEqual(['L-2102']);
    expect((await desk.as('requester').get(`/requests/${id}/spares`)).status).toBe(403);
    const answers = [];
    for (const tag of ['C-5001', 'C-5101', 'C-5102', 'C-5103']) answers.push(await move(id, 'hand-out', tag));
    expect(answers).toEqual([409, 200, 200, 409]);
    expect(await desk.asset('C-5101')).toMatchObject({
      status: 'in_use',
      assignedPersonId: await desk.personIdOf('requester'),
    });
    expect((await read(id)).handedOut.map(({ tag }) => tag)).toEqual(['C-5101', 'C-5102']);
  });

  test('are found by a plural, ahead of those whose tag merely has a number of the request', async () => {
    await desk.post('admin', '/assets', { tag: 'Z-9', name: 'Headset', status: 'spare' });
    const { id } = await approved({ ...EQUIPMENT, formData: { ...EQUIPMENT.formData, item: 'Headsets for room 51' } });
    for (const q of ['', 'headsets']) {
      expect((await desk.get('technician', `/requests/${id}/spares?q=${q}`)).items[0].name).toBe('Headset');
    }
  });

  test('that were handed out by mistake are taken back, though not from whoever has them by now', async () => {
    const { id } = await approved(EQUIPMENT);
    for (const tag of ['C-5101', 'C-5102']) await move(id, 'hand-out', tag);
    const personId = await desk.personIdOf('requester2');
    await desk.post('technician', `/assets/${(await desk.asset('C-5102')).id}/assign`, { personId });
    const unrelated = await desk.asset('C-5001');

    expect(await move(id, 'take-back', 'C-5101', 'requester')).toBe(403);
    for (const tag of ['C-5101', 'C-5102', 'C-5001']) await move(id, 'take-back', tag);
    expect(await desk.asset('C-5101')).toMatchObject({ status: 'spare', assignedPersonId: null });
    expect(await desk.asset('C-5102')).toMatchObject({ assignedPersonId: personId });
    expect(await desk.asset('C-5001')).toEqual(unrelated);
    await move(id, 'hand-out', 'C-5103');
    expect((await read(id)).handedOut).toMatchObject([{ tag: 'C-5103' }]);
  });
});
