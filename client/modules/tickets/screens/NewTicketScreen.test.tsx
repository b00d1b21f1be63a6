import { screen } from '@testing-library/react-native';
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
