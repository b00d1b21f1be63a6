import { memo, useState } from 'react';
import { useStore } from 'zustand';
import { ErrorBoundary } from '@/common/components';
import { rowOf, type RowStore } from '../../services/list/rowState';
import { TicketPane, type TicketPaneProps } from '../detail/TicketPane';

/**
 * A ticket beside the list. It reads its row only once, so that later changes to the list do not render a long thread
 * again.
 */
export const ListedTicket = memo(function ListedTicket({ store, ...pane }: TicketPaneProps & { store: RowStore }) {
  const [borrowed, borrow] = useState(() => rowOf(store, pane.ticketId));
  const row = useStore(store, () => borrowed ?? rowOf(store, pane.ticketId));
  if (row !== borrowed) borrow(row);
  return (
    <ErrorBoundary>
      <TicketPane {...pane} preview={row} />
    </ErrorBoundary>
  );
});
