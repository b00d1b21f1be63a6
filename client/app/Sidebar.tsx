import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, CountBadge, Icon, Text, Touchable } from '@/common/components';
import { useMenuBadge } from '@/common/components/MenuList';
import { currentPageProps, tooltipRef } from '@/common/components/platform';
import { Slots } from '@/common/components/Slots';
import { useRegistry, type MenuEntry, type StatusItemProps } from '@/common/navigation';
import type { Placement } from '@/common/navigation/feature';
import { useAccount } from '@/common/session/access';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { activeEntry, iconFor, sidebarEntries, useOpenEntry } from './menu';

export function Sidebar({ current }: { current: string | undefined }) {
  const { t } = useTranslation(commonStrings);
  const styles = useStyles();
  const { rail } = useLayout();
  const insets = useSafeAreaInsets();
  const { displayName } = useAccount().workspace;
  const { menu, screens, statusItems } = useRegistry();
  const entries = sidebarEntries(menu);
  const active = activeEntry(entries, current, screens);
  const links = (placement: Placement) =>
    entries
      .filter((entry) => entry.placement === placement)
      .map((entry) => <SidebarLink key={entry.screen} entry={entry} active={entry === active} />);
  const group = (placement: 'work' | 'oversight') =>
    links(placement).length > 0 && (
      <>
        {rail ? (
          <View style={styles.rule} />
        ) : (
          <Text variant="overline" color="secondary" style={styles.group}>
            {t(`frame.${placement}`)}
          </Text>
        )}
        {links(placement)}
      </>
    );

  return (
    <View
      role="navigation"
      aria-label={t('frame.menu')}
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }]}
    >
      <ScrollView
        style={rail ? styles.rail : styles.full}
        contentContainerStyle={styles.content}
        showsVerticalScrollIndicator={false}
      >
        <View style={[styles.workspace, rail && styles.centred]}>
          {rail ? (
            <Avatar name={displayName} size={36} />
          ) : (
            <Text variant="subheading" color="action" numberOfLines={2}>
              {displayName}
            </Text>
          )}
        </View>
        {links('top')}
        {group('work')}
        {group('oversight')}
        <View style={styles.spacer} />
        <Slots<StatusItemProps> slots={statusItems} props={{ placement: rail ? 'rail' : 'sidebar' }} />
        {links('footer')}
      </ScrollView>
    </View>
  );
}

function SidebarLink({ entry, active }: { entry: MenuEntry; active: boolean }) {
  const { t } = useTranslation(commonStrings);
  const styles = useStyles();
  const { rail } = useLayout();
  const open = useOpenEntry(entry, active);
  const badge = useMenuBadge(entry);
  const color = active ? 'onSolid' : 'text';
  return (
    <Touchable
      ref={tooltipRef(rail ? entry.label : '')}
      role="link"
      aria-label={badge ? t('frame.withBadge', { label: entry.label, badge: badge.text }) : entry.label}
      testID={`menu-${entry.screen}`}
      onPress={open}
      style={[styles.link, rail && styles.centred, active && styles.active]}
      {...currentPageProps(active)}
    >
      <Icon name={iconFor(entry, active)} color={color} />
      {rail ? (
        <CountBadge count={badge?.count} tone="indigo" />
      ) : (
        <>
          <Text variant="label" color={color} style={styles.label}>
            {entry.label}
          </Text>
          <Text variant="labelSmall" color={color}>
            {badge?.text}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, shadows }) => ({
  sidebar: {
    ...shadows.card,
    borderTopRightRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  full: { width: size.sidebar },
  rail: { width: size.rail },
  content: { flexGrow: 1, gap: space.xxs, padding: space.md },
  workspace: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
  },
  group: { marginTop: space.md, marginBottom: space.xs, paddingHorizontal: space.md },
  rule: { height: 1, margin: space.sm, backgroundColor: colors.divider },
  spacer: { flexGrow: 1, minHeight: space.lg },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.well,
  },
  centred: { justifyContent: 'center', paddingHorizontal: 0 },
  active: { backgroundColor: colors.action },
  label: { flex: 1 },
}));
