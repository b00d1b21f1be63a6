import type { Change } from '../../platform/change';
import { newId } from '../../platform/ids';

export interface AuditEntry {
  /** The kind of record and what happened to it, such as `user.deactivated`. */
  action: `${string}.${string}`;
  recordId?: string;
  /** A short sentence for admins, free of message text, secrets and students' names. */
  summary: string;
  /** For when the user is known but not yet signed in. */
  actorId?: string;
  /** An employee who must not learn of the record, even as an admin. */
  hiddenFromPersonId?: string | null;
}

export async function audit({ db, workspaceId, actor, now }: Change, entry: AuditEntry): Promise<void> {
  await db
    .insertInto('auditEntries')
    .values({ id: newId(), workspaceId, actorId: actor?.id, at: now, ...entry })
    .execute();
}
