import type { Access } from '../permissions';

/** Those who are given work or approvals, or hand them out. Anyone else sees only their own absence. */
export const ABSENCE_READERS = ['tickets.work', 'tickets.workAll', 'requests.decide', 'workspace.administer'] as const;
export const READS_ABSENCES: Access = { permission: ABSENCE_READERS };
