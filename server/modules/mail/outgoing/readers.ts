import type { Actor } from '../../../platform/actor';
import type { Change } from '../../../platform/change';
import { loadActor, loadCorrespondent } from '../../users';

/** Someone whom the desk may write to today. */
export interface Reader {
  userId: string;
  personId: string;
  address: string;
  /** Missing for someone with no account, who reads only the tickets that they asked for, and only by mail. */
  actor?: Actor;
}

export async function findReader({ db }: Change, userId: string): Promise<Reader | undefined> {
  const actor = await loadActor(db, userId);
  const reader = actor ?? (await loadCorrespondent(db, userId));
  return reader && { userId, personId: reader.personId, address: reader.email, actor };
}
