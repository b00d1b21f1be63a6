import { MAX_FILE_MEGABYTES, MAX_FILES_PER_MESSAGE } from '@schooldesk/contract/attachments/rules';
import { memo } from 'react';
import { Button, IconButton, type IconName, Inline, Text } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useLatestCallback } from '@/common/useLatestCallback';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import { commonStrings } from '@/i18n/en/common';
import type { Attach } from '../hooks/useAttach';
import type { FileIntake } from '../hooks/useFileIntake';
import type { FileSource } from '../services/pickers';
import { DraftFiles } from './DraftFiles';
import { DropZone } from './DropZone';

const SOURCES: { source: FileSource; icon: IconName }[] = [
  { source: 'file', icon: 'attach' },
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
];

/** One tap for each source: icons for a composer, or `labelled` buttons that fill their line. */
export function AttachButtons({ attach, labelled }: { attach: FileIntake; labelled?: boolean }) {
  return <SourceButtons onOpen={useLatestCallback(attach.open)} labelled={labelled} />;
}

type SourceButtonsProps = { onOpen: FileIntake['open']; labelled?: boolean };

const SourceButtons = memo(function SourceButtons({ onOpen, labelled }: SourceButtonsProps) {
  const { t } = useTranslation(attachmentStrings);
  const styles = useStyles();
  return (
    <Inline wrap={labelled} style={!labelled && styles.icons}>
      {SOURCES.map(({ source, icon }) => {
        const shared = { icon, testID: `attach-${source}`, onPress: () => onOpen(source) };
        return labelled ? (
          <Button
            key={source}
            compact
            variant="tinted"
            label={t(`shortSource.${source}`)}
            style={styles.button}
            {...shared}
          />
        ) : (
          <IconButton key={source} color="secondary" label={t(`source.${source}`)} {...shared} />
        );
      })}
    </Inline>
  );
});

/** A form's whole field for files: label, buttons, chosen files and limits. */
export function AttachField({ attach, label = attachmentStrings.t('field') }: { attach: Attach; label?: string }) {
  const { t } = useTranslation(attachmentStrings);
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  return (
    <DropZone attach={attach} role="group" aria-label={label} style={styles.field}>
      <Text variant="label">{common('field.optional', { label })}</Text>
      <AttachButtons attach={attach} labelled />
      <DraftFiles attach={attach} stacked />
      <Text variant="caption" color="secondary">
        {t('limits', { files: MAX_FILES_PER_MESSAGE, megabytes: MAX_FILE_MEGABYTES })}
      </Text>
    </DropZone>
  );
}

const useStyles = makeStyles(({ space }) => ({
  icons: { gap: 0 },
  button: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.sm },
  field: { gap: space.sm },
}));
