import { afterAll, beforeAll, expect, test } from 'vitest';
import { startRequestDesk } from './testing';

let desk;
beforeAll(async () => void (desk = await startRequestDesk()));
afterAll(() => desk.close());

test('a request’s tickets keep its requester and person, and only followers who can see it', async () => {
  const { linkedTicketId } = await desk.approve(
    (await desk.submit(await desk.departureOf('technician2'))).id,
    'approver2',
  );
  const followUp = await desk.post('requester', '/tickets', { subject: 'Also the keys', followUpOfId: linkedTicketId });
  const ids = [linkedTicketId, followUp.id];
  const follow = async (id, whom) =>
    (await desk.as('requester').put(`/tickets/${id}/followers/${desk.userIds[whom]}`)).status;
  const followers = () =>
    Promise.all(ids.map(async (id) => (await desk.get('admin', `/tickets/${id}`)).followers.map(({ name }) => name)));

  for (const id of ids) {
    expect([await follow(id, 'requester2'), await follow(id, 'technician2')]).toEqual([400, 400]);
    expect([await follow(id, 'approver'), await follow(id, 'technician')]).toEqual([200, 200]);
    for (const [field, to] of Object.entries({ requester: desk.userIds.requester2, person: null })) {
      const { body } = await desk.as('admin').post(`/tickets/${id}/status-changes`, { field, to });
      expect([body.code, body.current.ofRequest]).toEqual(['of_request', true]);
    }
  }

  await desk.setTicket('admin', linkedTicketId, { field: 'queue', to: desk.queueIds.Facilities });
  expect(await followers()).toEqual([['Priya Raman'], ['Priya Raman']]);
  await desk.administer(`/users/${desk.userIds.approver}`, { teamIds: [] });
  expect(await followers()).toEqual([[], []]);
  expect((await desk.as('approver').get(`/tickets/${linkedTicketId}`)).status).toBe(404);
});
