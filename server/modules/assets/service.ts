import type { AssetEdit, NewAsset } from '@schooldesk/contract/assets/inputs';
import { assetSearchText } from '@schooldesk/contract/lookup/matching';
import { isUndefined, omitBy } from 'es-toolkit';
import { type Change, emit } from '../../platform/change';
import { isSameText, mayBeSameText } from '../../platform/database/sameText';
import { Problem } from '../../platform/problem';
import { requireSchool } from '../schools';
import { assetRow, insertAsset, loadAsset, saveAsset } from './store';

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

export async function createAsset(change: Change, asset: NewAsset): Promise<string> {
  const row = assetRow(change, asset);
  await refuseTakenTag(change, row.id, row.tag);
  await requireSchool(change, 'schoolId', row.schoolId);
  await insertAsset(change, row);
  return row.id;
}

export async function updateAsset(change: Change, id: string, edit: AssetEdit): Promise<void> {
  const asset = await loadAsset(change, id);
  if (edit.tag && edit.tag !== asset.tag) await refuseTakenTag(change, id, edit.tag);
  await requireSchool(change, 'schoolId', edit.schoolId, asset.schoolId);
  const given = omitBy(edit, isUndefined);
  const edited = { ...asset, ...given };
  await saveAsset(change, id, { ...given, searchText: assetSearchText(edited) });
  if (edited.tag !== asset.tag || edited.name !== asset.name) await emit(change, 'asset.renamed', { assetId: id });
}
