import type { Db } from '../../platform/database/tables';

/** The date on the workspace's calendar. Swedish writes it as `YYYY-MM-DD`. */
export async function todayIn(db: Db, workspaceId: string): Promise<string> {
  const { timeZone } = await db
    .selectFrom('workspaces')
    .select('timeZone')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return new Date().toLocaleDateString('sv', { timeZone });
}
