import type { Change } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';

type Credentials = Pick<Tables['users'], 'passwordHash' | 'lastSignInAt' | 'lastSingleSignOnAt'>;

/** Sets the columns that say how a user signs in, and when they last did. */
export async function updateCredentials({ db }: Change, userId: string, edit: Partial<Credentials>): Promise<void> {
  await db.updateTable('users').set(edit).where('id', '=', userId).execute();
}
