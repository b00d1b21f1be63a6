import type { ModuleName } from '@schooldesk/contract/permissions';
import type { Workspace } from '@schooldesk/contract/workspaces/schemas';
import type { Db } from '../../platform/database/tables';

export const parseModules = (json: string) => JSON.parse(json) as ModuleName[];

export async function findWorkspace(db: Db, by: 'id' | 'address', value: string): Promise<Workspace | undefined> {
  const row = await db.selectFrom('workspaces').selectAll().where(by, '=', value).executeTakeFirst();
  return (
    row && {
      ...row,
      enabledModules: parseModules(row.enabledModules),
      localSignIn: Boolean(row.localSignIn),
      ssoEnabled: Boolean(row.ssoEnabled),
    }
  );
}

export async function hasWorkspaces(db: Db): Promise<boolean> {
  return (await db.selectFrom('workspaces').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/** For work that no user does, and so no route's access guards. */
export async function usesModule(db: Db, workspaceId: string, name: ModuleName): Promise<boolean> {
  const workspace = db.selectFrom('workspaces').select('enabledModules').where('id', '=', workspaceId);
  return parseModules((await workspace.executeTakeFirstOrThrow()).enabledModules).includes(name);
}
