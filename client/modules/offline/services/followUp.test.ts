import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { followUpItems } from './followUp';

const file = { id: 'photo' };
const stranded = [
  { endpoint: 'POST /tickets/:id/messages', body: { id: 'note', body: 'Dropped on purpose?', internal: true } },
  { endpoint: 'POST /tickets/:id/time-entries', body: { id: 'time', minutes: 25 } },
  { endpoint: 'POST /tickets/:id/status-changes', body: { field: 'status', to: 'open' } },
  { endpoint: 'POST /attachments', file, body: { parentId: 'old', messageId: 'note' } },
  { endpoint: 'POST /attachments', file, body: { parentId: 'old', messageId: 'delivered' } },
];

test('a follow-up takes over notes as notes, with their minutes and files, and leaves field changes behind', () => {
  const items = followUpItems(
    { id: 'new', origin: { followUpOfId: 'old' }, subject: 'Lamp', label: 'Lamp' },
    stranded,
    randomUUID,
  );
  expect(items.map(({ body }) => body)).toEqual([
    { id: 'new', subject: 'Lamp', followUpOfId: 'old' },
    { id: 'note', body: 'Dropped on purpose?', internal: true },
    { id: 'time', minutes: 25 },
    { parentId: 'new', messageId: 'note' },
    { parentId: 'new' },
  ]);
  expect(items.map(({ lane, params }) => params?.id ?? lane)).toEqual(Array(5).fill('new'));
});

test('a step that moves keeps its tick, and the tick of one that stays is dropped', () => {
  const tick = (stepId) => ({
    endpoint: 'PUT /tickets/:id/steps/:stepId',
    params: { id: 'old', stepId },
    body: { done: true },
  });
  const steps = [{ endpoint: 'POST /tickets/:id/steps', body: { id: 'added' } }, tick('added'), tick('earlier')];
  const [, ...items] = followUpItems({ id: 'new', origin: { followUpOfId: 'old' } }, steps, randomUUID);
  expect(items.map(({ params }) => params)).toEqual([{ id: 'new' }, { id: 'new', stepId: 'added' }]);
});
