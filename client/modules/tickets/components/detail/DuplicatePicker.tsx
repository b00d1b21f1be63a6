import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { useState } from 'react';
import { confirm, Picker } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { statusLabel, ticketName } from '../../looks';
import { useFirstTickets } from '../../services/api';

type DuplicatePickerProps = { ticket: Ticket; onPick: (original: Ticket) => void; onClose: () => void };

/** Before anything is typed, it offers the newest tickets of the same queue. */
export function DuplicatePicker({ ticket, onPick, onClose }: DuplicatePickerProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const [typed, setTyped] = useState('');
  const q = typed.trim().slice(0, TICKET_LIMITS.search);
  const query = { limit: 20, ...(q ? { q } : { queueId: ticket.queueId }) };
  const { data, error, isLoading, isPlaceholderData } = useFirstTickets(query, { keepPrevious: true });
  const others = data?.items.filter(({ id }) => id !== ticket.id) ?? [];

  const choose = async (id: string) => {
    const original = others.find((other) => other.id === id);
    if (!original) return;
    const question = {
      title: t('duplicate.confirmTitle', { number: original.number }),
      message: t('duplicate.confirmMessage'),
    };
    if (await confirm({ ...question, confirmLabel: t('menu.duplicate') })) onPick(original);
  };
  return (
    <Picker
      title={t('duplicate.title')}
      options={others.map((other) => ({
        value: other.id,
        label: other.subject,
        description: joinWithDots(ticketName(other), statusLabel(other.status), other.requesterName),
      }))}
      loading={isLoading || isPlaceholderData}
      emptyText={error ? errorMessage(error) : t('duplicate.none')}
      onSearch={setTyped}
      onChange={choose}
      onClose={onClose}
    />
  );
}
