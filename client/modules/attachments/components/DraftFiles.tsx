import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { IconButton, Stack } from '@/common/components';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import type { StoredFile } from '@/sync';
import type { Attach } from '../hooks/useAttach';
import { FileRow } from './FileRow';
import { IntakeStatus } from './IntakeStatus';
import { useViewer } from './Viewer';

interface DraftFilesProps {
  attach: Attach;
  /** One file a line, for a form. A composer gets one line that scrolls sideways. */
  stacked?: boolean;
  /** Takes the place of the button that removes a file. */
  renderAction?: (file: StoredFile) => ReactNode;
}

/** The tray of a draft's files. Keep it mounted, since it holds the camera; it takes no room while it is empty. */
export function DraftFiles({ attach, stacked, renderAction }: DraftFilesProps) {
  const { t } = useTranslation(attachmentStrings);
  const styles = useStyles();
  const { roomy } = useLayout();
  const { view, viewer } = useViewer(attach.files);
  const rows = attach.files.map((file) => (
    <FileRow
      key={file.id}
      file={file}
      onView={view}
      style={!stacked && (roomy ? styles.roomyChip : styles.chip)}
      action={
        renderAction?.(file) ?? (
          <IconButton
            icon="close"
            color="secondary"
            label={t('remove', { name: file.name })}
            onPress={() => attach.remove(file.id)}
          />
        )
      }
    />
  ));
  return (
    <>
      {rows.length > 0 &&
        (stacked ? (
          <Stack gap="sm">{rows}</Stack>
        ) : (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            style={styles.tray}
            contentContainerStyle={styles.line}
          >
            {rows}
          </ScrollView>
        ))}
      <IntakeStatus intake={attach} />
      {viewer}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  tray: { flexGrow: 0, flexShrink: 0 },
  line: { gap: space.sm },
  chip: { width: 232 },
  roomyChip: { width: 288 },
}));
