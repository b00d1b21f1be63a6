import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { plainPicture, upload } from '../../testing/uploads';

let desk;
let admin;
beforeAll(async () => {
  desk = await startTestServer();
  admin = desk.as('admin');
});
afterAll(() => desk.close());

const write = async (title, fields) =>
  (await admin.post('/articles', { title, bodyMarkdown: '', published: true, ...fields })).body;
const titles = async (query) =>
  (await desk.as('requester').get(`/articles?${query}`)).body.items.map(({ title }) => title);

test('a search ignores case, accents, hyphens and order, and pages through titles first', async () => {
  await write('Guest Wi-Fi in the Cafétéria', { tags: ['Network', ' network ', 'guests'] });
  await write('Printing', { bodyMarkdown: 'Join the **Wi-Fi** first.', tags: ['printers'] });
  await write('Projectors', { bodyMarkdown: 'Casting needs wifi.' });
  expect(await titles('q=cafeteria+GUEST')).toEqual(['Guest Wi-Fi in the Cafétéria']);
  expect(await titles('q=printers')).toEqual(['Printing']);
  expect(await titles('q=pr_nt%25ng+zzz')).toEqual([]);
  expect(await titles('tag=Network&q=wi-fi')).toEqual(['Guest Wi-Fi in the Cafétéria']);

  const first = (await admin.get('/articles?q=wifi&limit=1')).body;
  expect(first.items).toMatchObject([{ title: 'Guest Wi-Fi in the Cafétéria', tags: ['guests', 'network'] }]);
  expect(await titles(`q=wifi&cursor=${first.nextCursor}`)).toEqual(['Projectors', 'Printing']);
});

test('a search ignores word endings, also while a word is being typed', async () => {
  await write('Replacing batteries');
  for (const q of ['battery replaced', 'battery replaci'])
    expect(await titles(`q=${q}`)).toEqual(['Replacing batteries']);
});

test('a search ignores apostrophes, and the addresses of links', async () => {
  await write('Laptop won’t wake', { bodyMarkdown: 'See the [vendor guide](https://help.example/toner).' });
  for (const q of ['wont wake', "won't", 'vendor']) expect(await titles(`q=${q}`)).toEqual(['Laptop won’t wake']);
  expect(await titles('q=toner')).toEqual([]);
});

test('a draft, its tags and its pictures are hidden from others until it is published', async () => {
  const { id } = await write('Layoff checklist', { tags: ['confidential'], published: undefined });
  const parent = { parentType: 'article', parentId: id };
  const picture = (await upload(admin, parent, { name: 'plan.png', bytes: await plainPicture(8, 8).png().toBuffer() }))
    .body;
  const reader = desk.as('technician');
  const sight = async () => ({
    article: (await reader.get(`/articles/${id}`)).status,
    picture: (await reader.get(`/attachments/${picture.id}/content`)).status,
    thumbnail: (await reader.get(`/attachments/${picture.id}/thumbnail`)).status,
    found: (await titles('q=layoff')).length,
    tagged: (await reader.get('/article-tags')).body.items.some(({ tag }) => tag === 'confidential'),
  });
  expect(await sight()).toEqual({ article: 404, picture: 404, thumbnail: 404, found: 0, tagged: false });
  await admin.patch(`/articles/${id}`, { published: true });
  expect(await sight()).toEqual({ article: 200, picture: 200, thumbnail: 200, found: 1, tagged: true });

  const refused = [
    await reader.post('/articles', { title: 'Mine', bodyMarkdown: '' }),
    await reader.patch(`/articles/${id}`, { title: 'Mine' }),
    await upload(reader, parent),
    await reader.delete(`/attachments/${picture.id}`),
  ];
  expect(refused.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  expect((await desk.as('admin@other.example').get(`/articles/${id}`)).status).toBe(404);
});

test('an edit does not overwrite one that its author has not seen', async () => {
  const { id, version: seenVersion } = await write('Badges');
  expect((await admin.patch(`/articles/${id}`, { bodyMarkdown: 'First', seenVersion })).status).toBe(200);
  const late = await admin.patch(`/articles/${id}`, { bodyMarkdown: 'Second', seenVersion });
  expect(late.body).toMatchObject({ status: 409, current: { bodyMarkdown: 'First', version: seenVersion + 1 } });
});

test('the list gives each article its text, unless it is asked to be brief', async () => {
  await write('Lanyards', { bodyMarkdown: 'Ask the office.' });
  expect((await admin.get('/articles?q=lanyards')).body.items).toMatchObject([{ bodyMarkdown: 'Ask the office.' }]);
  expect((await admin.get('/articles?q=lanyards&brief=true')).body.items[0]).not.toHaveProperty('bodyMarkdown');
});

test('only an editor deletes an article, and its files go with it', async () => {
  const { id } = await write('Overhead projectors', { tags: ['old'] });
  const { body: file } = await upload(admin, { parentType: 'article', parentId: id });
  expect((await desk.as('technician').delete(`/articles/${id}`)).status).toBe(403);
  expect((await admin.delete(`/articles/${id}`)).status).toBe(204);
  expect(await titles('q=overhead')).toEqual([]);
  expect(await desk.platform.db.selectFrom('attachments').select('id').where('id', '=', file.id).execute()).toEqual([]);
});
