import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { toast } from '@/common/components';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { MOST_MARKED, type RowStore } from '../../services/list/rowState';
import type { TicketRows } from './useTicketRows';

/** Carries out "Select all": loads the rest of the list first, and says so if some are left out. */
export function useMarkingAll(store: RowStore, { query, rows = [] }: TicketRows): void {
  const { t } = useTranslation(ticketStrings);
  const wanted = useStore(store, ({ markingAll }) => markingAll);
  const askedAt = useRef<number>(null);

  const proceed = useEffectEvent(() => {
    const incomplete = query.hasNextPage && rows.length < MOST_MARKED;
    if (incomplete && askedAt.current !== rows.length) {
      askedAt.current = rows.length;
      void query.fetchNextPage();
      return;
    }
    store.setState({ markingAll: false, marked: new Set(rows.slice(0, MOST_MARKED).map(({ id }) => id)) });
    if (incomplete) toast.error(t('bulk.onlyLoaded', { count: rows.length }));
    else if (query.hasNextPage || rows.length > MOST_MARKED) toast.info(t('bulk.onlyFirst', { count: MOST_MARKED }));
  });

  useEffect(() => {
    if (!wanted) askedAt.current = null;
    else if (!query.isFetching) proceed();
  }, [wanted, query.isFetching, query.errorUpdatedAt, rows.length]);
}
