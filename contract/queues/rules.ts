export const QUEUE_KINDS = ['it', 'facilities', 'dispatch', 'other'] as const;
export type QueueKind = (typeof QUEUE_KINDS)[number];

export const QUEUE_LIMITS = { name: 80, members: 500, perWorkspace: 100 };
