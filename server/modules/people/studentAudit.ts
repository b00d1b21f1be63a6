import type { Person } from '@schooldesk/contract/people/schemas';
import type { Actor } from '../../platform/actor';
import { transact } from '../../platform/change';
import type { Platform } from '../../platform/platform';
import { audit } from '../audit';

// An open screen refetches its record, so reads within this time are audited as one.
const SAME_LOOK_MS = 10 * 60_000;
const action = 'student.opened';

export async function auditOpening(platform: Platform, actor: Actor, { id, kind }: Person): Promise<void> {
  if (kind !== 'student') return;
  const recent = await platform.db
    .selectFrom('auditEntries')
    .select('id')
    .where((eb) => eb.and({ workspaceId: actor.workspaceId, actorId: actor.id, action, recordId: id }))
    .where('at', '>', new Date(Date.now() - SAME_LOOK_MS).toISOString())
    .executeTakeFirst();
  if (recent) return;
  await transact(platform, actor.workspaceId, (change) =>
    audit({ ...change, actor }, { action, recordId: id, summary: "Opened a student's record" }),
  );
}
