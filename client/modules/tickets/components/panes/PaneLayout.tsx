import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SlideOver } from '@/common/components';
import { PaneContext } from '@/common/components/screenContext';
import { makeStyles, useLayout } from '@/common/theme';
import { size } from '@/common/theme/tokens';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';

type PaneLayoutProps = {
  list: ReactNode;
  /** The open ticket, or what fills its place. The list has the whole width while there is neither. */
  open: ReactNode;
  pinned: ReactNode;
  /** Set when two tickets take the whole width, and the list slides over them. */
  drawer?: { shown: boolean; bar: ReactNode; onClose: () => void };
};

const LIST_WIDTH = { tight: 344, roomy: 424 };

/** One, two or three panes. Each keeps its place in the tree at every width, so a rotation loses nothing. */
export function PaneLayout({ list, open, pinned, drawer }: PaneLayoutProps) {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const { wide, upright, rail, panes } = useLayout();
  const width = panes < 3 || (pinned && rail) ? LIST_WIDTH.tight : pinned ? size.listPane : LIST_WIDTH.roomy;
  const beside = wide ? { width: upright ? size.uprightListPane : width } : styles.hidden;
  const docked = open || pinned ? beside : styles.fill;
  return (
    <View style={styles.page}>
      {drawer?.bar}
      <View style={[styles.panes, drawer && styles.twoTickets]}>
        {drawer?.shown && (
          <Pressable role="button" aria-label={t('panes.hideList')} style={styles.scrim} onPress={drawer.onClose} />
        )}
        <SlideOver
          role="region"
          aria-label={t('panes.list')}
          shown={drawer?.shown}
          style={drawer ? styles.drawer : docked}
        >
          <PaneContext value={wide ? 'list' : null}>{list}</PaneContext>
        </SlideOver>
        {open}
        {pinned}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadows }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  panes: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  twoTickets: { paddingLeft: space.md },
  fill: { flex: 1, minWidth: 0 },
  hidden: { display: 'none' },
  scrim: { ...StyleSheet.absoluteFill, zIndex: 1, backgroundColor: colors.scrim },
  drawer: {
    ...shadows.floating,
    zIndex: 2,
    borderTopRightRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.page,
  },
}));
