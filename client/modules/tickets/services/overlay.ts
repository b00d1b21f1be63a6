import { FILE_MESSAGE } from '@schooldesk/contract/attachments/rules';
import { fillSavedReply } from '@schooldesk/contract/tickets/placeholders';
import {
  ACTIVE_STATUSES,
  statusAfterAssignment,
  statusAfterMessage,
  statusMovesFrom,
} from '@schooldesk/contract/tickets/rules';
import type { HistoryEntry, Ticket, TicketDetail, TicketMessage } from '@schooldesk/contract/tickets/schemas';
import type { TimeEntry } from '@schooldesk/contract/time/schemas';
import { sortBy } from 'es-toolkit';
import type { ItemOf, UploadItem } from '@/sync';

export const TICKET_WRITES = [
  'POST /tickets',
  'POST /tickets/:id/messages',
  'POST /tickets/:id/status-changes',
  'POST /tickets/:id/time-entries',
  'POST /tickets/:id/detach',
] as const;

export type PendingWrite = ItemOf<(typeof TICKET_WRITES)[number]>;
type PendingField = ItemOf<'POST /tickets/:id/status-changes'>;

/** `waiting` is set on what the server does not have yet. */
export type Shown<Item> = Item & { waiting?: boolean };

export interface ShownDetail extends Shown<TicketDetail> {
  messages: Shown<TicketMessage>[];
  timeEntries: Shown<TimeEntry>[];
  statusChanges: Shown<HistoryEntry>[];
}

export type Author = { id: string; name: string };

function fieldsOf(ticket: Ticket, { body, shown }: PendingField): Partial<Ticket> {
  switch (body.field) {
    case 'status':
      if (body.duplicateOfId) {
        const originalStatus = ACTIVE_STATUSES.find((status) => status === shown?.originalStatus);
        return { status: 'resolved', originalStatus };
      }
      return statusMovesFrom(ticket.status).includes(body.to) ? { status: body.to, originalStatus: undefined } : {};
    case 'priority':
      return { priority: body.to };
    case 'assignee':
      return {
        assigneeId: body.to,
        assigneeName: shown?.toName ?? null,
        status: statusAfterAssignment(ticket.status, body.to),
      };
    case 'queue':
      return { queueId: body.to, queueName: shown?.toName ?? '' };
    case 'asset':
      return { assetId: body.to };
    case 'requester':
      return { requesterId: body.to, requesterName: shown?.toName ?? null };
    case 'person':
      return { personId: body.to };
    case 'school':
      return { schoolId: body.to };
    case 'category':
      return { categoryId: body.to };
    case 'subject':
      return { subject: body.to };
    case 'location':
      return { location: body.to };
    case 'boardTitle':
      return { boardTitle: body.to };
    case 'dueAt':
      return { dueAt: body.to };
  }
}

function after<T extends Ticket>(ticket: T, write: PendingWrite, author: Author): Shown<T> {
  const next = write.state === 'waiting' ? { ...ticket, waiting: true } : ticket;
  if (ticket.status === 'closed') return next;
  if (write.endpoint === 'POST /tickets/:id/status-changes') return { ...next, ...fieldsOf(ticket, write) };
  if (write.endpoint === 'POST /tickets/:id/detach' && ticket.originalStatus)
    return { ...next, status: 'open', originalStatus: undefined, isDuplicate: false };
  if (write.endpoint !== 'POST /tickets/:id/messages') return next;
  const message = { internal: Boolean(write.body.internal), authorId: author.id };
  return { ...next, status: statusAfterMessage(ticket, message) };
}

/** The ticket as it will be once its pending writes have arrived. Without any, it is the same object. */
export function overlayTicket<T extends Ticket>(ticket: T, pending: readonly PendingWrite[], author: Author): Shown<T> {
  return pending
    .filter(({ lane }) => lane === ticket.id)
    .reduce<Shown<T>>((shown, write) => after(shown, write, author), ticket);
}

function historyValue(ticket: TicketDetail, field: PendingField['body']['field']) {
  if (field === 'assignee') return { id: ticket.assigneeId, name: ticket.assigneeName };
  if (field === 'queue') return { id: ticket.queueId, name: ticket.queueName };
  if (field === 'asset') return { id: ticket.assetId, name: ticket.asset?.tag ?? null };
  if (field === 'requester') return { id: ticket.requesterId, name: ticket.requesterName };
  if (field === 'person') return { id: ticket.personId, name: ticket.person?.name ?? null };
  if (field === 'school' || field === 'category') return { id: ticket[`${field}Id`] ?? null, name: null };
  return { id: ticket[field] ?? null, name: null };
}

