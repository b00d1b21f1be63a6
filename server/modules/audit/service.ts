import type { Change } from '../../platform/change';
import { newId } from '../../platform/ids';
import { type Secrecy, secrecyOf } from '../../platform/secrecy';

export interface AuditEntry extends Partial<Secrecy> {
  /** The kind of record and what happened to it, such as `user.deactivated`. */
  action: `${string}.${string}`;
  recordId?: string;
  /** A short sentence for admins, free of message text, secrets and students' names. */
  summary: string;
  /** For when the user is known but not yet signed in. */
  actorId?: string;
}

export async function audit({ db, workspaceId, actor, now }: Change, ...entries: AuditEntry[]): Promise<void> {
  await db
    .insertInto('auditEntries')
    .values(entries.map((entry) => ({ id: newId(), workspaceId, actorId: actor?.id, at: now, ...entry })))
    .execute();
}

type EntryFilter = { since: string } & ({ recordIds: string[] } | Required<Pick<AuditEntry, 'actorId' | 'action'>>);

/** Hides earlier entries from an employee whom they turn out to concern. */
export async function hideAuditEntries(
  { db, workspaceId }: Change,
  secrecy: Secrecy,
  { since, ...which }: EntryFilter,
): Promise<void> {
  await db
    .updateTable('auditEntries')
    .set(secrecyOf(secrecy))
    .where('workspaceId', '=', workspaceId)
    .where('at', '>=', since)
    .where((eb) => ('recordIds' in which ? eb('recordId', 'in', which.recordIds) : eb.and(which)))
    .execute();
}
