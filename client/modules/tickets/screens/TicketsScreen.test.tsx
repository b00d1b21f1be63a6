import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { HardwareKeys } from '@/common/keyboard/keys';
import { accountOf, pressHardwareKey, refusal, renderScreen, setWindow, windows } from '@/testing';
import { keyControls } from '@/testing/hardwareKeys';
import { withoutThread } from '../services/overlay';
import { TicketsScreen } from './TicketsScreen';

const account = accountOf('dispatcher');
const queue = { id: 'it', name: 'IT Support', kind: 'it', count: 3, workers: [account.user] };
const page = (items) => ({ items, nextCursor: null });

const tickets = ['Projector dead', 'Printer jams', 'Wi-Fi drops'].map((subject, index) => ({
  id: `ticket-${index}`,
  number: 103 - index,
  subject,
  description: '',
  queueId: queue.id,
  queueName: queue.name,
  priority: 'normal',
  status: 'open',
  assigneeId: null,
  assigneeName: null,
  requesterId: 'teacher',
  requesterName: ['Marisol Ortiz', 'Jordan Wu', 'Sam Lee'][index],
  schoolId: 'north',
  location: null,
  requestId: null,
  createdAt: '2020-01-06T08:00:00.000Z',
  dueAt: index === 0 ? '2020-01-07T08:00:00.000Z' : null,
  totalMinutes: 0,
  version: 1,
  canWork: true,
}));
const detailOf = ({ params }) => withoutThread(tickets.find(({ id }) => id === params.id));

async function renderList(answers = {}) {
  const rendered = await renderScreen(
    <>
      <HardwareKeys />
      <TicketsScreen />
    </>,
    {
      account,
      params: { queueId: queue.id },
      answers: {
        'GET /tickets': page(tickets),
        'GET /tickets/:id': detailOf,
        'GET /ticket-counts': { views: { mine: 0, unassigned: 3, overdue: 1, asked: 0 }, queues: [queue] },
        'GET /queues': page([queue]),
        'GET /saved-replies': page([]),
        'GET /timer': { running: null, unlogged: [] },
        'POST /tickets/:id/status-changes': detailOf,
        ...answers,
      },
    },
  );
  await screen.findByText('Projector dead');
  const sent = (endpoint) => rendered.calls.filter((call) => call.endpoint === endpoint);
  return { ...rendered, sent };
}

const type = (keys: string) => [...keys].forEach((character) => pressHardwareKey('Unnamed', { character }));
const subjectIn = (pane: string) => within(screen.getByTestId(pane)).getByTestId('ticket-subject');

