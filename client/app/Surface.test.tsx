import { act } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { saveFile } from '@/common/device/saveFile';
import { signOut } from '@/common/session/store';
import { formPartOf } from '@/modules/imports/services/formPart';
import { renderScreen } from '@/testing';
import { cachedFile } from '@/testing/attachments';
import { Surface } from './Surface';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function share(name) {
  await saveFile({ name, mimeType: 'text/plain', content: 'secret' });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test('signing out deletes the copies of what was shared and imported', async () => {
  await renderScreen(<Surface ready />, { answers: { 'POST /auth/logout': {} } });
  const picked = cachedFile('students.csv');
  const copies = [await share('recovery-codes.txt'), await formPartOf({ uri: picked.uri })];
  expect(copies.map((file) => file.exists)).toEqual([true, true]);

  await act(signOut);
  expect([picked, ...copies].map((file) => file.exists)).toEqual([false, false, false]);
});

test.each([
  ['Quote [final] | v2.pdf', 'Quote -final- - v2.pdf'],
  ['Open/closed: 50% #1?.csv', 'Open-closed- 50% #1?.csv'],
  [`${'請'.repeat(200)}.pdf`, `${'請'.repeat(60)}.pdf`],
])('a shared file gets a name that both systems can store (%#)', async (name, stored) => {
  const file = await share(name);
  expect([file.name, await file.text()]).toEqual([stored, 'secret']);
  expect(file.uri).toMatch(/^[\w:/.%-]+$/);
});
