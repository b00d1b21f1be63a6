import { open } from '../../platform/http/routes';
import { readMeta } from '../../platform/meta';
import { findWorkspace } from './queries';

export const workspaceRoutes = [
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
