import type { Access } from '../permissions';

/** For assets, people and one person's records. The user must also be able to look them up. */
export const EXPORTS_DIRECTORY: Access = { module: 'lookup', permission: 'workspace.administer' };
