import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useAccount } from '@/common/session/access';
import { useApiQuery } from '@/sync';
import { accountOf, refusal, renderScreen } from '.';

function Subject() {
  const { data, error } = useApiQuery('GET /tickets/:id', { params: { id: 'seven' } });
  return (
    <Text>
      {useAccount().user.roles[0]}: {error?.message ?? data?.subject}
    </Text>
  );
}

test('a screen reads the answer that its test gives, as the account that it names', async () => {
  await renderScreen(<Subject />, {
    account: accountOf('requester'),
    answers: { 'GET /tickets/:id': ({ params }) => ({ subject: `Ticket ${params.id}` }) },
  });

  expect(await screen.findByText('requester: Ticket seven')).toBeOnTheScreen();
});

test('a screen sees a refusal as the error that the server would send', async () => {
  await renderScreen(<Subject />, { answers: { 'GET /tickets/:id': refusal(404, 'not_found', 'No such ticket.') } });

  expect(await screen.findByText('technician: No such ticket.')).toBeOnTheScreen();
});
