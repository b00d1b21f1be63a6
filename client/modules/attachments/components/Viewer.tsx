import { isPictureType } from '@schooldesk/contract/attachments/rules';
import { useState } from 'react';
import { IconButton, Text } from '@/common/components';
import { useKeyDown } from '@/common/components/platform';
import { formatDateTime } from '@/common/dates';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import type { ShownFile } from '../hooks/useRecordFiles';
import { useSaveFile } from '../hooks/useSaveFile';
import { formatSize } from '../services/labels';
import { FullScreen } from './FullScreen';
import { ViewerStage } from './ViewerStage';

interface ViewerProps {
  pictures: ShownFile[];
  file: ShownFile;
  onView: (fileId: string | undefined) => void;
}

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, k: -1, j: 1 };

function Viewer({ pictures, file, onView }: ViewerProps) {
  const { t } = useTranslation(attachmentStrings);
  const { save, saving, label, icon } = useSaveFile(file);
  const [zoomedId, setZoomedId] = useState<string>();
  const zoomed = zoomedId === file.id;
  const index = pictures.indexOf(file);
  const step = (by: number) => onView(pictures.at((index + by) % pictures.length)?.id);
  useKeyDown((key) => {
    // Arrows pan a zoomed picture.
    const by = zoomed ? undefined : KEY_STEPS[key];
    if (by) step(by);
    return by !== undefined;
  });

  const { attachment } = file;
  const origin = attachment ? [attachment.uploadedByName, formatDateTime(attachment.createdAt)] : [];
  const subtitle = [...(attachment?.internal ? [t('internal')] : []), ...origin, formatSize(file.sizeBytes)].join(
    ' · ',
  );
  const several = pictures.length > 1;
  return (
    <FullScreen
      title={file.name}
      subtitle={subtitle}
      onClose={() => onView(undefined)}
      actions={
        <>
          <IconButton
            icon={zoomed ? 'contract-outline' : 'expand-outline'}
            label={t(zoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
            onPress={() => setZoomedId(zoomed ? undefined : file.id)}
          />
          {attachment && <IconButton icon={icon} label={label} aria-busy={saving} onPress={save} />}
        </>
      }
      controls={
        several && (
          <>
            <IconButton icon="chevron-back" label={t('viewer.previous')} repeats onPress={() => step(-1)} />
            <Text variant="label" aria-live="polite">
              {t('viewer.position', { position: index + 1, total: pictures.length })}
            </Text>
            <IconButton icon="chevron-forward" label={t('viewer.next')} repeats onPress={() => step(1)} />
          </>
        )
      }
    >
      <ViewerStage key={file.id} file={file} zoomed={zoomed} onSwipe={step} />
    </FullScreen>
  );
}

/** Draw `viewer` anywhere; `view` opens it on one of the pictures among `files`. */
export function useViewer(files: readonly ShownFile[]) {
  const [viewedId, view] = useState<string>();
  const pictures = files.filter(({ mimeType }) => isPictureType(mimeType));
  const file = pictures.find(({ id }) => id === viewedId);
  return { view, viewer: file ? <Viewer pictures={pictures} file={file} onView={view} /> : null };
}
