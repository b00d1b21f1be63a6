import { z } from 'zod';
import { id, instant } from '../fields';

export const timeEntrySchema = z.object({
  id,
  ticketId: id,
  userId: id,
  userName: z.string(),
  minutes: z.number(),
  note: z.string().nullable(),
  startedAt: instant.nullable(),
  createdAt: instant,
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

/** Its id becomes the id of the time entry that ends it. */
export const timerSchema = z.object({
  id,
  ticketId: id,
  ticketNumber: z.number(),
  startedAt: instant,
});
export type Timer = z.infer<typeof timerSchema>;

export const timersSchema = z.object({
  running: timerSchema.nullable(),
  /** Timers that a later one, or a move of their ticket out of the user's queues, has stopped. Each waits to be logged or discarded. */
  unlogged: z.array(timerSchema.extend({ stoppedAt: instant })),
});
export type Timers = z.infer<typeof timersSchema>;
