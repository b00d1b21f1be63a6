import type { ReactNode } from 'react';
import { Image, ScrollView, View } from 'react-native';
import appIcon from '@/assets/splash.png';
import { Icon, Inline, Screen, Stack, Text, type IconName } from '@/common/components';
import { useSession } from '@/common/session/store';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { authStartupStrings } from '@/i18n/en/auth.startup';

type SignInLayoutProps = { title: string; lead?: string; children?: ReactNode; testID?: string };

/** The page of every step on the way in: a card, with the product's own panel beside it on a wide screen. */
export function SignInLayout({ title, lead, children, testID }: SignInLayoutProps) {
  const styles = useStyles();
  const { roomy, wide, upright } = useLayout();
  const besideSidebar = useSession((session) => session.status === 'signedIn');
  const withPanel = wide && !upright && !besideSidebar;
  const level = { 'aria-level': 1 };
  return (
    <Screen title={title} header={false} scroll={false} testID={testID}>
      <View style={styles.columns}>
        {withPanel && <ProductPanel />}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={[styles.stage, roomy && styles.centred]}
        >
          <View role="form" aria-label={title} style={[styles.sheet, roomy && styles.card]}>
            <Stack gap="xs" style={styles.heading}>
              {!withPanel && <Image source={appIcon} aria-hidden style={[styles.icon, styles.aboveTitle]} />}
              <Text variant="display" role="heading" center={!withPanel} {...level}>
                {title}
              </Text>
              {lead ? (
                <Text color="secondary" center={!withPanel}>
                  {lead}
                </Text>
              ) : null}
            </Stack>
            {children}
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}

const POINTS: { icon: IconName; text: string }[] = [
  { icon: 'ticket-outline', text: authStartupStrings.t('pitchTickets') },
  { icon: 'checkmark-done-circle-outline', text: authStartupStrings.t('pitchRequests') },
  { icon: 'cloud-offline-outline', text: authStartupStrings.t('pitchOffline') },
];

function ProductPanel() {
  const { t } = useTranslation(authStartupStrings);
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Inline gap="md">
        <Image source={appIcon} aria-hidden style={styles.icon} />
        <Text variant="heading" tone="indigo">
          {common('appName')}
        </Text>
      </Inline>
      <Stack gap="lg" style={styles.pitch}>
        <Text variant="display">{t('pitch')}</Text>
        {POINTS.map(({ icon, text }) => (
          <Inline key={icon} gap="md" style={styles.point}>
            <Icon name={icon} size={24} color="action" />
            <Text weight="medium" style={styles.scroller}>
              {text}
            </Text>
          </Inline>
        ))}
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius, size, shadows }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  scroller: { flex: 1 },
  stage: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.page, paddingVertical: space.xxl },
  centred: { justifyContent: 'center' },
  sheet: { width: '100%', maxWidth: size.dialog, gap: space.md },
  card: { ...shadows.card, padding: space.xxl, borderRadius: radius.card, backgroundColor: colors.card },
  heading: { marginBottom: space.sm },
  icon: { width: size.addButton, height: size.addButton, borderRadius: radius.row },
  aboveTitle: { alignSelf: 'center', marginBottom: space.md },
  panel: {
    width: '38%',
    margin: space.md,
    padding: space.xxxl,
    borderRadius: radius.card,
    backgroundColor: tones.indigo.tint,
  },
  pitch: { flex: 1, justifyContent: 'center', paddingBottom: size.addButton },
  point: {
    ...shadows.card,
    padding: space.lg,
    borderRadius: radius.row,
    borderLeftWidth: size.edge,
    borderLeftColor: colors.action,
    backgroundColor: colors.card,
  },
}));
