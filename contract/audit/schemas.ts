import { z } from 'zod';
import { id, instant } from '../fields';

export const auditEntrySchema = z.object({
  id,
  /** Null when a command, a job or a stranger acted. */
  actorId: id.nullable(),
  actorName: z.string().nullable(),
  action: z.string(),
  recordId: id.nullable(),
  summary: z.string(),
  at: instant,
});
export type AuditRecord = z.infer<typeof auditEntrySchema>;
