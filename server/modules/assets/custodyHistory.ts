import type { Page } from '@schooldesk/contract/api';
import type { Custody } from '@schooldesk/contract/assets/schemas';
import { visibleKinds } from '@schooldesk/contract/people/rules';
import type { Expression, SqlBool } from 'kysely';
import { z } from 'zod';
import type { Actor } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import { readCursor, toPage } from '../../platform/paging';
import { selectCustody } from './custody';

export type VisibleTickets = (actor: Actor) => Expression<SqlBool>;

/** The caller has checked that the reader may open the asset or person. Holders and tickets are checked here. */
export async function listCustody(
  { db, actor, query: { cursor, limit } }: Reading & { query: { cursor?: string; limit: number } },
  of: { assetId: string } | { personId: string },
  visibleTickets: VisibleTickets,
): Promise<Page<Custody>> {
  let query = selectCustody(db)
    .innerJoin('assets', 'assets.id', 'custody.assetId')
    .innerJoin('people', 'people.id', 'custody.personId')
    .select(['assets.tag as assetTag', 'assets.name as assetName', 'people.name as personName', 'people.kind'])
    .select((eb) =>
      eb
        .selectFrom('tickets')
        .select('number')
        .whereRef('tickets.id', '=', 'custody.ticketId')
        .where(visibleTickets(actor))
        .as('ticketNumber'),
    )
    .where((eb) => eb.and(of));
  const after = readCursor(cursor, z.tuple([z.string(), z.string()]));
  if (after) query = query.where((eb) => eb(eb.refTuple('heldFrom', 'custody.id'), '<', eb.tuple(...after)));

  const entries = (await query.limit(limit + 1).execute()).map((row): Custody => ({
    ...row,
    ...(!visibleKinds(actor).some((kind) => kind === row.kind) && { personId: null, personName: null }),
    from: row.heldFrom,
    to: row.heldTo,
    carriedOver: Boolean(row.carriedOver),
    ticketId: row.ticketNumber === null ? null : row.ticketId,
  }));
  return toPage(entries, limit, ({ from, id }) => [from, id]);
}
