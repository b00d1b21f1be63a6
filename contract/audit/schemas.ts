import { z } from 'zod';
import { calendarDate, datesInOrder, id, idInput, instant } from '../fields';
import { AUDIT_KINDS } from './rules';

/** The first and last day, in the workspace's time zone. */
export const auditDays = z.object({ from: calendarDate.nullish(), to: calendarDate.nullish() }).refine(...datesInOrder);

export const auditFilter = auditDays.safeExtend({
  kind: z.enum(AUDIT_KINDS).optional(),
  /** What this user did, and what was done to their account. */
  userId: idInput.optional(),
  /** Who opened, exported or corrected this person's record. */
  personId: idInput.optional(),
  from: calendarDate.optional(),
  to: calendarDate.optional(),
});
export type AuditFilter = z.output<typeof auditFilter>;

export const auditEntrySchema = z.object({
  id,
  /** Null when a command, a job or a stranger acted. */
  actorId: id.nullable(),
  actorName: z.string().nullable(),
  action: z.string(),
  recordId: id.nullable(),
  /** Whose record it is, if it is a person's whom the reader may look up. */
  personName: z.string().nullable(),
  personExternalId: z.string().nullable(),
  summary: z.string(),
  at: instant,
});
export type AuditRecord = z.infer<typeof auditEntrySchema>;
