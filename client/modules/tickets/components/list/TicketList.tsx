import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import type { TicketSort } from '@schooldesk/contract/tickets/views';
import { useCallback, useLayoutEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner, PagedList, useGutter } from '@/common/components';
import { scrollbarRoom } from '@/common/components/platform';
import { errorMessage } from '@/common/errors';
import { useAllows } from '@/common/session/access';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { ticketStrings } from '@/i18n/en/tickets';
import { useSchools } from '@/modules/schools/hooks/useSchools';
import { useRefresh } from '@/sync';
import { useListScroll } from '../../hooks/list/useListScroll';
import { useMarkingAll } from '../../hooks/list/useMarkingAll';
import type { RowHandlers } from '../../hooks/list/useRow';
import { useTicketRows, type TicketRows } from '../../hooks/list/useTicketRows';
import { useTicketCounts } from '../../services/api';
import { sortOf, type ListView } from '../../services/list/listView';
import type { RowStore } from '../../services/list/rowState';
import { type ColumnName, columnsFor } from '../table/columns';
import { TableHead } from '../table/TableHead';
import { TABLE_ROW_HEIGHT, TableRow } from '../table/TableRow';
import { EvenList } from './EvenList';
import { ROW_GAP, rowHeightAt, TicketRow } from './TicketRow';

const TABLE_ROWS_ON_SCREEN = 17;

type ListProps = RowHandlers & { store: RowStore; pinnedId?: string; empty: ReactElement };
type TicketListProps = ListProps & { view: ListView; asTable: boolean; onSort: (sort: TicketSort) => void };

/** Reads the view's tickets, and shares them through the store. One list draws both shapes, so it keeps its place. */
export function TicketList({ view, asTable, onSort, ...list }: TicketListProps) {
  const { t } = useTranslation(ticketStrings);
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  const gutter = useGutter();
  const refresh = useRefresh();
  const works = useAllows(WORKS_TICKETS);
  const withSchool = useSchools().inUse;
  const { store } = list;
  const follows = useTicketCounts().data?.follows;
  const order = useStore(store, (state) => state.order);
  const { query, rows, mixesQueues: withQueue } = useTicketRows(view, order);
  useMarkingAll(store, { query, rows });
  useLayoutEffect(() => store.setState({ rows }), [store, rows]);

  // The head stays while another order loads, so that the pressed heading keeps the focus.
  const tabular = asTable && (rows ? rows.length > 0 : !query.error);
  const columns = useMemo(
    () => (tabular ? columnsFor({ works, follows, withSchool, withQueue }) : undefined),
    [tabular, works, follows, withSchool, withQueue],
  );
  const rowCount = rows && !query.hasNextPage ? rows.length + 1 : -1;
  return (
    <>
      {query.isRefetchError && Boolean(rows?.length) && (
        <View style={gutter}>
          <Banner
            tone="red"
            message={errorMessage(query.error)}
            action={{ label: common('tryAgain'), onPress: () => refresh() }}
          />
        </View>
      )}
      <View
        style={[styles.fill, tabular && styles.table]}
        {...(tabular && { role: 'grid', 'aria-label': t('title'), 'aria-rowcount': rowCount })}
      >
        {columns && (
          <TableHead
            columns={columns}
            selectable={Boolean(list.onMark)}
            sort={sortOf(view)}
            onSort={view.q ? undefined : onSort}
          />
        )}
        <Rows key={JSON.stringify(view)} {...{ query, rows, columns, withQueue, ...list }} />
      </View>
    </>
  );
}

/** With `columns`, the rows are a table's. */
type RowsProps = ListProps & TicketRows & { columns?: ColumnName[]; withQueue: boolean };

function Rows({ query, rows, columns, withQueue, store, pinnedId, empty, onPress, onMark, onApproach }: RowsProps) {
  const styles = useStyles();
  const layout = useLayout();
  const { nameOf } = useSchools();
  const height = columns ? TABLE_ROW_HEIGHT : rowHeightAt(layout);
  const pitch = columns ? height : height + ROW_GAP;
  const scrolling = useListScroll<Ticket>(rows, store, pitch);

  const renderItem = useCallback(
    ({ item: ticket, index }: { item: Ticket; index: number }) => {
      const school = nameOf(ticket.schoolId);
      const row = { ticket, school, pinned: ticket.id === pinnedId, store, height, onPress, onMark, onApproach };
      return columns ? <TableRow {...row} {...{ columns, index }} /> : <TicketRow {...row} withQueue={withQueue} />;
    },
    [columns, withQueue, nameOf, pinnedId, store, height, onPress, onMark, onApproach],
  );

  return (
    <PagedList<Ticket, { pitch: number }>
      as={EvenList}
      testID="ticket-list"
      query={query}
      items={rows}
      empty={empty}
      renderItem={renderItem}
      pitch={pitch}
      {...(columns && { initialNumToRender: TABLE_ROWS_ON_SCREEN })}
      style={columns && scrollbarRoom}
      contentContainerStyle={[styles.content, columns && styles.flush]}
      {...scrolling}
    />
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadows }) => ({
  fill: { flex: 1 },
  table: {
    ...shadows.card,
    marginHorizontal: space.md,
    marginBottom: space.md,
    overflow: 'hidden',
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  // The rows bring their own gap, since the list's would also surround its spacers and put every offset out.
  content: { gap: 0 },
  flush: { paddingTop: 0, paddingBottom: 0, paddingHorizontal: 0 },
}));
