import { setImmediate } from 'node:timers/promises';
import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { chunk } from 'es-toolkit';
import { type Change, emit, transact } from '../../../platform/change';
import type { Db } from '../../../platform/database/tables';
import type { Job } from '../../../platform/jobs';
import type { Task } from '../../../platform/tasks/task';
import { usesModule } from '../../workspaces';
import type { TicketRow } from '../schema';
import { queuesOf } from '../sources';
import { readTicketRow } from '../store';
import { setAlarms } from './alarms';
import type { AlarmKind } from './schema';
import { mendAlarm, mistimedAlarms } from './wrongClock';

declare module '../../../platform/change' {
  interface Events {
    'ticket.alarmRang': { ticket: TicketRow; kind: AlarmKind };
  }
}

/** Kept small, because the workspace's other writes wait for a batch. */
const BATCH = 50;

/** Whether a worker has done anything on it. What its requester or a rule did, or raising it for another, is no work. */
async function isTouched({ db }: Change, { id, assigneeId }: TicketRow, since: string): Promise<boolean> {
  const signs = [
    db
      .selectFrom('ticketHistory')
      .select('id')
      .where((eb) => eb.and({ ticketId: id, automatic: 0 }))
      .where('at', '>=', since)
      .where('field', '!=', 'followers')
      .where((eb) => eb('field', '!=', 'priority').or('byId', '=', assigneeId)),
    db
      .selectFrom('ticketMessages')
      .select('id')
      .where('ticketId', '=', id)
      .where('createdAt', '>=', since)
      .where('replyVersion', 'is', null),
    db.selectFrom('timeEntries').select('id').where('ticketId', '=', id).where('createdAt', '>=', since),
    db.selectFrom('timers').select('id').where('ticketId', '=', id),
  ];
  const touched = db.selectFrom('tickets').select('id').where('id', '=', id);
  return Boolean(await touched.where((eb) => eb.or(signs.map((sign) => eb.exists(sign)))).executeTakeFirst());
}

// By the bare clock: after downtime `surelyAgo` would run late for days, and what a wrong clock rings is mended.
const dueAlarms = (db: Db, workspaceId: string) =>
  db
    .selectFrom('ticketAlarms')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('rung', '=', 0)
    .where('ringsAt', '<', new Date().toISOString())
    .orderBy('ringsAt')
    .limit(BATCH);

async function ringBatch(change: Change): Promise<void> {
  const { db, workspaceId } = change;
  const isInUse = await usesModule(db, workspaceId, 'tickets');
  for (const { ticketId, kind, setAt } of await dueAlarms(db, workspaceId).execute()) {
    await db
      .updateTable('ticketAlarms')
      .set({ rung: 1 })
      .where((eb) => eb.and({ ticketId, kind }))
      .execute();
    const ticket = await readTicketRow(change, ticketId);
    if (!isInUse || (kind === 'untouched' && (await isTouched(change, ticket, setAt)))) continue;
    await emit(change, 'ticket.alarmRang', { ticket, kind });
  }
}

async function mendBatch(change: Change): Promise<void> {
  for (const alarm of await mistimedAlarms(change.db, change.workspaceId).limit(BATCH).execute())
    await mendAlarm(change, alarm);
}

export const ringTicketAlarms: Job = {
  name: 'ring-ticket-alarms',
  everyMs: 60_000,
  perWorkspace: true,
  async run(platform, { workspaceId, signal }) {
    while (await mistimedAlarms(platform.db, workspaceId).limit(1).executeTakeFirst()) {
      await transact(platform, workspaceId, mendBatch);
      await setImmediate(undefined, { signal });
    }
    while (await dueAlarms(platform.db, workspaceId).executeTakeFirst()) {
      await transact(platform, workspaceId, ringBatch);
      await setImmediate(undefined, { signal });
    }
  },
};

/** Queued by the upgrade, for the tickets from before there were alarms. */
export const setOlderAlarms: Task = {
  name: 'set-ticket-alarms',
  timeoutMs: 30 * 60_000,
  async run(platform, { workspaceId, signal }) {
    const active = await platform.db
      .selectFrom('tickets')
      .select('id')
      .where('workspaceId', '=', workspaceId)
      .where('queueId', 'in', queuesOf(workspaceId))
      .where('status', 'in', ACTIVE_STATUSES)
      .execute();
    for (const batch of chunk(active, BATCH)) {
      await transact(platform, workspaceId, async (change) => {
        for (const { id } of batch) await setAlarms(change, await readTicketRow(change, id));
      });
      await setImmediate(undefined, { signal });
    }
  },
};
