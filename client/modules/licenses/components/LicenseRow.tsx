import { type LicenseBadge, licenseBadges } from '@schooldesk/contract/licenses/rules';
import type { License } from '@schooldesk/contract/licenses/schemas';
import { View } from 'react-native';
import { Inline, Pill, Row, Stack, Text } from '@/common/components';
import { formatDate, toCalendarDate } from '@/common/dates';
import { makeStyles, type Tone, useLayout, useTheme } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { licenseStrings } from '@/i18n/en/licenses';

const BADGE_TONES: Record<LicenseBadge, Tone> = { expired: 'red', expiringSoon: 'amber', overAllocation: 'red' };

export function LicenseRow({ license, onPress }: { license: License; onPress?: () => void }) {
  const { t } = useTranslation(licenseStrings);
  const styles = useStyles();
  const { tones } = useTheme();
  const { roomy } = useLayout();
  const { product, seatsUsed, seatsTotal, expiresOn } = license;
  const badges = licenseBadges(license, toCalendarDate());
  const [firstBadge] = badges;
  const used = Math.min(1, seatsUsed / Math.max(1, seatsTotal));
  const fill = tones[badges.includes('overAllocation') ? 'red' : 'indigo'].solid;
  return (
    <Row testID="license" edge={firstBadge ? BADGE_TONES[firstBadge] : 'indigo'} onPress={onPress}>
      <View style={[styles.parts, roomy && styles.sideBySide]}>
        <Stack gap="xs" grow={roomy}>
          <Inline wrap>
            <Text variant="rowTitle" style={styles.product}>
              {product}
            </Text>
            {badges.map((badge) => (
              <Pill key={badge} label={t(`badge.${badge}`)} tone={BADGE_TONES[badge]} />
            ))}
          </Inline>
          <Text variant="caption" color="secondary">
            {t(firstBadge === 'expired' ? 'expired' : 'expires', { date: formatDate(expiresOn) })}
          </Text>
        </Stack>
        <Stack gap="xs" grow={roomy}>
          <Text variant="bodySmall">
            {t('seats', { used: seatsUsed.toLocaleString(), total: seatsTotal.toLocaleString() })}
          </Text>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${used * 100}%`, backgroundColor: fill }]} />
          </View>
        </Stack>
      </View>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  parts: { gap: space.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
  product: { flexShrink: 1 },
  track: { height: space.sm, borderRadius: space.xs, backgroundColor: colors.divider, overflow: 'hidden' },
  bar: { height: '100%' },
}));
