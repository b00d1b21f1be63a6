import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { renderScreen } from '@/testing';
import { InvitationLinks } from './InvitationLinks';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('asks before the links are gone, since a share sheet may have been cancelled', async () => {
  const made = { items: [], skippedIds: [], csv: 'links', mailed: false, expiresAt: '2030-01-01T00:00:00.000Z' };
  const onDone = jest.fn();
  const { user } = await renderScreen(<InvitationLinks made={made} onDone={onDone} />);
  const press = (name) => user.press(screen.getByRole('button', { name }));

  await press('Download CSV');
  expect(shareAsync).toHaveBeenCalledTimes(1);
  await press('Done');
  expect(onDone).not.toHaveBeenCalled();
  await press('Leave');
  expect(onDone).toHaveBeenCalledTimes(1);
});
