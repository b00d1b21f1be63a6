import { screen } from '@testing-library/react-native';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { renderScreen } from '@/testing';
import { PushSetting } from './PushSetting';

test('a phone is asked for access only when push is turned on, and a refusal is explained', async () => {
  getPermissionsAsync.mockResolvedValue({ granted: false });
  const { user } = await renderScreen(<PushSetting />);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await user.press(screen.getByRole('switch', { name: 'Push notifications' }));
  expect(await screen.findByText(/inside the app only/)).toBeOnTheScreen();
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
