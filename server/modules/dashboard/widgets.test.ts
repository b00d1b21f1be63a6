import { TICKET_WIDGET_VIEWS } from '@schooldesk/contract/dashboard/rules';
import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { expect, test } from 'vitest';
import { ticketDesk } from '../../testing/tickets';

const { desk, list } = ticketDesk({ seeded: true });
const keysFor = async (who) => (await desk.as(who).get('/widgets')).body.items.map(({ key }) => key);
const valueOf = async (who, key) => (await desk.as(who).get(`/widgets/${key}`)).body.value;

test.each(['technician', 'facilities', 'dispatcher'])(
  'each ticket widget of %s counts the list that it opens',
  async (who) => {
    for (const [key, view] of Object.entries(TICKET_WIDGET_VIEWS)) {
      expect(await list(who, { view })).toHaveLength(await valueOf(who, key));
    }
    expect(await valueOf(who, 'unassigned')).toBeGreaterThan(0);
  },
);

test("a requester's open tickets are those that they asked for", async () => {
  const active = (await list('requester')).filter(({ status }) => ACTIVE_STATUSES.includes(status));
  expect(active.length).toBeGreaterThan(0);
  expect(await valueOf('requester', 'my-open')).toBe(active.length);
});

test('pending approvals are the requests that await the user', async () => {
  const { items } = (await desk.as('approver').get('/requests?view=awaiting')).body;
  expect(items.length).toBeGreaterThan(0);
  expect(await valueOf('approver', 'pending-approvals')).toBe(items.length);
});

test('a widget without permission is neither listed nor served', async () => {
  expect(await keysFor('approver')).toEqual(expect.arrayContaining(['my-open', 'pending-approvals']));
  for (const key of ['unassigned', 'overdue', 'pending-approvals']) {
    expect(await keysFor('requester')).not.toContain(key);
    expect((await desk.as('requester').get(`/widgets/${key}`)).status).toBe(403);
  }
  expect((await desk.as('admin').get('/widgets/weather')).status).toBe(404);
});
