import { isWorse } from '@schooldesk/contract/operations/rules';
import type { Alert } from '@schooldesk/contract/operations/schemas';
import { foldText } from '@schooldesk/contract/text';
import { z } from 'zod';
import { type Change, emit, type Reading, type UserChange } from '../../platform/change';
import { newId } from '../../platform/ids';
import { readCursor, toPage } from '../../platform/paging';
import { found } from '../../platform/problem';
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

export async function listAlerts(reading: Reading, query: { acknowledged?: boolean; cursor?: string; limit: number }) {
  const { acknowledged, cursor, limit } = query;
  const before = readCursor(cursor, z.tuple([z.string(), z.string()]));
  let alerts = selectAlerts(reading).orderBy('alerts.createdAt', 'desc').orderBy('alerts.id', 'desc');
  if (acknowledged !== undefined) alerts = alerts.where('acknowledgedAt', acknowledged ? 'is not' : 'is', null);
  if (before) alerts = alerts.where((eb) => eb(eb.refTuple('alerts.createdAt', 'alerts.id'), '<', eb.tuple(...before)));
  return toPage(await alerts.limit(limit + 1).execute(), limit, (alert) => [alert.createdAt, alert.id]);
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

export async function acknowledgeAlert(change: UserChange, id: string): Promise<string> {
  if ((await readAlert(change, id)).acknowledgedAt) return id;
  await change.db
    .updateTable('alerts')
    .set({ acknowledgedBy: change.actor.id, acknowledgedAt: change.now })
    .where('id', '=', id)
    .execute();
  change.touch({ topic: 'alerts', id });
  return id;
}
