import type { AttachmentParentType } from '@schooldesk/contract/attachments/rules';
import type { Attachment } from '@schooldesk/contract/attachments/schemas';
import { confirm, EmptyState, IconButton, Inline, Pill, Text, toast } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { useAccount } from '@/common/session/access';
import { makeStyles } from '@/common/theme';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import { uploadOf, useKeepFile, useOutbox } from '@/sync';
import { useFileIntake } from '../hooks/useFileIntake';
import { useRecordFiles } from '../hooks/useRecordFiles';
import { useRemoveAttachment } from '../services/api';
import { AttachButtons } from './AttachButtons';
import { DropZone } from './DropZone';
import { FileRow } from './FileRow';
import { IntakeStatus } from './IntakeStatus';
import { useViewer } from './Viewer';

interface FileListProps {
  parentType: AttachmentParentType;
  parentId: string;
  attachments: readonly Attachment[];
  /** The record's path, for the Unsent screen. */
  link?: string;
  /** Nothing can be added or removed. */
  readOnly?: boolean;
  /** The user may remove other people's files. */
  moderates?: boolean;
  /** The user works the ticket, so the files that they add here are internal. */
  addsInternal?: boolean;
  /** Leaves out the empty state, for a section of a longer page. */
  compact?: boolean;
}

function Origin({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation(attachmentStrings);
  return (
    <Inline wrap gap="xs">
      <Text variant="caption" color="secondary">
        {`${attachment.uploadedByName} · ${formatDateTime(attachment.createdAt)}`}
      </Text>
      {attachment.internal && <Pill tone="amber" icon="lock-closed" label={t('internal')} />}
    </Inline>
  );
}

function RemoveButton({ attachment: { id, fileName: name } }: { attachment: Attachment }) {
  const { t } = useTranslation(attachmentStrings);
  const removal = useRemoveAttachment({
    onSuccess: () => toast.success(t('list.removed')),
    onError: toastFailure,
  });
  async function remove() {
    const question = { title: t('list.removeTitle'), message: t('list.removeMessage', { name }) };
    if (await confirm({ ...question, confirmLabel: t('list.removeConfirm'), danger: true }))
      removal.mutate({ params: { id } });
  }
  return (
    <IconButton
      icon="trash-outline"
      color="secondary"
      label={t('remove', { name })}
      disabled={removal.isPending}
      onPress={remove}
    />
  );
}

/** Every file of a record, with buttons that add more without words. It does not scroll by itself. */
export function FileList(props: FileListProps) {
  const { t } = useTranslation(attachmentStrings);
  const { parentType, parentId, attachments, link, readOnly, moderates, addsInternal, compact } = props;
  const styles = useStyles();
  const { user } = useAccount();
  const keepFile = useKeepFile();
  const outbox = useOutbox();
  // Public files bring a reply, one for all that were chosen together.
  const bringsReply = parentType !== 'article' && !addsInternal;
  const intake = useFileIntake(async (picked, messageId) => {
    const reply = bringsReply && ({ messageId, postAs: 'reply' } as const);
    return outbox.enqueue(uploadOf(await keepFile(picked), { parentType, parentId, ...reply }, link));
  });
  // Newest first, so that a file and its progress show right under the button that added it.
  const files = useRecordFiles(parentId, attachments).reverse();
  const { view, viewer } = useViewer(files);

  const actionsFor = (attachment: Attachment) =>
    !readOnly && (moderates || attachment.uploadedBy === user.id) && <RemoveButton attachment={attachment} />;

  return (
    <DropZone attach={readOnly ? undefined : intake} testID="files" style={styles.list}>
      {!readOnly && <AttachButtons attach={intake} labelled />}
      {!readOnly && addsInternal && (
        <Text variant="caption" color="secondary">
          {t('list.addsInternal')}
        </Text>
      )}
      <IntakeStatus intake={intake} />
      {files.length === 0 && !compact && (
        <EmptyState icon="attach" title={t('list.emptyTitle')} message={t('list.empty')} />
      )}
      {files.map((file) => (
        <FileRow
          key={file.id}
          file={file}
          onView={view}
          detail={file.attachment && <Origin attachment={file.attachment} />}
          action={file.attachment && actionsFor(file.attachment)}
        />
      ))}
      {viewer}
    </DropZone>
  );
}

const useStyles = makeStyles(({ space }) => ({ list: { gap: space.sm } }));
