import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { Timers } from '@schooldesk/contract/time/schemas';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAllows } from '@/common/session/access';
import { useDraft, useOutbox } from '@/sync';
import { useServerTimer } from '../services/api';
import { affectsTimers, overlayTimers, OWN_START_DRAFT, type OwnStart } from '../services/timers';

export const useOwnStart = () => useDraft<OwnStart>(OWN_START_DRAFT, { id: '', startedAt: '' });

/** The user's running timer, and those that another device stopped without logging. */
export function useTimers(): Timers {
  const enabled = useAllows(WORKS_TICKETS);
  const { data } = useServerTimer(enabled);
  // The ticket's whole pane redraws with these, so other deliveries must leave them as they are.
  const items = useStore(
    useOutbox().state,
    useShallow((state) => state.items.filter(affectsTimers)),
  );
  return overlayTimers(data, items, useOwnStart().value);
}
