import { NAME_PLACEHOLDERS } from '@schooldesk/contract/tickets/placeholders';
import { type SavedReply, savedReplyInput } from '@schooldesk/contract/tickets/savedReplies';
import { useState } from 'react';
import { Button, ListItem, Sheet, Stack } from '@/common/components';
import { FormSheet, submitWith, TextControl, useEditForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { useCreateSavedReply, useDeleteSavedReply, useUpdateSavedReply } from '../services/api';

export function SavedReplyManager({ replies, onClose }: { replies: SavedReply[]; onClose: () => void }) {
  const { t } = useTranslation(ticketDetailStrings);
  const [editing, setEditing] = useState<SavedReply | 'new' | null>(replies.length === 0 ? 'new' : null);
  if (editing) {
    return <SavedReplyForm reply={editing === 'new' ? undefined : editing} onClose={() => setEditing(null)} />;
  }
  return (
    <Sheet
      title={t('saved.manage')}
      onClose={onClose}
      footer={<Button icon="add" label={t('saved.add')} onPress={() => setEditing('new')} />}
    >
      <Stack gap="xxs">
        {replies.map((reply) => (
          <ListItem key={reply.id} icon="flash-outline" title={reply.title} onPress={() => setEditing(reply)} />
        ))}
      </Stack>
    </Sheet>
  );
}

function SavedReplyForm({ reply, onClose }: { reply?: SavedReply; onClose: () => void }) {
  const { t } = useTranslation(ticketDetailStrings);
  const { t: common } = useTranslation(commonStrings);
  const create = useCreateSavedReply();
  const put = useUpdateSavedReply();
  const remove = useDeleteSavedReply();
  const { form, save } = useEditForm(savedReplyInput, { title: reply?.title ?? '', body: reply?.body ?? '' });

  const submit = submitWith(form, async (body) => {
    await save(body, { id: reply?.id, create, put });
    onClose();
  });
  const removal = reply && {
    label: common('delete'),
    title: t('saved.deleteTitle', { title: reply.title }),
    message: t('saved.deleteMessage'),
    remove: () => remove.mutateAsync({ params: { id: reply.id } }),
  };

  return (
    <FormSheet
      title={t(reply ? 'saved.edit' : 'saved.add')}
      form={form}
      removal={removal}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextControl control={form.control} name="title" label={t('saved.name')} />
      <TextControl
        control={form.control}
        name="body"
        multiline
        label={t('saved.body')}
        hint={t('saved.hint', NAME_PLACEHOLDERS)}
      />
    </FormSheet>
  );
}
