import type { Access } from '../permissions';

export const ADMINS = { permission: 'workspace.administer' } as const satisfies Access;
