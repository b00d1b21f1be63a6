import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderScreen } from '@/testing';
import { ArticleBody } from './ArticleBody';

const show = (source) => renderScreen(<ArticleBody source={source} files={[]} />);

test('only web and mail addresses become links on a phone', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { user } = await show(
    '[help](https://help.example) [call](tel:911) [app](schooldesk://x) [near](/tickets) <sms:1>',
  );
  await user.press(screen.getByRole('link'));
  expect(openURL.mock.calls).toEqual([['https://help.example']]);
});

test('a nested list is numbered by its own kind and start', async () => {
  await show('- Outer\n\n  3. Third\n  4. Fourth\n     - Inner');
  expect(screen.getAllByText(/^(•|\d\.)$/).map(({ props }) => props.children)).toEqual(['•', '3.', '4.', '•']);
});
