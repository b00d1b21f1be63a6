import { statusMovesFrom, type TicketStatus } from '@schooldesk/contract/tickets/rules';
import { type Option, Picker } from '@/common/components';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import { STATUS_LOOKS, statusLabel } from '../../looks';
import type { ShownDetail } from '../../services/overlay';
import { digitFor } from '../pickers';

function movesFrom(status: TicketStatus): Option<TicketStatus>[] {
  if (status === 'new') {
    return [
      { value: 'open', label: ticketDetailStrings.t('move.take'), description: ticketDetailStrings.t('move.takeHint') },
      {
        value: 'resolved',
        label: ticketDetailStrings.t('move.takeAndResolve'),
        description: ticketDetailStrings.t('move.takeAndResolveHint'),
      },
    ];
  }
  return statusMovesFrom(status).map((to) => ({
    value: to,
    label: status === 'resolved' ? ticketDetailStrings.t('move.reopen') : statusLabel(to),
    description: ticketDetailStrings.t(to === 'pending' || to === 'resolved' ? `move.${to}` : 'move.open'),
  }));
}

function effectOnDuplicates({ isDuplicate, duplicateCount: count }: ShownDetail, to: TicketStatus): string | undefined {
  if (isDuplicate) return duplicateStrings.t('detach.reopenHint');
  return count && to === 'resolved' ? duplicateStrings.t('resolveHint', { count }) : undefined;
}

type StatusPickerProps = { ticket: ShownDetail; onPick: (to: TicketStatus) => void; onClose: () => void };

/** Offers only the legal moves. */
export function StatusPicker({ ticket, onPick, onClose }: StatusPickerProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const options = movesFrom(ticket.status).map((move, index) => ({
    ...move,
    description: effectOnDuplicates(ticket, move.value) ?? move.description,
    ...STATUS_LOOKS[move.value],
    shortcut: digitFor(index),
  }));
  return <Picker title={t('field.status')} options={options} onChange={onPick} onClose={onClose} />;
}
