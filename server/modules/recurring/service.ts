import { firstFreeDay, RECURRING_LIMITS } from '@schooldesk/contract/recurring/rules';
import type { RecurringTicketFields } from '@schooldesk/contract/recurring/schemas';
import { capitalize, isEqual } from 'es-toolkit';
import type { Change, UserChange } from '../../platform/change';
import { newId } from '../../platform/ids';
import { Problem } from '../../platform/problem';
import { audit } from '../audit';
import { listQueueNames } from '../queues';
import { requireSchool } from '../schools';
import { requireRecord } from '../tickets';
import { todayOf } from '../workspaces';
import { firstDateFrom, openIfDue } from './opening';
import { readRecurring } from './queries';

async function checkedColumns(change: Change, fields: RecurringTicketFields, storedSchoolId?: string | null) {
  const { subject, queueId, schoolId = null, assetId = null, steps = [], startsOn, every } = fields;
  const queues = await listQueueNames(change.db, change.workspaceId);
  if (!queues.some(({ id }) => id === queueId)) throw Problem.invalid('queueId', 'Choose one of the queues.');
  await requireSchool(change, 'schoolId', schoolId, storedSchoolId);
  await requireRecord(change, 'assets', 'assetId', assetId);
  const schedule = { startsOn, everyCount: every.count, everyUnit: every.unit };
  return { subject, queueId, schoolId, assetId, steps: JSON.stringify(steps), ...schedule };
}

/** Dates that passed before it was set up or resumed open nothing. */
async function nextDateOf({ db, workspaceId }: Change, fields: RecurringTicketFields, lastOpenedOn?: string | null) {
  if (fields.paused) return null;
  return firstDateFrom(fields, firstFreeDay(await todayOf(db, workspaceId), lastOpenedOn));
}

async function record(change: Change, id: string, verb: 'added' | 'changed' | 'removed', subject: string) {
  const summary = `${capitalize(verb)} the recurring ticket “${subject}”`;
  await audit(change, { action: `recurring.${verb}`, recordId: id, summary });
  change.touch('recurring');
}

export async function addRecurring(
  change: UserChange,
  { id = newId(), ...fields }: RecurringTicketFields & { id?: string },
) {
  const { db, workspaceId, actor } = change;
  const others = await db.selectFrom('recurringTickets').select('id').where('workspaceId', '=', workspaceId).execute();
  if (others.length >= RECURRING_LIMITS.tickets)
    throw Problem.conflict('too_many', `There can be at most ${RECURRING_LIMITS.tickets} recurring tickets.`);
  const columns = await checkedColumns(change, fields);
  await db
    .insertInto('recurringTickets')
    .values({ ...columns, id, workspaceId, createdById: actor.id, nextOn: await nextDateOf(change, fields) })
    .execute();
  await record(change, id, 'added', fields.subject);
  await openIfDue(change, id);
  return id;
}

const timingOf = ({ startsOn, every, paused }: RecurringTicketFields) => [startsOn, every, paused];

export async function editRecurring(change: UserChange, id: string, edit: Partial<RecurringTicketFields>) {
  const stored = await readRecurring(change, id);
  const fields = { ...stored, ...edit };
  const keepsTiming = isEqual(timingOf(fields), timingOf(stored));
  const nextOn = keepsTiming ? stored.nextOn : await nextDateOf(change, fields, stored.lastOpenedOn);
  const columns = await checkedColumns(change, fields, stored.schoolId);
  await change.db
    .updateTable('recurringTickets')
    .set({ ...columns, nextOn })
    .where('id', '=', id)
    .execute();
  await record(change, id, 'changed', fields.subject);
  await openIfDue(change, id);
  return id;
}

export async function removeRecurring(change: UserChange, id: string): Promise<void> {
  const { subject } = await readRecurring(change, id);
  await change.db.deleteFrom('recurringTickets').where('id', '=', id).execute();
  await record(change, id, 'removed', subject);
}

/** A paused one counts too, since it may be resumed. */
export async function refuseIfRecurringIn(
  { db, workspaceId }: Change,
  { queueId }: { queueId: string },
): Promise<void> {
  const row = await db
    .selectFrom('recurringTickets')
    .select('subject')
    .where((eb) => eb.and({ workspaceId, queueId }))
    .executeTakeFirst();
  if (row)
    throw Problem.conflict('in_use', `The recurring ticket “${row.subject}” opens in this queue. Change it first.`);
}
