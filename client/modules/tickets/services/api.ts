import type { Sent } from '@schooldesk/contract/endpoints';
import { TICKET_LIMITS, WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { useCallback, useMemo } from 'react';
import { useAllows } from '@/common/session/access';
import { mutationHook, useApiPages, useApiQuery, useKeepSaved, usePrefetch } from '@/sync';
import { hasSource, type ListView, queryOf, readView } from './list/listView';

type TicketQuery = Sent<'GET /tickets', 'query'>;

const ticketOptions = (id: string) => ({ params: { id }, save: true }) as const;

/** The server's copy, without unsent changes. */
export const useTicketRecord = (id: string | undefined, enabled = true) =>
  useApiQuery('GET /tickets/:id', { ...ticketOptions(id ?? ''), enabled: enabled && Boolean(id) });

export function useFetchTicketAhead() {
  const prefetch = usePrefetch();
  return useCallback((id: string) => prefetch('GET /tickets/:id', ticketOptions(id)), [prefetch]);
}

/** The first page only. */
export const useFirstTickets = (query: TicketQuery, options?: { save?: boolean; keepPrevious?: boolean }) =>
  useApiQuery('GET /tickets', { query, ...options });

export const useTicketPages = (query: TicketQuery, enabled: boolean) =>
  useApiPages('GET /tickets', { query, save: true, enabled });

const TICKETS_AHEAD = 100;

export const useTicketsInView = (view: ListView) =>
  useApiPages('GET /tickets', {
    query: { ...queryOf(view), limit: view.view === 'mine' ? TICKETS_AHEAD : undefined },
    save: !view.q,
    enabled: hasSource(view),
    keepPrevious: Boolean(view.q),
  });

/** Keeps the first page of My tickets on the device with its threads, whether or not they have been opened. */
export function useOwnTicketsAhead(): void {
  const mine = useTicketsInView(readView({ view: 'mine' })).data?.pages[0]?.items;
  const ids = useMemo(() => mine?.map(({ id }) => id), [mine]);
  useKeepSaved('GET /tickets/:id', ids);
}

/** Asked for at each visit, since news of devices reaches only those who may look them up. */
export const useReportDefaults = (enabled: boolean) =>
  useApiQuery('GET /me/report-defaults', { save: true, staleTime: 0, enabled });

export function useTicketCounts() {
  return useApiQuery('GET /ticket-counts', { save: true });
}

export const useRequesterSearch = (typed: string | undefined) =>
  useApiQuery('GET /requesters', {
    query: { q: typed?.slice(0, TICKET_LIMITS.search), directory: 'true' },
    enabled: typed !== undefined,
    keepPrevious: true,
  });

export const useColleagueSearch = (typed: string) =>
  useApiQuery('GET /colleagues', { query: { q: typed.slice(0, TICKET_LIMITS.search) }, keepPrevious: true });

export const useLocationSearch = (typed: string | undefined) =>
  useApiQuery('GET /ticket-locations', {
    query: { q: typed?.slice(0, TICKET_LIMITS.search) },
    enabled: typed !== undefined,
    keepPrevious: true,
  });

export function useSavedReplies() {
  return useApiQuery('GET /saved-replies', { save: true, enabled: useAllows(WORKS_TICKETS) });
}

export const useTicketSettings = () => useApiQuery('GET /ticket-settings');

export const useSaveTicketSettings = mutationHook('PUT /ticket-settings');
export const useCreateSavedReply = mutationHook('POST /saved-replies');
export const useUpdateSavedReply = mutationHook('PUT /saved-replies/:id');
export const useDeleteSavedReply = mutationHook('DELETE /saved-replies/:id');
export const useMakeMessageInternal = mutationHook('POST /tickets/:id/messages/:messageId/make-internal');
export const useRemoveMessage = mutationHook('DELETE /tickets/:id/messages/:messageId');
