import { sql } from 'kysely';
import type { Change } from '../../../platform/change';
import { slowRead } from '../../../platform/database/slowRead';
import type { Platform } from '../../../platform/platform';
import { STUDENT } from '../../users';
import { searchEngines } from '../search/engines';
import { readTicketRow, renameFormerAuthor, updateTicketRow } from '../store';
import { touchTicket } from '../updates';

/** The names that imports have kept as text: of requesters, assignees and authors. */

interface FormerName {
  ticketId: string;
  name: string;
}

function selectFormerNames({ db }: Platform, workspaceId: string) {
  const names = sql<FormerName>`(
    with imported as (
      select id, "formerRequester", "formerAssignee" from tickets
      where "workspaceId" = ${workspaceId} and "formerNumber" is not null)
    select id as "ticketId", "formerRequester" as name from imported
    union all select id, "formerAssignee" from imported
    union all select "ticketId", "formerAuthor" from "ticketMessages" where "ticketId" in (select id from imported))`;
  return db.selectFrom(names.as('names')).where('name', '!=', STUDENT).distinct();
}

export async function hasImportedTickets({ db, workspaceId }: Change): Promise<boolean> {
  const own = db.selectFrom('tickets').select('number').where('workspaceId', '=', workspaceId);
  return (await own.where('formerNumber', 'is not', null).limit(1).executeTakeFirst()) !== undefined;
}

/** Where the wanted names stand. */
export async function findFormerNames(platform: Platform, workspaceId: string, isWanted: (name: string) => boolean) {
  const all = selectFormerNames(platform, workspaceId);
  const wanted = (await slowRead(platform, all.select('name'))).map(({ name }) => name).filter(isWanted);
  if (wanted.length === 0) return [];
  const listed = sql<string>`(select value from ${searchEngines[platform.dialect].listOf(wanted)})`;
  return slowRead(platform, all.select(['ticketId', 'name']).where('name', 'in', listed));
}

/** Takes a student's name off a ticket. One that they asked for becomes a ticket about them. */
export async function hideFormerStudent(change: Change, { ticketId, name }: FormerName, personId: string | null) {
  const ticket = await readTicketRow(change, ticketId);
  const patch = {
    ...(ticket.formerRequester === name && { formerRequester: STUDENT, personId: ticket.personId ?? personId }),
    ...(ticket.formerAssignee === name && { formerAssignee: STUDENT }),
  };
  if (Object.keys(patch).length > 0) await updateTicketRow(change, ticketId, patch);
  await renameFormerAuthor(change, ticketId, name, STUDENT);
  touchTicket(change, ticket);
}
