import type { Absence } from '@schooldesk/contract/away/schemas';
import type { Db } from '../../platform/database/tables';
import { todayOf } from '../workspaces';

/** Those who are away today. A cover who has been deactivated counts as none. */
export async function listAbsences(db: Db, workspaceId: string): Promise<Absence[]> {
  return db
    .selectFrom('absences')
    .innerJoin('users', 'users.id', 'absences.userId')
    .leftJoin('users as cover', (join) => join.onRef('cover.id', '=', 'absences.coverId').on('cover.active', '=', 1))
    .select(['userId', 'until', 'cover.id as coverId', 'cover.name as coverName'])
    .where('users.workspaceId', '=', workspaceId)
    .where('until', '>=', await todayOf(db, workspaceId))
    .orderBy('userId')
    .execute();
}

/** Who takes a user's work today: they themselves, or their cover, or nobody when the cover is away too. */
export async function whoTakesWorkOf(db: Db, workspaceId: string, userId: string): Promise<string | null> {
  const absences = await listAbsences(db, workspaceId);
  const absenceOf = (id: string) => absences.find((absence) => absence.userId === id);
  const absence = absenceOf(userId);
  if (!absence) return userId;
  return absence.coverId && !absenceOf(absence.coverId) ? absence.coverId : null;
}
