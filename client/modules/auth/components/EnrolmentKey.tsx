import type { Enrolment } from '@schooldesk/contract/auth/schemas';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { IconButton, Inline, Stack, Text } from '@/common/components';
import { copyText } from '@/common/device/clipboard';
import { makeStyles } from '@/common/theme';
import { lightColors } from '@/common/theme/colors';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';

const PICTURE_SIZE = 200;

/** Dark on light in both themes, since many scanners cannot read the reverse. */
function QrCode({ text }: { text: string }) {
  const { data, size } = encode(text, { border: 3 });
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <Svg width={PICTURE_SIZE} height={PICTURE_SIZE} viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} fill={lightColors.card} />
      <Path d={squares.join('')} fill={lightColors.text} />
    </Svg>
  );
}

export function EnrolmentKey({ enrolment: { secret, uri } }: { enrolment: Enrolment }) {
  const { t } = useTranslation(authStrings);
  const styles = useStyles();
  return (
    <Stack>
      <Text color="secondary">{t('enrol.scan')}</Text>
      <View accessible role="img" aria-label={t('enrol.picture')} style={styles.picture}>
        <QrCode text={uri} />
      </View>
      <Inline style={styles.key}>
        <Stack gap="xxs" grow>
          <Text variant="caption" color="secondary">
            {t('enrol.key')}
          </Text>
          <Text selectable variant="code" testID="authenticator-key">
            {secret.replace(/(.{4})(?=.)/g, '$1 ')}
          </Text>
        </Stack>
        <IconButton icon="copy-outline" color="action" label={t('enrol.copyKey')} onPress={() => copyText(secret)} />
      </Inline>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  picture: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.well },
  key: {
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.well,
    backgroundColor: colors.well,
  },
}));
