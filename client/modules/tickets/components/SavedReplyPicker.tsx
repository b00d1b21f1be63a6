import { fillSavedReply } from '@schooldesk/contract/tickets/placeholders';
import { useState } from 'react';
import { Button, Picker } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { useSavedReplies } from '../services/api';
import { digitFor } from './pickers';
import { SavedReplyManager } from './SavedReplyManager';

interface SavedReplyPickerProps {
  /** Fills in the name. Left out, as for several tickets at once, the text keeps its placeholders. */
  requesterName?: string | null;
  onPick: (text: string) => void;
  onClose: () => void;
}

export function SavedReplyPicker({ requesterName, onPick, onClose }: SavedReplyPickerProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const { data, error, isLoading } = useSavedReplies();
  const [managing, setManaging] = useState(false);
  const replies = data?.items ?? [];
  if (managing) return <SavedReplyManager replies={replies} onClose={() => setManaging(false)} />;

  const textOf = (body: string) => (requesterName === undefined ? body : fillSavedReply(body, requesterName));
  return (
    <Picker
      title={t('saved.title')}
      options={replies.map(({ id, title, body }, index) => ({
        value: id,
        label: title,
        description: textOf(body).replace(/\s+/g, ' '),
        shortcut: digitFor(index),
      }))}
      loading={isLoading}
      emptyText={error ? errorMessage(error) : replies.length === 0 ? t('saved.none') : undefined}
      footer={
        <Button variant="text" icon="create-outline" label={t('saved.manage')} onPress={() => setManaging(true)} />
      }
      onChange={(id) => replies.filter((reply) => reply.id === id).forEach(({ body }) => onPick(textOf(body)))}
      onClose={onClose}
    />
  );
}
