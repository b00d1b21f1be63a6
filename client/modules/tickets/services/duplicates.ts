import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { api } from '@/common/api/client';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import { type NewItem, useApiQuery } from '@/sync';
import { ticketName } from '../looks';
import { outboxTargetOf, type StatusChoice, type TicketRef } from './changes';

export type Original = Pick<Ticket, 'id' | 'number' | 'status'>;

export const useOutages = (enabled: boolean) => useApiQuery('GET /outages', { save: true, enabled });

/** A duplicate leads to its original. Where that cannot be read now, the server follows the link itself. */
export async function originalBehind(picked: Ticket): Promise<Original> {
  if (ACTIVE_STATUSES.includes(picked.status)) return picked;
  const detail = await api('GET /tickets/:id', { params: { id: picked.id } }).catch(() => undefined);
  const original = detail?.links.find(({ kind }) => kind === 'duplicateOf');
  return original ?? { ...picked, status: picked.originalStatus ?? picked.status };
}

export const asDuplicateOf = (original: Original): StatusChoice => ({
  to: 'resolved',
  duplicateOfId: original.id,
  shown: {
    toName: ticketName(original),
    originalStatus: ACTIVE_STATUSES.includes(original.status) ? original.status : null,
  },
});

export const detachItem = (ticket: Pick<TicketRef, 'id' | 'number'>, key: string): NewItem => ({
  ...outboxTargetOf(ticket.id),
  key,
  endpoint: 'POST /tickets/:id/detach',
  label: duplicateStrings.t('detach.unsent', { ticket: ticketName(ticket) }),
});
