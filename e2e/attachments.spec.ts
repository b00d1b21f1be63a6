import { readFile, writeFile } from 'node:fs/promises';
import type { FileChooser, Page } from '@playwright/test';
import sharp from 'sharp';
import type { Api } from './support/api.ts';
import { expect, expectAccessible, signIn, test, viewports } from './support/index.ts';
import { ticketOn } from './ticket-page.ts';

test.use({ viewport: viewports.phone });

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const textFile = (name: string) => ({ name, mimeType: 'text/plain', buffer: Buffer.from('Lamp hours: 4900') });

async function openNewTicket(page: Page, requester: Api) {
  const { id } = await requester.post('/tickets', { subject: 'Projector dead Rm 12', kind: 'it' });
  await signIn(page, 'technician', `/tickets/${id}`);
  return () => requester.get(`/tickets/${id}`);
}

async function choose(page: Page, buttonName: string, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(files);
}

test('acceptance 5: a 30 MB file is rejected with a size message', async ({ page, apiAs }, testInfo) => {
  const readTicket = await openNewTicket(page, await apiAs('requester'));
  const large = testInfo.outputPath('assembly.mov');
  await writeFile(large, Buffer.alloc(30 * 1024 * 1024));

  await choose(page, 'Attach a file', large);

  await expect(page.getByText('assembly.mov is too large (30 MB). A file can be at most 25 MB.')).toBeVisible();
  await expect(page.getByTestId('file')).toHaveCount(0);
  await ticketOn(page).reply('The video is too large.');
  await expect.poll(readTicket).toMatchObject({ messages: [{ body: 'The video is too large.' }], attachments: [] });
});

