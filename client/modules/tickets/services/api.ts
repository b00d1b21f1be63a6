import type { Sent } from '@schooldesk/contract/endpoints';
import { TICKET_LIMITS, WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { useCallback } from 'react';
import { useAllows } from '@/common/session/access';
import { mutationHook, useApiPages, useApiQuery, usePrefetch } from '@/sync';
import { hasSource, type ListView, queryOf } from './list/listView';

type TicketQuery = Sent<'GET /tickets', 'query'>;

const ticketOptions = (id: string) => ({ topic: 'tickets', params: { id }, save: true }) as const;

/** The server's copy, without unsent changes. */
export const useTicketRecord = (id: string | undefined, enabled = true) =>
  useApiQuery('GET /tickets/:id', { ...ticketOptions(id ?? ''), enabled: enabled && Boolean(id) });

export function useFetchTicketAhead() {
  const prefetch = usePrefetch();
  return useCallback((id: string) => prefetch('GET /tickets/:id', ticketOptions(id)), [prefetch]);
}

/** The first page only. */
export const useFirstTickets = (query: TicketQuery, options?: { save?: boolean; keepPrevious?: boolean }) =>
  useApiQuery('GET /tickets', { topic: 'tickets', query, ...options });

export const useTicketPages = (query: TicketQuery, enabled: boolean) =>
  useApiPages('GET /tickets', { topic: 'tickets', query, save: true, enabled });

export const listOptions = (view: ListView) => ({ topic: 'tickets', query: queryOf(view), save: !view.q }) as const;

export const useTicketsInView = (view: ListView) =>
  useApiPages('GET /tickets', {
    ...listOptions(view),
    enabled: hasSource(view),
    keepPrevious: Boolean(view.q),
  });

export function useTicketCounts() {
  return useApiQuery('GET /ticket-counts', { topic: ['tickets', 'access'], save: true });
}

export const useRequesterSearch = (typed: string | undefined) =>
  useApiQuery('GET /requesters', {
    topic: [],
    query: { q: typed?.slice(0, TICKET_LIMITS.search) },
    enabled: typed !== undefined,
    keepPrevious: true,
  });

export const useRequestersByEmail = (email: string | null | undefined, enabled: boolean) =>
  useApiQuery('GET /requesters', {
    topic: [],
    query: { q: email ?? '' },
    enabled: enabled && Boolean(email),
  });

export const useLocationSearch = (typed: string | undefined) =>
  useApiQuery('GET /ticket-locations', {
    topic: [],
    query: { q: typed?.slice(0, TICKET_LIMITS.search) },
    enabled: typed !== undefined,
    keepPrevious: true,
  });

export function useSavedReplies() {
  return useApiQuery('GET /saved-replies', { topic: 'savedReplies', save: true, enabled: useAllows(WORKS_TICKETS) });
}

export const useTicketSettings = () => useApiQuery('GET /ticket-settings', { topic: 'settings' });

export const useSaveTicketSettings = mutationHook('PUT /ticket-settings', { topic: 'settings' });
export const useCreateSavedReply = mutationHook('POST /saved-replies', { topic: 'savedReplies' });
export const useUpdateSavedReply = mutationHook('PUT /saved-replies/:id', { topic: 'savedReplies' });
export const useDeleteSavedReply = mutationHook('DELETE /saved-replies/:id', { topic: 'savedReplies' });
export const useMakeMessageInternal = mutationHook('POST /tickets/:id/messages/:messageId/make-internal', {
  topic: 'tickets',
});
export const useRemoveMessage = mutationHook('DELETE /tickets/:id/messages/:messageId', { topic: 'tickets' });
