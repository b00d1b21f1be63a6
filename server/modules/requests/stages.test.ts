import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { remindDeciders } from './reminders';
import { EQUIPMENT, startRequestDesk } from './testing';

// Principals: approver at the middle school, with the requester, and approver2 at the high school.
// The office: technician and technician2. The dispatcher approves too, but is on no team.
const CAST = ['admin', 'approver', 'approver2', 'technician', 'technician2', 'dispatcher'];
let desk, office;
beforeEach(async () => {
  // A Monday morning at the demo's schools.
  vi.setSystemTime('2027-01-11T16:00:00Z');
  desk = await startRequestDesk();
  const { middle, high } = desk.schoolIds;
  await editUser('requester', { schoolId: middle });
  await editUser('approver', { schoolId: middle });
  await editUser('approver2', { schoolId: high });
  for (const who of ['technician', 'technician2', 'dispatcher']) await editUser(who, { roles: ['approver'] });
  office = await desk.post('admin', '/teams', { name: 'Office', memberIds: idsOf('technician', 'technician2') });
  const laterStages = [{ teamId: office.id, minCost: 1000 }];
  for (const type of ['equipment', 'student_change']) {
    await desk.administer(`/request-workflows/${type}`, { sameSchool: true, laterStages });
  }
});
afterEach(async () => {
  vi.useRealTimers();
  await desk.close();
});

const idsOf = (...who) => who.map((key) => desk.userIds[key]);
const editUser = (who, edit) => desk.administer(`/users/${desk.userIds[who]}`, edit);
const setOffice = (...who) => desk.administer(`/teams/${office.id}`, { memberIds: idsOf(...who) });
const costing = (cost?) => ({ ...EQUIPMENT, formData: { ...EQUIPMENT.formData, cost } });
const decide = (who, id, body = {}) => desk.as(who).post(`/requests/${id}/decision`, { decision: 'approved', ...body });
const away = (who, until, cover?) =>
  desk.as('admin').put(`/users/${desk.userIds[who]}/away`, { until, coverId: desk.userIds[cover] });
const runJob = () =>
  remindDeciders.run(desk.platform, { workspaceId: desk.workspaceId, signal: new AbortController().signal });
const calls = async (who) => (await desk.inbox(who)).filter((title) => title.includes('awaits'));

async function whoLists(id, view) {
  const listing = [];
  for (const who of CAST) {
    const isListed = (await desk.listed(who, view)).includes(id);
    if (view === 'all') expect((await desk.as(who).get(`/requests/${id}`)).status, who).toBe(isListed ? 200 : 404);
    if (isListed) listing.push(who);
  }
  return listing;
}

test('stages take turns, each seen only from its turn and at its school, and a low cost skips one', async () => {
  const { id, stagesAhead } = await desk.submit(costing(1000));
  expect(stagesAhead).toEqual([{ teamName: 'Office' }]);
  expect(await whoLists(id, 'all')).toEqual(['admin', 'approver']);
  expect(await desk.approve(id)).toMatchObject({ status: 'submitted', approvingTeamName: 'Office', approverId: null });
  expect(await whoLists(id, 'awaiting')).toEqual(['technician', 'technician2']);
  expect(await whoLists(id, 'decided')).toEqual(['approver']);
  expect((await decide('approver', id)).body.code).toBe('already_decided');

  const [cheap, unpriced] = [await desk.submit(costing(999.99)), await desk.submit(costing())];
  await desk.administer('/request-workflows/equipment', { teamId: null, laterStages: [] });
  expect((await desk.approve(cheap.id)).status).toBe('approved');
  expect((await desk.approve(unpriced.id)).status).toBe('submitted');
  await decide('technician', unpriced.id, { decision: 'rejected', note: 'No price' });
  expect(await desk.inbox('approver')).toContain('Equipment request was rejected');

  const { status, timeline, linkedTicketId } = await desk.approve(id, 'technician');
  expect(status).toBe('approved');
  expect(timeline.slice(1)).toMatchObject([{ kind: 'stage_approved' }, { kind: 'approved', stageName: 'Office' }]);
  expect((await desk.get('admin', `/tickets/${linkedTicketId}`)).description).toContain('Total cost: $1,000');
  await setOffice();
  expect(await whoLists(id, 'decided')).toEqual(['admin', 'approver', 'technician']);
});

