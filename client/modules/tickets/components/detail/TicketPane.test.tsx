import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createRef } from 'react';
import { accountOf, renderScreen } from '@/testing';
import { ticketWith } from '@/testing/tickets';
import { TicketPane } from './TicketPane';

const MESSAGES = 'POST /tickets/:id/messages';
const CHANGES = 'POST /tickets/:id/status-changes';

async function open(fields, { role = 'technician', ref } = {}) {
  const account = accountOf(role);
  const ticket = ticketWith(fields);
  const answers = {
    'GET /tickets/:id': () => ticket,
    'GET /queues': { items: [] },
    'GET /timer': { running: null, unlogged: [] },
    'GET /saved-replies': { items: [{ id: 'fixed', title: 'All fixed', body: 'Hi {firstName}, it works.' }] },
    [MESSAGES]({ body }) {
      const { id: authorId, name: authorName } = account.user;
      ticket.messages.push({ ...body, ticketId: ticket.id, authorId, authorName, createdAt: new Date().toISOString() });
      return ticket.messages.at(-1);
    },
    [CHANGES]: () => ticket,
  };
  const { user, calls } = await renderScreen(<TicketPane ref={ref} ticketId={ticket.id} />, { account, answers });
  await screen.findByText(ticket.subject);
  const written = () => calls.filter(({ endpoint }) => endpoint.startsWith('POST /tickets')).map(({ body }) => body);
  return { user, written, me: account.user };
}

const press = (user, role, name) => user.press(screen.getByRole(role, { name }));

beforeEach(() => AsyncStorage.clear());

test('a reply goes to the server once, joins the thread and leaves the field empty', async () => {
  const { user, written } = await open();
  await user.paste(screen.getByLabelText('Reply to the requester'), 'Ready Friday');
  await press(user, 'button', 'Send');
  await press(user, 'button', 'Send');

  expect(within(await screen.findByTestId('reply')).getByText('Ready Friday')).toBeOnTheScreen();
  await waitFor(() => expect(written()).toMatchObject([{ body: 'Ready Friday', internal: false }]));
  expect(screen.getByTestId('composer')).toHaveDisplayValue('');
});

test('the reply key does not turn a half-written note into a reply, and the next message is a note too', async () => {
  const ref = createRef();
  const { user, written } = await open({}, { ref });
  await act(() => ref.current.note());
  await user.paste(screen.getByLabelText('Note that only staff can see'), 'Dropped on purpose?');
  await act(() => ref.current.reply());
  await press(user, 'button', 'Add note');

  await waitFor(() => expect(written()).toMatchObject([{ internal: true }]));
  expect(await screen.findByRole('radio', { name: 'Internal note', checked: true })).toBeOnTheScreen();
});

test('what is typed while a note is being stored starts the next note', async () => {
  const { user, written } = await open();
  await press(user, 'radio', 'Internal note');
  const field = screen.getByTestId('composer');
  await user.paste(field, 'Dropped?');
  fireEvent.press(screen.getByRole('button', { name: 'Add note' }));
  fireEvent.changeText(field, 'Dropped?Ask');

  await waitFor(() => expect(written()).toMatchObject([{ body: 'Dropped?', internal: true }]));
  expect(screen.getByLabelText('Note that only staff can see')).toHaveDisplayValue('Ask');
});

test('a saved reply greets the requester, and Send and resolve takes a new ticket', async () => {
  const { user, written, me } = await open({ status: 'new' });
  await press(user, 'button', 'Saved replies');
  await user.press(await screen.findByText('All fixed'));
  await press(user, 'button', 'More ways to send');
  await user.press(screen.getByText('Send and resolve'));

  const resolve = { field: 'status', to: 'resolved', seenVersion: 3 };
  await waitFor(() =>
    expect(written()).toMatchObject([{ body: 'Hi Marisol, it works.' }, { field: 'assignee', to: me.id }, resolve]),
  );
});

test('a saved reply that is picked for an empty note stays a note', async () => {
  const { user, written } = await open();
  await press(user, 'radio', 'Internal note');
  await press(user, 'button', 'Saved replies');
  await user.press(await screen.findByText('All fixed'));
  await press(user, 'button', 'Add note');
  await waitFor(() => expect(written()).toMatchObject([{ body: 'Hi Marisol, it works.', internal: true }]));
});

test("resolving a request's new ticket takes it first and carries the outcome", async () => {
  const { user, written, me } = await open({ status: 'new', requestId: 'request' });
  await press(user, 'button', 'Status: New');
  await user.press(screen.getByText('Take and resolve'));
  expect(written()).toEqual([]);
  await user.press(within(screen.getByTestId('outcome')).getByRole('button', { name: /^Yes/ }));

  const resolve = { field: 'status', to: 'resolved', outcome: { carriedOut: true } };
  await waitFor(() => expect(written()).toMatchObject([{ field: 'assignee', to: me.id }, resolve]));
});

test("Send and resolve on a request's ticket sends nothing until the outcome is given", async () => {
  const { user, written } = await open({ requestId: 'request' });
  await user.paste(screen.getByTestId('composer'), 'Delivered');
  await press(user, 'button', 'More ways to send');
  await user.press(screen.getByText('Send and resolve'));
  expect(written()).toEqual([]);
  await user.press(within(screen.getByTestId('outcome')).getByRole('button', { name: /^Yes/ }));
  await waitFor(() => expect(written()).toMatchObject([{ body: 'Delivered' }, { outcome: { carriedOut: true } }]));
});

test('someone who only asked gets a reply box and none of the tools', async () => {
  await open({ canWork: false }, { role: 'requester' });
  expect(screen.getByLabelText('Write a reply')).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toHaveLength(2);
  for (const label of [/^Status/, 'Internal note', 'Saved replies', 'Start timer', 'More ways to send']) {
    expect(screen.queryByLabelText(label)).toBeNull();
  }
});

test('a delegate who works no queue writes notes and sets the status, without a timer or saved replies', async () => {
  await open({}, { role: 'approver' });
  for (const label of [/^Status/, 'Internal note']) expect(screen.getByLabelText(label)).toBeOnTheScreen();
  for (const label of ['Saved replies', 'Start timer']) expect(screen.queryByLabelText(label)).toBeNull();
});
