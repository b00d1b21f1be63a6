import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { useCallback, type ReactElement } from 'react';
import { PagedList } from '@/common/components';
import { makeStyles, useLayout } from '@/common/theme';
import type { RowStore } from './rowState';
import { ROW_GAP, rowHeightAt, TicketRow, type RowHandlers } from './TicketRow';
import { useListScroll } from './useListScroll';
import type { TicketRows } from './useTicketRows';

type TicketListProps = RowHandlers & TicketRows & { store: RowStore; pinnedId?: string; empty: ReactElement };

export function TicketList({ query, rows, store, pinnedId, empty, onPress, onLongPress, onApproach }: TicketListProps) {
  const styles = useStyles();
  const height = rowHeightAt(useLayout());
  const pitch = height + ROW_GAP;
  const scrolling = useListScroll<Ticket>(rows, store, pitch);

  const renderItem = useCallback(
    ({ item }: { item: Ticket }) => (
      <TicketRow ticket={item} pinned={item.id === pinnedId} {...{ store, height, onPress, onLongPress, onApproach }} />
    ),
    [pinnedId, store, height, onPress, onLongPress, onApproach],
  );
  const getItemLayout = useCallback(
    (_rows: unknown, index: number) => ({ index, length: pitch, offset: index * pitch }),
    [pitch],
  );

  return (
    <PagedList<Ticket>
      testID="ticket-list"
      query={query}
      items={rows}
      empty={empty}
      renderItem={renderItem}
      getItemLayout={getItemLayout}
      // Small batches keep each task short on a slow device.
      windowSize={3}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      contentContainerStyle={styles.content}
      {...scrolling}
    />
  );
}

// The rows bring their own gap, since the list's would also surround its spacers and put every offset out.
const useStyles = makeStyles(() => ({ content: { gap: 0 } }));
