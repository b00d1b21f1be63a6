import { open } from '../../platform/http/routes';
import { found } from '../../platform/problem';
import { findWorkspace } from './queries';

export const workspaceRoutes = [
  open('GET /workspace-config', async ({ db, query }) =>
    found(await findWorkspace(db, 'address', query.address), 'Workspace'),
  ),
];
