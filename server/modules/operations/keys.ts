import type { MonitoringKey } from '@schooldesk/contract/operations/schemas';
import type { FastifyRequest } from 'fastify';
import { type Change, type Reading, transact, type UserChange } from '../../platform/change';
import { newId } from '../../platform/ids';
import type { Platform } from '../../platform/platform';
import { found, Problem } from '../../platform/problem';
import { hashToken, newToken } from '../../platform/secrets';
import { spendTry } from '../../platform/throttle';
import { audit } from '../audit';
import { parseModules } from '../workspaces';

const MAX_KEYS = 20;
const CALLS = { tries: 600, windowMs: 60_000 };

/** The prefix lets a person or a secret scanner tell what a stray key is. */
export const newSecret = () => `sdmon_${newToken()}`;

export const listKeys = ({ db, actor }: Reading) =>
  db
    .selectFrom('monitoringKeys')
    .selectAll()
    .where('workspaceId', '=', actor.workspaceId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

export async function addKey(
  change: UserChange,
  { id = newId(), name }: { id?: string; name: string },
  secret: string,
): Promise<MonitoringKey> {
  // A try whose answer was lost has left a key whose secret nobody holds.
  await change.db
    .deleteFrom('monitoringKeys')
    .where('id', '=', id)
    .where('workspaceId', '=', change.workspaceId)
    .where('lastUsedAt', 'is', null)
    .execute();
  if ((await listKeys(change)).length >= MAX_KEYS) {
    throw Problem.invalid('name', `A workspace has at most ${MAX_KEYS} keys. Revoke one first.`);
  }
  const key = { id, name, createdAt: change.now, lastUsedAt: null };
  await change.db
    .insertInto('monitoringKeys')
    .values({ ...key, workspaceId: change.workspaceId, secretHash: hashToken(secret) })
    .execute();
  await audit(change, {
    action: 'monitoringKey.created',
    recordId: key.id,
    summary: `Made the monitoring key ${name}`,
  });
  change.touch('operations');
  return key;
}

export async function revokeKey(change: UserChange, id: string): Promise<void> {
  const revoked = await change.db
    .deleteFrom('monitoringKeys')
    .where('id', '=', id)
    .where('workspaceId', '=', change.workspaceId)
    .returning('name')
    .executeTakeFirst();
  const { name } = found(revoked, 'Key');
  await audit(change, { action: 'monitoringKey.revoked', recordId: id, summary: `Revoked the monitoring key ${name}` });
  change.touch('operations');
}

/** Runs `work` in the workspace whose monitoring key the request bears. */
export async function withKey<Result>(
  { platform, request }: { platform: Platform; request: FastifyRequest },
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  const secret = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const key = await platform.db
    .selectFrom('monitoringKeys')
    .innerJoin('workspaces', 'workspaces.id', 'monitoringKeys.workspaceId')
    .select(['monitoringKeys.id', 'workspaceId', 'enabledModules'])
    .where('secretHash', '=', hashToken(secret))
    .executeTakeFirst();
  if (!key) throw new Problem(401, 'unauthenticated', 'Send a monitoring key as the bearer token.');
  if (!parseModules(key.enabledModules).includes('operations')) {
    throw new Problem(403, 'module_disabled', 'Operations is turned off for this workspace.');
  }
  await spendTry(platform.db, `monitoring:${key.id}`, CALLS);
  return transact(platform, key.workspaceId, async (change) => {
    await change.db.updateTable('monitoringKeys').set({ lastUsedAt: change.now }).where('id', '=', key.id).execute();
    return work(change);
  });
}
