import { API_HEADER } from '@schooldesk/contract/api';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pick } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';
import { accountOf, killApp, nativeError, renderScreen } from '@/testing';
import { attachmentOf, cachedFile, TICKET_ID, willPickDocuments } from '@/testing/attachments';
import { FileList } from './FileList';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const list = (props = {}) => <FileList parentType="ticket" parentId={TICKET_ID} attachments={[]} {...props} />;
const answer = (status, body) => ({ status, headers: { [API_HEADER]: '1' }, body: JSON.stringify(body) });
const mine = attachmentOf('invoice.pdf', { uploadedBy: accountOf('technician').user.id, internal: true });
const theirs = attachmentOf('manual.pdf');

async function addQuote() {
  const app = await renderScreen(list());
  willPickDocuments([cachedFile('quote.pdf')]);
  await app.user.press(screen.getByRole('button', { name: 'File' }));
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('shows the progress of an upload, and cancels it', async () => {
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockImplementation((_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)));
  const { user } = await addQuote();
  await waitFor(() => expect(upload).toHaveBeenCalled());
  const [, { onProgress, signal, parameters }] = upload.mock.calls[0];
  expect(parameters).toMatchObject({ parentType: 'ticket', parentId: TICKET_ID, fileName: 'quote.pdf' });

  act(() => onProgress({ bytesSent: 40, totalBytes: 100 }));
  expect(screen.getByText('Uploading, 40%')).toBeVisible();

  await user.press(screen.getByRole('button', { name: 'Cancel upload of quote.pdf' }));
  expect(await screen.findByText('No files yet')).toBeVisible();
  expect(signal.aborted).toBe(true);
});

it.each([
  [false, { messageId: expect.any(String), postAs: 'reply' }],
  [true, {}],
])('gives files that are chosen together one reply, unless they are internal (%s)', async (addsInternal, reply) => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue(answer(201, {}));
  const { user } = await renderScreen(list({ addsInternal }));
  willPickDocuments([cachedFile('front.pdf'), cachedFile('back.pdf')]);
  await user.press(screen.getByRole('button', { name: 'File' }));
  await waitFor(() => expect(upload).toHaveBeenCalledTimes(2));
  const [first, second] = upload.mock.calls.map(([, { parameters }]) => pick(parameters, ['messageId', 'postAs']));
  expect([first, second]).toEqual([reply, first]);
});

it('says why an upload was refused, and retries it as the same file', async () => {
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValueOnce(answer(404, { code: 'not_found', detail: 'Record not found' }))
    .mockResolvedValue(answer(201, {}));
  const { user } = await addQuote();
  expect(await screen.findByText('Not uploaded. Record not found')).toBeVisible();

  await user.press(screen.getByRole('button', { name: 'Retry upload of quote.pdf' }));
  await waitFor(() => expect(upload).toHaveBeenCalledTimes(2));
  const [first, second] = upload.mock.calls.map(([, { parameters }]) => parameters);
  expect(second).toEqual(first);
  await waitFor(() => expect(screen.queryByText(/Not uploaded|Waiting/)).toBeNull());
});

it('sends an upload as the same file after the app is killed, a broken connection and a portal page', async () => {
  const sent = [];
  const outcomes = [
    () => new Promise(() => {}),
    () => Promise.reject(nativeError('ERR_UNABLE_TO_UPLOAD')),
    async () => ({ status: 200, headers: { 'Content-Type': 'text/html' }, body: '<h1>Guest Wi-Fi</h1>' }),
    async () => answer(201, {}),
  ];
  jest.spyOn(File.prototype, 'upload').mockImplementation(function (_, { headers, parameters }) {
    sent.push({ size: this.size, key: headers['idempotency-key'], parameters });
    return outcomes[sent.length - 1]();
  });
  const app = await addQuote();
  await waitFor(() => expect(sent).toHaveLength(1));
  await killApp(app);

  await renderScreen(list());
  await waitFor(() => expect(sent).toHaveLength(outcomes.length));
  expect(sent[0]).toMatchObject({ size: 100, key: expect.any(String) });
  expect(sent).toEqual(outcomes.map(() => sent[0]));
  await waitFor(() => expect(screen.queryByText(/Not uploaded|Waiting|Uploading/)).toBeNull());
});

it('does not wait for a connection when the file itself has gone', async () => {
  jest.spyOn(File.prototype, 'upload').mockImplementation(async () => {
    new Directory(Paths.document, 'unsent').delete();
    throw nativeError('ERR_UNABLE_TO_UPLOAD');
  });
  await addQuote();
  expect(await screen.findByText('Not uploaded. This file is no longer on the device.')).toBeVisible();
});

it("marks an internal file, and removes one's own file after a question", async () => {
  const answers = { 'DELETE /attachments/:id': undefined };
  const { user, calls } = await renderScreen(list({ attachments: [mine, theirs] }), { answers });
  expect(screen.getAllByText('Internal')).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Remove manual.pdf' })).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Remove invoice.pdf' }));
  await user.press(await screen.findByRole('button', { name: 'Remove file' }));
  expect(await screen.findByText('File removed')).toBeOnTheScreen();
  expect(calls).toContainEqual(
    expect.objectContaining({ endpoint: 'DELETE /attachments/:id', params: { id: mine.id } }),
  );
});

it('lets an admin remove any file, and nobody change a read-only record', async () => {
  const { rerender } = await renderScreen(list({ attachments: [mine, theirs], moderates: true }));
  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(2);

  rerender(list({ attachments: [mine, theirs], moderates: true, readOnly: true }));
  expect(screen.queryByRole('button', { name: /^(Remove|File|Camera)/ })).toBeNull();
});
