import { WRITTEN_HEADER } from '@schooldesk/contract/api';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { EQUIPMENT, FACILITIES, startRequestDesk } from './testing';

let desk;
beforeAll(async () => (desk = await startRequestDesk()));
afterAll(() => desk.close());

const BUDGET = { key: 'budget', label: 'Budget code', type: 'text', required: true };
const FUND = { key: 'fund', label: 'Fund', type: 'choice', required: true, choices: ['General', 'Title I'] };
const GRANT = { key: 'grant', label: 'From a grant', type: 'yes_no' };

const answering = (answers, rest) => ({ ...EQUIPMENT, formData: { ...EQUIPMENT.formData, answers }, ...rest });
const formsOf = async (who) => (await desk.get(who, '/request-form/types')).items;

test('questions are checked, reach the ticket, and stay with a request that was filled in before they changed', async () => {
  const ask = (questions) => desk.administer('/request-workflows/equipment', { questions });
  const send = (...call) => desk.as('requester').post('/requests', ...call);
  await ask([BUDGET, GRANT]);
  const [{ questions, questionsVersion }] = await formsOf('requester');
  expect(questions).toEqual([BUDGET, GRANT]);
  const refused = await send(answering({ grant: 'yes', colour: 'Red' }));
  expect(Object.keys(refused.body.errors)).toEqual(
    ['budget', 'grant', 'colour'].map((key) => `formData.answers.${key}`),
  );
  const early = await desk.submit(answering({ budget: ' 10-220 ', grant: false }));

  await ask([FUND]);
  const { linkedTicketId } = await desk.approve(early.id);
  const { description } = await desk.get('technician', `/tickets/${linkedTicketId}`);
  expect(description).toContain('Budget code: 10-220\nFrom a grant: No');
  expect((await send(answering({ fund: 'Other' }))).status).toBe(400);
  expect((await send(EQUIPMENT)).status).toBe(400);
  for (const named of [{ questionsVersion }, {}]) {
    const late = await desk.submit(answering({ budget: '10-300' }, named));
    expect(late).toMatchObject({ questions: [BUDGET, GRANT], formData: { answers: { budget: '10-300' } } });
  }
  const beforeAny = await send(EQUIPMENT, { [WRITTEN_HEADER]: '3600' });
  expect(beforeAny).toMatchObject({ status: 201, body: { questions: [] } });
});

test('a choice may take several answers, each once and in its order', async () => {
  const systems = {
    ...FUND,
    key: 'systems',
    label: 'Which systems?',
    multiple: true,
    choices: ['Email', 'Grades', 'Payroll'],
  };
  await desk.administer('/request-workflows/equipment', { questions: [systems] });
  for (const wrong of [[], ['Email', 'Vault'], 'Email']) {
    const { body } = await desk.as('requester').post('/requests', answering({ systems: wrong }));
    expect(Object.keys(body.errors)).toEqual(['formData.answers.systems']);
  }
  const { id, formData } = await desk.submit(answering({ systems: ['Payroll', 'Email', 'Payroll'] }));
  expect(formData.answers).toEqual({ systems: ['Email', 'Payroll'] });
  const { description } = await desk.get('technician', `/tickets/${(await desk.approve(id)).linkedTicketId}`);
  expect(description).toContain('Which systems? Email, Payroll');
});

test.each([
  ['sixteen questions', Array.from({ length: 16 }, (_, at) => ({ ...GRANT, key: `q${at}` }))],
  ['a key twice', [GRANT, GRANT]],
  ['a key that every object has', [{ ...GRANT, key: 'constructor' }]],
  ['a choice of nothing', [{ ...FUND, choices: [] }]],
  ["another type's kind", [{ ...GRANT, kinds: ['hire'] }]],
])('a workflow refuses %s', async (_, questions) => {
  expect((await desk.as('admin').patch('/request-workflows/student_change', { questions })).status).toBe(400);
});

test('a type that is kept to a team is closed to others, with its pickers, also once the team is deleted', async () => {
  const team = await desk.post('admin', '/teams', { name: 'Offices', memberIds: [desk.userIds.requester] });
  await desk.administer('/request-workflows/employee_change', { submitterTeamId: team.id });
  const approves = async () => (await desk.get('admin', '/teams')).items.find(({ id }) => id === team.id).approves;
  expect(await approves()).toBe(false);
  await desk.administer('/request-workflows/student_change', { laterStages: [{ teamId: team.id }] });
  expect(await approves()).toBe(true);
  const accessOf = async (who) => [
    (await formsOf(who)).some(({ type }) => type === 'employee_change'),
    (await desk.as(who).post('/requests', desk.hire())).status,
    (await desk.as(who).get('/request-form/people?type=employee_change&q=mar')).status,
    (await desk.as(who).get('/request-form/accounts?q=mar')).status,
  ];
  const [open, closed] = [
    [true, 201, 200, 200],
    [false, 403, 403, 403],
  ];
  expect(await accessOf('requester')).toEqual(open);
  expect(await accessOf('technician')).toEqual(closed);
  await desk.submit(FACILITIES, 'technician');

  await desk.as('admin').delete(`/teams/${team.id}`);
  expect(await accessOf('requester')).toEqual(closed);
  expect(await accessOf('admin')).toEqual(open);
});
