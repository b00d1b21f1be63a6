import { screen, waitFor } from '@testing-library/react-native';
import { accountOf, renderScreen } from '@/testing';
import { UserSheet } from './UserSheet';

const none = { items: [], nextCursor: null };
const linked = {
  ...accountOf('technician').user,
  id: 'linked',
  teamIds: [],
  queueIds: [],
  hasPassword: false,
  ssoSubject: '4711',
};

test.each([
  ["Someone else's", false],
  ["The same person's", true],
])('a new email for an account in use is saved only once the admin says "%s"', async (answer, samePerson) => {
  const onSaved = jest.fn();
  const { user, calls } = await renderScreen(<UserSheet user={linked} onSaved={onSaved} onClose={jest.fn()} />, {
    account: accountOf('admin'),
    answers: { 'GET /teams': none, 'PATCH /users/:id': linked },
  });
  await user.paste(screen.getByLabelText('Email'), 'right@demo.example');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText(/^Say whose it is/);
  await user.press(screen.getByRole('button', { name: /^Whose is the new email/ }));
  await user.press(await screen.findByText(answer));
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(onSaved).toHaveBeenCalled());
  expect(calls.filter(({ endpoint }) => endpoint === 'PATCH /users/:id').map(({ body }) => body)).toEqual([
    { email: 'right@demo.example', samePerson, seen: { email: linked.email } },
  ]);
});
