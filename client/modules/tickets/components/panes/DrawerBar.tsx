import { Button, IconButton, Inline } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { useSources } from '../../hooks/list/useSources';
import type { ListView } from '../../services/list/listView';

type DrawerBarProps = { view: ListView; shown: boolean; onToggle: () => void; onStep: (direction: 1 | -1) => void };

/** Stands in for the list while two tickets fill the screen. */
export function DrawerBar({ view, shown, onToggle, onStep }: DrawerBarProps) {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const title = useSources(view).current?.label ?? t('title');
  return (
    <Inline gap="xs" style={styles.bar}>
      <Button
        compact
        variant="tinted"
        icon="list"
        label={title}
        aria-label={t('panes.showList', { title })}
        aria-expanded={shown}
        style={styles.toggle}
        onPress={onToggle}
      />
      <IconButton icon="chevron-up" label={t('panes.previous')} repeats onPress={() => onStep(-1)} />
      <IconButton icon="chevron-down" label={t('panes.next')} repeats onPress={() => onStep(1)} />
    </Inline>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { paddingHorizontal: space.md, paddingVertical: space.xs },
  toggle: { flexShrink: 1 },
}));
