import type { TicketSort } from '@schooldesk/contract/tickets/views';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/common/components';
import { scrollbarRoom } from '@/common/components/platform';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketListStrings } from '@/i18n/en/tickets.list';
import { type ColumnName, COLUMNS, grid, widths } from './columns';

/** `onSort` is left out while the order cannot be changed. */
type Sorting = { sort: TicketSort; onSort?: (sort: TicketSort) => void };

export const TableHead = memo(function TableHead(props: Sorting & { columns: ColumnName[]; selectable: boolean }) {
  const { columns, selectable, ...sorting } = props;
  const { t } = useTranslation(ticketListStrings);
  const styles = useStyles();
  return (
    <View role="row" style={[grid.row, styles.head, scrollbarRoom]} {...{ 'aria-rowindex': 1 }}>
      {selectable && <View role="columnheader" aria-label={t('selection')} style={grid.selection} />}
      {columns.map((name) => (
        <ColumnHeading key={name} name={name} {...sorting} />
      ))}
    </View>
  );
});

function ColumnHeading({ name, sort, onSort }: Sorting & { name: ColumnName }) {
  const { t } = useTranslation(ticketListStrings);
  const styles = useStyles();
  const { sorts, descends = false } = COLUMNS[name];
  const column = t(`column.${name}`);
  const sorted = sorts?.includes(sort);
  const descending = (sort === sorts?.[0]) === descends;
  const label = (
    <Text variant="labelSmall" color={sorted ? 'action' : 'secondary'} numberOfLines={1}>
      {column}
    </Text>
  );
  return (
    <View
      role="columnheader"
      style={[grid.cell, widths[name]]}
      {...(sorted && { 'aria-sort': descending ? 'descending' : 'ascending' })}
    >
      {sorts && onSort ? (
        <Touchable
          aria-label={sorted ? t('sorted', { column, order: t(`sort.${sort}`) }) : t('sortBy', { column })}
          style={[grid.parts, styles.button]}
          onPress={() => onSort(sort === sorts[0] ? sorts[1] : sorts[0])}
        >
          {label}
          <Icon
            name={sorted ? (descending ? 'arrow-down' : 'arrow-up') : 'swap-vertical'}
            size={14}
            color={sorted ? 'action' : 'secondary'}
          />
        </Touchable>
      ) : (
        label
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  head: { height: size.touch, overflow: 'hidden', backgroundColor: colors.well },
  button: {
    height: size.touch,
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
}));
