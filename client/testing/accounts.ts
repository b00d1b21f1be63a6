import type { Account } from '@schooldesk/contract/auth/schemas';
import { DEFAULT_ROLE_PERMISSIONS, MODULES, type RoleName } from '@schooldesk/contract/permissions';

const workspaceId = '00000000-0000-4000-8000-000000000001';

/** A user who holds one role as a new workspace defines it, in a workspace with every module on. */
export function accountOf(role: RoleName): Account {
  return {
    user: {
      id: '00000000-0000-4000-8000-000000000002',
      personId: '00000000-0000-4000-8000-000000000003',
      workspaceId,
      name: 'Robin Vega',
      email: 'robin@school.example',
      roles: [role],
      permissions: [...DEFAULT_ROLE_PERMISSIONS[role]],
      teamIds: [],
      queueIds: [],
    },
    workspace: {
      id: workspaceId,
      address: 'school.example',
      displayName: 'Maple Street School',
      timeZone: 'America/Chicago',
      enabledModules: [...MODULES],
      localSignIn: true,
      ssoEnabled: false,
      ssoIssuer: null,
      ssoClientId: null,
    },
  };
}
