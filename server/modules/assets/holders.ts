import type { AssetStatus } from '@schooldesk/contract/assets/rules';
import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { Problem } from '../../platform/problem';
import { audit } from '../audit';
import { type Handover, lastCustodyOf } from './custody';
import { findAsset, loadAsset, saveAsset, type StoredAsset } from './store';

export const holderOf = async (change: Change, assetId?: string | null): Promise<string | null> =>
  assetId ? ((await findAsset(change, assetId))?.assignedPersonId ?? null) : null;

export async function isActivePerson({ db, workspaceId }: Change, id: string): Promise<boolean> {
  const person = db.selectFrom('people').select('active');
  return (await person.where((eb) => eb.and({ workspaceId, id })).executeTakeFirst())?.active === 1;
}

export const statusOnceAssigned = (status: AssetStatus): AssetStatus => (status === 'spare' ? 'in_use' : status);

async function giveTo(change: Change, { id, tag, status }: StoredAsset, personId: string, handover?: Handover) {
  await saveAsset(change, id, { assignedPersonId: personId, status: statusOnceAssigned(status) }, handover);
  await audit(change, { action: 'asset.assigned', recordId: id, summary: `Assigned asset ${tag}` });
}

/** Hands an asset to a person, taking it from whoever had it. The caller checks that the user may see that person. */
export async function assignAsset(change: Change, id: string, personId: string, handover?: Handover): Promise<void> {
  const asset = await loadAsset(change, id);
  if (asset.status === 'retired')
    throw Problem.conflict('asset_retired', 'This asset is retired. Change its status first.');
  if (!(await isActivePerson(change, personId))) throw Problem.invalid('personId', 'Choose a person who is active.');
  await giveTo(change, asset, personId, handover);
}

/** Puts things back as they were, so a retired asset or a holder who has left is no obstacle. A new holder is. */
export async function undoReturn(change: Change, id: string, personId: string, status?: AssetStatus): Promise<void> {
  const asset = await loadAsset(change, id);
  if (asset.assignedPersonId === personId) return;
  if (asset.assignedPersonId) throw Problem.conflict('asset_assigned', 'This asset has gone to someone else since.');
  const last = await lastCustodyOf(change.db, id);
  const wasLent = last?.personId === personId && last.loan === 'back';
  const loan = wasLent ? ({ loan: 'out', ticketId: last.ticketId, replacesId: last.replacesId } as const) : undefined;
  await giveTo(change, { ...asset, status: status ?? asset.status }, personId, loan);
}

/** A duplicate is open for as long as its original is. */
const selectOpenTickets = (db: Db) =>
  db
    .selectFrom('tickets')
    .select('assetId')
    .where((eb) => eb('status', 'in', ACTIVE_STATUSES).or('originalStatus', 'is not', null));

const hasOpenTicket = ({ db }: Change, assetId: string) =>
  selectOpenTickets(db).where('assetId', '=', assetId).limit(1).executeTakeFirst();

export async function assetsWithOpenTickets({ db, workspaceId }: Pick<Change, 'db' | 'workspaceId'>) {
  const open = await selectOpenTickets(db)
    .where('workspaceId', '=', workspaceId)
    .where('assetId', 'is not', null)
    .execute();
  return new Set(open.map(({ assetId }) => assetId));
}

/** An asset in repair or retired stays so. Any other becomes a spare, unless an open ticket says that it is broken. */
export async function returnAsset(change: Change, id: string): Promise<void> {
  const { tag, status, assignedPersonId } = await loadAsset(change, id);
  if (!assignedPersonId) return;
  const stays = status === 'repair' || status === 'retired';
  const next = stays ? status : (await hasOpenTicket(change, id)) ? 'repair' : 'spare';
  await saveAsset(change, id, { assignedPersonId: null, status: next });
  await audit(change, { action: 'asset.returned', recordId: id, summary: `Took back asset ${tag}` });
}
