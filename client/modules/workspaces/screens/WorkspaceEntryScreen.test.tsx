import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { refusal, renderScreen } from '@/testing';
import { WorkspaceEntryScreen } from './WorkspaceEntryScreen';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

const NOT_FOUND = 'Workspace not found';
const UNREACHABLE = /^Can't reach the server/;
const page = (status) => async () => new Response('<html></html>', { status });

/** Gives the addresses that the phone asked. */
async function enter(typed, answer, serverUrl) {
  Constants.expoConfig = { extra: { serverUrl } };
  const { user } = await renderScreen(<WorkspaceEntryScreen />, { account: null });
  globalThis.fetch = jest.fn(answer);
  await user.paste(screen.getByLabelText('Workspace address'), typed);
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  return fetch.mock.calls.map(([url]) => url);
}

test.each([
  ['a desk without that workspace', async () => refusal(404, 'not_found', 'Not found.'), NOT_FOUND],
  ["the school's website", page(404), NOT_FOUND],
  ['a proxy whose desk is down', page(502), UNREACHABLE],
  ['nothing', () => Promise.reject(new TypeError('Network request failed')), UNREACHABLE],
])(
  'a phone that knows no server asks the address over HTTPS, and tells when %s answers',
  async (_, answer, message) => {
    const asked = await enter(' HTTP://Maple.example/staff ', answer);
    expect(asked).toEqual(['https://maple.example/api/workspace-config?address=maple.example']);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

test("a phone asks the server that its build names, and takes another site's page as no answer", async () => {
  const asked = await enter('maple.example', page(404), 'https://desk.district.example/');
  expect(asked).toEqual(['https://desk.district.example/api/workspace-config?address=maple.example']);
  expect(await screen.findByText(UNREACHABLE)).toBeOnTheScreen();
});

test('what is no address is pointed out, and nobody is asked', async () => {
  expect(await enter('maple street school', page(200))).toEqual([]);
  expect(screen.getByText('Enter an address such as desk.myschool.org.')).toBeOnTheScreen();
});
