import { z } from 'zod';
import { id, instant } from '../fields';

/** All that the service board tells of a ticket. */
export const outageSchema = z.object({
  id,
  title: z.string(),
  since: instant,
  /** The ticket that the reader can open for it: the original, or their own duplicate. */
  ticketId: id.nullable(),
});
export type Outage = z.infer<typeof outageSchema>;
