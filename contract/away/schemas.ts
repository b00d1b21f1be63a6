import { z } from 'zod';
import { calendarDate, id, idInput } from '../fields';

export const absenceInput = z.object({
  /** The last day away, on the workspace's calendar. */
  until: calendarDate,
  coverId: idInput.nullish(),
  /** Gives the user's active tickets to the cover, or else back to their queues. */
  handOver: z.boolean().optional(),
});
export type AbsenceInput = z.output<typeof absenceInput>;

export const absenceSchema = z.object({
  userId: id,
  until: z.string(),
  coverId: id.nullable(),
  coverName: z.string().nullable(),
});
export type Absence = z.infer<typeof absenceSchema>;