test('a row shows its number, subject, priority, status, assignee, age and that it is overdue', async () => {
  await renderList();
  const [first, second] = screen.getAllByTestId('ticket-row');
  expect(first).toHaveTextContent(/Projector dead.*Open.*#103.*Normal.*Overdue.*Unassigned · \d+y/);
  expect(second).not.toHaveTextContent(/Overdue/);
});

test('a desk with one school, no categories and one queue shows none of them', async () => {
  await renderList({ 'GET /schools': page([{ id: 'north', name: 'North Campus' }]), 'GET /categories': page([]) });
  expect(screen.queryByRole('button', { name: /^(School|Category)$/ })).toBeNull();
  expect(screen.getAllByTestId('ticket-row')[0]).not.toHaveTextContent(/North Campus|IT Support/);
});

test('in a district rows name their requester, school and queue, and a category filters them', async () => {
  const { user, sent } = await renderList({
    'GET /tickets': page([tickets[0], { ...tickets[1], queueId: 'grounds', queueName: 'Grounds' }]),
    'GET /schools': page([
      { id: 'north', name: 'North Campus' },
      { id: 'south', name: 'South Campus' },
    ]),
    'GET /categories': page([{ id: 'printing', name: 'Printing', kind: 'it' }]),
  });
  expect(await screen.findByText('Marisol Ortiz · North Campus')).toBeOnTheScreen();
  expect(screen.getAllByTestId('ticket-row')[1]).toHaveTextContent(/Grounds/);
  await user.press(await screen.findByRole('button', { name: 'Category' }));
  await user.press(screen.getByText('Printing'));
  await waitFor(() => expect(sent('GET /tickets').at(-1).query).toMatchObject({ categoryId: 'printing' }));
});

test('a tablet’s keyboard moves, pins and changes the focused ticket, before any detail has loaded', async () => {
  setWindow(windows.landscape);
  const held = [];
  const { sent } = await renderList({
    'GET /tickets/:id': (call) => new Promise((resolve) => held.push(() => resolve(detailOf(call)))),
  });
  type('jvjp1');
  expect(subjectIn('pane-pinned')).toHaveTextContent('Projector dead');
  expect(subjectIn('pane-open')).toHaveTextContent('Wi-Fi drops');
  type('wa');
  pressHardwareKey('Enter', { character: '\r' });

  await waitFor(() =>
    expect(sent('POST /tickets/:id/status-changes')).toMatchObject([
      { params: { id: 'ticket-2' }, body: { field: 'priority', to: 'urgent' } },
      { params: { id: 'ticket-0' }, body: { field: 'assignee', to: account.user.id } },
    ]),
  );
  await act(async () => held.forEach((answer) => answer()));
});

test('with Ctrl or ⌘ a letter is no shortcut, and Enter sends the draft', async () => {
  setWindow(windows.landscape);
  const { user, sent } = await renderList({ 'POST /tickets/:id/messages': ({ body }) => body });
  pressHardwareKey('KeyJ', { character: 'j', metaKey: true });
  pressHardwareKey('KeyJ', { character: 'j', ctrlKey: true });
  expect(screen.queryByTestId('pane-open')).toBeNull();

  type('j');
  await user.paste(await screen.findByTestId('composer'), 'On my way');
  pressHardwareKey('Enter', { metaKey: true });
  await waitFor(() => expect(sent('POST /tickets/:id/messages')).toMatchObject([{ body: { body: 'On my way' } }]));
});

test.each(['Tab', 'Escape'])('on a tablet, %s leaves the composer untyped and the keys listen again', async (key) => {
  setWindow(windows.landscape);
  const { user } = await renderList();
  await user.press(screen.getByText('Projector dead'));
  const field = await screen.findByTestId('composer');
  fireEvent.changeText(field, 'Soon');
  keyControls.startListening.mockClear();

  fireEvent(field, 'keyPress', { nativeEvent: { key }, preventDefault: jest.fn() });
  fireEvent.changeText(field, 'Soon\t');
  fireEvent(field, 'blur');
  expect(field).toHaveDisplayValue('Soon');
  await waitFor(() => expect(keyControls.startListening).toHaveBeenCalled());
});

test('a reply to several greets each requester, and one refusal leaves the other sent', async () => {
  const { user, sent } = await renderList({
    'POST /tickets/:id/messages': ({ params, body }) =>
      params.id === 'ticket-1' ? refusal(409, 'ticket_closed', 'This ticket is closed.') : body,
  });
  await user.longPress(screen.getByText('Projector dead'));
  await user.press(screen.getByRole('checkbox', { name: /Printer jams/ }));
  await user.press(screen.getByRole('button', { name: 'Reply' }));
  await user.paste(screen.getByLabelText('Reply'), 'Hi {firstName}, try again.');
  await user.press(screen.getByRole('button', { name: 'Send' }));

  await screen.findByText('This ticket is closed.');
  expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
  expect(sent('POST /tickets/:id/messages').map(({ body }) => body.body)).toEqual([
    'Hi Marisol, try again.',
    'Hi Jordan, try again.',
  ]);
});

const many = (from, length) =>
  Array.from({ length }, (_, index) => ({
    ...tickets[1],
    id: `more-${from + index}`,
    subject: `More ${from + index}`,
  }));

test.each([
  ['the pages that were not loaded yet', page(many(49, 38)), '88 selected'],
  ['no more than can be changed at once', page(many(49, 70)), '100 selected'],
  ['what it has when the rest fails', refusal(400, 'invalid', 'No.'), '50 selected'],
])('Select all takes %s', async (_, rest, title) => {
  const first = { items: [tickets[0], ...many(0, 49)], nextCursor: 'next' };
  const { user } = await renderList({ 'GET /tickets': ({ query }) => (query.cursor ? rest : first) });
  await user.longPress(screen.getByText('Projector dead'));
  await user.press(screen.getByRole('button', { name: 'Select all' }));
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test.each([
  [{ queueId: 'other' }, [queue], 'You don’t work this queue'],
  [{ view: 'unassigned' }, [], 'You aren’t in any queue'],
  [{ queueId: queue.id }, [queue], 'No tickets in this queue.'],
])('an empty list at %j says why', async (params, queues, reason) => {
  const answers = {
    'GET /tickets': page([]),
    'GET /ticket-counts': { views: { mine: 0, unassigned: 0, overdue: 0, asked: 0 }, queues },
    'GET /queues': page(queues),
  };
  await renderScreen(<TicketsScreen />, { account, params, answers });
  expect(await screen.findByText(reason)).toBeOnTheScreen();
});