test('a sideways photo survives a reload, and arrives upright without its location', async ({ page, apiAs }) => {
  const readTicket = await openNewTicket(page, await apiAs('requester'));
  const buffer = await sharp({ create: { width: 3032, height: 3024, channels: 3, background: 'blue' } })
    .extend({ left: 1000, background: 'red' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 44/1 54/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  await choose(page, 'Choose photos', { name: 'IMG_0042.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Remove IMG_0042.jpg')).toBeVisible({ timeout: 60_000 });
  await page.reload();
  // The server would clean it too, so this looks at the copy on the device.
  await button(page, 'View IMG_0042.jpg').click();
  await expect(page.getByRole('img', { name: 'IMG_0042.jpg' })).toHaveJSProperty('naturalWidth', 1536);
  await page.keyboard.press('Escape');
  await ticketOn(page).reply('Here is the lamp.');
  await expect.poll(readTicket).toMatchObject({ attachments: [{ width: 1536, height: 2048, internal: false }] });

  await button(page, 'View IMG_0042.jpg').click();
  const downloading = page.waitForEvent('download');
  await button(page, 'Download IMG_0042.jpg').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('IMG_0042.jpg');
  const stored = sharp(await readFile(await download.path()));
  const { width, height, exif } = await stored.metadata();
  expect([width, height, exif]).toEqual([1536, 2048, undefined]);
  const [redAtTopRight] = await stored.extract({ left: 1500, top: 10, width: 1, height: 1 }).raw().toBuffer();
  expect(redAtTopRight).toBeGreaterThan(240);
  await expectAccessible(page);
});

test('dropped and pasted files go with the reply, under their own names', async ({ page, apiAs }) => {
  const readTicket = await openNewTicket(page, await apiAs('requester'));
  const dataTransfer = await page.evaluateHandle(`{
    const data = new DataTransfer();
    data.items.add(new File(['Lamp hours: 4900'], '投影仪 13".txt'));
    data;
  }`);

  await ticketOn(page).composer.dispatchEvent('dragover', { dataTransfer });
  await expect(page.getByText('Drop files to attach them')).toBeVisible();
  await ticketOn(page).composer.dispatchEvent('drop', { dataTransfer });
  await expect(button(page, 'Remove 投影仪 13".txt')).toBeVisible();

  const screenshot = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await ticketOn(page).composer.focus();
  await page.evaluate(`navigator.clipboard.write([
    new ClipboardItem({ 'image/png': new Blob([new Uint8Array([${screenshot.join()}])], { type: 'image/png' }) }),
  ])`);
  await page.keyboard.press('ControlOrMeta+V');
  await expect(button(page, 'Remove image.png')).toBeVisible();
  await expectAccessible(page);

  await ticketOn(page).reply('The log and a screenshot.');
  const names = async () => (await readTicket()).attachments.map((file: { fileName: string }) => file.fileName).sort();
  await expect.poll(names).toEqual(['image.png', '投影仪 13".txt']);
});

test('an upload whose answer is lost does not hold the reply, and its retry makes no second file', async ({
  page,
  apiAs,
  guard,
}) => {
  guard.allowFailedRequests('/api/attachments');
  const readTicket = await openNewTicket(page, await apiAs('requester'));
  let answer: 'refused' | 'lost' | 'given' = 'refused';
  await page.route('**/api/attachments', async (route) => {
    if (answer === 'refused') return route.fulfill({ status: 413, body: 'A proxy says no.' });
    if (answer === 'given') return route.continue();
    answer = 'given';
    await route.fetch();
    return route.abort();
  });

  await choose(page, 'Attach a file', textFile('lamp.txt'));
  await expect(button(page, 'Remove lamp.txt')).toBeVisible();
  await ticketOn(page).reply('The log is attached.');
  await expect(page.getByText(/^Not uploaded/)).toBeVisible();
  expect(await readTicket()).toMatchObject({ messages: [{ body: 'The log is attached.' }], attachments: [] });

  answer = 'lost';
  const confirmed = page.waitForResponse((response) => response.url().endsWith('/api/attachments') && response.ok());
  await button(page, 'Retry upload of lamp.txt').click();
  await confirmed;

  await expect(button(page, 'Download lamp.txt')).toBeVisible();
  await expect(page.getByTestId('file')).toHaveCount(1);
  expect((await readTicket()).attachments).toMatchObject([{ fileName: 'lamp.txt', sizeBytes: 16 }]);
});

test('a refused camera explains why and falls back to the file picker', async ({ page, apiAs }) => {
  await page.addInitScript(`navigator.mediaDevices.getUserMedia = async () => {
    throw new DOMException('Permission denied', 'NotAllowedError');
  }`);
  await openNewTicket(page, await apiAs('requester'));

  await button(page, 'Take a photo').click();
  await expect(page.getByText(/needs access to a camera/)).toBeVisible();
  await choose(page, 'Choose a file', textFile('instead.txt'));
  await expect(button(page, 'Remove instead.txt')).toBeVisible();
});

test("a file on a technician's new ticket reaches its requester, and one from the Files tab does not", async ({
  page,
  apiAs,
}) => {
  const requester = await apiAs('requester');
  await signIn(page, 'technician', '/tickets/new');
  await page.getByRole('textbox', { name: 'Subject' }).fill('Loose wall plate');
  await page.getByRole('button', { name: /^Requester/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('searchbox')
    .or(page.getByRole('dialog').getByRole('textbox'))
    .fill('Marisol');
  await page.getByRole('option', { name: /Marisol Ortiz/ }).click();
  await choose(page, 'File', textFile('with-description.txt'));
  await expect(button(page, 'Remove with-description.txt')).toBeVisible();
  await button(page, 'Create ticket').click();
  await expect(button(page, 'Download with-description.txt')).toBeVisible();

  await ticketOn(page).tab('Files');
  await choose(page, 'File', textFile('damage-invoice.txt'));
  await expect(page.getByTestId('file').filter({ hasText: 'damage-invoice.txt' })).toContainText('Internal');
  await expectAccessible(page);

  const { attachments } = await requester.get(new URL(page.url()).pathname);
  expect(attachments).toMatchObject([{ fileName: 'with-description.txt' }]);
});
