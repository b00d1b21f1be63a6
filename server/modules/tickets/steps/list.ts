import type { Step } from '@schooldesk/contract/tickets/steps';
import { keyed } from '../../../platform/database/precompiled';
import type { Db } from '../../../platform/database/tables';

const selectSteps = keyed((db, { ticketId }: { ticketId: string }) =>
  db.selectFrom('ticketSteps').select(['id', 'label', 'done']).where('ticketId', '=', ticketId).orderBy('position'),
);

/** The caller has checked who may read them. */
export async function listSteps(db: Db, ticketId: string): Promise<Step[]> {
  return (await selectSteps(db, { ticketId })).map((step) => ({ ...step, done: Boolean(step.done) }));
}

/** Steps are the workers' own, like notes, except that whoever follows a request sees how far its work has come. */
export const hasPublicSteps = (ticket: { requestId: string | null }) => ticket.requestId !== null;
