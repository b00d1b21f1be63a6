import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import type { ApiError } from '@/common/api/errors';
import type { Refusal, ServerSide, StoredItem } from './types';

export const FIELD_CHANGE = 'POST /tickets/:id/status-changes';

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

function serverSideOf(field: unknown, ticket: TicketDetail): ServerSide {
  const latest = ticket.statusChanges.findLast((change) => change.field === field);
  return {
    version: ticket.version,
    value: field === 'assignee' ? ticket.assigneeId : field === 'priority' ? ticket.priority : ticket.status,
    valueName: field === 'assignee' ? ticket.assigneeName : null,
    byName: latest?.byName ?? null,
    at: latest?.at ?? null,
  };
}

export function refusalOf(item: StoredItem, { status, code, detail, errors, current }: ApiError): Refusal {
  const refusal = { status, code, detail: Object.values(errors ?? {}).join(' ') || detail };
  if (!isFieldChange(item) || !current) return refusal;
  return { ...refusal, serverSide: serverSideOf(item.body?.field, current as TicketDetail) };
}
