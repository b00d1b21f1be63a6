import { DEFAULT_ROLE_PERMISSIONS } from '@schooldesk/contract/permissions';
import { expect, test } from 'vitest';
import { ticketDesk } from '../../testing/tickets';
import { saveAssets } from '../assets';

const { desk, read, open, set, bring, list, personOf } = ticketDesk();

let made = 0;
const get = async (path, who = 'technician') => (await desk.as(who).get(path)).body;
const post = (path, body, who = 'technician') => desk.as(who).post(path, body);
const asset = ({ id }) => get(`/assets/${id}`);
const custody = async ({ id }, who) => (await get(`/assets/${id}/custody`, who)).items;
const tagsOf = async (path) => (await get(path)).items.map(({ tag }) => tag);
const addAsset = async (fields) => (await post('/assets', { tag: `C-${++made}`, name: 'Chromebook', ...fields })).body;
const addStudent = async () => (await post('/people', { name: 'Ada Byron', kind: 'student' }, 'admin')).body;

async function cracked() {
  const [student, broken, spare] = [await addStudent(), await addAsset(), await addAsset({ status: 'spare' })];
  await post(`/assets/${broken.id}/assign`, { personId: student.id });
  const ticket = await open({ assetId: broken.id });
  const lend = (assetId = spare.id, who) => post(`/tickets/${ticket.id}/loaner`, { assetId }, who);
  const end = (how, body) => post(`/tickets/${ticket.id}/loaner/${how}`, body);
  return { student, broken, spare, ticket, lend, end };
}

test('a ticket on a device is about its holder unless told otherwise, which its requester does not learn', async () => {
  const { student, broken, ticket } = await cracked();
  expect(ticket).toMatchObject({ personId: null, person: null });
  expect((await read(ticket.id)).personId).toBe(student.id);
  for (const personId of [null, await personOf('approver')]) {
    expect((await open({ assetId: broken.id, personId }, 'admin')).personId).toBe(personId);
  }
  const linked = async (fields) => (await set('admin', (await open(fields, 'admin')).id, 'asset', broken.id)).body;
  expect((await linked({})).personId).toBe(student.id);
  expect((await linked({ personId: await personOf('approver') })).personId).toBe(await personOf('approver'));
});

test('a spare is lent and swapped back, also once the ticket has closed', async () => {
  const { student, broken, spare, ticket, lend, end } = await cracked();
  expect(await lend()).toMatchObject({ status: 200, body: { loanerId: spare.id, messages: [{ internal: true }] } });
  expect(await asset(spare)).toMatchObject({ status: 'in_use', onLoan: true, assignedPersonId: student.id });
  expect(await asset(broken)).toMatchObject({ status: 'repair', assignedPersonId: student.id });
  expect(await tagsOf('/assets?onLoan=true')).toEqual([spare.tag]);
  expect((await list('technician'))[0].loanerId).toBe(spare.id);
  expect(await read(ticket.id, 'requester')).toMatchObject({ loanerId: null, messages: [] });

  await bring(ticket.id, 'closed');
  expect((await end('return')).body.loanerId).toBeNull();
  expect(await asset(spare)).toEqual(spare);
  expect(await asset(broken)).toMatchObject({ status: 'in_use', assignedPersonId: student.id });
  expect((await get(`/people/${student.id}/custody`)).items).toMatchObject([
    { assetId: spare.id, ticketId: ticket.id, loan: 'back', to: expect.any(String) },
    { assetId: broken.id, ticketId: null, to: null },
  ]);
  const again = [
    await end('return', { assetId: spare.id }),
    await end('keep', { assetId: spare.id }),
    await end('keep'),
  ];
  expect(again.map(({ status }) => status)).toEqual([200, 409, 409]);
});

test('a kept loaner stays with the borrower, and the broken device in repair with nobody', async () => {
  const { student, broken, spare, lend, end } = await cracked();
  await lend();
  expect((await end('keep')).body.loanerId).toBeNull();
  expect(await asset(spare)).toMatchObject({ status: 'in_use', onLoan: false, assignedPersonId: student.id });
  expect(await asset(broken)).toMatchObject({ status: 'repair', assigned: false });
  expect(await custody(spare)).toMatchObject([{ loan: 'kept', to: null }]);
});

test('Return puts a device with an open ticket in repair, and Swap back gives it back', async () => {
  const { student, broken, lend, end } = await cracked();
  const giveBack = async () => (await post(`/assets/${broken.id}/return`)).body.status;
  expect(await giveBack()).toBe('repair');
  const undo = { personId: student.id, undoesReturn: true, statusBefore: 'in_use' };
  expect((await post(`/assets/${broken.id}/assign`, undo)).body.status).toBe('in_use');
  await giveBack();
  await lend();
  await end('return');
  expect(await asset(broken)).toMatchObject({ status: 'in_use', assignedPersonId: student.id });
});

test('a device that was returned on a waiting duplicate is in repair, until it goes back or becomes a spare', async () => {
  const [one, two] = [await cracked(), await cracked()];
  await set('technician', one.ticket.id, 'status', 'resolved', { duplicateOfId: two.ticket.id });
  for (const { broken } of [one, two]) expect((await post(`/assets/${broken.id}/return`)).body.status).toBe('repair');
  const repaired = ({ ticket, broken }, to, who) =>
    post(`/tickets/${ticket.id}/repaired`, { assetId: broken.id, to }, who);
  expect((await repaired(one, 'spare', 'facilities')).status).toBe(404);
  await repaired(one, 'in_use');
  await repaired(two, 'spare');
  expect((await repaired(two, 'in_use')).body.messages).toHaveLength(1);
  expect(await asset(one.broken)).toMatchObject({ status: 'in_use', assignedPersonId: one.student.id });
  expect(await asset(two.broken)).toMatchObject({ status: 'spare', assigned: false });
});

