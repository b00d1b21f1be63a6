import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, useLayout } from '@/common/theme';
import { PaneContext } from './screenContext';

type SplitViewProps = {
  list: ReactNode;
  detail?: ReactNode;
  /** Fills the detail pane of a wide screen while nothing is open. */
  placeholder: ReactNode;
};

/**
 * List and detail side by side on a wide screen; on a narrow one the detail covers the list. Both stay mounted
 * across the breakpoint, so scroll position and typed text survive a rotation.
 */
export function SplitView({ list, detail, placeholder }: SplitViewProps) {
  const styles = useStyles();
  const { wide, upright } = useLayout();
  const open = Boolean(detail);
  return (
    <View style={styles.split}>
      <View style={wide ? [styles.list, upright && styles.slim] : open ? styles.hidden : styles.fill}>
        <PaneContext value={wide ? 'list' : null}>{list}</PaneContext>
      </View>
      {(wide || open) && <Pane plain={!wide}>{open ? detail : placeholder}</Pane>}
    </View>
  );
}

/** A white pane. A `Screen` inside it leaves the back arrow and the frame's slots to the page. */
export function Pane({ plain, style, children, ...rest }: ViewProps & { plain?: boolean; ref?: Ref<View> }) {
  const styles = useStyles();
  return (
    <View style={[styles.fill, !plain && styles.pane, style]} {...rest}>
      <PaneContext value={plain ? null : 'detail'}>{children}</PaneContext>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, shadows }) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  fill: { flex: 1, minWidth: 0 },
  hidden: { display: 'none' },
  list: { width: size.listPane },
  slim: { width: size.uprightListPane },
  pane: {
    ...shadows.card,
    overflow: 'hidden',
    marginVertical: space.md,
    marginRight: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
