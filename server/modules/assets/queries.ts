import type { AssetFilter, AssetListQuery } from '@schooldesk/contract/assets/inputs';
import { ASSET_LIMITS, READS_ASSETS } from '@schooldesk/contract/assets/rules';
import { visibleKinds } from '@schooldesk/contract/people/rules';
import type { Asset } from '@schooldesk/contract/assets/schemas';
import { allows } from '@schooldesk/contract/permissions';
import { expressionBuilder, type InferResult } from 'kysely';
import { z } from 'zod';
import type { Actor } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import type { Db, Tables } from '../../platform/database/tables';
import { unindexed } from '../../platform/database/unindexed';
import { readCursor, toPage } from '../../platform/paging';
import { found } from '../../platform/problem';
import { isOnLoan } from './custody';

const selectLent = (db: Db) => db.selectFrom('custody').select('assetId').where(isOnLoan);

export const selectAssets = (db: Db) =>
  db
    .selectFrom('assets')
    .leftJoin('people as holder', 'holder.id', 'assets.assignedPersonId')
    .select(['assets.id', 'tag', 'serial', 'assets.name', 'model', 'assets.location', 'status', 'assignedPersonId'])
    .select(['assets.schoolId', 'holder.name as holderName', 'holder.kind as holderKind'])
    .select((eb) =>
      eb.selectFrom('custody').select('custody.id').whereRef('assetId', '=', 'assets.id').where(isOnLoan).as('loanId'),
    );

export type AssetRow = InferResult<ReturnType<typeof selectAssets>>[number];

export function toAsset(actor: Actor, { holderName, holderKind, assignedPersonId, loanId, ...asset }: AssetRow): Asset {
  const shown = visibleKinds(actor).some((kind) => kind === holderKind);
  return {
    ...asset,
    onLoan: loanId !== null,
    assigned: assignedPersonId !== null,
    assignedPersonId: shown ? assignedPersonId : null,
    assignedPersonName: shown ? holderName : null,
  };
}

const ownAssets = ({ db, actor }: Reading) => selectAssets(db).where('assets.workspaceId', '=', actor.workspaceId);

export async function readAsset(reading: Reading, id: string): Promise<Asset> {
  return toAsset(
    reading.actor,
    found(await ownAssets(reading).where('assets.id', '=', id).executeTakeFirst(), 'Asset'),
  );
}

/** A condition on `selectAssets`. Holders whom the reader may not look up match nothing. */
export function matchesAssetFilter({ db, actor }: Reading, { status, schoolId, onLoan, heldBy }: AssetFilter) {
  const eb = expressionBuilder<Tables & { holder: Tables['people'] }, 'assets' | 'holder'>();
  const kinds = visibleKinds(actor).filter((kind) => heldBy === kind || heldBy === 'left');
  const school = heldBy ? eb.fn.coalesce('holder.schoolId', 'assets.schoolId') : eb.ref('assets.schoolId');
  const conditions = [
    eb('assets.workspaceId', '=', actor.workspaceId),
    status && eb('status', 'in', status),
    schoolId && eb(school, '=', schoolId),
    onLoan !== undefined && eb('assets.id', onLoan ? 'in' : 'not in', selectLent(db)),
    heldBy && unindexed(eb.or(kinds.map((kind) => eb('holder.kind', '=', kind)))),
    heldBy === 'left' && eb('holder.active', '=', 0),
  ];
  return eb.and(conditions.filter((condition) => typeof condition === 'object'));
}

export async function listAssets(reading: Reading, { cursor, limit, ...filter }: AssetListQuery) {
  const rows = await selectAssets(reading.db)
    .where(matchesAssetFilter(reading, filter))
    .where('tag', '>', readCursor(cursor, z.string()) ?? '')
    .orderBy('tag')
    .limit(limit + 1)
    .execute();
  const assets = rows.map((row) => toAsset(reading.actor, row));
  return toPage(assets, limit, (asset) => asset.tag);
}

export async function listHeldAssets({ db, actor }: Reading, personId: string): Promise<Asset[]> {
  if (!allows(actor, READS_ASSETS)) return [];
  const held = await selectAssets(db)
    .where('assignedPersonId', '=', personId)
    .orderBy('tag')
    .limit(ASSET_LIMITS.shownPerHolder)
    .execute();
  return held.map((row) => toAsset(actor, row));
}
