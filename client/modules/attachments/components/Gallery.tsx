import { isPictureType } from '@schooldesk/contract/attachments/rules';
import type { Attachment } from '@schooldesk/contract/attachments/schemas';
import { partition, sortBy } from 'es-toolkit';
import { Inline, Stack, Touchable } from '@/common/components';
import { isOrderedId } from '@/common/storage/orderedIds';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import { type ShownFile, useRecordFiles } from '../hooks/useRecordFiles';
import { FileRow } from './FileRow';
import { Thumbnail } from './Thumbnail';
import { useViewer } from './Viewer';

interface GalleryProps {
  parentId: string;
  /** The record's own id for the files that came with it. */
  messageId: string;
  /** Those of the whole record will do. */
  attachments: readonly Attachment[];
}

/** Uploads finish in any order, so the ids say in which they were attached. Those of 0.1.0 do not, and go by name. */
const inAttachedOrder = (files: ShownFile[]) =>
  files.every(({ id }) => isOrderedId(id))
    ? sortBy(files, ['id'])
    : files.sort((one, other) => one.name.localeCompare(other.name, undefined, { numeric: true }));

const isDeliveredPicture = ({ mimeType, upload }: ShownFile) =>
  isPictureType(mimeType) && (!upload || upload.state === 'sent');

/** The files of one message, with its unsent uploads. It draws nothing when there are none. */
export function Gallery({ parentId, messageId, attachments }: GalleryProps) {
  const { t } = useTranslation(attachmentStrings);
  const styles = useStyles();
  const files = inAttachedOrder(useRecordFiles(parentId, attachments).filter((file) => file.messageId === messageId));
  const { view, viewer } = useViewer(files);
  if (files.length === 0) return null;
  const [pictures, others] = partition(files, isDeliveredPicture);
  return (
    <Stack gap="sm">
      {pictures.length > 0 && (
        <Inline wrap>
          {pictures.map((file) => (
            <Touchable
              key={file.id}
              aria-label={t('view', { name: file.name })}
              hoverStyle={styles.hovered}
              style={styles.button}
              onPress={() => view(file.id)}
            >
              <Thumbnail file={file} style={styles.picture} />
            </Touchable>
          ))}
        </Inline>
      )}
      {others.map((file) => (
        <FileRow key={file.id} file={file} onView={view} style={styles.row} />
      ))}
      {viewer}
    </Stack>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  button: { borderRadius: radius.well },
  hovered: { opacity: 0.9 },
  picture: { width: 96, height: 72, borderRadius: radius.well },
  row: { maxWidth: 400 },
}));
