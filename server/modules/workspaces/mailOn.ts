import { keyed } from '../../platform/database/precompiled';
import type { Db } from '../../platform/database/tables';

const selectEnabled = keyed((db, { workspaceId }: { workspaceId: string }) =>
  db.selectFrom('mailAccounts').select('enabled').where('workspaceId', '=', workspaceId),
);

/** Also true while it is paused, when mail waits. */
export const isMailOn = async (db: Db, workspaceId: string) =>
  (await selectEnabled(db, { workspaceId }))[0]?.enabled === 1;
