import { expect, test } from 'vitest';
import { ticketDesk } from '../../testing/tickets';
import { tieTicketToPerson } from './confidentiality';

const { desk, insert, read, bring, personOf } = ticketDesk();

test('hiding a ticket from its assignee takes it and every follow-up from them', async () => {
  const first = await insert();
  const second = await insert({ followUpOfId: first.id });
  const third = await insert({ followUpOfId: second.id });
  const ids = [first.id, second.id, third.id];
  for (const id of ids) expect((await bring(id, 'open')).assigneeId).toBe(desk.userIds.technician);

  const personId = await personOf('technician');
  const tie = { personId, hiddenFromPersonId: personId };
  expect(await desk.act('admin', 0, (change) => tieTicketToPerson(change, first.id, tie))).toEqual(ids);

  for (const id of ids) {
    expect((await desk.as('technician').get(`/tickets/${id}`)).status).toBe(404);
    expect((await read(id)).assigneeId).toBeNull();
  }
});
