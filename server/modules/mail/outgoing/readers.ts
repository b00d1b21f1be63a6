import type { Actor } from '../../../platform/actor';
import type { Change } from '../../../platform/change';
import { loadActor, selectStandIns } from '../../users';

/** Someone whom the desk may write to today. */
export interface Reader {
  userId: string;
  personId: string;
  address: string;
  /** Missing for someone with no account, who reads only the tickets that they asked for, and only by mail. */
  actor?: Actor;
}

export async function findReader({ db, workspaceId }: Change, userId: string): Promise<Reader | undefined> {
  const actor = await loadActor(db, userId);
  if (actor) return { userId, personId: actor.personId, address: actor.email, actor };
  const standIn = await selectStandIns(db, workspaceId)
    .select('people.email')
    .where((eb) => eb.and({ 'users.id': userId, 'people.kind': 'staff', 'people.active': 1 }))
    .executeTakeFirst();
  return standIn?.email ? { userId, personId: standIn.personId, address: standIn.email } : undefined;
}
