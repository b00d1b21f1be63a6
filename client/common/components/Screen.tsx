import { useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFieldInView } from '@/common/keyboard/useFieldInView';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { AddButton, Button, IconButton } from './Button';
import { KeyboardClearance } from './KeyboardClearance';
import { useDocumentTitle } from './platform';
import { PaneContext, ReadableContext, ScreenFrameContext, useGutter } from './screenContext';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { canPullToRefresh, useRefreshControl } from './useRefreshControl';

type ScreenProps = HeaderProps & {
  children?: ReactNode;
  /** False leaves out the header, as on the sign-in screens. */
  header?: boolean;
  /** False when the content scrolls by itself; it then sets its own margins with `useGutter`. */
  scroll?: boolean;
  /** At most 720 wide, for forms and articles. */
  readable?: boolean;
  /** Pinned under the title: search, chips, tabs. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The add action: a button beside the title on wide screens, and a round floating one on others. */
  add?: { label: string; shortLabel?: string; onPress: () => unknown } | false;
  floating?: ReactNode;
  /** Pull to refresh on phones, a button in browsers. */
  onRefresh?: () => unknown;
  testID?: string;
};

export function Screen({ readable = false, ...screen }: ScreenProps) {
  return (
    <ReadableContext value={readable}>
      <ScreenLayout {...screen} />
    </ReadableContext>
  );
}

function ScreenLayout({
  children,
  header = true,
  scroll = true,
  toolbar,
  footer,
  add,
  floating,
  onRefresh,
  testID,
  actions,
  ...heading
}: ScreenProps) {
  const { t } = useTranslation(commonStrings);
  const styles = useStyles();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const { wide } = useLayout();
  const pane = use(PaneContext);
  const { aboveTabBar, workspaceName } = use(ScreenFrameContext);
  const refreshControl = useRefreshControl(onRefresh);
  const fieldInView = useFieldInView('screen');
  useDocumentTitle(focused && pane !== 'detail' ? `${heading.title} · ${workspaceName ?? t('appName')}` : undefined);

  // Beside the sidebar and round a pane, the frame keeps clear of the system's bars.
  const framed = (wide && workspaceName !== undefined) || pane !== null;
  const safeArea = !framed && { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const homeBar = { paddingBottom: framed || aboveTabBar ? 0 : insets.bottom };
  const allActions = (
    <>
      {onRefresh && !canPullToRefresh && (
        <IconButton icon="refresh" label={t('refresh')} color="secondary" onPress={onRefresh} />
      )}
      {actions}
      {add && wide && (
        <Button compact icon="add" label={add.shortLabel ?? add.label} aria-label={add.label} onPress={add.onPress} />
      )}
    </>
  );
  const overContent = add && !wide ? <AddButton label={add.label} onPress={add.onPress} /> : floating;

  return (
    <KeyboardClearance
      covered={homeBar.paddingBottom}
      testID={testID}
      style={[styles.fill, !pane && styles.page, safeArea]}
    >
      {header && <ScreenHeader {...heading} actions={allActions} focused={focused} />}
      {toolbar ? <View style={[gutter, styles.toolbar]}>{toolbar}</View> : null}
      <View style={[styles.fill, !footer && homeBar]}>
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              {...fieldInView}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[gutter, styles.content, Boolean(overContent) && styles.clearOfButton]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {overContent}
        </View>
      </View>
      {footer ? (
        <View style={[!pane && (wide ? styles.ruled : styles.bar), homeBar]}>
          <View style={[gutter, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardClearance>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, shadows }) => ({
  fill: { flex: 1 },
  page: { backgroundColor: colors.page },
  toolbar: { gap: space.xs, paddingBottom: space.xs },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.sm, paddingBottom: space.xl },
  clearOfButton: { paddingBottom: size.addButton + space.xxl },
  bar: {
    ...shadows.bar,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
  footer: { gap: space.sm, paddingVertical: space.md },
}));
