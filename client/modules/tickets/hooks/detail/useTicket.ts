import type { Page } from '@schooldesk/contract/api';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { maxBy, omit } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { hasStatus } from '@/common/api/errors';
import { useAccount } from '@/common/session/access';
import { useParked, usePending, useUploads } from '@/sync';
import { readOf } from '@/sync/reading/keys';
import type { Pages } from '@/sync/reading/pages';
import { useTicketRecord } from '../../services/api';
import {
  overlayDetail,
  type ShownDetail,
  TICKET_WRITES,
  withFileMessages,
  withoutThread,
} from '../../services/overlay';
import { useIsUnsent, useUnsentTickets } from '../useShownTickets';

const GROWS_WITH_THREAD = ['messages', 'statusChanges', 'waiting', 'version', 'updatedAt'] as const;

/** What the header shows. It keeps its identity while only the thread changes. */
export type TicketFacts = Omit<ShownDetail, (typeof GROWS_WITH_THREAD)[number]>;

const factsOf = (ticket?: ShownDetail): TicketFacts | undefined => ticket && omit(ticket, GROWS_WITH_THREAD);

function findListed(client: QueryClient, id: string): Ticket | undefined {
  const rows = client
    .getQueriesData<Page<Ticket> | Pages<Ticket>>({
      predicate: ({ queryKey }) => readOf(queryKey).endpoint === 'GET /tickets',
    })
    .flatMap(([, data]) => (data && 'pages' in data ? data.pages : (data ?? [])))
    .flatMap((page) => page.items.filter((row) => row.id === id));
  return maxBy(rows, ({ version }) => version);
}

/**
 * A ticket with its pending writes. Until its thread arrives, or offline without a copy, its row from a list stands in,
 * so it can be worked at once; `complete` is then false.
 */
export function useTicket(id: string, preview?: Ticket) {
  const { user } = useAccount();
  const client = useQueryClient();
  const pending = usePending(TICKET_WRITES, id);
  const uploads = useUploads(id);
  const refused = useParked(id).find(({ endpoint }) => endpoint === 'POST /tickets');
  const [unsent] = useUnsentTickets(id);
  const onServer = !useIsUnsent(id) && !refused;
  const query = useTicketRecord(id, onServer);
  const [listed] = useState(() => unsent ?? findListed(client, id));
  const gone = Boolean(refused) || hasStatus(query.error, 403) || hasStatus(query.error, 404);
  const { data } = query;

  const ticket = useMemo(() => {
    if (gone) return undefined;
    const row = listed ?? preview;
    // A newer row lends its fields but not its version, which would claim that replies missing here had been seen.
    const known =
      data && listed && listed.version > data.version ? { ...data, ...omit(listed, ['version', 'updatedAt']) } : data;
    const base = known ?? unsent ?? (row && withoutThread(row));
    return base && overlayDetail(base, withFileMessages(pending, uploads), user);
  }, [gone, data, listed, preview, unsent, pending, uploads, user]);

  return {
    ticket,
    facts: useShallow(factsOf)(ticket),
    query,
    refusal: refused?.refusal,
    complete: Boolean(data ?? unsent),
  };
}
