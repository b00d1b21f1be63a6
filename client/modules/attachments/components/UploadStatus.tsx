import { View } from 'react-native';
import { IconButton, Text } from '@/common/components';
import { useSpokenAlert } from '@/common/components/platform';
import { makeStyles } from '@/common/theme';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import { type UploadItem, useOutbox, useUploadProgress } from '@/sync';

export function UploadStatus({ upload }: { upload: UploadItem }) {
  const { t } = useTranslation(attachmentStrings);
  const styles = useStyles();
  const fraction = useUploadProgress(upload.id);
  const failure = upload.refusal && t('upload.failed', { reason: upload.refusal.detail });
  useSpokenAlert(failure);
  if (failure) {
    return (
      <Text variant="caption" color="danger" role="alert">
        {failure}
      </Text>
    );
  }
  const percent = Math.round((fraction ?? 0) * 100);
  return (
    <>
      <Text variant="caption" color="secondary">
        {fraction === undefined ? t(upload.hold ? 'upload.held' : 'upload.waiting') : t('upload.running', { percent })}
      </Text>
      {fraction !== undefined && (
        <View
          role="progressbar"
          aria-label={t('upload.progress', { name: upload.file.name })}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
    </>
  );
}

export function UploadActions({ upload }: { upload: UploadItem }) {
  const { t } = useTranslation(attachmentStrings);
  const outbox = useOutbox();
  const running = useUploadProgress(upload.id) !== undefined;
  const { name } = upload.file;
  return (
    <>
      {!running && (
        <IconButton
          icon="refresh"
          color="action"
          label={t('upload.retry', { name })}
          onPress={() => outbox.retry(upload.id).catch(toastFailure)}
        />
      )}
      <IconButton
        icon="close"
        color="secondary"
        label={t('upload.cancel', { name })}
        onPress={() => outbox.discard(upload.id).catch(toastFailure)}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  track: { height: space.xs, overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.divider },
  bar: { height: '100%', backgroundColor: colors.action },
}));
