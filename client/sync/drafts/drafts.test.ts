import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { memoryStore } from '@/testing/outbox/fakes';
import { draftPrefix, Drafts } from './drafts';

async function open(storage, scope = 'me') {
  const drafts = new Drafts(scope, storage, randomUUID);
  await drafts.load();
  return drafts;
}
const type = (drafts, body) => drafts.update('reply', () => ({ value: { body } }));

test('a draft keeps its text and id across a restart, for its author only', async () => {
  const storage = memoryStore();
  const drafts = await open(storage);
  await type(drafts, 'Lamp is worn');
  expect((await open(storage)).get('reply')).toEqual(drafts.get('reply'));
  expect((await open(storage, 'someone else')).get('reply').value).toBeUndefined();
});

test('a late second send does not clear what has been typed since', async () => {
  const drafts = await open(memoryStore());
  const { id } = drafts.get('reply');
  await drafts.clear('reply', id);
  await type(drafts, 'Next');
  await drafts.clear('reply', id);
  expect(drafts.get('reply').value).toEqual({ body: 'Next' });
});

test('a draft that another tab has sent starts afresh here', async () => {
  const storage = memoryStore();
  const here = await open(storage);
  await type(here, 'Once');
  const { id } = here.get('reply');
  await (await open(storage)).clear('reply', id);
  await here.reread(`${draftPrefix('me')}reply`);
  expect(here.get('reply').value).toBeUndefined();
  expect(here.get('reply').id).not.toBe(id);
});

test('on a full device the text stays in memory and is marked as unsaved', async () => {
  const drafts = await open({ ...memoryStore(), set: () => Promise.reject(new Error('Full')) });
  await type(drafts, 'Still here');
  expect(drafts.get('reply')).toMatchObject({ value: { body: 'Still here' }, unsaved: true });
});
