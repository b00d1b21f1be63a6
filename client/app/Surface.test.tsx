import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Button } from '@/common/components';
import { saveFile } from '@/common/device/saveFile';
import { signOut } from '@/common/session/store';
import { useSaveFile } from '@/modules/attachments/hooks/useSaveFile';
import { formPartOf } from '@/modules/imports/services/formPart';
import { nativeError, renderScreen } from '@/testing';
import { cachedFile } from '@/testing/attachments';
import { Surface } from './Surface';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function share(name) {
  await saveFile({ name, mimeType: 'text/plain', content: 'secret' });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test('signing out deletes the copies of what was shared, imported, or under way when the app was killed', async () => {
  await renderScreen(<Surface ready />, { answers: { 'POST /auth/logout': {} } });
  const picked = cachedFile('students.csv');
  const copies = [await share('recovery-codes.txt'), await formPartOf({ uri: picked.uri })];
  for (const folder of ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'uploads']) {
    copies.push(cachedFile(`${folder}/left-behind`));
  }
  expect(copies.every((file) => file.exists)).toBe(true);

  await act(signOut);
  expect([picked, ...copies].filter((file) => file.exists)).toEqual([]);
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

test('a share that is cancelled says nothing, and one that fails says so and can be repeated', async () => {
  function Share() {
    const { save, saving } = useSaveFile({ id: 'file-1', name: 'quote.pdf', mimeType: 'application/pdf' });
    return <Button label="Share" busy={saving} onPress={save} />;
  }
  const { user } = await renderScreen(<Share />, { answers: { 'GET /attachments/:id/content': 'bytes' } });
  const press = async () => user.press(await screen.findByRole('button', { name: 'Share', busy: false }));
  // Both systems end a cancelled share as they do a finished one.
  shareAsync.mockClear().mockResolvedValueOnce(null).mockRejectedValueOnce(nativeError('ERR_SHARING_FAILED'));
  await press();
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(screen.queryByTestId('toast')).toBeNull();

  await press();
  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  await press();
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(3));
});
