import type { Sent } from '@schooldesk/contract/endpoints';
import type { TicketStatus } from '@schooldesk/contract/tickets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { ticketStrings } from '@/i18n/en/tickets';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import type { NewItem } from '@/sync';
import { ticketName, ticketPath } from '../looks';

export type TicketRef = Pick<Ticket, 'id' | 'number' | 'version' | 'status' | 'requestId'>;
export type Named = { id: string; name: string };
export type FieldEdit = Sent<'POST /tickets/:id/status-changes', 'body'> & { shown?: Record<string, string | null> };
export type StatusChoice = Omit<Extract<FieldEdit, { field: 'status' }>, 'field'>;

/** Where any write to a ticket goes in the outbox. */
export const outboxTargetOf = (id: string) => ({ lane: id, params: { id }, link: ticketPath(id) }) as const;

export function messageItem(
  ticket: TicketRef,
  message: Sent<'POST /tickets/:id/messages', 'body'> & { id: string },
): NewItem {
  return {
    ...outboxTargetOf(ticket.id),
    key: message.id,
    endpoint: 'POST /tickets/:id/messages',
    body: message,
    label: ticketDetailStrings.t(message.internal ? 'unsent.note' : 'unsent.reply', { ticket: ticketName(ticket) }),
    text: message.body,
  };
}

function typedWords(edit: FieldEdit): string | undefined {
  if (edit.field === 'subject' || edit.field === 'location' || edit.field === 'boardTitle') return edit.to ?? undefined;
  return edit.field === 'status' ? (edit.outcome?.note ?? undefined) : undefined;
}

/** Each edit takes a key made from `key`, so that sending the same ones twice adds nothing. */
export function fieldItems(ticket: TicketRef, edits: readonly FieldEdit[], key: string): NewItem[] {
  return edits.map(({ shown, ...change }) => ({
    ...outboxTargetOf(ticket.id),
    key: `${key}:${change.field}`,
    endpoint: 'POST /tickets/:id/status-changes',
    body: { ...change, seenVersion: ticket.version },
    label: ticketDetailStrings.t('unsent.field', {
      field: ticketDetailStrings.t(`field.${change.field}`),
      ticket: ticketName(ticket),
    }),
    text: typedWords(change),
    shown,
  }));
}

export function assigneeEdit(assignee: Named | null): FieldEdit {
  return { field: 'assignee', to: assignee?.id ?? null, shown: { toName: assignee?.name ?? null } };
}

/** A ticket leaves `new` by being assigned to the user. For a duplicate, the server does that. */
export function statusEdits(from: TicketStatus, wish: StatusChoice, me: Named): FieldEdit[] {
  const move: FieldEdit = { field: 'status', ...wish };
  if (from !== 'new' || wish.duplicateOfId) return [move];
  const take = { ...assigneeEdit(me), bulk: wish.bulk };
  return wish.to === 'open' ? [take] : [take, move];
}

/** `shown` holds the names to show in place of the ids until the server has the ticket. */
export function newTicketItem(body: Sent<'POST /tickets', 'body'> & { id: string }, shown: NewItem['shown']): NewItem {
  return {
    key: body.id,
    lane: body.id,
    endpoint: 'POST /tickets',
    body,
    label: ticketStrings.t('create.title'),
    text: [body.subject, body.description, body.location].filter(Boolean).join('\n\n'),
    link: ticketPath(body.id),
    shown,
  };
}
