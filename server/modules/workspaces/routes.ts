import type { Db } from '../../platform/database/tables';
import { open } from '../../platform/http/routes';
import { readMeta } from '../../platform/meta';
import { found } from '../../platform/problem';
import { isMailOn } from './mailOn';
import { findWorkspace } from './queries';

export type ReadSignInSettings = (db: Db, workspaceId: string) => Promise<{ help: string }>;

export const workspaceRoutes = (readSignInSettings: ReadSignInSettings) => [
  open('GET /workspace-config', async ({ db, query }) => {
    const workspace = found(await findWorkspace(db, 'address', query.address), 'Workspace');
    const { help } = await readSignInSettings(db, workspace.id);
    return { ...workspace, signInHelp: help || undefined, sendsMail: (await isMailOn(db, workspace.id)) || undefined };
  }),

  open('GET /workspace-hints', async ({ db, query: { host } }) => {
    const first = await db
      .selectFrom('workspaces')
      .select(['address', 'displayName'])
      .orderBy('id')
      .limit(1)
      .executeTakeFirst();
    return {
      needsSetup: !first,
      hostIsWorkspace: Boolean(host && (await findWorkspace(db, 'address', host))),
      demo: (await readMeta(db, 'demo')) ? first : undefined,
    };
  }),
];
