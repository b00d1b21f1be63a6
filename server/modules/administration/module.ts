import { MODULES } from '@schooldesk/contract/permissions';
import { ADMINS } from '@schooldesk/contract/users/rules';
import { emit, type Reading } from '../../platform/change';
import { write } from '../../platform/http/routes';
import type { ServerModule } from '../../platform/module';
import { found } from '../../platform/problem';
import { audit } from '../audit';
import { findWorkspace, updateWorkspace } from '../workspaces';
import { userLimitRoutes } from './userLimitRoutes';

const readWorkspace = async ({ db, actor }: Reading) =>
  found(await findWorkspace(db, 'id', actor.workspaceId), 'Workspace');

export const administrationModule: ServerModule = {
  routes: [
    write('PUT /workspace', ADMINS, {
      edits: { stored: readWorkspace, sets: ['enabledModules'] },
      async apply(change, { body: { displayName, timeZone, currency, enabledModules } }) {
        const modules = MODULES.filter((name) => enabledModules.includes(name));
        await updateWorkspace(change, { displayName, timeZone, currency, enabledModules: JSON.stringify(modules) });
        const summary = `Set the workspace to ${displayName}, in ${timeZone}, with ${modules.join(', ') || 'no modules'}`;
        await audit(change, { action: 'workspace.changed', summary });
        await emit(change, 'access.changed', {});
        change.touch('workspace');
      },
      answer: readWorkspace,
    }),
    ...userLimitRoutes,
  ],
};