test("a request takes its person's school, and follows who is assigned there now", async () => {
  const { high, elementary } = desk.schoolIds;
  await desk.administer(`/people/${(await desk.person('004218')).id}`, { schoolId: high });
  const { id, schoolId } = await desk.submit({ ...(await desk.studentChange()), schoolId: elementary });
  expect([schoolId, await whoLists(id, 'awaiting')]).toEqual([high, ['approver2']]);

  await desk.administer(`/people/${await desk.personIdOf('approver2')}`, { schoolId: null });
  await desk.as('approver2').put('/me/school', { schoolId: high });
  expect([await whoLists(id, 'all'), await calls('admin'), await calls('approver2')]).toEqual([
    ['admin'],
    ['Student change request awaits your approval'],
    [],
  ]);
  await editUser('approver2', { schoolId: high });
  expect([(await calls('admin')).length, (await calls('approver2')).length]).toEqual([0, 1]);
  expect((await desk.approve(id, 'approver2')).status).toBe('submitted');
});

test('nobody approves two stages while another could', async () => {
  await setOffice('approver', 'technician');
  const { id } = await desk.submit(costing(5000));
  await desk.approve(id);
  expect([await whoLists(id, 'awaiting'), (await decide('approver', id)).status]).toEqual([['technician'], 403]);
  await setOffice('approver');
  expect(await whoLists(id, 'awaiting')).toEqual(['admin']);

  await setOffice();
  const alone = await desk.submit({ ...costing(5000), schoolId: desk.schoolIds.elementary });
  expect((await desk.approve(alone.id, 'admin')).status).toBe('submitted');
  expect((await desk.approve(alone.id, 'admin')).status).toBe('approved');
});

test('racing decisions give each stage one outcome', async () => {
  await editUser('approver2', { schoolId: desk.schoolIds.middle });
  for (let round = 0; round < 4; round++) {
    const { id, version } = await desk.submit(costing(5000));
    for (const [stage, team] of [
      ['approver', 'approver2'],
      ['technician', 'technician2'],
    ].entries()) {
      const seen = { seenVersion: version + stage, note: 'Fine' };
      const answers = await Promise.all(
        [...team, ...team, stage ? 'admin' : 'approver'].map((who) => decide(who, id, seen)),
      );
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
    }
    const { timeline } = await desk.get('admin', `/requests/${id}`);
    expect(timeline.map(({ kind }) => kind)).toEqual(['submitted', 'stage_approved', 'approved']);
    expect(await desk.db.selectFrom('tickets').select('id').where('requestId', '=', id).execute()).toHaveLength(1);
  }
});

test('a fit cover decides what waits during an absence, and otherwise admins do', async () => {
  const past = await desk.approve((await desk.submit(costing(5))).id);
  const [first, second] = [await desk.submit(costing(5)), await desk.submit(costing(5))];
  for (const unfit of [undefined, 'requester2']) {
    await away('approver', '2027-01-11', unfit);
    expect((await desk.get('admin', '/widgets/pending-approvals')).value).toBe(2);
  }
  await away('approver', '2027-01-11', 'dispatcher');
  expect(await whoLists(first.id, 'awaiting')).toEqual(['approver', 'dispatcher']);
  expect(await whoLists(past.id, 'all')).not.toContain('dispatcher');
  const own = await desk.submit({ ...costing(5), schoolId: desk.schoolIds.middle }, 'dispatcher');
  expect(own).toMatchObject({ waitingFor: 'admins', canDecide: false });
  const { timeline } = await desk.approve(first.id, 'dispatcher');
  expect(timeline[1]).toMatchObject({ byId: desk.userIds.dispatcher, forName: past.approverName });

  await desk.db.updateTable('absences').set({ until: '2027-01-10' }).execute();
  await desk.db.updateTable('requestDeciders').set({ until: '2027-01-10' }).where('until', 'is not', null).execute();
  expect(await whoLists(second.id, 'all')).toEqual(['admin', 'approver']);
  await runJob();
  expect([await calls('admin'), (await calls('dispatcher')).length]).toEqual([[], 1]);
});

test('the person concerned neither covers nor overrides, and nothing tells them or another school of it', async () => {
  const { middle } = desk.schoolIds;
  await desk.administer('/request-workflows/employee_change', {
    sameSchool: true,
    laterStages: [{ teamId: office.id }],
  });
  await away('approver', '2027-01-11', 'dispatcher');
  for (const [concerned, decider] of [
    ['dispatcher', 'admin'],
    ['admin', 'dispatcher'],
  ]) {
    await editUser(concerned, { schoolId: middle });
    const outsiders = [concerned, 'approver2', 'technician'];
    const traces = (who) => Promise.all([desk.listed(who, 'all'), desk.get(who, '/request-counts'), desk.inbox(who)]);
    const before = await Promise.all(outsiders.map(traces));
    const cursors = {};
    for (const who of CAST) cursors[who] = (await desk.get(who, '/updates')).cursor;
    const updatesOf = async (who) => (await desk.get(who, `/updates?since=${cursors[who]}`)).updates;
    const { id } = await desk.submit(await desk.departureOf(concerned));
    expect(await whoLists(id, 'awaiting')).toEqual(expect.arrayContaining([decider]));
    expect(await Promise.all(outsiders.map(traces))).toEqual(before);
    for (const who of outsiders) {
      expect(await updatesOf(who), who).toEqual([]);
      expect((await decide(who, id, { note: 'Fine' })).status).toBe(404);
    }
    expect(JSON.stringify(await updatesOf(decider))).toContain(id);
  }
});

