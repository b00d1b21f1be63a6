import { renderHook } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { useLinkToken } from './useLinkToken';

jest.mock('expo-linking', () => ({ useLinkingURL: jest.fn() }));

test.each([
  ['schooldesk://welcome#the-token', 'the-token'],
  ['https://desk.example/welcome?from=mail#the-token', 'the-token'],
  ['schooldesk://welcome?token=in-the-query', ''],
  [null, ''],
])('a phone that was opened by %s reads the token as "%s"', (link, token) => {
  useLinkingURL.mockReturnValue(link);
  expect(renderHook(useLinkToken).result.current).toBe(token);
});
