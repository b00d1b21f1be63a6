import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { useCallback, useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner, PagedList, useGutter } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { useRefresh } from '@/sync';
import { useListScroll } from '../../hooks/list/useListScroll';
import { useMarkingAll } from '../../hooks/list/useMarkingAll';
import { useTicketRows, type TicketRows } from '../../hooks/list/useTicketRows';
import type { ListView } from '../../services/list/listView';
import type { RowStore } from '../../services/list/rowState';
import { ROW_GAP, rowHeightAt, TicketRow, type RowHandlers } from './TicketRow';

type RowsProps = RowHandlers & { store: RowStore; pinnedId?: string; empty: ReactElement };

/** Reads the view's tickets, and shares them through the store. */
export function TicketList({ view, ...list }: RowsProps & { view: ListView }) {
  const { t } = useTranslation(commonStrings);
  const gutter = useGutter();
  const refresh = useRefresh();
  const { store } = list;
  const order = useStore(store, (state) => state.order);
  const { query, rows } = useTicketRows(view, order);
  useMarkingAll(store, { query, rows });
  useLayoutEffect(() => store.setState({ rows }), [store, rows]);
  return (
    <>
      {query.isRefetchError && Boolean(rows?.length) && (
        <View style={gutter}>
          <Banner
            tone="red"
            message={errorMessage(query.error)}
            action={{ label: t('tryAgain'), onPress: () => refresh() }}
          />
        </View>
      )}
      <Rows key={JSON.stringify(view)} {...{ query, rows, ...list }} />
    </>
  );
}

function Rows({ query, rows, store, pinnedId, empty, onPress, onLongPress, onApproach }: RowsProps & TicketRows) {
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
