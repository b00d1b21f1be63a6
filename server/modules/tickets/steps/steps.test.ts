import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import { expect, test } from 'vitest';
import { ticketDesk } from '../../../testing/tickets';
import { tickStep } from './changes';

const { desk, insert, read } = ticketDesk();

test('steps keep their order, and the requester sees no trace of them', async () => {
  const { id } = await insert({ steps: ['Order', 'Fit'] });
  const [technician, path] = [desk.as('technician'), `/tickets/${id}/steps`];
  const before = await read(id, 'requester');
  const { steps } = (await technician.post(path, { id: '00000000-0000-4000-8000-000000000000', label: 'Test' })).body;
  await technician.put(`${path}/${steps[1].id}`, { done: true });
  await technician.delete(`${path}/${steps[0].id}`);
  expect((await read(id)).steps).toMatchObject([
    { label: 'Fit', done: true },
    { label: 'Test', done: false },
  ]);
  expect(await read(id, 'requester')).toEqual({ ...before, steps: [] });

  expect((await technician.delete(`${path}/${steps[0].id}`)).status).toBe(200);
  expect((await technician.put(`${path}/${steps[0].id}`, { done: true })).status).toBe(404);
  const queuedTick = (change) => tickStep({ ...change, writtenAt: change.now }, id, steps[0].id, true);
  await expect(desk.act('technician', 0, queuedTick)).resolves.toBeUndefined();
});

test("a ticket takes only so many steps, and no other ticket's", async () => {
  const [full, other] = [await insert({ steps: Array(TICKET_LIMITS.steps).fill('Check') }), await insert()];
  const technician = desk.as('technician');
  expect((await technician.post(`/tickets/${full.id}/steps`, { label: 'More' })).status).toBe(400);
  const elsewhere = `/tickets/${other.id}/steps/${(await read(full.id)).steps[0].id}`;
  expect((await technician.put(elsewhere, { done: true })).status).toBe(404);
  await technician.delete(elsewhere);
  expect((await read(full.id)).steps).toHaveLength(TICKET_LIMITS.steps);
});
