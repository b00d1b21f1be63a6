import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../testing';
import { upload } from '../../testing/uploads';

let desk: TestServer;
beforeAll(async () => {
  desk = await startTestServer({ seeded: true });
});
afterAll(() => desk.close());

async function submit() {
  const request = { type: 'facilities', formData: { location: 'Room 12', issue: 'The ceiling leaks.' } };
  const { body } = await desk.as('requester').post('/requests', request);
  return { parentType: 'request', parentId: String(body.id) };
}

it.each([
  // who, add, read, remove the requester's file
  ['requester', 201, 200, 204],
  ['approver', 201, 200, 403],
  ['admin', 201, 200, 204],
  ['requester2', 404, 404, 404],
  ['dispatcher', 404, 404, 404],
  ['facilities', 404, 404, 404],
  ['admin@other.example', 404, 404, 404],
] as const)("answers %s by role for a submitted request's files", async (who, add, read, remove) => {
  const parent = await submit();
  const { body: file } = await upload(desk.as('requester'), parent);

  expect((await upload(desk.as(who), parent)).status).toBe(add);
  expect((await desk.as(who).get(`/attachments/${file.id}/content`)).status).toBe(read);
  expect((await desk.as(who).delete(`/attachments/${file.id}`)).status).toBe(remove);
});

it('opens the files to the queue that fulfils the request, once it is approved', async () => {
  const parent = await submit();
  const { body: file } = await upload(desk.as('requester'), parent);
  await desk.as('approver').post(`/requests/${parent.parentId}/decision`, { decision: 'approved' });

  expect((await desk.as('facilities').get(`/attachments/${file.id}/content`)).status).toBe(200);
  expect((await desk.as('technician').get(`/attachments/${file.id}/content`)).status).toBe(404);
});

it('makes a comment of a file that is added by itself', async () => {
  const parent = await submit();
  const { body: file } = await upload(desk.as('requester'), parent);
  const { body: request } = await desk.as('approver').get(`/requests/${parent.parentId}`);
  expect(request.comments).toMatchObject([{ id: file.messageId, authorId: desk.userIds.requester }]);
});

it('lets only their authors add to the form and to a comment, and shows the requester every file', async () => {
  const parent = await submit();
  const comment = await desk.as('approver').post(`/requests/${parent.parentId}/comments`, { body: 'A quote.' });
  const [onForm, onComment] = [parent.parentId, comment.body.id].map((messageId) => ({ ...parent, messageId }));

  expect((await upload(desk.as('approver'), onForm)).status).toBe(400);
  expect((await upload(desk.as('requester'), onComment)).status).toBe(400);
  const added = [
    await upload(desk.as('requester'), onForm),
    await upload(desk.as('approver'), onComment),
    await upload(desk.as('approver'), parent),
  ];
  const { body: request } = await desk.as('requester').get(`/requests/${parent.parentId}`);
  expect(request.attachments).toEqual(added.map(({ body }) => body));
});
