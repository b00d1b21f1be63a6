import Ionicons from '@expo/vector-icons/Ionicons';
import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { accountOf, refusal, renderScreen } from '@/testing';
import { DecisionControls } from '../components/DecisionControls';
import { OutcomeSheet } from '../components/OutcomeSheet';
import { RequestForm } from '../components/RequestForm';

const request = { id: 'r1', type: 'facilities', formData: { location: 'Gym', issue: 'Stuck bleacher' } };
const button = (name) => screen.getByRole('button', { name });

test('every icon that a definition names exists', () => {
  const icons = [...JSON.stringify(REQUEST_DEFINITIONS).matchAll(/"icon":"(.+?)"/g)].map(([, name]) => name);
  expect(icons).not.toHaveLength(0);
  expect(icons.filter((name) => !(name in Ionicons.glyphMap))).toEqual([]);
});

test("a hire asks for a typed name, and sends the day chosen in the phone's date picker", async () => {
  const submitted = jest.fn(({ body }) => body);
  const nothing = { items: [], nextCursor: null };
  const { user } = await renderScreen(
    <RequestForm rules={{ type: 'employee_change', questions: [] }} onSubmitted={jest.fn()} />,
    {
      account: accountOf('requester'),
      answers: { 'POST /requests': submitted, 'GET /requests': nothing, 'GET /request-form/accounts': nothing },
    },
  );
  await user.press(screen.getByRole('radio', { name: 'Name change' }));
  await user.paste(await screen.findByLabelText('New name'), 'Left behind');
  await user.press(screen.getByRole('radio', { name: 'Hire' }));
  await user.press(button('Submit request'));
  expect(await screen.findByText('Enter their full name.')).toBeOnTheScreen();

  await user.paste(screen.getByLabelText('Full name'), 'Devon Clarke');
  await user.press(button(/^Effective date/));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2027, 2, 1, 23, 30));
  if (Platform.OS === 'ios') await user.press(button('Done'));
  await user.press(button('Submit request'));
  expect(await screen.findAllByText('Choose their account, or confirm that they have none.')).not.toHaveLength(0);
  await user.press(button('Their account'));
  await user.press(await screen.findByText('They have no account'));
  await user.press(button('Submit request'));

  await waitFor(() => expect(submitted).toHaveBeenCalledTimes(1));
  expect(submitted.mock.results[0].value.accountId).toBeNull();
  expect(submitted.mock.results[0].value.formData).toEqual({
    changeKind: 'hire',
    newPersonName: 'Devon Clarke',
    effectiveDate: '2027-03-01',
  });
});

test('a rejection needs a reason, which stays when someone else has decided first', async () => {
  const decided = jest.fn(() => refusal(409, 'already_decided', 'Helen Okafor has already approved this request.'));
  const { user } = await renderScreen(<DecisionControls request={request} />, {
    account: accountOf('approver'),
    answers: { 'POST /requests/:id/decision': decided },
  });
  await user.press(button('Reject'));
  await user.paste(screen.getByLabelText('Reason for rejecting'), '  ');
  await user.press(button('Reject request'));
  expect(screen.getByText(/^Say why/)).toBeOnTheScreen();
  expect(decided).not.toHaveBeenCalled();

  await user.paste(screen.getByLabelText('Reason for rejecting'), 'The gym is booked');
  await user.press(button('Reject request'));
  expect(await screen.findByText('Helen Okafor has already approved this request.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('The gym is booked')).toBeOnTheScreen();
});

test('a note that was begun before the request changed decides the new version only at the second try', async () => {
  const decided = jest.fn(() => refusal(409, 'conflict', 'This request has been amended.'));
  const controls = (version) => <DecisionControls request={{ ...request, version }} />;
  const { user, rerender } = await renderScreen(controls(1), {
    account: accountOf('approver'),
    answers: { 'POST /requests/:id/decision': decided },
  });
  await user.press(button('Approve with a note'));
  await user.paste(screen.getByLabelText(/^Note for/), 'Fine');
  rerender(controls(2));
  await user.press(button('Approve request'));
  await screen.findByText('This request has been amended.');
  await user.press(button('Back'));
  await user.press(button('Approve with a note'));
  await user.press(button('Approve request'));
  await waitFor(() => expect(decided.mock.calls.map(([{ body }]) => body.seenVersion)).toEqual([1, 2]));
});

test('resolving names an uncollected device, and work that was not carried out needs a note', async () => {
  const [onAnswer, onClose] = [jest.fn(), jest.fn()];
  const { user } = await renderScreen(
    <OutcomeSheet visible ticket={{ id: 't1', requestId: 'r1' }} onAnswer={onAnswer} onClose={onClose} />,
    {
      answers: {
        'GET /requests/:id': { ...request, linkedTicketId: 't1', toCollect: [{ tag: 'L-7', name: 'Laptop' }] },
      },
    },
  );
  expect(await screen.findByText('Not checked in yet: L-7 Laptop.')).toBeOnTheScreen();
  await user.press(button('Not carried out'));
  await user.press(button('Resolve as not carried out'));
  expect(await screen.findByText('Say why it was not carried out.')).toBeOnTheScreen();
  await user.paste(screen.getByLabelText('Why was it not carried out?'), 'Offer declined');
  await user.press(button('Resolve as not carried out'));
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onAnswer.mock.calls).toEqual([[{ carriedOut: false, note: 'Offer declined' }]]);
});
