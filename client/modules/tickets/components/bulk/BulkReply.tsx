import { fillSavedReply, NAME_PLACEHOLDERS } from '@schooldesk/contract/tickets/placeholders';
import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import { useState } from 'react';
import { Button, Sheet, TextField } from '@/common/components';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { useDraft } from '@/sync';
import { useTicketActions } from '../../hooks/useTicketActions';
import type { BulkAction } from '../../services/bulk/run';
import { SavedReplyPicker } from '../SavedReplyPicker';

type BulkReplyProps = { count: number; run: (action: BulkAction) => Promise<boolean>; onClose: () => void };

/** One reply to several tickets. Its text is a draft, so closing the sheet loses nothing. */
export function BulkReply({ count, run, onClose }: BulkReplyProps) {
  const { t } = useTranslation(ticketStrings);
  const actions = useTicketActions();
  const draft = useDraft('bulkReply', { body: '' });
  const [error, setError] = useState<string>();
  const [picking, setPicking] = useState(false);
  const { body } = draft.value;

  const write = (text: string) => {
    setError(undefined);
    draft.set({ body: text });
  };
  const send = async () => {
    if (!body.trim()) return setError(t('bulk.emptyReply'));
    const stored = await run({ apply: (ticket) => actions.reply(ticket, fillSavedReply(body, ticket.requesterName)) });
    if (stored) await draft.clear();
  };

  return (
    <Sheet
      title={t('bulk.replyTitle', { count })}
      onClose={onClose}
      footer={
        <>
          <Button label={t('bulk.send')} onPress={send} />
          <Button variant="tinted" icon="flash-outline" label={t('bulk.savedReply')} onPress={() => setPicking(true)} />
        </>
      }
    >
      <TextField
        multiline
        autoFocus
        label={t('bulk.reply')}
        hint={t('bulk.replyHint', NAME_PLACEHOLDERS)}
        error={error}
        maxLength={TICKET_LIMITS.body}
        value={body}
        onChangeText={write}
      />
      {picking && (
        <SavedReplyPicker
          onPick={(text) => write(body ? `${body}\n\n${text}` : text)}
          onClose={() => setPicking(false)}
        />
      )}
    </Sheet>
  );
}