function withFieldChange(detail: ShownDetail, write: PendingField, author: Author): ShownDetail {
  const { body, shown } = write;
  const next = { ...after(detail, write, author) };
  if (body.field === 'asset' && next.assetId !== detail.assetId) {
    next.asset = body.to ? { id: body.to, tag: shown?.toName ?? '', name: shown?.assetName ?? '' } : null;
  }
  if (body.field === 'person' && next.personId !== detail.personId)
    next.person = body.to ? { id: body.to, name: shown?.toName ?? '' } : null;
  if (next.requesterId !== detail.requesterId) next.requesterPersonId = null;
  const from = historyValue(detail, body.field);
  const to = historyValue(next, body.field);
  // Changes that the server has already applied are skipped, or they would add history lines twice.
  if (from.id === to.id || write.state !== 'waiting') return next;
  const line: Shown<HistoryEntry> = {
    id: write.id,
    ticketId: detail.id,
    field: body.field,
    from: from.id,
    fromName: from.name ?? shown?.fromName ?? null,
    to: to.id,
    toName: to.name ?? shown?.toName ?? null,
    byId: author.id,
    byName: author.name,
    at: write.createdAt,
    version: detail.version,
    automatic: false,
    waiting: true,
  };
  return { ...next, statusChanges: [...detail.statusChanges, line] };
}

function withWrite(detail: ShownDetail, write: PendingWrite, author: Author): ShownDetail {
  if (write.endpoint === 'POST /tickets' || write.endpoint === 'POST /tickets/:id/detach')
    return after(detail, write, author);
  if (write.endpoint === 'POST /tickets/:id/status-changes') return withFieldChange(detail, write, author);

  const id = write.body.id ?? write.id;
  if ([...detail.messages, ...detail.timeEntries].some((known) => known.id === id)) return detail;
  const record = { id, ticketId: detail.id, createdAt: write.createdAt, waiting: write.state === 'waiting' };
  if (write.endpoint === 'POST /tickets/:id/messages') {
    const { body, internal = false, toDuplicates } = write.body;
    const shared = toDuplicates && { body: fillSavedReply(body, detail.requesterName), sharedId: id };
    const message = { ...record, authorId: author.id, authorName: author.name, body, internal, ...shared };
    return { ...after(detail, write, author), messages: [...detail.messages, message] };
  }
  const { minutes, note = null, startedAt = null } = write.body;
  const entry = { ...record, userId: author.id, userName: author.name, minutes, note, startedAt };
  return {
    ...after(detail, write, author),
    timeEntries: [...detail.timeEntries, entry],
    totalMinutes: detail.totalMinutes + minutes,
  };
}

/** Like `overlayTicket`, and also puts pending messages, time and history lines after the server's own. */
export function overlayDetail(detail: TicketDetail, pending: readonly PendingWrite[], author: Author): ShownDetail {
  return pending
    .filter(({ lane }) => lane === detail.id)
    .reduce<ShownDetail>((shown, write) => withWrite(shown, write, author), detail);
}

/** Adds the messages that files sent without words will post. Such a message goes when its last file is given up. */
export function withFileMessages(pending: readonly PendingWrite[], uploads: readonly UploadItem[]): PendingWrite[] {
  const messages = uploads.flatMap(({ body: { messageId, postAs }, ...upload }): PendingWrite[] => {
    if (!postAs || upload.state === 'parked') return [];
    const body = { id: messageId, body: FILE_MESSAGE, internal: postAs === 'note' };
    return [{ ...upload, endpoint: 'POST /tickets/:id/messages', body }];
  });
  return sortBy([...pending, ...messages], ['position']);
}

/** A list's row as a detail that has no thread. */
export function withoutThread(ticket: Ticket): TicketDetail {
  const records = { links: [], messages: [], attachments: [], timeEntries: [], statusChanges: [] };
  return {
    ...ticket,
    ...records,
    requesterPersonId: null,
    openedByName: null,
    asset: null,
    person: null,
    isDuplicate: false,
  };
}

/** A ticket that exists only in the outbox. Its item's `shown` may name its queue, requester, asset and person. */
export function unsentTicket(create: ItemOf<'POST /tickets'>, author: Author, canWork: boolean): TicketDetail {
  const { body, shown = {}, lane, createdAt } = create;
  const requesterId = body.requesterId ?? (body.requesterPersonId ? null : author.id);
  const ticket = withoutThread({
    id: lane,
    number: 0,
    queueId: body.queueId ?? '',
    queueName: shown.queueName ?? '',
    subject: body.subject,
    description: body.description ?? '',
    priority: body.priority ?? 'normal',
    status: 'new',
    assigneeId: null,
    assigneeName: null,
    requesterId,
    requesterName: requesterId === author.id ? author.name : (shown.requesterName ?? null),
    assetId: body.assetId ?? null,
    personId: body.personId ?? null,
    schoolId: body.schoolId,
    categoryId: body.categoryId,
    location: body.location ?? null,
    requestId: null,
    createdAt,
    updatedAt: createdAt,
    dueAt: null,
    totalMinutes: 0,
    version: 0,
    canWork,
  });
  return {
    ...ticket,
    openedByName: author.name,
    asset:
      body.assetId && shown.assetTag ? { id: body.assetId, tag: shown.assetTag, name: shown.assetName ?? '' } : null,
    person: body.personId && shown.personName ? { id: body.personId, name: shown.personName } : null,
  };
}
