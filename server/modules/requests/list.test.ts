import { orderBy } from 'es-toolkit';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { loadActor } from '../users';
import { visibleRequests } from './policy';
import { EQUIPMENT, FACILITIES, startRequestDesk } from './testing';

let desk, moved;
beforeAll(async () => {
  desk = await startRequestDesk();
  for (const who of ['requester', 'technician', 'approver', 'admin']) {
    for (const request of [EQUIPMENT, FACILITIES]) await desk.submit(request, who);
  }
  for (const request of [FACILITIES, EQUIPMENT, await desk.departureOf('technician2'), EQUIPMENT]) {
    moved = await desk.approve((await desk.submit(request, 'technician')).id);
  }
  await desk.setTicket('dispatcher', moved.linkedTicketId, { field: 'queue', to: desk.queueIds.Facilities });
});
afterAll(() => desk.close());

async function walk(who, query, cursor = '') {
  const { items, nextCursor } = await desk.get(who, `/requests?limit=2&${query}${cursor && `&cursor=${cursor}`}`);
  return nextCursor ? [...items, ...(await walk(who, query, nextCursor))] : items;
}
const idsOf = (requests) => requests.map(({ id }) => id);

it.each(['requester', 'technician', 'technician2', 'facilities', 'dispatcher', 'approver', 'admin'])(
  'pages through exactly what the %s may see, newest first',
  async (who) => {
    const actor = await loadActor(desk.db, desk.userIds[who]);
    const rows = await desk.db.selectFrom('requests').selectAll().where(visibleRequests(actor)).execute();
    const visible = orderBy(rows, ['createdAt', 'id'], ['desc']);
    const all = await walk(who, 'view=all');
    expect(idsOf(all)).toEqual(idsOf(visible));
    expect(idsOf(await walk(who, 'view=all&type=equipment&status=approved'))).toEqual(
      idsOf(visible.filter(({ type, status }) => type === 'equipment' && status === 'approved')),
    );
    const decidable = all.filter(({ canDecide }) => canDecide);
    expect(idsOf(await walk(who, 'view=awaiting'))).toEqual(idsOf(decidable));
    expect(await desk.get(who, '/request-counts')).toEqual({ awaiting: decidable.length });
  },
);

it('follows its ticket into another queue', async () => {
  expect(await desk.listed('facilities', 'all')).toContain(moved.id);
  expect(await desk.listed('technician2', 'all')).not.toContain(moved.id);
});
