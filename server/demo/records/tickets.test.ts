import { STATUSES } from '@schooldesk/contract/tickets/rules';
import { expect, test } from 'vitest';
import { ticketDesk } from '../../testing/tickets';
import { createPerson } from '../../modules/people/service';
import { seedDistrictTickets } from './ticketsDistrict';

const { desk, list, read } = ticketDesk({ seeded: true });

test('the small school has tickets in every status, and an empty queue to try things in', async () => {
  const tickets = await list('admin');
  expect(tickets.length).toBeGreaterThanOrEqual(80);
  expect(new Set(tickets.map(({ status }) => status))).toEqual(new Set(STATUSES));
  expect(tickets.map(({ queueName }) => queueName)).not.toContain('Summer Projects');
  expect(tickets.map(({ subject }) => subject)).not.toContain('Projector dead Rm 12');
  expect(tickets.filter(({ updatedAt }) => Date.parse(updatedAt) > Date.now())).toEqual([]);
  for (const view of ['mine', 'unassigned', 'overdue']) expect(await list('technician', { view })).not.toEqual([]);
});

test('a district of any size is searchable, numbered on from the school, and has one long thread', async () => {
  await desk.act('admin', 0, (change) =>
    createPerson(change, { name: 'Wei Kim', kind: 'staff', email: 'user1@district.test' }),
  );
  const before = await list('admin');
  await seedDistrictTickets(desk, 300);
  const added = (await list('technician')).filter(({ number }) => number > before[0].number);
  expect(added).toHaveLength(301);
  expect(new Set(added.map(({ queueName }) => queueName)).size).toBe(8);
  const [long] = await list('technician', { q: 'rollout running log' });
  expect((await read(long.id)).messages).toHaveLength(500);
});
