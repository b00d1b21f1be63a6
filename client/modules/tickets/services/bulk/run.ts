import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { create } from 'zustand';
import { errorMessage } from '@/common/errors';
import { holdText } from '@/modules/offline/services/wording';
import type { Outcome } from '@/sync';
import type { ServerSide } from '@/sync/outbox/types';
import type { QueuedAction } from '../../hooks/useTicketActions';
import { obstacleToChanging } from './obstacles';

export type ResultState = 'sending' | 'sent' | 'waiting' | 'parked' | 'skipped';

export interface Result {
  ticket: Ticket;
  state: ResultState;
  reason?: string;
  serverSide?: ServerSide;
}

export interface BulkAction {
  apply: (ticket: Ticket) => Promise<QueuedAction>;
  obstacle?: (ticket: Ticket) => string | undefined;
}

/** The latest bulk action's result for each ticket, until the user has closed them. */
export const useResults = create<{ results: Result[] }>(() => ({ results: [] }));

export const clearResults = () => useResults.setState({ results: [] });

function resultOf(outcome: Outcome): Omit<Result, 'ticket'> {
  if (outcome.state === 'parked')
    return { state: 'parked', reason: outcome.refusal.detail, serverSide: outcome.refusal.serverSide };
  if (outcome.state === 'waiting' && outcome.hold) return { state: 'waiting', reason: holdText(outcome.hold) };
  return { state: outcome.state === 'discarded' ? 'skipped' : outcome.state };
}

/** Resolves once every change is in the outbox, to false when there were none or the device had no room for one. */
export async function runBulk(tickets: readonly Ticket[], { apply, obstacle }: BulkAction): Promise<boolean> {
  const results = tickets.map((ticket): Result => {
    const reason = obstacleToChanging(ticket) ?? obstacle?.(ticket);
    return { ticket, reason, state: reason ? 'skipped' : 'sending' };
  });
  useResults.setState({ results });

  // Results are matched by identity, so that a slow action cannot overwrite those of a later one.
  const settle = (result: Result, change: Omit<Result, 'ticket'>) =>
    useResults.setState((now) => ({
      results: now.results.map((each) => (each === result ? { ...each, ...change } : each)),
    }));

  const sending = results.filter(({ state }) => state === 'sending');
  let stored = sending.length > 0;
  for (const result of sending) {
    try {
      const { outcome } = await apply(result.ticket);
      void outcome.then((settled) => settle(result, resultOf(settled)));
    } catch (error) {
      stored = false;
      settle(result, { state: 'skipped', reason: errorMessage(error) });
    }
  }
  return stored;
}