test('a loan stays with its borrower when the ticket is corrected', async () => {
  const { student, broken, spare, ticket, lend, end } = await cracked();
  await lend();
  await post(`/assets/${broken.id}/return`);
  await set('admin', ticket.id, 'requester', desk.userIds.requester2);
  await set('admin', ticket.id, 'person', (await addStudent()).id);
  expect((await asset(spare)).assignedPersonId).toBe(student.id);
  await end('return');
  expect(await asset(broken)).toMatchObject({ status: 'in_use', assignedPersonId: student.id });
});

test('a loan ends whenever the loaner changes hands, and Undo brings it back', async () => {
  const { student, spare, ticket, lend } = await cracked();
  const loanerId = async () => (await read(ticket.id)).loanerId;
  await lend();
  await post(`/assets/${spare.id}/return`);
  expect(await loanerId()).toBeNull();
  await post(`/assets/${spare.id}/assign`, { personId: student.id, undoesReturn: true });
  expect(await loanerId()).toBe(spare.id);

  const other = await addStudent();
  const row = await desk.platform.db.selectFrom('assets').selectAll().where('id', '=', spare.id).executeTakeFirst();
  const imported = () => desk.act('admin', 0, (change) => saveAssets(change, [{ ...row, assignedPersonId: other.id }]));
  await imported();
  await imported();
  expect(await loanerId()).toBeNull();
  const first = await get(`/assets/${spare.id}/custody?limit=1`);
  expect(first.items).toMatchObject([{ personId: other.id, to: null, loan: null }]);
  const rest = await get(`/assets/${spare.id}/custody?cursor=${first.nextCursor}`);
  expect(rest.items).toMatchObject([{ personId: student.id, to: first.items[0].from }, { personId: student.id }]);
});

test('technicians who race for one spare, or for one broken device, get one loan', async () => {
  const [one, two, three] = [await cracked(), await cracked(), await cracked()];
  const outcomes = async (...calls) => (await Promise.all(calls)).map(({ body }) => body.code ?? 'lent').sort();
  expect(await outcomes(one.lend(), two.lend(one.spare.id, 'technician2'))).toEqual(['lent', 'not_spare']);
  expect(await custody(one.spare)).toHaveLength(1);
  expect([(await asset(one.broken)).status, (await asset(two.broken)).status].sort()).toEqual(['in_use', 'repair']);

  const twin = await open({ assetId: three.broken.id });
  const onTwin = post(`/tickets/${twin.id}/loaner`, { assetId: two.spare.id });
  expect(await outcomes(three.lend(), onTwin)).toEqual(['lent', 'loaner_out']);
});

test('only a worker lends, only a spare, and to the requester when the ticket is about nobody', async () => {
  const { student, broken, spare, lend } = await cracked();
  const foreign = (await post('/assets', { tag: 'X', name: 'X', status: 'spare' }, 'admin@other.example')).body;
  const refused = [lend(spare.id, 'requester'), lend(spare.id, 'facilities'), lend(broken.id), lend(foreign.id)];
  expect((await Promise.all(refused)).map(({ status }) => status)).toEqual([403, 404, 400, 400]);
  await desk.as('admin').patch(`/people/${student.id}`, { active: false });
  expect((await lend()).body.code).toBe('no_borrower');
  await post(`/tickets/${(await open()).id}/loaner`, { assetId: spare.id });
  expect((await asset(spare)).assignedPersonId).toBe(await personOf('requester'));
});

test('spares are found by school, the same model first', async () => {
  const { high, elementary } = desk.schoolIds;
  const unlike = await addAsset({ status: 'spare', schoolId: high });
  const alike = await addAsset({ status: 'spare', schoolId: high, model: '100e' });
  const elsewhere = await addAsset({ status: 'spare', schoolId: elementary, model: '100e' });
  const ticket = await open({ assetId: (await addAsset({ schoolId: high, model: '100e' })).id });
  const offered = await tagsOf(`/tickets/${ticket.id}/spares`);
  expect(offered[0]).toBe(alike.tag);
  expect(offered).toContain(unlike.tag);
  expect(offered).not.toContain(elsewhere.tag);
  expect(await tagsOf(`/assets?status=spare&schoolId=${high}`)).toEqual([unlike.tag, alike.tag]);
});

test('custody names neither a student nor a ticket that the reader may not open', async () => {
  const { student, spare, lend } = await cracked();
  await lend();
  const permissions = JSON.stringify(DEFAULT_ROLE_PERMISSIONS.technician.filter((name) => name !== 'students.read'));
  await desk.act('admin', 0, async (change) => {
    await change.db.updateTable('roles').set({ permissions }).where('name', '=', 'technician').execute();
    change.touch('access');
  });
  const hidden = { personId: null, personName: null, ticketId: null, ticketNumber: null, loan: 'out' };
  expect(await custody(spare, 'facilities')).toMatchObject([hidden]);
  const refused = [
    desk.as('facilities').get(`/people/${student.id}/custody`),
    desk.as('admin@other.example').get(`/assets/${spare.id}/custody`),
    desk.as('requester').get(`/assets/${spare.id}/custody`),
  ];
  expect((await Promise.all(refused)).map(({ status }) => status)).toEqual([404, 404, 403]);
});
