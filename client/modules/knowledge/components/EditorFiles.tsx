import { isPictureType } from '@schooldesk/contract/attachments/rules';
import { Button, IconButton, Section, Text } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import { knowledgeStrings } from '@/i18n/en/knowledge';
import { type Attach, AttachButtons, DraftFiles, DropZone, type ShownFile } from '@/modules/attachments';

interface EditorFilesProps {
  attach: Attach;
  /** Those that the article will have once it is saved. */
  files: ShownFile[];
  onInsert: (file: ShownFile) => void;
  onRemoveSaved: (id: string) => void;
}

export function EditorFiles({ attach, files, onInsert, onRemoveSaved }: EditorFilesProps) {
  const { t } = useTranslation(knowledgeStrings);
  const styles = useStyles();
  const actionsFor = (file: ShownFile) => (
    <>
      {isPictureType(file.mimeType) && (
        <Button
          compact
          variant="text"
          label={t('editor.insert')}
          aria-label={t('editor.insertNamed', { name: file.name })}
          onPress={() => onInsert(file)}
        />
      )}
      <IconButton
        icon="close"
        color="secondary"
        label={attachmentStrings.t('remove', { name: file.name })}
        onPress={() => (file.attachment ? onRemoveSaved(file.id) : attach.remove(file.id))}
      />
    </>
  );
  return (
    <Section title={t('editor.pictures')} style={styles.section}>
      <DropZone attach={attach} testID="files" style={styles.list}>
        <AttachButtons attach={attach} labelled />
        <DraftFiles stacked attach={{ ...attach, files }} renderAction={actionsFor} />
        <Text variant="caption" color="secondary">
          {t('editor.filesHint')}
        </Text>
      </DropZone>
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({ section: { marginTop: space.lg }, list: { gap: space.sm } }));
