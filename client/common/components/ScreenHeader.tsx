import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRegistry } from '@/common/navigation';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { useBackPress } from './platform';
import { PaneContext, ScreenFrameContext, useGutter } from './screenContext';
import { Slots } from './Slots';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type HeaderProps = {
  title: string;
  /** Makes the title a button with a chevron, as for choosing a queue. */
  onTitlePress?: () => void;
  /** Drawn in place of the title, which still names the browser tab. */
  titleContent?: ReactNode;
  actions?: ReactNode;
  /** Replaces what the back arrow does; `false` removes the arrow. */
  onBack?: (() => void) | false;
};

export function ScreenHeader({
  title,
  onTitlePress,
  titleContent,
  actions,
  onBack,
  focused,
}: HeaderProps & { focused: boolean }) {
  const { t } = useTranslation(commonStrings);
  const styles = useStyles();
  const gutter = useGutter();
  const { wide } = useLayout();
  const pane = use(PaneContext);
  const place = use(ScreenFrameContext);
  const { statusItems, banners } = useRegistry();
  const goBack = onBack ?? (pane ? undefined : place.goBack);
  useBackPress(() => {
    if (!onBack || pane) return false;
    onBack();
    return true;
  });
  const carriesSlots = !wide && !pane && focused && place.workspaceName !== undefined;
  const large = place.main && !goBack && pane !== 'detail';
  // The workspace bar tops every main screen, even one opened from More, unless a record is showing in its place.
  const underBar = place.main && !onBack && !wide && !pane;

  const status = carriesSlots && <Slots slots={statusItems} props={{ placement: 'header' as const }} />;
  const banner = carriesSlots && <Slots slots={banners} props={{}} />;
  const variant = pane === 'list' ? 'heading' : large ? 'display' : wide && !pane ? 'title' : 'subheading';
  const heading = (
    <Text variant={variant} role="heading" numberOfLines={2} style={styles.shrinks}>
      {title}
    </Text>
  );
  const titleLine = (
    <View style={[gutter, styles.line, pane ? styles.inPane : wide && styles.onPage]}>
      {goBack && <IconButton icon="arrow-back" label={t('back')} testID="back" style={styles.back} onPress={goBack} />}
      <View style={styles.title}>
        {titleContent ??
          (onTitlePress ? (
            <Touchable testID="screen-title" onPress={onTitlePress} style={styles.titleButton}>
              {heading}
              <Icon name="chevron-down" />
            </Touchable>
          ) : (
            heading
          ))}
      </View>
      {!underBar && status}
      <View style={[styles.actions, !wide && !pane && styles.overhang]}>{actions}</View>
    </View>
  );

  if (!underBar) {
    return (
      <>
        {titleLine}
        {banner}
      </>
    );
  }
  return (
    <>
      <WorkspaceBar focused={focused} />
      {titleLine}
    </>
  );
}

/** Without a sidebar, this bar above a main screen shows the workspace's name and the frame's slots. */
function WorkspaceBar({ focused }: { focused: boolean }) {
  const styles = useStyles();
  const gutter = useGutter();
  const { workspaceName } = use(ScreenFrameContext);
  const { headerActions, statusItems, banners } = useRegistry();
  const carriesSlots = focused && workspaceName !== undefined;
  return (
    <>
      <View style={[gutter, styles.line]}>
        <Text variant="subheading" color="action" numberOfLines={1} style={styles.workspace}>
          {workspaceName}
        </Text>
        {carriesSlots && <Slots slots={statusItems} props={{ placement: 'header' as const }} />}
        <View style={[styles.actions, styles.overhang]}>
          {carriesSlots && <Slots slots={headerActions} props={{}} />}
        </View>
      </View>
      {carriesSlots && <Slots slots={banners} props={{}} />}
    </>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: size.touch + space.xs },
  onPage: { marginTop: space.page, marginBottom: space.sm },
  inPane: { marginTop: space.md, marginBottom: space.xs },
  // The icons line up with the page's margins, while their touch areas reach past them.
  back: { marginLeft: -space.md },
  overhang: { marginRight: -space.sm },
  workspace: { flex: 1 },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  shrinks: { flexShrink: 1 },
  titleButton: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.sm,
    minHeight: size.touch,
    marginLeft: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
