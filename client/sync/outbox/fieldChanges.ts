import type { FieldChange } from '@schooldesk/contract/tickets/inputs';
import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import type { ApiError } from '@/common/api/errors';
import type { Refusal, ServerSide, StoredItem } from './types';

export type TicketField = FieldChange['field'];

const FIELD_CHANGE = 'POST /tickets/:id/status-changes';

export const isFieldChange = (item: Pick<StoredItem, 'endpoint'>) => item.endpoint === FIELD_CHANGE;

/**
 * While a change is laid over a field, the user cannot see a colleague's newer value beneath it. So a change that
 * follows it has seen no more than the first one had.
 */
export function withSeenVersion(item: StoredItem, ahead: readonly StoredItem[], outboxId: string): StoredItem {
  const previous = ahead.findLast(
    (other) => isFieldChange(other) && other.lane === item.lane && other.body?.field === item.body?.field,
  );
  const seenVersion = previous?.body?.seenVersion ?? item.body?.seenVersion;
  return { ...item, body: { ...item.body, seenVersion, outboxId } };
}

function serverSideOf({ field, seenVersion = Infinity }: FieldChange, ticket: TicketDetail): ServerSide {
  const latestOf = (...fields: string[]) => ticket.statusChanges.findLast((change) => fields.includes(change.field));
  const values: Record<TicketField, [value: string | null, name?: string | null]> = {
    status: [ticket.status, latestOf('duplicateOf')?.toName],
    priority: [ticket.priority],
    assignee: [ticket.assigneeId, ticket.assigneeName],
    subject: [ticket.subject],
    queue: [ticket.queueId, ticket.queueName],
    asset: [ticket.assetId, ticket.asset?.tag],
    school: [ticket.schoolId ?? null, latestOf('school')?.toName],
    category: [ticket.categoryId ?? null, latestOf('category')?.toName],
    requester: [ticket.requesterId, ticket.requesterName],
    person: [ticket.personId, ticket.person?.name],
    location: [ticket.location],
    boardTitle: [ticket.boardTitle ?? null],
    dueAt: [ticket.dueAt],
  };
  const [value, valueName = null] = values[field];
  const { byName = null, at = null } = (field === 'status' ? latestOf(field, 'duplicateOf') : latestOf(field)) ?? {};
  const replies =
    field === 'status' ? ticket.messages.filter(({ replyVersion }) => (replyVersion ?? 0) > seenVersion) : [];
  return { version: ticket.version, value, valueName, byName, at, replyIds: replies.map(({ id }) => id) };
}

export function refusalOf(item: StoredItem, { status, code, detail, errors, current }: ApiError): Refusal {
  const refusal = { status, code, detail: Object.values(errors ?? {}).join(' ') || detail };
  if (!isFieldChange(item) || !current) return refusal;
  return { ...refusal, serverSide: serverSideOf(item.body as FieldChange, current as TicketDetail) };
}
