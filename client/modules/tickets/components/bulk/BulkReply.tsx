import { fillSavedReply, NAME_PLACEHOLDERS } from '@schooldesk/contract/tickets/placeholders';
import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { useState } from 'react';
import { Button, Chip, Inline, Sheet, TextField } from '@/common/components';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { useDraft } from '@/sync';
import { useTicketActions } from '../../hooks/useTicketActions';
import { needsOwnAnswer } from '../../services/bulk/obstacles';
import { runBulk } from '../../services/bulk/run';
import { SavedReplyPicker } from '../SavedReplyPicker';

const AFTERWARDS = [undefined, 'pending', 'resolved'] as const;

/** One reply to several tickets, which stay selected. Its text is a draft, so closing the sheet loses nothing. */
export function BulkReply({ tickets, onClose }: { tickets: Ticket[]; onClose: () => void }) {
  const { t } = useTranslation(ticketStrings);
  const actions = useTicketActions();
  const draft = useDraft('bulkReply', { body: '' });
  const [error, setError] = useState<string>();
  const [picking, setPicking] = useState(false);
  const [then, setThen] = useState<(typeof AFTERWARDS)[number]>();
  const { body } = draft.value;

  const write = (text: string) => {
    setError(undefined);
    draft.set({ body: text });
  };
  const send = async () => {
    if (!body.trim()) return setError(t('bulk.emptyReply'));
    onClose();
    const stored = await runBulk(tickets, {
      apply: (ticket) => actions.reply(ticket, fillSavedReply(body, ticket.requesterName), then),
      obstacle: then === 'resolved' ? needsOwnAnswer : undefined,
    });
    if (stored) await draft.clear();
  };

  return (
    <Sheet
      title={t('bulk.replyTitle', { count: tickets.length })}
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
      <Inline wrap role="radiogroup" aria-label={t('bulk.then.label')}>
        {AFTERWARDS.map((status) => (
          <Chip
            key={status ?? 'keep'}
            role="radio"
            label={t(`bulk.then.${status ?? 'keep'}`)}
            selected={then === status}
            onPress={() => setThen(status)}
          />
        ))}
      </Inline>
      {picking && (
        <SavedReplyPicker
          onPick={(text) => write(body ? `${body}\n\n${text}` : text)}
          onClose={() => setPicking(false)}
        />
      )}
    </Sheet>
  );
}
