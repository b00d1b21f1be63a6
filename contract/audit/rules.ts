/** `opened` is a student's record. `changes` is everything but sign-ins. */
export const AUDIT_KINDS = ['signIns', 'opened', 'exports', 'changes'] as const;
