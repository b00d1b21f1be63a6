import { expressionBuilder, type Selectable, sql } from 'kysely';
import { type Change, emit } from '../../platform/change';
import { type Db, flag, type Tables } from '../../platform/database/tables';
import { upsertRows } from '../../platform/database/upsertRows';
import { newId } from '../../platform/ids';

export type CustodyRow = Selectable<Tables['custody']>;

/** Why an asset goes to its new holder. */
export type Handover = Partial<Pick<CustodyRow, 'ticketId' | 'loan' | 'replacesId'>>;

type Holding = Pick<Tables['assets'], 'id' | 'assignedPersonId'>;

const eb = expressionBuilder<Tables, 'custody'>();

/** A literal, so that the indexes of loans apply. */
export const isOnLoan = eb('custody.loan', '=', sql.lit('out'));

export const selectCustody = (db: Db) =>
  db.selectFrom('custody').selectAll('custody').orderBy('heldFrom', 'desc').orderBy('custody.id', 'desc');

export const lastCustodyOf = (db: Db, assetId: string) =>
  selectCustody(db).where('assetId', '=', assetId).limit(1).executeTakeFirst();

async function end(change: Change, held: Pick<CustodyRow, 'id' | 'loan' | 'ticketId'>[]): Promise<void> {
  const ids = held.map(({ id }) => id);
  await change.db
    .updateTable('custody')
    .set({
      heldTo: change.now,
      loan: eb
        .case()
        .when(isOnLoan)
        .then(sql.lit('back' as const))
        .else(eb.ref('loan'))
        .end(),
    })
    .where('id', 'in', ids)
    .execute();
  for (const { loan, ticketId } of held) {
    if (loan === 'out' && ticketId) await emit(change, 'asset.loanChanged', { ticketId });
  }
}

/**
 * Brings custody up to date with who holds these assets, in three statements for up to a few thousand. A loan ends with
 * its custody, so no route can leave one behind.
 */
export async function followHolders(change: Change, assets: Holding[], handover: Handover = {}): Promise<void> {
  const holders = new Map(assets.map(({ id, assignedPersonId }) => [id, assignedPersonId]));
  const current = await change.db
    .selectFrom('custody')
    .select(['id', 'assetId', 'personId', 'loan', 'ticketId'])
    .where('assetId', 'in', [...holders.keys()])
    .where('heldTo', 'is', null)
    .execute();
  const over = current.filter(({ assetId, personId }) => holders.get(assetId) !== personId);
  if (over.length > 0) await end(change, over);

  const before = new Map(current.map(({ assetId, personId }) => [assetId, personId]));
  const begun = assets.flatMap(({ id: assetId, assignedPersonId: personId }) =>
    personId && personId !== before.get(assetId)
      ? { ...handover, id: newId(), assetId, personId, heldFrom: change.now, carriedOver: flag(false) }
      : [],
  );
  await upsertRows(change, 'custody', begun);
  if (handover.loan === 'out' && handover.ticketId)
    await emit(change, 'asset.loanChanged', { ticketId: handover.ticketId });
}

export async function makeLoanPermanent(change: Change, { id, assetId, ticketId }: CustodyRow): Promise<void> {
  await change.db.updateTable('custody').set({ loan: 'kept' }).where('id', '=', id).execute();
  change.touch({ topic: 'assets', id: assetId });
  if (ticketId) await emit(change, 'asset.loanChanged', { ticketId });
}
