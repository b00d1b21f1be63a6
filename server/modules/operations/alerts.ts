import { isWorse, SEVERITIES } from '@schooldesk/contract/operations/rules';
import type { Alert } from '@schooldesk/contract/operations/schemas';
import { foldText } from '@schooldesk/contract/text';
import { sql } from 'kysely';
import { z } from 'zod';
import { type Change, emit, type Reading, type UserChange } from '../../platform/change';
import { newId } from '../../platform/ids';
import { readCursor, toPage } from '../../platform/paging';
import { found, Problem } from '../../platform/problem';
import { hashToken } from '../../platform/secrets';

/** Monitoring repeats itself until a problem is fixed, which is often long after it was acknowledged. */
const SAME_EPISODE_MS = 3_600_000;

const selectAlerts = ({ db, actor }: Reading) =>
  db
    .selectFrom('alerts')
    .leftJoin('services', 'services.id', 'alerts.serviceId')
    .leftJoin('users', 'users.id', 'alerts.acknowledgedBy')
    .selectAll('alerts')
    .select(['services.service as serviceName', 'users.name as acknowledgedByName'])
    .where('alerts.workspaceId', '=', actor.workspaceId);

const SEVERITY_RANK = sql`case alerts.severity ${sql.raw(SEVERITIES.map((name, rank) => `when '${name}' then ${rank}`).join(' '))} end`;

export async function listAlerts(reading: Reading, query: { acknowledged?: boolean; cursor?: string; limit: number }) {
  const { acknowledged, cursor, limit } = query;
  const worstFirst = acknowledged === false;
  const order = [...(worstFirst ? [SEVERITY_RANK] : []), sql.ref('alerts.createdAt'), sql.ref('alerts.id')];
  const positionOf = ({ severity, createdAt, id }: Pick<Alert, 'severity' | 'createdAt' | 'id'>) => [
    SEVERITIES.indexOf(severity),
    createdAt,
    id,
  ];
  const before = readCursor(cursor, z.tuple([z.int().min(0).max(SEVERITIES.length), z.string(), z.string()]));

  let alerts = selectAlerts(reading);
  for (const key of order) alerts = alerts.orderBy(key, 'desc');
  if (acknowledged !== undefined) alerts = alerts.where('acknowledgedAt', acknowledged ? 'is not' : 'is', null);
  if (before) alerts = alerts.where(sql<boolean>`(${sql.join(order)}) < (${sql.join(before.slice(-order.length))})`);
  return toPage(await alerts.limit(limit + 1).execute(), limit, positionOf);
}

export async function countOpenAlerts({ db, actor }: Reading): Promise<number> {
  const { count } = await db
    .selectFrom('alerts')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('workspaceId', '=', actor.workspaceId)
    .where('acknowledgedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function readAlert(reading: Reading, id: string) {
  return found(await selectAlerts(reading).where('alerts.id', '=', id).executeTakeFirst(), 'Alert');
}

type Raised = Pick<Alert, 'severity' | 'title'> & {
  id?: string;
  serviceId?: string | null;
  fingerprint?: string | null;
};

/**
 * Finds the alert that a new one repeats. An acknowledged alert counts only if the new one comes from monitoring, is no
 * more severe and falls in the same episode. An episode ends when the service recovers, so a second outage raises a new
 * alert.
 */
async function findRepeated({ db, workspaceId, actor, now }: Change, fingerprint: string, { severity }: Raised) {
  const last = await db
    .selectFrom('alerts')
    .leftJoin('services', 'services.id', 'alerts.serviceId')
    .selectAll('alerts')
    .select('recoveredAt')
    .where('alerts.workspaceId', '=', workspaceId)
    .where('fingerprint', '=', fingerprint)
    .orderBy('alerts.createdAt', 'desc')
    .orderBy('alerts.id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!last?.acknowledgedAt) return last;
  const recovered = last.recoveredAt !== null && last.recoveredAt > last.lastRaisedAt;
  const sameEpisode = !recovered && Date.parse(now) - Date.parse(last.lastRaisedAt) < SAME_EPISODE_MS;
  return !actor && sameEpisode && !isWorse(severity, last.severity) ? last : undefined;
}

export async function raiseAlert(change: Change, raised: Raised): Promise<Pick<Alert, 'id' | 'occurrences'>> {
  const { db, workspaceId, now } = change;
  const { id = newId(), severity, title, serviceId = null } = raised;
  const fingerprint = hashToken(JSON.stringify(raised.fingerprint ?? [serviceId, foldText(title)]));
  const repeated = await findRepeated(change, fingerprint, raised);
  change.touch({ topic: 'alerts', id: repeated?.id ?? id });

  if (!repeated) {
    const alert = { id, workspaceId, severity, title, serviceId, fingerprint, occurrences: 1 };
    await db
      .insertInto('alerts')
      .values({ ...alert, lastRaisedAt: now, createdAt: now })
      .execute();
    await emit(change, 'alert.raised', { alertId: id, severity, title });
    return { id, occurrences: 1 };
  }
  const worse = isWorse(severity, repeated.severity);
  const occurrences = repeated.occurrences + 1;
  await db
    .updateTable('alerts')
    .set({ title, occurrences, lastRaisedAt: now, severity: worse ? severity : repeated.severity })
    .where('id', '=', repeated.id)
    .execute();
  if (worse) await emit(change, 'alert.raised', { alertId: repeated.id, severity, title });
  return { id: repeated.id, occurrences };
}

async function setAcknowledgement(change: Change, id: string, by: string | null): Promise<void> {
  const acknowledgement = { acknowledgedBy: by, acknowledgedAt: by && change.now };
  await change.db.updateTable('alerts').set(acknowledgement).where('id', '=', id).execute();
  change.touch({ topic: 'alerts', id });
}

export async function acknowledgeAlert(change: UserChange, id: string): Promise<string> {
  if (!(await readAlert(change, id)).acknowledgedAt) await setAcknowledgement(change, id, change.actor.id);
  return id;
}

export async function reopenAlert(change: UserChange, id: string): Promise<string> {
  const { acknowledgedBy } = await readAlert(change, id);
  if (acknowledgedBy && acknowledgedBy !== change.actor.id) throw Problem.forbidden();
  if (acknowledgedBy) await setAcknowledgement(change, id, null);
  return id;
}
