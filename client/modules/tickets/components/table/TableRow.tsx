import { memo } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '@/common/components';
import { currentPageProps, gridCellProps } from '@/common/components/platform';
import { makeStyles, size } from '@/common/theme';
import { useMinute } from '@/common/useMinute';
import { ticketStrings } from '@/i18n/en/tickets';
import { useRow, type RowProps } from '../../hooks/list/useRow';
import { ticketName } from '../../looks';
import { CheckMark } from '../marks';
import { type ColumnName, COLUMNS, grid, widths } from './columns';

export const TABLE_ROW_HEIGHT = size.touch;

type CellsProps = Pick<RowProps, 'ticket' | 'school'> & { columns: ColumnName[] };

export const TableRow = memo(function TableRow(props: RowProps & CellsProps & { index: number }) {
  const { ticket, school, columns, index, onMark } = props;
  const styles = useStyles();
  const { atCursor, checked, pressable } = useRow(props);
  return (
    <Touchable
      role="row"
      broad
      aria-selected={checked}
      style={[grid.row, styles.row, checked && styles.checked, atCursor && styles.atCursor]}
      hoverStyle={atCursor ? styles.atCursor : undefined}
      {...{ 'aria-rowindex': index + 2 }}
      {...currentPageProps(atCursor)}
      {...pressable}
    >
      {onMark && (
        <View style={grid.selection} {...gridCellProps}>
          {/* A row is one stop for Tab. The keyboard selects with x, or from the list's menu. */}
          <Touchable
            role="checkbox"
            tabIndex={-1}
            aria-checked={Boolean(checked)}
            aria-label={ticketStrings.t('named', { name: ticketName(ticket), subject: ticket.subject })}
            style={styles.checkbox}
            onPress={() => onMark(ticket.id)}
          >
            <CheckMark checked={Boolean(checked)} size={18} />
          </Touchable>
        </View>
      )}
      <Cells {...{ ticket, school, columns }} />
    </Touchable>
  );
});

/** Apart from its row, so that the cursor and the pointer pass without drawing a cell again. */
const Cells = memo(function Cells({ ticket, school, columns }: CellsProps) {
  const now = useMinute();
  return columns.map((name) => {
    const content = COLUMNS[name].draw(ticket, { school, now });
    const style = [grid.cell, widths[name]];
    return content && typeof content === 'object' ? (
      <View key={name} style={[style, grid.parts]} {...gridCellProps}>
        {content}
      </View>
    ) : (
      <Text key={name} variant="caption" color="secondary" numberOfLines={1} style={style} {...gridCellProps}>
        {content}
      </Text>
    );
  });
});

const useStyles = makeStyles(({ colors, radius }) => ({
  row: { height: TABLE_ROW_HEIGHT, borderBottomWidth: 1, borderBottomColor: colors.divider, outlineOffset: -2 },
  checked: { backgroundColor: colors.well },
  atCursor: { backgroundColor: colors.actionTint, boxShadow: `inset 0 0 0 2px ${colors.action}` },
  checkbox: { alignItems: 'center', justifyContent: 'center', height: size.touch, borderRadius: radius.full },
}));
