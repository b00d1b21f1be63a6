import { ACTIVE_STATUSES, TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { compact, minBy, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { confirm, Picker, toast } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useParams } from '@/common/navigation';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import { statusLabel, ticketName } from '../../looks';
import { useFirstTickets, useTicketRecord } from '../../services/api';
import { type Original, originalBehind } from '../../services/duplicates';
import { textOf } from '../../services/list/listView';

type Candidate = { ticket: Ticket; reason?: 'pinned' | 'onBoard' | 'earliest' };

/** Before anything is typed: the pinned ticket, those on the board, the earliest selected, then the queue's newest. */
function useCandidates(tickets: readonly Ticket[], q: string) {
  const pinned = useTicketRecord(textOf(useParams<'Tickets'>()?.pinned)).data;
  const nearby = { queueId: tickets[0]?.queueId, status: ACTIVE_STATUSES.join(','), limit: 50 };
  const query = useFirstTickets(q ? { q, limit: 20 } : nearby, { keepPrevious: true });
  const found = query.data?.items ?? [];
  const earliest = tickets.length > 1 ? minBy(tickets, ({ number }) => number || Infinity) : undefined;
  const likely = compact<Candidate | undefined>([
    pinned && { ticket: pinned, reason: 'pinned' },
    ...[...tickets, ...found].map((ticket) =>
      ticket.boardTitle ? ({ ticket, reason: 'onBoard' } as const) : undefined,
    ),
    earliest && { ticket: earliest, reason: 'earliest' },
  ]);
  const all: Candidate[] = [...(q ? [] : likely), ...found.map((ticket) => ({ ticket }))];
  // Among several, one may be the original of the rest.
  const ownId = tickets.length === 1 ? tickets[0]?.id : undefined;
  return { query, candidates: uniqBy(all, ({ ticket }) => ticket.id).filter(({ ticket }) => ticket.id !== ownId) };
}

interface OriginalPickerProps {
  tickets: readonly Ticket[];
  /** `duplicates` are the tickets, less the original. */
  onPick: (original: Original, duplicates: Ticket[]) => unknown;
  onClose: () => void;
}

export function OriginalPicker({ tickets, onPick, onClose }: OriginalPickerProps) {
  const { t } = useTranslation(duplicateStrings);
  const [typed, setTyped] = useState('');
  const q = typed.trim().slice(0, TICKET_LIMITS.search);
  const { query, candidates } = useCandidates(tickets, q);

  const choose = async (id: string) => {
    const picked = candidates.find(({ ticket }) => ticket.id === id)!.ticket;
    const original = await originalBehind(picked);
    const duplicates = tickets.filter((ticket) => ticket.id !== original.id);
    const facts = { number: original.number, picked: picked.number, count: duplicates.length };
    if (duplicates.length === 0) return toast.info(t('pick.isOriginal', facts));
    const state = original.status === 'resolved' || original.status === 'closed' ? original.status : 'active';
    const agreed = await confirm({
      title: t('pick.confirmTitle', facts),
      message: compact([original.id !== id && t('pick.ledOn', facts), t(`pick.${state}`, facts)]).join(' '),
      confirmLabel: t('pick.confirm', facts),
      danger: state === 'closed',
      byEnter: state === 'active',
    });
    if (agreed) await onPick(original, duplicates);
  };
  return (
    <Picker
      title={t('pick.title', { count: tickets.length })}
      options={candidates.map(({ ticket, reason }) => ({
        value: ticket.id,
        label: ticket.subject,
        description: joinWithDots(
          reason && t(`pick.${reason}`),
          ticketName(ticket),
          ticket.originalStatus ? t('duplicate') : statusLabel(ticket.status),
          ticket.requesterName,
        ),
      }))}
      loading={query.isLoading || query.isPlaceholderData}
      emptyText={query.error ? errorMessage(query.error) : t('pick.none')}
      onSearch={setTyped}
      onChange={choose}
      onClose={onClose}
    />
  );
}
