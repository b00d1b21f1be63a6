import type { Access } from '../permissions';

export const ADMINS = { permission: 'workspace.administer' } as const satisfies Access;

export const MOST_INVITED = 1000;
