import { expect, onTestFinished, test } from 'vitest';
import { addComment } from './comments';
import { addEvent } from './history';
import { EQUIPMENT, startRequestDesk } from './testing';

test("a request's comments and events keep their order while the clock goes back", async () => {
  const desk = await startRequestDesk();
  onTestFinished(() => desk.close());
  const request = await desk.submit(EQUIPMENT);
  await desk.post('approver', `/requests/${request.id}/comments`, { body: 'Question' });
  await desk.act('requester', 2, (change) => addComment(change, request.id, { body: 'Answer' }));
  await desk.act('approver', 3, (change) => addEvent(change, request, 'approved'));

  const { comments, timeline } = await desk.get('requester', `/requests/${request.id}`);
  expect(comments.map(({ body }) => body)).toEqual(['Question', 'Answer']);
  expect(timeline.at(-1).kind).toBe('approved');
});
