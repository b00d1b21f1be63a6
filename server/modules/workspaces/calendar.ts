import { todayIn } from '@schooldesk/contract/workspaces/calendar';
import type { Db } from '../../platform/database/tables';

export async function todayOf(db: Db, workspaceId: string): Promise<string> {
  const workspace = db.selectFrom('workspaces').select('timeZone').where('id', '=', workspaceId);
  return todayIn((await workspace.executeTakeFirstOrThrow()).timeZone);
}
