import type { NewTicket } from '@schooldesk/contract/tickets/inputs';
import type { UserChange } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { requireCategory, requireSchool, schoolOfUser, unlessRetired } from '../schools';
import type { TicketRow } from './schema';

async function schoolOfAsset({ db, workspaceId }: UserChange, id?: string | null) {
  if (!id) return undefined;
  const own = db.selectFrom('assets').select('schoolId').where('workspaceId', '=', workspaceId);
  return unlessRetired(db, 'schools', (await own.where('id', '=', id).executeTakeFirst())?.schoolId);
}

async function chooseSchool(change: UserChange, input: NewTicket, earlier?: TicketRow): Promise<string | null> {
  const { db, actor } = change;
  const { assetId = earlier?.assetId, requesterId = earlier?.requesterId } = input;
  return (
    (await requireSchool(change, 'schoolId', input.schoolId))?.id ??
    (await unlessRetired(db, 'schools', earlier?.schoolId)) ??
    (await schoolOfAsset(change, assetId)) ??
    (await schoolOfUser(db, requesterId ?? actor.id)).schoolId
  );
}

/** Where a new ticket is and what it is about. A follow-up has no kind unless given one, so it keeps its queue. */
export async function placeTicket(change: UserChange, input: NewTicket, earlier?: TicketRow) {
  const category = await requireCategory(change, 'categoryId', input.categoryId);
  if (category && input.kind && category.kind !== input.kind) {
    throw Problem.invalid('categoryId', `${category.name} is for another kind of problem.`);
  }
  const inherits = input.categoryId === undefined && !input.kind;
  const inheritedId = inherits ? await unlessRetired(change.db, 'categories', earlier?.categoryId) : undefined;
  return {
    schoolId: await chooseSchool(change, input, earlier),
    categoryId: category?.id ?? inheritedId ?? null,
    kind: input.kind ?? (earlier ? undefined : category?.kind),
  };
}
