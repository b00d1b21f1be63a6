import { REQUEST_STATUSES } from '@schooldesk/contract/requests/rules';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startRequestDesk } from './testing';

let desk;
beforeAll(async () => {
  desk = await startRequestDesk();
});
afterAll(() => desk.close());

async function requestIn(status) {
  const { id } = await desk.submit(await desk.studentChange());
  if (status === 'cancelled') await desk.post('requester', `/requests/${id}/cancel`);
  if (status === 'rejected')
    await desk.post('approver', `/requests/${id}/decision`, { decision: 'rejected', note: 'No' });
  if (['approved', 'in_progress', 'fulfilled'].includes(status)) {
    const { linkedTicketId } = await desk.approve(id);
    if (status !== 'approved') await desk.take(linkedTicketId);
    if (status === 'fulfilled') await desk.resolve(linkedTicketId);
  }
  return desk.get('admin', `/requests/${id}`);
}

const ACTIONS = {
  read: (user, { id }) => user.get(`/requests/${id}`),
  comment: (user, { id }) => user.post(`/requests/${id}/comments`, { body: 'When?' }),
  approve: (user, { id }) => user.post(`/requests/${id}/decision`, { decision: 'approved' }),
  reject: (user, { id }) => user.post(`/requests/${id}/decision`, { decision: 'rejected', note: 'Wrong student' }),
  cancel: (user, { id }) => user.post(`/requests/${id}/cancel`),
  tick: (user, { id, steps }) => user.put(`/requests/${id}/steps/${steps[0]?.id ?? 'none'}`, { done: true }),
  changeRecord: (user, { id }) => user.post(`/requests/${id}/record-change`),
};

// A letter for each of: submitted, approved, rejected, in_progress, fulfilled, cancelled.
const ANSWERS = { y: 'allowed', N: 400, F: 403, '-': 404, C: 409 };
const STRANGER = ['------', '------', '------', '------', '------', '------', '------'];
const QUEUE_WORKER = ['-y-yy-', '-y-yy-', '-F-FF-', '-F-FF-', '-F-FF-', '-y-yy-', '-C-Cy-'];
const TABLE = {
  //          read      comment   approve   reject    cancel    tick      changeRecord
  requester: ['yyyyyy', 'yyyyyy', 'FFFFFF', 'FFFFFF', 'yCCCCC', 'FFFFFF', 'FFFFFF'],
  approver2: ['yyyyyy', 'yyyyyy', 'yCCCCC', 'yCCCCC', 'FFFFFF', 'FFFFFF', 'FFFFFF'],
  admin: ['yyyyyy', 'yyyyyy', 'NCCCCC', 'yCCCCC', 'FFFFFF', 'FyFyyF', 'FCFCyF'],
  technician2: QUEUE_WORKER,
  dispatcher: QUEUE_WORKER,
  facilities: STRANGER,
  requester2: STRANGER,
  'admin@other.example': STRANGER,
};

describe.each(REQUEST_STATUSES.map((status, column) => [status, column]))('a request that is %s', (status, column) => {
  test.each(Object.entries(TABLE))('answers each action of %s as the table says', async (who, row) => {
    const got = {};
    let request = await requestIn(status);
    for (const [action, act] of Object.entries(ACTIONS)) {
      const answer = await act(desk.as(who), request);
      got[action] = answer.status < 300 ? 'allowed' : answer.status;
      const after = await desk.get('admin', `/requests/${request.id}`);
      if (answer.status >= 300) expect(after, `${action} was refused`).toEqual(request);
      request = after.status === status ? after : await requestIn(status);
      if (action === 'changeRecord') await desk.db.updateTable('people').set({ active: 1 }).execute();
    }
    expect(got).toEqual(
      Object.fromEntries(Object.keys(ACTIONS).map((action, at) => [action, ANSWERS[row[at][column]]])),
    );
  });
});
