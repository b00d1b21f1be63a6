import { View } from 'react-native';
import { Button, confirm, Inline, Stack, Text, toast } from '@/common/components';
import { copyText } from '@/common/device/clipboard';
import { saveFile } from '@/common/device/saveFile';
import { errorMessage } from '@/common/errors';
import { useDiscardGuard } from '@/common/forms';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';

export const confirmLeavingCodes = () =>
  confirm({
    title: authStrings.t('recovery.leave.title'),
    message: authStrings.t('recovery.leave.message'),
    confirmLabel: authStrings.t('recovery.leave.confirm'),
    cancelLabel: authStrings.t('recovery.leave.stay'),
    danger: true,
  });

export function RecoveryCodes({ codes, onSaved }: { codes: string[]; onSaved: () => unknown }) {
  const { t } = useTranslation(authStrings);
  const styles = useStyles();
  const allowLeaving = useDiscardGuard(true, undefined, confirmLeavingCodes);
  const finish = () => {
    allowLeaving();
    return onSaved();
  };
  const content = `${codes.join('\n')}\n`;
  const download = () =>
    saveFile({ name: t('recovery.fileName'), mimeType: 'text/plain', content }).catch((error: unknown) =>
      toast.error(errorMessage(error)),
    );
  return (
    <Stack>
      <Text color="secondary">{t('recovery.lead')}</Text>
      <View style={styles.codes}>
        {codes.map((code) => (
          <Text key={code} selectable variant="code" testID="recovery-code">
            {code}
          </Text>
        ))}
      </View>
      <Inline wrap>
        <Button
          variant="tinted"
          icon="copy-outline"
          label={t('recovery.copy')}
          style={styles.half}
          onPress={() => copyText(content)}
        />
        <Button
          variant="tinted"
          icon="download-outline"
          label={t('recovery.download')}
          style={styles.half}
          onPress={download}
        />
      </Inline>
      <Button label={t('recovery.saved')} onPress={finish} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  codes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: space.lg,
    rowGap: space.xs,
    padding: space.lg,
    borderRadius: radius.well,
    backgroundColor: colors.well,
  },
  half: { flexGrow: 1 },
}));
