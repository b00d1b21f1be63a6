import type { FieldChange } from '@schooldesk/contract/tickets/inputs';
import type { Priority } from '@schooldesk/contract/tickets/rules';
import { emit, type UserChange } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { listQueueNames } from '../queues';
import { requireCategory, requireSchool } from '../schools';
import { assignTicket, dropUnfitAssignee } from './assignment';
import { refuseIfUnseen } from './conflicts';
import { changeAsset, changePerson, changeRequester } from './correcting';
import { setBoardTitle } from './duplicates/board';
import { dueAtPriority } from './due/fairness';
import { FIELD_COLUMNS, setField } from './history';
import { ticketToWork } from './policy';
import { recordName } from './references';
import type { TicketRow } from './schema';
import { changeStatus } from './status';
import { updateTicketRow } from './store';

async function prioritize(change: UserChange, ticket: TicketRow, to: Priority, outboxId?: string) {
  const changed = await setField(change, ticket, { field: 'priority', to, outboxId });
  const dueAt = await dueAtPriority(change, ticket, to);
  await setField(change, changed, { field: 'dueAt', to: dueAt, automatic: true });
  if (to === 'urgent') await emit(change, 'ticket.turnedUrgent', { ticket: changed });
}

async function move(change: UserChange, ticket: TicketRow, to: string, outboxId?: string) {
  const toName = (await listQueueNames(change.db, change.workspaceId)).find(({ id }) => id === to)?.name;
  if (!toName) throw Problem.invalid('to', 'Choose one of the queues.');
  const fromName = await recordName(change, 'queues', ticket.queueId);
  const moved = await setField(change, ticket, { field: 'queue', to, fromName, toName, outboxId });
  const settled = await dropUnfitAssignee(change, moved);
  await emit(change, 'ticket.moved', { ticket: settled, queueName: toName });
}

async function apply(change: UserChange, ticket: TicketRow, wanted: FieldChange): Promise<unknown> {
  const { outboxId } = wanted;
  switch (wanted.field) {
    case 'status':
      return changeStatus(change, ticket, wanted);
    case 'priority':
      return prioritize(change, ticket, wanted.to, outboxId);
    case 'assignee':
      return assignTicket(change, ticket, wanted.to, { outboxId });
    case 'queue':
      return move(change, ticket, wanted.to, outboxId);
    case 'asset':
      return changeAsset(change, ticket, wanted);
    case 'requester':
      return changeRequester(change, ticket, wanted);
    case 'person':
      return changePerson(change, ticket, wanted);
    case 'school': {
      const toName = (await requireSchool(change, 'to', wanted.to))?.name;
      const fromName = await recordName(change, 'schools', ticket.schoolId);
      return setField(change, ticket, { field: 'school', to: wanted.to, fromName, toName, outboxId });
    }
    case 'category': {
      const toName = (await requireCategory(change, 'to', wanted.to))?.name;
      const fromName = await recordName(change, 'categories', ticket.categoryId);
      return setField(change, ticket, { field: 'category', to: wanted.to, fromName, toName, outboxId });
    }
    case 'boardTitle':
      return setBoardTitle(change, ticket, wanted.to, outboxId);
    case 'dueAt':
      await updateTicketRow(change, ticket.id, { dueByHand: 1 });
      return setField(change, ticket, { field: 'dueAt', to: wanted.to, outboxId });
    case 'subject':
    case 'location':
      return setField(change, ticket, { field: wanted.field, to: wanted.to, outboxId });
  }
}

export async function changeField(change: UserChange, ticketId: string, wanted: FieldChange): Promise<void> {
  const ticket = await ticketToWork(change, ticketId);
  await refuseIfUnseen(change, ticket, wanted);
  // A ticket that is resolved already can still be linked to its original.
  if (wanted.field === 'status' || ticket[FIELD_COLUMNS[wanted.field]] !== wanted.to)
    await apply(change, ticket, wanted);
}
