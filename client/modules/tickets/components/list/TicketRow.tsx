import { clamp } from 'es-toolkit';
import { memo } from 'react';
import { Row } from '@/common/components';
import { makeStyles, space, styleBy } from '@/common/theme';
import { useRow, type RowProps } from '../../hooks/list/useRow';
import { PRIORITY_LOOKS } from '../../looks';
import { CheckMark } from '../marks';
import { TicketSummary } from './TicketSummary';

const TEXT_HEIGHT = { threeLines: 56, fourLines: 72 };
const MOST_TEXT_GROWTH = 2;

export const ROW_GAP = space.xs;

/** Every row is as high as the next, so the list can place any of ten thousand without measuring one. */
export const rowHeightAt = ({ textScale, largeText }: { textScale: number; largeText: boolean }) =>
  Math.ceil(TEXT_HEIGHT[largeText ? 'fourLines' : 'threeLines'] * clamp(textScale, 1, MOST_TEXT_GROWTH)) + space.md;

const rowHeight = styleBy((height: number) => ({ height }));

export const TicketRow = memo(function TicketRow(props: RowProps & { withQueue: boolean }) {
  const { ticket, school, withQueue, pinned, height } = props;
  const styles = useStyles();
  const { atCursor, checked, pressable } = useRow(props);
  return (
    <Row
      edge={PRIORITY_LOOKS[ticket.priority].tone}
      selected={atCursor}
      style={[styles.row, rowHeight(height)]}
      {...pressable}
      {...(checked !== undefined && { role: 'checkbox', 'aria-checked': checked })}
    >
      {checked !== undefined && <CheckMark checked={checked} />}
      <TicketSummary {...{ ticket, school, withQueue, pinned }} />
    </Row>
  );
});

const useStyles = makeStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: ROW_GAP,
    paddingVertical: 0,
    outlineOffset: -1,
  },
}));
