import { screen, waitFor, within } from '@testing-library/react-native';
import { Button } from '@/common/components';
import { useOutbox } from '@/sync';
import { refusal, renderScreen } from '@/testing';
import { ticketWith } from '@/testing/tickets';
import { UnsentScreen } from './UnsentScreen';

const MESSAGES = 'POST /tickets/:id/messages';
const CHANGES = 'POST /tickets/:id/status-changes';
const onTicket = { lane: 'ticket', params: { id: 'ticket' } };
const reply = {
  ...onTicket,
  key: 'reply',
  endpoint: MESSAGES,
  body: { body: 'Friday' },
  label: 'Reply',
  text: 'Friday',
};

const readsOf = (ticket) => ({ 'GET /tickets/:id': ticket, 'GET /queues': { items: [] } });

function Writer({ items }) {
  const outbox = useOutbox();
  return <Button label="Write" onPress={() => outbox.enqueue(...items)} />;
}

async function write(items, answers) {
  const view = await renderScreen(
    <>
      <Writer items={items} />
      <UnsentScreen />
    </>,
    { answers },
  );
  const press = async (name) => view.user.press(await screen.findByRole('button', { name }));
  await press('Write');
  return { ...view, press };
}

test('a refused reply keeps its text, and can be edited and sent again', async () => {
  const answer = jest.fn(({ body }) => (body.body === 'Friday' ? refusal(400, 'invalid', 'Say more.') : {}));
  const { user, press } = await write([reply], { [MESSAGES]: answer });
  expect(await screen.findByText('Say more.')).toBeOnTheScreen();

  await press('Edit');
  await user.type(screen.getByLabelText('Text'), ' at nine');
  await press('Send');

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
  expect(answer.mock.calls.map(([{ body }]) => body.body)).toEqual(['Friday', 'Friday at nine']);
});

test('a conflict shows both versions, and keeping the server’s lets the next change go', async () => {
  const statusChanges = [{ field: 'assignee', byName: 'Dana Cole', at: '2027-03-01T15:00:00.000Z' }];
  const current = ticketWith({ version: 5, assigneeId: 'robin', assigneeName: 'Robin Ames', statusChanges });
  const body = { field: 'assignee', to: 'me', seenVersion: 2 };
  const take = {
    ...onTicket,
    key: 'take',
    endpoint: CHANGES,
    body,
    label: 'Assignee',
    shown: { toName: 'Taylor Kim' },
  };
  const sendReply = jest.fn(() => ({}));
  const { press } = await write([take, reply], {
    [CHANGES]: refusal(409, 'conflict', 'Robin Ames has this ticket.', { current }),
    [MESSAGES]: sendReply,
    ...readsOf(current),
  });
  expect((await screen.findAllByTestId('unsent-item'))[0]).toHaveTextContent(/Set toTaylor Kim/);
  await press('Compare');

  expect(screen.getByTestId('conflict-server')).toHaveTextContent(/Robin Ames.*Dana Cole/);
  expect(within(screen.getByTestId('conflict-yours')).getByText('Taylor Kim')).toBeOnTheScreen();
  expect(sendReply).not.toHaveBeenCalled();

  await press('Keep the server version');
  await waitFor(() => expect(sendReply).toHaveBeenCalledTimes(1));
  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});

async function compareStatus(to, current) {
  const answer = jest.fn(({ body }) =>
    body.seenVersion < current.version ? refusal(409, 'conflict', 'Too late.', { current }) : current,
  );
  const change = {
    ...onTicket,
    key: 'status',
    endpoint: CHANGES,
    body: { field: 'status', to, seenVersion: 2 },
    label: 'Status',
  };
  const { press } = await write([change], { [CHANGES]: answer, ...readsOf(current) });
  await press('Compare');
  return { press };
}

test('a change of status that missed a reply shows that reply, and can then be reapplied', async () => {
  const said = (body, replyVersion) => ({
    id: body,
    ticketId: 'ticket',
    authorName: 'Marisol Ortiz',
    body,
    replyVersion,
  });
  const { press } = await compareStatus(
    'resolved',
    ticketWith({ messages: [said('Thanks', 2), said('Still down', 3)] }),
  );
  expect(await screen.findByTestId('unseen-reply')).toHaveTextContent(/Still down/);
  await press('Reapply my change');
  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});

test.each([
  ['pending', { status: 'resolved' }, /cannot go from Resolved to Pending/],
  ['open', { status: 'closed' }, /The ticket has closed/],
  ['resolved', { status: 'pending', canWork: false }, /no longer work this ticket/],
])('a change to %s over %j is not offered again, and the sheet says why', async (to, fields, reason) => {
  await compareStatus(to, ticketWith(fields));
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reapply my change' })).toBeNull();
});

test('an assignment to someone who does not work the ticket’s new queue is not offered again', async () => {
  const current = ticketWith({ version: 5, queueId: 'facilities', queueName: 'Facilities' });
  const body = { field: 'assignee', to: 'robin', seenVersion: 2 };
  const assign = {
    ...onTicket,
    key: 'assign',
    endpoint: CHANGES,
    body,
    label: 'Assignee',
    shown: { toName: 'Robin Ames' },
  };
  const { press } = await write([assign], {
    [CHANGES]: refusal(409, 'conflict', 'Too late.', { current }),
    'GET /tickets/:id': current,
    'GET /queues': { items: [{ id: 'facilities', workers: [{ id: 'casey' }] }] },
  });
  await press('Compare');
  expect(await screen.findByText(/Robin Ames does not work Facilities/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reapply my change' })).toBeNull();
});
