import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../testing';

it('finds the ticket or message of every demo file', async () => {
  const desk = await startTestServer({ seeded: true });
  onTestFinished(() => desk.close());
  const files = await desk.platform.db
    .selectFrom('attachments')
    .select(['fileName', 'internal', 'width'])
    .where('parentType', '=', 'ticket')
    .orderBy('fileName')
    .execute();
  expect(files).toEqual([
    { fileName: 'Cracked screen.jpg', internal: 0, width: 960 },
    { fileName: 'Orange light.jpg', internal: 0, width: 960 },
    { fileName: 'Side vent.jpg', internal: 0, width: 960 },
    { fileName: 'gym-switch.log', internal: 1, width: null },
  ]);
});
