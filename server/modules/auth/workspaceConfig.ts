import { open } from '../../platform/http/routes';
import { found } from '../../platform/problem';
import { findWorkspace } from '../workspaces';
import { signInSettings } from './policy';

/** What the sign-in screen shows of a workspace. */
export const workspaceConfigRoute = open('GET /workspace-config', async ({ db, query }) => {
  const workspace = found(await findWorkspace(db, 'address', query.address), 'Workspace');
  const { help } = await signInSettings.read(db, workspace.id);
  return { ...workspace, signInHelp: help || undefined };
});
