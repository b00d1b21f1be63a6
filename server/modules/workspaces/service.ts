import { type ModuleName, MODULES } from '@schooldesk/contract/permissions';
import { type Change, emit } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { Problem } from '../../platform/problem';
import { findWorkspace } from './queries';

interface NewWorkspace {
  address: string;
  displayName: string;
  timeZone: string;
  enabledModules?: readonly ModuleName[];
}

/** Creates the workspace that `change` is on. Other modules add its roles, queues and reports as they hear of it. */
export async function createWorkspace(change: Change, { enabledModules = MODULES, ...fields }: NewWorkspace) {
  if (await findWorkspace(change.db, 'address', fields.address)) {
    throw Problem.invalid('address', 'Another workspace has this address.');
  }
  await change.db
    .insertInto('workspaces')
    .values({
      id: change.workspaceId,
      address: fields.address,
      displayName: fields.displayName,
      timeZone: fields.timeZone,
      currency: 'USD',
      enabledModules: JSON.stringify(enabledModules),
      localSignIn: 1,
      ssoEnabled: 0,
      createdAt: change.now,
    })
    .execute();
  await emit(change, 'workspace.created', undefined);
}

type WorkspaceEdit = Partial<Omit<Tables['workspaces'], 'id' | 'address' | 'createdAt'>>;

export async function updateWorkspace({ db, workspaceId }: Change, edit: WorkspaceEdit): Promise<void> {
  await db.updateTable('workspaces').set(edit).where('id', '=', workspaceId).execute();
}
