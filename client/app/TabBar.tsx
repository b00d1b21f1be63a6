import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/common/components';
import { useRegistry, type MenuEntry } from '@/common/navigation';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { activeEntry, iconFor, tabEntries, useOpenEntry } from './menu';
import { screenNamed } from './routes';
import { showsDetail } from './ScreenHost';

export function TabBar({ state, insets }: BottomTabBarProps) {
  const { t } = useTranslation(commonStrings);
  const styles = useStyles();
  const { wide } = useLayout();
  const { menu, screens } = useRegistry();
  const route = state.routes[state.index];
  if (wide || !route || showsDetail(screenNamed(screens, route.name), route)) return null;

  const entries = tabEntries(menu);
  const active = activeEntry(entries, route.name, screens) ?? entries.at(-1);
  return (
    <View role="navigation" aria-label={t('frame.menu')} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {entries.map((entry) => (
          <Tab key={entry.screen} entry={entry} active={entry === active} />
        ))}
      </View>
    </View>
  );
}

function Tab({ entry, active }: { entry: MenuEntry; active: boolean }) {
  const styles = useStyles();
  const open = useOpenEntry(entry, active);
  const color = active ? 'onSolid' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={entry.label}
      aria-selected={active}
      testID={`menu-${entry.screen}`}
      onPress={open}
      style={[styles.tab, active && styles.active]}
    >
      <Icon name={iconFor(entry, active)} size={22} color={color} />
      <Text variant="labelSmall" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {entry.label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, shadows }) => ({
  bar: {
    ...shadows.bar,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.dialog,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.touch,
    minHeight: size.touch + space.xs,
    borderRadius: radius.full,
  },
  active: { paddingHorizontal: space.sm, backgroundColor: colors.activeTab },
}));
