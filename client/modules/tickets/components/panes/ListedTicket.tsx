import { memo, useState } from 'react';
import { useStore } from 'zustand';
import { ErrorBoundary } from '@/common/components';
import { TicketPane, type TicketPaneProps } from '../detail/TicketPane';
import { rowOf, type RowStore } from '../../services/list/rowState';

/** A ticket beside the list. It borrows its row once, so the list's later changes don't draw a long thread again. */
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
