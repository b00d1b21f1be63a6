import { isPictureType } from '@schooldesk/contract/attachments/rules';
import { Icon, Text, Touchable } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import type { ShownFile } from '../hooks/useRecordFiles';
import { Picture } from './Picture';
import { useViewer } from './Viewer';

/** What goes between the brackets of `![alt](…)`. */
export const markdownSourceOf = (attachmentId: string) => `/api/attachments/${attachmentId}/content`;

/** The frame of a picture that the server has yet to measure. */
const UNMEASURED = { width: 480, height: 360 };

interface AttachedImageProps {
  src: string;
  alt?: string;
  files: readonly ShownFile[];
}

/** An image in Markdown. Only a picture among the record's own files is loaded; any other address gives its text. */
export function AttachedImage({ src, alt, files }: AttachedImageProps) {
  const { t } = useTranslation(attachmentStrings);
  const styles = useStyles();
  const named = files.filter(({ id, mimeType }) => markdownSourceOf(id) === src && isPictureType(mimeType));
  const { view, viewer } = useViewer(named);
  const [file] = named;
  const { width, height } = file?.attachment ?? UNMEASURED;
  if (!file || !width || !height) {
    return (
      <Text variant="bodySmall" color="secondary">
        {[t('notShown'), alt].filter(Boolean).join(': ')}
      </Text>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('view', { name: alt || file.name })}
        style={[styles.frame, { maxWidth: width, aspectRatio: width / height }]}
        onPress={() => view(file.id)}
      >
        <Picture
          key={file.attachment ? file.id : `device:${file.id}`}
          file={file}
          part="content"
          placeholder={<Icon name="image-outline" color="secondary" />}
          style={styles.picture}
        />
      </Touchable>
      {viewer}
    </>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  frame: { width: '100%', marginVertical: space.sm, borderRadius: radius.well, backgroundColor: colors.well },
  picture: { flex: 1, borderRadius: radius.well },
}));
