import sharp from 'sharp';
import { goOffline } from './offline-page.ts';
import { expect, expectAccessible, signIn, test, viewports } from './support';

const HOSTILE = [
  '<script>document.title = "owned"</script>',
  '<img src=x onerror="document.title = 1">',
  '[script](javascript:alert(1)) [data](data:text/html,x) [app](schooldesk://settings) [relative](//outside.example)',
  '![tracker](https://outside.example/pixel.png) ![inline](data:image/png;base64,AAAA)',
  '[![wrapped](https://outside.example/a.png)](https://outside.example)',
  '[help](https://help.example/a) and [mail](mailto:desk@demo.example)',
].join('\n\n');

// The fixtures also fail a test in which any request leaves the server.
test('hostile Markdown stays text, and only web and mail addresses are links', async ({ page, apiAs }) => {
  const { id } = await (
    await apiAs('admin')
  ).post('/articles', { title: '<b>Bold</b>', bodyMarkdown: HOSTILE, published: true });
  await signIn(page, 'requester', `/knowledge/${id}`);
  const article = page.getByTestId('article');
  for (const text of ['<b>Bold</b>', '<script>document.title', '<img src=x', '[script](javascript:', 'tracker']) {
    await expect(article).toContainText(text);
  }
  await expect(article.locator('img, script, b')).toHaveCount(0);
  await expect(article.getByRole('link')).toHaveText(['help', 'mail']);
  await expect(article.getByRole('link', { name: 'help' })).toHaveAttribute('rel', /noopener/);
  await expect(page.getByRole('button', { name: 'Edit' })).toHaveCount(0);
});

test('an admin drafts an article with a picture, and a teacher finds it once it is published', async ({
  page,
  openPage,
  apiAs,
  guard,
}) => {
  await signIn(page, 'admin', '/knowledge/new');
  await page.getByLabel('Title').fill('Laminator care');
  await page.getByLabel('Text', { exact: true }).fill('## Warm it up\n\n- Wait for the **green** light');
  await page.getByLabel('Tags').fill('Workroom, ');
  const preview = page.getByTestId('preview');
  await expect(preview.getByRole('heading', { name: 'Warm it up' })).toBeVisible();

  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('files').getByRole('button', { name: /file/i }).click();
  const buffer = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'green' } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: 'light.png', mimeType: 'image/png', buffer });
  await page.getByRole('button', { name: 'Insert light.png into the text' }).click();
  await expect(preview.locator('img')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByTestId('article').locator('img')).toHaveCount(1);
  await page.getByRole('button', { name: 'Edit' }).click();

  const reader = await openPage();
  await reader.setViewportSize(viewports.phone);
  await signIn(reader, 'requester', '/knowledge');
  await reader.getByRole('searchbox').fill('lamin');
  await expect(reader.getByText('No articles match')).toBeVisible();

  const colleague = await apiAs('admin');
  const [draft] = (await colleague.get('/articles?q=laminator')).items;
  await colleague.patch(`/articles/${draft.id}`, { bodyMarkdown: 'Written meanwhile' });
  guard.allowFailedRequests(`/api/articles/${draft.id}`);
  await page.getByLabel('Text', { exact: true }).fill(`${draft.bodyMarkdown}Then feed it.`);
  await page.getByRole('switch', { name: 'Published' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('dialog')).toContainText('Written meanwhile');
  await page.getByRole('button', { name: 'Replace it with mine' }).click();
  await expect(page.getByTestId('article')).toContainText('workroom');

  await reader.getByTestId('article-row').click();
  await expect(reader.getByTestId('article').locator('img')).toBeVisible();
  await expect(reader.getByRole('listitem')).toContainText('Wait for the green light');
  await expectAccessible(reader);
});

test("a published article's files change only when it is saved", async ({ page, apiAs }) => {
  const admin = await apiAs('admin');
  const { id } = await admin.post('/articles', { title: 'Bells', bodyMarkdown: 'Times', published: true });
  const files = async () => (await admin.get(`/articles/${id}`)).attachments.map(({ fileName }) => fileName);
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  async function editAndAttach(name) {
    await press('Edit');
    const chooser = page.waitForEvent('filechooser');
    await page.getByTestId('attach-file').click();
    await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from('8:00') });
    await expect(page.getByRole('button', { name: `Remove ${name}` })).toBeVisible();
  }
  async function discard() {
    await page.getByTestId('back').filter({ visible: true }).click();
    await press('Discard');
  }
  await signIn(page, 'admin', `/knowledge/${id}`);
  await editAndAttach('fall.txt');
  await press('Save');
  await expect.poll(files).toEqual(['fall.txt']);

  await editAndAttach('wrong.txt');
  await press('Remove fall.txt');
  await discard();
  expect(await files()).toEqual(['fall.txt']);

  await editAndAttach('spring.txt');
  await press('Remove fall.txt');
  await press('Save');
  await expect.poll(files).toEqual(['spring.txt']);
});

test('unsaved text stays on screen when a colleague deletes its article', async ({ page, apiAs, guard }) => {
  const colleague = await apiAs('admin');
  const { id } = await colleague.post('/articles', { title: 'Bells', bodyMarkdown: 'Times', published: true });
  guard.allowFailedRequests(id);
  await signIn(page, 'admin', `/knowledge/${id}/edit`);
  await page.getByLabel('Title').fill('Bells in spring');
  await colleague.delete(`/articles/${id}`);
  await expect(page.getByText('This article has been deleted.')).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('Bells in spring');
});

test('offline, a search reads the titles and tags of the saved list', async ({ page, apiAs, guard }) => {
  guard.allowFailedRequests('/api/', 'favicon');
  const article = {
    title: 'Laminator won’t heat',
    bodyMarkdown: 'Check the fuse',
    tags: ['workroom'],
    published: true,
  };
  await (await apiAs('admin')).post('/articles', article);
  await signIn(page, 'requester', '/knowledge');
  const rows = page.getByTestId('article-row');
  await expect(rows.nth(1)).toBeVisible();
  await goOffline(page);
  await page.getByRole('searchbox').fill('workroom wont');
  await expect(rows).toHaveText([/Laminator/]);
  await page.getByRole('searchbox').fill('fuse');
  await expect(page.getByText('Offline, only titles and tags are searched.')).toBeVisible();
});
