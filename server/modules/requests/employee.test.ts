import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startRequestDesk } from './testing';

const email = 'staff@demo.example';
let desk;
beforeEach(async () => {
  desk = await startRequestDesk();
});
afterEach(() => desk.close());

const departure = ({ id }, answer = {}) => ({
  type: 'employee_change',
  formData: { personId: id, changeKind: 'departure', effectiveDate: '2027-03-01' },
  ...answer,
});
const addRecord = (name, fields = {}) => desk.post('admin', '/people', { kind: 'staff', name, ...fields });
const addAdmin = (name, address = email) => desk.post('admin', '/users', { name, email: address, roles: ['admin'] });
const give = async (tag, personId) => desk.post('admin', `/assets/${(await desk.asset(tag)).id}/assign`, { personId });
const join = ({ id }, userId, who = 'admin') => desk.as(who).put(`/people/${id}/account`, { userId });
const read = ({ id }) => desk.get('admin', `/requests/${id}`);
const sees = async ({ id }, who = email) => (await desk.as(who).get(`/requests/${id}`)).status === 200;
const search = async (path) => (await desk.get('requester', `/request-form/${path}`)).items;

describe('a record whose account goes by another name', () => {
  let account, record;
  beforeEach(async () => {
    [account, record] = [await addAdmin('Bob Jones'), await addRecord('Robert Jones')];
    await give('C-5101', record.id);
    await give('C-5102', account.personId);
  });
  const actedOn = () => ({
    confidential: true,
    account: { id: account.id },
    accountToDeactivate: { id: account.id },
    toCollect: [{ tag: 'C-5101' }, { tag: 'C-5102' }],
  });

  test('has no known account, and the likely one is suggested first', async () => {
    await addAdmin('Robert Smith', 'smith@demo.example');
    expect(await search('people?type=employee_change&q=robert jones')).toMatchObject([{ hasAccount: false }]);
    expect((await search('accounts?q=Robert Jones'))[0]).toEqual({ id: account.id, name: 'Bob Jones', externalId: '' });
    expect(await search('accounts?q=demo.example')).toEqual([]);
  });

  test('is hidden from, and acts on, the account that the submitter picks', async () => {
    await desk.administer('/request-workflows/employee_change', { teamId: null });
    const request = await desk.submit(departure(record, { accountId: account.id }));
    const { linkedTicketId } = await desk.approve(request.id, 'admin');
    await desk.take(linkedTicketId);
    await desk.resolve(linkedTicketId);
    expect(await read(request)).toMatchObject(actedOn());
    expect(await sees(request)).toBe(false);
    expect(await desk.db.selectFrom('notifications').select('id').where('userId', '=', account.id).execute()).toEqual(
      [],
    );
  });

  test('is promised nothing until an admin joins the two, and stays hidden if they are separated', async () => {
    const request = await desk.fulfil(departure(record));
    const unlinked = { confidential: false, account: null, accountToDeactivate: null, toCollect: [{ tag: 'C-5101' }] };
    expect(await read(request)).toMatchObject({ ...unlinked, noAccount: false });

    expect((await join(record, account.id, 'technician')).status).toBe(403);
    expect((await join(record, account.id)).body.account).toMatchObject({ id: account.id, joined: true });
    expect(await read(request)).toMatchObject(actedOn());
    expect([await sees(request), (await desk.get(email, '/notifications')).items]).toEqual([false, []]);

    await join(record, null);
    expect([await read(request), await sees(request)]).toMatchObject([unlinked, false]);
  });

  test("once joined, has its devices collected when the account's own record leaves", async () => {
    await join(record, account.id);
    expect(await read(await desk.fulfil(departure({ id: account.personId })))).toMatchObject(actedOn());
  });

  test('is linked by the same email', async () => {
    const request = await desk.fulfil(departure(record));
    await desk.administer(`/people/${account.personId}`, { email: null });
    await desk.administer(`/people/${record.id}`, { email });
    expect([await read(request), await sees(request)]).toMatchObject([actedOn(), false]);
  });
});

test('a request with no answer is hidden from a near name, without a promise', async () => {
  await addAdmin('Mike Jones');
  const request = await desk.submit(departure(await addRecord('Michael Jones')));
  expect([request.confidential, await sees(request)]).toEqual([false, false]);
});

test.each([{}, { accountId: null }])(
  "a leaver's namesake keeps her laptop and her account, given %j",
  async (answer) => {
    await give('C-5101', (await addAdmin('Maria Garcia')).personId);
    const request = await desk.fulfil(departure(await addRecord('Maria Garcia'), answer));
    expect(await read(request)).toMatchObject({
      confidential: false,
      noAccount: answer.accountId === null,
      accountToDeactivate: null,
      toCollect: [],
    });
    const assetId = (await desk.asset('C-5101')).id;
    expect((await desk.as('technician').post(`/requests/${request.id}/check-in`, { assetId })).status).toBe(409);
  },
);

test("no answer overrides a record's own account, and another workspace's account is refused", async () => {
  const own = await addAdmin('Sam Núñez');
  for (const accountId of [null, desk.userIds.technician]) {
    const request = await desk.submit(departure({ id: own.personId }, { accountId }));
    expect([request.account.id, await sees(request)]).toEqual([own.id, false]);
  }
  expect((await join({ id: own.personId }, desk.userIds.technician)).status).toBe(409);

  const record = await addRecord('Ida Wells');
  const stranger = (await desk.get('admin@other.example', '/me')).user.id;
  expect((await desk.as('requester').post('/requests', departure(record, { accountId: stranger }))).status).toBe(400);
  expect((await join(record, stranger)).status).toBe(400);
});

test("a hire leaves a namesake's record alone, and completes that of a picked account", async () => {
  const first = await desk.fulfil(desk.hire({ details: { role: 'CTO' } }));
  const account = await addAdmin('Devon Clarke');
  await desk.post('technician', `/requests/${first.id}/record-change`, { externalId: 'E0300' });
  expect([(await desk.person('E0300')).id === account.personId, await sees(first)]).toEqual([false, false]);

  const second = await desk.fulfil({ ...desk.hire({ newPersonName: 'D. J. Clarke' }), accountId: account.id });
  await desk.post('technician', `/requests/${second.id}/record-change`, { externalId: 'E0301' });
  expect([(await desk.person('E0301')).id, await sees(second)]).toEqual([account.personId, false]);
});

test('the pickers say more of namesakes only', async () => {
  await addAdmin('Maria Garcia');
  await addAdmin('Maria Garcia', 'maria@demo.example');
  await addRecord('Maria Garcia', { role: 'Cook', location: 'Annex' });
  await addRecord('Maria Garciano', { role: 'Nurse' });
  const details = async (path) => (await search(path)).map(({ detail }) => detail).sort();
  expect(await details('people?type=employee_change&q=maria garcia')).toEqual([
    'Cook · Annex',
    'maria@demo.example',
    email,
    undefined,
  ]);
  expect((await details('accounts?q=Maria Garcia')).slice(0, 2)).toEqual(['maria@demo.example', email]);
});
