import type { Access } from '../permissions';

export const LOOKUP_LIMITS = { query: 200, results: 20 };

export const USES_LOOKUP: Access = { module: 'lookup', permission: ['assets.read', 'people.read', 'students.read'] };
