import type { NewAsset } from '@schooldesk/contract/assets/inputs';
import { assetSearchText } from '@schooldesk/contract/lookup/matching';
import type { Change } from '../../platform/change';
import { type OnSaved, upsertRows } from '../../platform/database/upsertRows';
import { newId } from '../../platform/ids';
import { found } from '../../platform/problem';
import { followHolders, type Handover } from './custody';

/** Every write to an asset passes through this file, which keeps custody in step with its holder. */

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

export type StoredAsset = ReturnType<typeof assetRow>;

export const findAsset = ({ db, workspaceId }: Change, id: string): Promise<StoredAsset | undefined> =>
  db
    .selectFrom('assets')
    .selectAll()
    .where((eb) => eb.and({ workspaceId, id }))
    .executeTakeFirst();

export const loadAsset = async (change: Change, id: string) => found(await findAsset(change, id), 'Asset');

export async function insertAsset(change: Change, row: StoredAsset): Promise<void> {
  await change.db.insertInto('assets').values(row).execute();
  await followHolders(change, [row]);
  change.touch({ topic: 'assets', id: row.id });
}

export async function saveAsset(change: Change, id: string, fields: Partial<StoredAsset>, handover?: Handover) {
  const { assignedPersonId } = fields;
  await change.db.updateTable('assets').set(fields).where('id', '=', id).execute();
  if (assignedPersonId !== undefined) await followHolders(change, [{ id, assignedPersonId }], handover);
  // A person's record lists their assets.
  change.touch({ topic: 'assets', id }, 'people');
}

/** Adds rows, or replaces those whose id exists. The caller has checked them against each other and the workspace. */
export async function saveAssets(change: Change, rows: StoredAsset[], onSaved?: OnSaved): Promise<void> {
  let followed = 0;
  await upsertRows(change, 'assets', rows, async (saved) => {
    await followHolders(change, rows.slice(followed, saved));
    followed = saved;
    await onSaved?.(saved);
  });
  if (rows.length > 0) change.touch('assets', 'people');
}
