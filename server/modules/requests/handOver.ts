import { allows } from '@schooldesk/contract/permissions';
import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { byDesk, type Change } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { unindexed } from '../../platform/database/unindexed';
import { isHiddenFrom } from '../../platform/secrecy';
import { delegateTicket, dropUnfitAssignee, revokeDelegationsExcept, type TicketRow, workersOf } from '../tickets';
import { loadActor, usersWith } from '../users';
import { allApprovers } from './deciders';

/** Nobody else can work the queue, or the ticket is hidden from all its members. */
async function isLeftWithNobody(change: Change, ticket: TicketRow): Promise<boolean> {
  const members = await usersWith(change.db, change.workspaceId, 'tickets.work')
    .innerJoin('queueMembers', 'queueMembers.userId', 'users.id')
    .select('users.personId')
    .where('queueMembers.queueId', '=', ticket.queueId)
    .execute();
  if (members.length > 0 && members.every(({ personId }) => isHiddenFrom(ticket, personId))) return true;
  return (await workersOf(change, ticket)).length === 0;
}

/** A follow-up belongs to the request of the ticket that it continues. */
async function requestIdOf(db: Db, ticket: TicketRow): Promise<string | null> {
  if (!ticket.followUpOfId) return ticket.requestId;
  const earlier = db.selectFrom('tickets').selectAll().where('id', '=', ticket.followUpOfId);
  return requestIdOf(db, await earlier.executeTakeFirstOrThrow());
}

/** Whoever approved the ticket's request, as long as they are an approver and could work it. */
async function findFitApprover({ db, workspaceId }: Change, ticket: TicketRow): Promise<string | undefined> {
  const request = await db
    .selectFrom('requests')
    .select('approverId')
    .where('id', '=', await requestIdOf(db, ticket))
    .where('approverId', 'in', allApprovers(db, workspaceId))
    .executeTakeFirst();
  const approver = request?.approverId ? await loadActor(db, request.approverId) : undefined;
  const fits = approver && allows(approver, USES_TICKETS) && !isHiddenFrom(ticket, approver.personId);
  return fits ? approver.id : undefined;
}

/**
 * A ticket that is hidden from the only person who would work it goes to whoever approved its request. So does a
 * resolved one, which its requester can still reopen.
 */
export async function handOverIfUnstaffed(change: Change, ticket: TicketRow): Promise<void> {
  const isHandedOver = ticket.delegateId !== null && ticket.assigneeId !== null;
  if (!ticket.hiddenFromPersonId || isHandedOver || ticket.status === 'closed') return;
  const approverId = (await isLeftWithNobody(change, ticket)) && (await findFitApprover(change, ticket));
  if (!approverId) return;
  const unheld = await dropUnfitAssignee(change, ticket);
  if (!unheld.assigneeId) await delegateTicket(byDesk(change), unheld, approverId);
}

/** After a change of access: someone who no longer approves loses what was handed to them, and a queue may have emptied. */
export async function reviewHandOvers(change: Change): Promise<void> {
  const { db, workspaceId } = change;
  await revokeDelegationsExcept(change, allApprovers(db, workspaceId));

  // Two queries, so that each can use its own index.
  for (const link of ['requestId', 'followUpOfId'] as const) {
    const confidential = await db
      .selectFrom('tickets')
      .selectAll()
      .where((eb) => unindexed(eb('workspaceId', '=', workspaceId)))
      .where(link, 'is not', null)
      .where('hiddenFromPersonId', 'is not', null)
      .where('status', '!=', 'closed')
      .execute();
    for (const ticket of confidential) await handOverIfUnstaffed(change, ticket);
  }
}