test('deciders are reminded after two school days, and keep one call for each request', async () => {
  await desk.submit(costing(5));
  const callsAt = async (instant) => {
    vi.setSystemTime(instant);
    await desk.db.deleteFrom('meta').where('key', '=', 'clock').execute();
    await runJob();
    return calls('approver');
  };
  expect(await callsAt('2027-01-13T15:59:00Z')).toEqual(['Equipment request awaits your approval']);
  expect(await callsAt('2027-01-13T16:01:00Z')).toEqual(['Equipment request still awaits your approval']);
  expect(await callsAt('2027-01-20T16:01:00Z')).toHaveLength(1);
});

test('an admin sees what has waited longest, and decides in the place of others with a note', async () => {
  const { id } = await desk.submit(costing(5000));
  vi.setSystemTime('2027-01-11T16:01:00Z');
  const own = await desk.submit({ ...costing(5), schoolId: desk.schoolIds.high }, 'admin');
  expect(await desk.listed('admin', 'waiting')).toEqual([id, own.id]);
  const note = 'The principal agreed by phone';
  expect([(await decide('admin', id)).status, (await decide('admin', own.id, { note })).status]).toEqual([400, 403]);
  const { body } = await decide('admin', id, { note });
  expect(body).toMatchObject({ status: 'submitted', canOverride: false, timeline: [{}, { overridden: true, note }] });
  expect((await decide('admin', id, { note })).status).toBe(403);
  const audited = desk.db.selectFrom('auditEntries').select('recordId').where('action', '=', 'request.overridden');
  expect(await audited.execute()).toEqual([{ recordId: id }]);

  await editUser('requester', { active: false });
  expect((await desk.get('technician', '/requests?view=awaiting')).items).toMatchObject([{ requesterActive: false }]);
});

test('an amendment starts the approvals again, and nobody approves what they have not seen', async () => {
  const amend = (who, id, body) => desk.as(who).put(`/requests/${id}`, body);
  const { id } = await desk.submit(costing(1200));
  const { version } = await desk.approve(id);
  expect((await amend('requester', id, costing(1200))).body.version).toBe(version);
  expect((await amend('approver', id, costing(1))).status).toBe(403);
  const { body } = await amend('requester', id, costing(900));
  expect(body.timeline.at(-1)).toMatchObject({ kind: 'amended', note: 'Total cost: $1,200 → $900' });
  expect([await whoLists(id, 'awaiting'), await calls('technician')]).toEqual([['approver'], []]);
  expect(await calls('approver')).toHaveLength(1);
  expect(await whoLists(id, 'all')).toEqual(['admin', 'approver']);
  const late = await Promise.all(
    ['approver', 'technician', 'approver2'].map((who) => decide(who, id, { seenVersion: version })),
  );
  expect(late.map(({ status, body }) => [status, body.current?.id])).toEqual([
    [409, id],
    [409, undefined],
    [404, undefined],
  ]);

  await desk.post('approver', `/requests/${id}/comments`, { body: 'Is that with tax?' });
  await desk.post('requester', `/requests/${id}/comments`, { body: 'No' });
  expect((await decide('approver', id, { seenComments: 1 })).status).toBe(409);
  expect((await decide('approver', id, { seenVersion: body.version, seenComments: 2 })).body.status).toBe('approved');
  expect((await amend('requester', id, costing(9000))).status).toBe(409);

  const hire = await desk.submit(desk.hire());
  const { errors } = (await amend('requester', hire.id, desk.hire({ newPersonName: 'Someone Else' }))).body;
  expect(Object.keys(errors)).toEqual(['formData.newPersonName']);
});

test("an amendment to another school does not show it to that school's later stage", async () => {
  const { high } = desk.schoolIds;
  await editUser('technician', { schoolId: high });
  await editUser('technician2', { schoolId: desk.schoolIds.middle });
  await desk.administer('/request-workflows/equipment', { laterStages: [{ teamId: office.id, sameSchool: true }] });
  const { id } = await desk.approve((await desk.submit(costing(5))).id);
  await desk.as('requester').put(`/requests/${id}`, { ...costing(5), schoolId: high });
  expect(await whoLists(id, 'all')).toEqual(['admin', 'approver', 'approver2']);
  expect((await decide('technician', id)).status).toBe(404);
  await desk.approve(id, 'approver2');
  expect(await whoLists(id, 'awaiting')).toEqual(['technician']);
});
