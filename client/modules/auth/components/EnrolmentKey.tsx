import type { Enrolment } from '@schooldesk/contract/auth/schemas';
import { IconButton, Inline, Stack, Text } from '@/common/components';
import { QrCode } from '@/common/components/QrCode';
import { copyText } from '@/common/device/clipboard';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';

export function EnrolmentKey({ enrolment: { secret, uri } }: { enrolment: Enrolment }) {
  const { t } = useTranslation(authStrings);
  const styles = useStyles();
  return (
    <Stack>
      <Text color="secondary">{t('enrol.scan')}</Text>
      <QrCode text={uri} label={t('enrol.picture')} />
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
  key: {
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.well,
    backgroundColor: colors.well,
  },
}));
