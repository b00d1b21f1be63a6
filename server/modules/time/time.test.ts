import { randomUUID } from 'node:crypto';
import { range, sum } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { ticketDesk } from '../../testing/tickets';

const { desk, open, read, set, auditOf } = ticketDesk();
const log = (id, entry, who = 'technician') => desk.as(who).post(`/tickets/${id}/time-entries`, entry);

describe('entries', () => {
  test('twenty at once add up', async () => {
    const { id } = await open();
    await Promise.all(range(1, 21).map((minutes) => log(id, { minutes }, minutes % 2 ? 'technician' : 'technician2')));
    expect((await read(id)).totalMinutes).toBe(sum(range(1, 21)));
  });

  test.each([0, 721, 1.5, '5', 3900])('%j minutes are refused, not capped', async (minutes) => {
    expect((await log((await open()).id, { minutes })).body.errors).toEqual({
      minutes: 'Enter whole minutes from 1 to 720.',
    });
  });

  test('the total follows corrections and removals, which are audited', async () => {
    const { id } = await open();
    const { body: entry } = await log(id, { minutes: 720, note: 'Rewiring' });
    await log(id, { minutes: 1 });
    const path = `/tickets/${id}/time-entries/${entry.id}`;
    expect((await desk.as('technician').patch(path, { minutes: 72 })).body).toMatchObject({
      minutes: 72,
      note: 'Rewiring',
    });
    expect((await read(id)).totalMinutes).toBe(73);
    await desk.as('technician').delete(path);
    expect((await read(id)).totalMinutes).toBe(1);
    expect(await auditOf(id)).toEqual(['timeEntry.corrected', 'timeEntry.removed']);
  });
});

describe('the timer', () => {
  const timers = async (who = 'technician') => (await desk.as(who).get('/timer')).body;
  const discard = (timer, who = 'technician') => desk.as(who).delete(`/timer/${timer.id}`);
  const start = ({ ticketId, ...timer }) =>
    desk.as('technician').post(`/tickets/${ticketId}/timer`, timer, { 'idempotency-key': randomUUID() });
  const timerFrom = async (minutesAgo) => ({
    id: randomUUID(),
    ticketId: (await open()).id,
    startedAt: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
  });
  const NONE = { running: null, unlogged: [] };

  test("is its user's alone, and ends when its id is logged", async () => {
    const timer = await timerFrom(2);
    await start(timer);
    await discard(timer, 'technician2');
    expect([await timers(), await timers('technician2')]).toMatchObject([{ running: timer }, NONE]);
    await log(timer.ticketId, { id: timer.id, minutes: 2 });
    expect(await timers()).toEqual(NONE);
  });

  test('is not brought back by a start that arrives after it was logged, removed or discarded', async () => {
    const [logged, discarded] = [await timerFrom(5), await timerFrom(4)];
    await log(logged.ticketId, { id: logged.id, minutes: 5 });
    await desk.as('technician').delete(`/tickets/${logged.ticketId}/time-entries/${logged.id}`);
    await discard(discarded);
    for (const timer of [logged, discarded]) expect(await start(timer)).toMatchObject({ status: 200, body: NONE });
  });

  test.each(['in order', 'out of order'])(
    'of two started %s the later runs, and the earlier waits to be logged',
    async (order) => {
      const [earlier, later] = [await timerFrom(30), await timerFrom(10)];
      for (const timer of order === 'in order' ? [earlier, later] : [later, earlier]) await start(timer);
      const unlogged = [{ ...earlier, stoppedAt: later.startedAt }];
      expect(await timers()).toMatchObject({ running: later, unlogged });
      expect((await discard(later)).body).toMatchObject({ running: null, unlogged });
      expect((await discard(earlier)).body).toEqual(NONE);
    },
  );

  test('keeps running when a weekend of minutes is refused, and takes the real duration', async () => {
    const timer = await timerFrom(3900);
    await start(timer);
    expect((await log(timer.ticketId, { id: timer.id, minutes: 3900 })).status).toBe(400);
    expect((await timers()).running).toMatchObject(timer);
    expect((await log(timer.ticketId, { id: timer.id, minutes: 45 })).status).toBe(201);
    expect(await timers()).toEqual(NONE);
  });

  test("stops when its ticket leaves its user's queues, and that timer alone can still be logged", async () => {
    const timer = await timerFrom(12);
    await start(timer);
    await set('dispatcher', timer.ticketId, 'queue', desk.queueIds['Summer Projects']);
    expect((await timers()).running).toMatchObject(timer);
    await set('dispatcher', timer.ticketId, 'queue', desk.queueIds.Facilities);
    expect(await timers()).toMatchObject({ running: null, unlogged: [timer] });

    expect((await log(timer.ticketId, { minutes: 1 })).status).toBe(404);
    expect((await log(timer.ticketId, { id: timer.id, minutes: 1 }, 'technician2')).status).toBe(404);
    expect((await log(timer.ticketId, { id: timer.id, minutes: 12 })).status).toBe(204);
    expect([(await read(timer.ticketId, 'facilities')).totalMinutes, await timers()]).toEqual([12, NONE]);
  });

  test('stops when its user is taken out of the queue, and waits to be logged', async () => {
    const queueId = desk.queueIds['Summer Projects'];
    const timer = await timerFrom(8);
    await set('dispatcher', timer.ticketId, 'queue', queueId);
    await start(timer);
    const setMembers = (who) => desk.as('admin').patch(`/queues/${queueId}`, { memberIds: [desk.userIds[who]] });
    await setMembers('technician');
    expect((await timers()).running).toMatchObject(timer);
    await setMembers('technician2');
    expect(await timers()).toMatchObject({ running: null, unlogged: [timer] });
    await log(timer.ticketId, { id: timer.id, minutes: 8 });
    expect([(await read(timer.ticketId)).totalMinutes, await timers()]).toEqual([8, NONE]);
  });

  test('never starts in the future', async () => {
    const { body } = await start(await timerFrom(-600));
    expect(Date.parse(body.running.startedAt)).toBeLessThanOrEqual(Date.now());
  });
});
