import type { UserChange } from '../../platform/change';
import { found, Problem } from '../../platform/problem';
import {
  assignAsset,
  findAsset,
  isActivePerson,
  isOnLoan,
  lastCustodyOf,
  loadAsset,
  makeLoanPermanent,
  returnAsset,
  selectCustody,
  updateAsset,
} from '../assets';
import { findVisibleTicket, postMessage, type TicketRow, ticketToWork } from '../tickets';

/** It names no holder, since not everyone who works the ticket may know who that is. */
async function note(change: UserChange, ticket: TicketRow, body: string): Promise<void> {
  if (ticket.status !== 'closed') await postMessage(change, ticket.id, { body, internal: true });
}

async function borrowerOf(change: UserChange, { personId, requesterId }: TicketRow): Promise<string> {
  const requester = change.db.selectFrom('users').select('personId').where('id', '=', requesterId);
  const id = personId ?? (await requester.executeTakeFirst())?.personId;
  if (id && (await isActivePerson(change, id))) return id;
  throw Problem.conflict('no_borrower', 'This ticket is about no active person. Choose one under Edit details first.');
}

/** A device that was reported twice still gets one loaner. */
async function refuseSecondLoan(change: UserChange, { id, assetId }: TicketRow): Promise<void> {
  const loan = await selectCustody(change.db)
    .where(isOnLoan)
    .where((eb) => eb('ticketId', '=', id).or('replacesId', '=', assetId))
    .executeTakeFirst();
  if (!loan) return;
  const { tag } = await loadAsset(change, loan.assetId);
  throw Problem.conflict('loaner_out', `${tag} is already on loan for this.`);
}

export async function lendSpare(change: UserChange, ticketId: string, spareId: string): Promise<void> {
  const ticket = await ticketToWork(change, ticketId);
  const spare = await findAsset(change, spareId);
  if (!spare) throw Problem.invalid('assetId', 'That asset was not found.');
  if (spare.id === ticket.assetId) throw Problem.invalid('assetId', `${spare.tag} is the broken one. Choose a spare.`);
  await refuseSecondLoan(change, ticket);
  if (spare.status !== 'spare' || spare.assignedPersonId) {
    throw Problem.conflict('not_spare', `${spare.tag} is not a spare, or has just been taken. Choose another.`);
  }
  const loan = { loan: 'out', ticketId, replacesId: ticket.assetId } as const;
  await assignAsset(change, spare.id, await borrowerOf(change, ticket), loan);
  const broken = ticket.assetId ? await loadAsset(change, ticket.assetId) : undefined;
  if (broken && broken.status !== 'retired') await updateAsset(change, broken.id, { status: 'repair' });
  await note(change, ticket, broken ? `Lent ${spare.tag} in place of ${broken.tag}.` : `Lent ${spare.tag}.`);
}

/** A loan or a repair can outlast its ticket, so a closed one is no obstacle. */
async function workedTicket(change: UserChange, id: string): Promise<TicketRow> {
  const ticket = found(await findVisibleTicket(change, id), 'Ticket');
  if (!ticket.canWork) throw Problem.forbidden();
  return ticket;
}

/** Gives nothing if `assetId` has ended that way already. */
async function loanToEnd(change: UserChange, ticketId: string, ending: 'back' | 'kept', assetId?: string) {
  const ticket = await workedTicket(change, ticketId);
  const loans = selectCustody(change.db).where('ticketId', '=', ticketId);
  const loan = await (assetId ? loans.where('assetId', '=', assetId) : loans.where(isOnLoan)).executeTakeFirst();
  if (loan?.loan === ending) return undefined;
  if (loan?.loan !== 'out') throw Problem.conflict('no_loaner', 'That loaner is not out on this ticket any more.');
  return { ticket, loan, loaner: await loadAsset(change, loan.assetId) };
}

/** One that was handed in for its repair goes back to that person, unless it was a loaner itself or they have left. */
async function putBackInUse(change: UserChange, id: string, personId: string | null, ticketId: string): Promise<void> {
  const { status, assignedPersonId } = await loadAsset(change, id);
  if (status === 'retired') return;
  const last = await lastCustodyOf(change.db, id);
  if (!assignedPersonId && personId && last?.personId === personId) {
    await updateAsset(change, id, { status: 'spare' });
    const isTheirs = last.loan !== 'back' && (await isActivePerson(change, personId));
    if (isTheirs) await assignAsset(change, id, personId, { ticketId });
  } else if (assignedPersonId || status === 'repair') await updateAsset(change, id, { status: 'in_use' });
}

export async function swapBack(change: UserChange, ticketId: string, assetId?: string): Promise<void> {
  const ending = await loanToEnd(change, ticketId, 'back', assetId);
  if (!ending) return;
  const { ticket, loan, loaner } = ending;
  await returnAsset(change, loaner.id);
  if (loan.replacesId) await putBackInUse(change, loan.replacesId, loan.personId, ticketId);
  await note(change, ticket, `Swapped back: the loaner ${loaner.tag} is returned.`);
}

export async function keepLoaner(change: UserChange, ticketId: string, assetId?: string): Promise<void> {
  const ending = await loanToEnd(change, ticketId, 'kept', assetId);
  if (!ending) return;
  const { ticket, loan, loaner } = ending;
  await makeLoanPermanent(change, loan);
  const broken = loan.replacesId ? await loadAsset(change, loan.replacesId) : undefined;
  if (broken?.assignedPersonId === loan.personId) await returnAsset(change, broken.id);
  await note(change, ticket, `The loaner ${loaner.tag} is kept for good.`);
}

/** Does nothing to an asset that has left repair meanwhile, and makes no spare of one that someone holds. */
export async function endRepair(
  change: UserChange,
  ticketId: string,
  { assetId, to }: { assetId: string; to: 'in_use' | 'spare' },
) {
  const ticket = await workedTicket(change, ticketId);
  const { tag, status, assignedPersonId } = await loadAsset(change, assetId);
  if (status !== 'repair') return;
  if (to === 'spare' && !assignedPersonId) await updateAsset(change, assetId, { status: 'spare' });
  else await putBackInUse(change, assetId, ticket.personId, ticketId);
  await note(change, ticket, `${tag} is repaired.`);
}
