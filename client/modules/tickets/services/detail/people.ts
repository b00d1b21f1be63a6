import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import type { PickedRequester } from '../../hooks/useNewTicket';
import type { FieldEdit, Named } from '../changes';

export type TicketPeople = { requester: PickedRequester | null; person: Named | null };

export const peopleOf = ({ requesterId, requesterName, person }: TicketDetail): TicketPeople => ({
  requester: requesterId ? { id: requesterId, name: requesterName ?? '' } : null,
  person,
});

export function peopleEdits(ticket: TicketDetail, { requester, person }: TicketPeople): FieldEdit[] {
  const edits: FieldEdit[] = [];
  if (person?.id !== ticket.person?.id)
    edits.push({ field: 'person', to: person?.id ?? null, shown: { toName: person?.name ?? null } });
  const to = requester?.id ?? requester?.personId;
  if (requester && to && to !== ticket.requesterId)
    edits.push({ field: 'requester', to, isStaffRecord: !requester.id, shown: { toName: requester.name } });
  return edits;
}
