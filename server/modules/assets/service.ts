import type { AssetEdit, NewAsset } from '@schooldesk/contract/assets/inputs';
import { assetSearchText } from '@schooldesk/contract/lookup/matching';
import { isUndefined, omitBy } from 'es-toolkit';
import { type Change, emit } from '../../platform/change';
import { isSameText, mayBeSameText } from '../../platform/database/sameText';
import { type OnSaved, upsertRows } from '../../platform/database/upsertRows';
import { newId } from '../../platform/ids';
import { found, Problem } from '../../platform/problem';
import { audit } from '../audit';
import { requireSchool } from '../schools';

async function loadAsset({ db, workspaceId }: Change, id: string) {
  const own = db.selectFrom('assets').selectAll().where('workspaceId', '=', workspaceId);
  return found(await own.where('id', '=', id).executeTakeFirst(), 'Asset');
}

async function refuseTakenTag({ db, workspaceId }: Change, id: string, tag: string) {
  const others = await db
    .selectFrom('assets')
    .select('tag')
    .where('workspaceId', '=', workspaceId)
    .where(mayBeSameText('tag', tag))
    .where('id', '!=', id)
    .execute();
  if (others.some((other) => isSameText(other.tag, tag))) throw Problem.invalid('tag', 'Another asset has this tag.');
}

export function assetRow(
  { workspaceId, now }: Pick<Change, 'workspaceId' | 'now'>,
  asset: NewAsset & { assignedPersonId?: string | null },
) {
  return {
    id: asset.id ?? newId(),
    workspaceId,
    tag: asset.tag,
    serial: asset.serial ?? null,
    name: asset.name,
    model: asset.model ?? null,
    schoolId: asset.schoolId ?? null,
    location: asset.location ?? null,
    assignedPersonId: asset.assignedPersonId ?? null,
    status: asset.status ?? 'in_use',
    searchText: assetSearchText(asset),
    createdAt: now,
  };
}

export async function createAsset(change: Change, asset: NewAsset): Promise<string> {
  const row = assetRow(change, asset);
  await refuseTakenTag(change, row.id, row.tag);
  await requireSchool(change, 'schoolId', row.schoolId);
  await change.db.insertInto('assets').values(row).execute();
  change.touch({ topic: 'assets', id: row.id });
  return row.id;
}

async function save(change: Change, id: string, fields: Partial<ReturnType<typeof assetRow>>) {
  await change.db.updateTable('assets').set(fields).where('id', '=', id).execute();
  // A person's record lists their assets.
  change.touch({ topic: 'assets', id }, 'people');
}

export async function updateAsset(change: Change, id: string, edit: AssetEdit): Promise<void> {
  const asset = await loadAsset(change, id);
  if (edit.tag && edit.tag !== asset.tag) await refuseTakenTag(change, id, edit.tag);
  await requireSchool(change, 'schoolId', edit.schoolId, asset.schoolId);
  const given = omitBy(edit, isUndefined);
  const edited = { ...asset, ...given };
  await save(change, id, { ...given, searchText: assetSearchText(edited) });
  if (edited.tag !== asset.tag || edited.name !== asset.name) await emit(change, 'asset.renamed', { assetId: id });
}

async function giveTo(change: Change, { id, tag, status }: Awaited<ReturnType<typeof loadAsset>>, personId: string) {
  await save(change, id, { assignedPersonId: personId, status: status === 'spare' ? 'in_use' : status });
  await audit(change, { action: 'asset.assigned', recordId: id, summary: `Assigned asset ${tag}` });
}

/** Hands an asset to a person, taking it from whoever had it. The caller checks that the user may see that person. */
export async function assignAsset(change: Change, id: string, personId: string): Promise<void> {
  const asset = await loadAsset(change, id);
  if (asset.status === 'retired')
    throw Problem.conflict('asset_retired', 'This asset is retired. Change its status first.');
  const person = await change.db
    .selectFrom('people')
    .select('active')
    .where((eb) => eb.and({ workspaceId: change.workspaceId, id: personId }))
    .executeTakeFirst();
  if (!person?.active) throw Problem.invalid('personId', 'Choose a person who is active.');
  await giveTo(change, asset, personId);
}

/** Puts things back as they were, so a retired asset or a holder who has left is no obstacle. A new holder is. */
export async function undoReturn(change: Change, id: string, personId: string): Promise<void> {
  const asset = await loadAsset(change, id);
  if (asset.assignedPersonId === personId) return;
  if (asset.assignedPersonId) throw Problem.conflict('asset_assigned', 'This asset has gone to someone else since.');
  await giveTo(change, asset, personId);
}

/** An asset that was in use becomes a spare; one in repair or retired stays so. */
export async function returnAsset(change: Change, id: string): Promise<void> {
  const { tag, status, assignedPersonId } = await loadAsset(change, id);
  if (!assignedPersonId) return;
  await save(change, id, { assignedPersonId: null, status: status === 'in_use' ? 'spare' : status });
  await audit(change, { action: 'asset.returned', recordId: id, summary: `Took back asset ${tag}` });
}

/** Adds rows, or replaces those whose id exists. The caller has checked them against each other and the workspace. */
export async function saveAssets(
  change: Change,
  rows: ReturnType<typeof assetRow>[],
  onSaved?: OnSaved,
): Promise<void> {
  await upsertRows(change, 'assets', rows, onSaved);
  if (rows.length > 0) change.touch('assets', 'people');
}
