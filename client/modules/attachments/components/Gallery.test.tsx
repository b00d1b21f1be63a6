import { API_HEADER } from '@schooldesk/contract/api';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { newOrderedId } from '@/common/storage/orderedIds';
import { refusal, renderScreen } from '@/testing';
import { attachmentOf, TICKET_ID } from '@/testing/attachments';
import { toShownFile } from '../hooks/useRecordFiles';
import { AttachedImage, markdownSourceOf } from './AttachedImage';
import { Gallery } from './Gallery';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: 'Image' }));

const attachments = [
  attachmentOf('front.jpg'),
  attachmentOf('manual.pdf'),
  attachmentOf('back.jpg'),
  attachmentOf('elsewhere.jpg', { messageId: 'message-2' }),
];
const gallery = <Gallery parentId={TICKET_ID} messageId="message-1" attachments={attachments} />;
const button = (name) => screen.getByRole('button', { name });

it("steps through its message's pictures, loaded with the token and kept off the disk", async () => {
  const { user } = await renderScreen(gallery);
  expect(screen.queryByRole('button', { name: 'View elsewhere.jpg' })).toBeNull();

  await user.press(button('View front.jpg'));
  expect(screen.getByText('2 of 2')).toBeVisible();
  await user.press(button('Next picture'));
  const picture = () => screen.getAllByLabelText('back.jpg').find(({ type }) => type === 'Image');
  await waitFor(() =>
    expect(picture()?.props).toMatchObject({
      cachePolicy: 'memory',
      source: {
        uri: expect.stringMatching(/\/api\/attachments\/back-jpg\/content$/),
        headers: { authorization: 'Bearer access' },
      },
    }),
  );

  act(() => picture().props.onError());
  expect(screen.getByText('This picture could not be loaded')).toBeVisible();
  await user.press(button('Try again'));
  await waitFor(() => expect(picture()).toBeDefined());
  await user.press(button('Close'));
  expect(screen.queryByText('1 of 2')).toBeNull();
});

it('shows pictures in the order attached, whatever their names and whichever arrived first', async () => {
  const [wide, close] = ['wide.jpg', 'close.jpg'].map((name) => attachmentOf(name, { id: newOrderedId() }));
  await renderScreen(<Gallery parentId={TICKET_ID} messageId="message-1" attachments={[close, wide]} />);
  expect(screen.getAllByRole('button')).toEqual([button('View wide.jpg'), button('View close.jpg')]);
});

it('tries a thumbnail again after it failed to load', async () => {
  await renderScreen(<Gallery parentId={TICKET_ID} messageId="message-1" attachments={[attachments[0]]} />);
  const thumbnails = () => screen.UNSAFE_queryAllByType('Image');
  await waitFor(() => expect(thumbnails()).toHaveLength(1));
  act(() => thumbnails()[0].props.onError());
  expect(thumbnails()).toHaveLength(0);
  await waitFor(() => expect(thumbnails()).toHaveLength(1), { timeout: 10_000 });
});

it('hands a document to the share sheet under its own name', async () => {
  const content = new Response('%PDF-1.4', { headers: { [API_HEADER]: '1' } });
  const { user } = await renderScreen(gallery, { answers: { 'GET /attachments/:id/content': content } });
  await user.press(button('Share manual.pdf'));

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const shared = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect([shared.name, await shared.text()]).toEqual(['manual.pdf', '%PDF-1.4']);
});

it('says why a file cannot be fetched', async () => {
  const answers = { 'GET /attachments/:id/content': refusal(404, 'not_found', 'File not found') };
  const { user } = await renderScreen(gallery, { answers });
  await user.press(button('Share manual.pdf'));
  expect(await screen.findByText('File not found')).toBeOnTheScreen();
});

it("draws only a record's own pictures in Markdown", async () => {
  await renderScreen(
    <>
      <AttachedImage src={markdownSourceOf('front-jpg')} alt="The front" files={attachments.map(toShownFile)} />
      <AttachedImage src="https://tracker.example/pixel.png" alt="A pixel" files={attachments.map(toShownFile)} />
    </>,
  );
  expect(await screen.findByRole('button', { name: 'View The front' })).toBeVisible();
  expect(screen.getByText('Picture not shown: A pixel')).toBeVisible();
});
