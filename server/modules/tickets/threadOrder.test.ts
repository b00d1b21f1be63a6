import { sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { ticketDesk } from '../../testing/tickets';
import { changeField } from './fieldChanges';
import { postMessage } from './messages';

const { desk, open, read, say } = ticketDesk();

test('a thread keeps its order while the clock goes back', async () => {
  const { id } = await open();
  await say('requester', id, 'Question');
  await desk.act('technician', 2, (change) => postMessage(change, id, { body: 'Note', internal: true }));
  await desk.act('technician', 3, (change) => changeField(change, id, { field: 'subject', to: 'Renamed' }));
  await desk.act('technician', 4, (change) => postMessage(change, id, { body: 'Answer', internal: false }));

  const { messages, statusChanges } = await read(id);
  const thread = [
    ...messages.map(({ body, createdAt }) => ({ text: body, at: createdAt })),
    ...statusChanges.map(({ to, at }) => ({ text: to, at })),
  ];
  expect(sortBy(thread, ['at']).map(({ text }) => text)).toEqual(['Question', 'Note', 'Renamed', 'Answer', 'open']);
});
