import type { RequestRow } from './schema';

export type PartOutcome = { carriedOut: boolean; note: string | null };

type Finished = Pick<RequestRow, 'linkedTicketId' | 'outcomes' | 'carriedOut' | 'outcomeNote'>;

/** How each of a request's tickets was last resolved, by its id. One fulfilled in format 0001 stored only its own outcome. */
export function outcomesOf({ linkedTicketId, outcomes, carriedOut, outcomeNote }: Finished) {
  if (outcomes) return JSON.parse(outcomes) as Record<string, PartOutcome>;
  if (!linkedTicketId || carriedOut === null) return {};
  return { [linkedTicketId]: { carriedOut: carriedOut === 1, note: outcomeNote } };
}

/** Devices, the person's record and their account follow the first ticket, and wait for no other queue. */
export const firstOutcomeOf = (request: Finished): PartOutcome | undefined =>
  outcomesOf(request)[request.linkedTicketId ?? ''];

export const isPartlyCarriedOut = (request: Finished) =>
  request.carriedOut === 0 && Object.values(outcomesOf(request)).some(({ carriedOut }) => carriedOut);

/** With several tickets the request's note quotes them all, so a queue reads only that of its own. */
export const readsOutcomeNote = (request: Finished & { followsAll: number }) =>
  request.followsAll === 1 || Object.keys(outcomesOf(request)).length <= 1;
