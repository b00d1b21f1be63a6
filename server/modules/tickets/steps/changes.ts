import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import { type NewStep, TOO_MANY_STEPS } from '@schooldesk/contract/tickets/steps';
import { type Change, emit, type UserChange } from '../../../platform/change';
import { flag } from '../../../platform/database/tables';
import { newId } from '../../../platform/ids';
import { found, Problem } from '../../../platform/problem';
import { ticketToTime } from '../movedAway';
import { ticketToWork } from '../policy';
import type { TicketRow } from '../schema';
import { touchTicket } from '../updates';
import { hasPublicSteps } from './list';

declare module '../../../platform/change' {
  interface Events {
    /** A worker added, ticked or removed a step. */
    'ticket.stepsChanged': { ticket: TicketRow };
  }
}

export async function appendSteps({ db }: Change, ticketId: string, steps: readonly NewStep[]): Promise<void> {
  if (steps.length === 0) return;
  const stored = await db.selectFrom('ticketSteps').select('position').where('ticketId', '=', ticketId).execute();
  if (stored.length + steps.length > TICKET_LIMITS.steps) throw Problem.invalid('label', TOO_MANY_STEPS);
  const first = Math.max(0, ...stored.map(({ position }) => position)) + 1;
  const rows = steps.map(({ id = newId(), label }, at) => ({
    id,
    ticketId,
    position: first + at,
    label,
    done: flag(false),
  }));
  await db.insertInto('ticketSteps').values(rows).execute();
}

/** The ticket keeps its version, which would reveal the steps to its requester. */
async function announce(change: Change, ticket: TicketRow): Promise<void> {
  touchTicket(change, ticket, { internal: !hasPublicSteps(ticket) });
  await emit(change, 'ticket.stepsChanged', { ticket });
}

export async function addStep(change: UserChange, ticketId: string, step: NewStep): Promise<void> {
  const ticket = await ticketToTime(change, ticketId);
  await appendSteps(change, ticketId, [step]);
  await announce(change, ticket);
}

export async function tickStep(change: UserChange, ticketId: string, stepId: string, done: boolean): Promise<void> {
  const ticket = await ticketToTime(change, ticketId);
  const step = await change.db
    .updateTable('ticketSteps')
    .set({ done: flag(done) })
    .where((eb) => eb.and({ ticketId, id: stepId }))
    .returning('id')
    .executeTakeFirst();
  // The step was removed while its tick waited on a device. A refusal would hold up the replies behind it.
  if (!step && change.writtenAt) return;
  found(step, 'Step');
  await announce(change, ticket);
}

export async function removeStep(change: UserChange, ticketId: string, stepId: string): Promise<void> {
  const ticket = await ticketToWork(change, ticketId);
  await change.db
    .deleteFrom('ticketSteps')
    .where((eb) => eb.and({ ticketId, id: stepId }))
    .execute();
  await announce(change, ticket);
}
