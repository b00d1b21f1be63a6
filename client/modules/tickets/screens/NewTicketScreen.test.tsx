import { screen, waitFor } from '@testing-library/react-native';
import { accountOf, renderScreen } from '@/testing';
import { NewTicketScreen } from './NewTicketScreen';

const [own, other] = [
  { id: 'it', name: 'IT Support', kind: 'it', workers: [] },
  { id: 'facilities', name: 'Facilities', kind: 'facilities' },
];

test('a requester outlasts a queue that the user does not work, and the form says why it cannot be saved', async () => {
  const answers = {
    'GET /queue-names': { items: [own, other] },
    'GET /queues': { items: [own] },
    'GET /requesters': { items: [{ id: 'marisol', name: 'Marisol Ortiz', email: 'marisol@school.example' }] },
  };
  const { user } = await renderScreen(<NewTicketScreen />, { account: accountOf('technician'), answers });
  const press = async (role, name) => user.press(await screen.findByRole(role, { name }));
  const choose = async (field, option) => {
    await press('button', field);
    await press('option', option);
  };

  await choose(/^Requester/, /^Marisol/);
  await choose(/^Queue/, 'Facilities');
  expect(screen.getByText(/You don’t work Facilities/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create ticket' })).toBeDisabled();

  await choose(/^Queue/, 'IT Support');
  expect(screen.getByRole('button', { name: /^Requester.*Marisol Ortiz/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create ticket' })).toBeEnabled();
});

const schools = ['North', 'South'].map((name) => ({ id: name, name, retired: false }));
const categories = [
  { id: 'printing', name: 'Printing', kind: 'it', retired: false },
  { id: 'plumbing', name: 'Plumbing', kind: 'facilities', retired: false },
];

async function openForm(role, answers = {}) {
  // The test's navigator has no ticket screen to go on to, and says so.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { user, calls } = await renderScreen(<NewTicketScreen />, {
    account: accountOf(role),
    answers: {
      'GET /queue-names': { items: [own, other] },
      'GET /queues': { items: role === 'requester' ? [] : [own] },
      'GET /schools': { items: schools },
      'GET /categories': { items: categories },
      'GET /me/school': { schoolId: 'North', assigned: true },
      'GET /me/report-defaults': { location: 'Room 12', devices: [{ id: 'laptop', tag: 'L-1', name: 'Laptop' }] },
      'GET /services': { items: [] },
      'GET /articles': { items: [] },
      'POST /tickets': {},
      ...answers,
    },
  });
  const press = async (role, name) => user.press(await screen.findByRole(role, { name }));
  const posted = () => calls.find(({ endpoint }) => endpoint === 'POST /tickets')?.body;
  await user.paste(screen.getByLabelText(role === 'requester' ? 'What is wrong?' : 'Subject'), 'Broken');
  async function send(name) {
    await press('button', name);
    await waitFor(() => expect(posted()).toBeDefined());
    return posted();
  }
  return { press, send, posted };
}

test('one line is a whole report, and leaves the queue and the priority to the rules', async () => {
  const { send } = await openForm('requester');
  await screen.findByRole('button', { name: 'School: North' });
  const body = await send('Send report');
  expect(body).toMatchObject({ subject: 'Broken', location: 'Room 12', schoolId: 'North', kind: 'it' });
  expect([body.queueId, body.priority]).toEqual([undefined, undefined]);
});

test('a category does not outlast its kind, and a stopped class raises the priority', async () => {
  const { press, send } = await openForm('requester');
  await press('button', 'Printing');
  await press('radio', 'Facilities');
  await press('button', /^Laptop/);
  await press('switch', 'This is stopping my class');
  const body = await send('Send report');
  expect(body).toMatchObject({ kind: 'facilities', categoryId: null, assetId: 'laptop', priority: 'high' });
  expect(body.location).toBe('Room 12');
});

test('someone without a school is asked for it before the report goes', async () => {
  const { press, send, posted } = await openForm('requester', {
    'GET /me/school': { schoolId: null, assigned: false },
  });
  await screen.findByRole('button', { name: 'School' });
  await press('button', 'Send report');
  await screen.findByRole('button', { name: 'Send anyway' });
  expect(posted()).toBeUndefined();
  await press('button', 'School');
  await press('option', 'South');
  expect(await send('Send report')).toMatchObject({ schoolId: 'South' });
});

test('a desk that has set nothing up shows none of it', async () => {
  const { send } = await openForm('requester', {
    'GET /queue-names': { items: [own] },
    'GET /schools': { items: schools.slice(1) },
    'GET /categories': { items: [] },
    'GET /me/report-defaults': { location: null, devices: [] },
  });
  expect(screen.queryByText(/^(School|It is for|My device)$/)).toBeNull();
  expect((await send('Send report')).schoolId).toBeUndefined();
});

test('the staff form sends its queue whatever the category, and a school only when one is chosen', async () => {
  const { press, send } = await openForm('technician');
  await press('button', 'Category');
  await press('option', /^Plumbing/);
  const body = await send('Create ticket');
  expect(body).toMatchObject({ queueId: 'it', categoryId: 'plumbing', priority: 'normal' });
  expect(body.schoolId).toBeUndefined();
});
