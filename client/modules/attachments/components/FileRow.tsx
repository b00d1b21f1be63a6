import { isPictureType } from '@schooldesk/contract/attachments/rules';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon, Text, Touchable } from '@/common/components';
import { makeStyles, useTheme } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import type { ShownFile } from '../hooks/useRecordFiles';
import { useSaveFile } from '../hooks/useSaveFile';
import { describeFile } from '../services/labels';
import { Thumbnail } from './Thumbnail';
import { UploadActions, UploadStatus } from './UploadStatus';

interface FileRowProps {
  file: ShownFile;
  onView: (fileId: string) => void;
  /** A further line under the size. */
  detail?: ReactNode;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pressing it views a picture, and downloads or shares anything else that the server has. */
export function FileRow({ file, onView, detail, action, style }: FileRowProps) {
  const { t } = useTranslation(attachmentStrings);
  const styles = useStyles();
  const { colors } = useTheme();
  const { save, saving, label, icon } = useSaveFile(file);
  const isPicture = isPictureType(file.mimeType);
  const isDownload = !isPicture && file.attachment !== undefined;
  const upload = file.upload?.state === 'sent' ? undefined : file.upload;

  const look = [styles.main, detail ? styles.tall : null];
  const content = (
    <>
      <Thumbnail file={file} />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        {upload ? (
          <UploadStatus upload={upload} />
        ) : (
          <Text variant="caption" color="secondary">
            {describeFile(file)}
          </Text>
        )}
        {detail}
      </View>
      {isDownload &&
        (saving ? <ActivityIndicator aria-hidden color={colors.action} /> : <Icon name={icon} color="action" />)}
    </>
  );
  const press = isPicture
    ? { 'aria-label': t('view', { name: file.name }), onPress: () => onView(file.id) }
    : isDownload && { 'aria-label': label, 'aria-busy': saving, onPress: save };

  return (
    <View testID="file" style={[styles.row, style]}>
      {press ? (
        <Touchable style={look} {...press}>
          {content}
        </Touchable>
      ) : (
        <View style={look}>{content}</View>
      )}
      {upload ? <UploadActions upload={upload} /> : action}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.well,
    backgroundColor: colors.card,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingRight: space.md,
    borderRadius: radius.well,
  },
  tall: { gap: space.md, padding: space.sm },
  words: { flex: 1, gap: space.xxs },
}));
