import { LOOKUP_LIMITS, READS_ASSETS, visibleKinds } from '@schooldesk/contract/lookup/rules';
import type { Asset, Person, PersonDetail } from '@schooldesk/contract/lookup/schemas';
import { allows } from '@schooldesk/contract/permissions';
import type { InferResult } from 'kysely';
import { z } from 'zod';
import type { Actor } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { readCursor, toPage } from '../../platform/paging';
import { found, Problem } from '../../platform/problem';

export const selectAssets = (db: Db) =>
  db
    .selectFrom('assets')
    .leftJoin('people as holder', 'holder.id', 'assets.assignedPersonId')
    .select(['assets.id', 'tag', 'serial', 'assets.name', 'model', 'assets.location', 'status', 'assignedPersonId'])
    .select(['holder.name as holderName', 'holder.kind as holderKind']);

export const selectPeople = (db: Db) =>
  db
    .selectFrom('people')
    .select(['id', 'name', 'kind', 'email', 'externalId', 'role', 'department', 'location', 'active']);

export type AssetRow = InferResult<ReturnType<typeof selectAssets>>[number];
export type PersonRow = InferResult<ReturnType<typeof selectPeople>>[number];

export function toAsset(actor: Actor, { holderName, holderKind, assignedPersonId, ...asset }: AssetRow): Asset {
  const shown = holderKind !== null && visibleKinds(actor).includes(holderKind);
  return {
    ...asset,
    assigned: assignedPersonId !== null,
    assignedPersonId: shown ? assignedPersonId : null,
    assignedPersonName: shown ? holderName : null,
  };
}

export const toPerson = (row: PersonRow): Person => ({ ...row, active: row.active === 1 });

const ownAssets = ({ db, actor }: Reading) => selectAssets(db).where('assets.workspaceId', '=', actor.workspaceId);

export async function readAsset(reading: Reading, id: string): Promise<Asset> {
  return toAsset(
    reading.actor,
    found(await ownAssets(reading).where('assets.id', '=', id).executeTakeFirst(), 'Asset'),
  );
}

export async function listAssets(reading: Reading, { cursor, limit }: { cursor?: string; limit: number }) {
  const rows = await ownAssets(reading)
    .where('tag', '>', readCursor(cursor, z.string()) ?? '')
    .orderBy('tag')
    .limit(limit + 1)
    .execute();
  const assets = rows.map((row) => toAsset(reading.actor, row));
  return toPage(assets, limit, (asset) => asset.tag);
}

/** A person of a kind that the user may not see is as good as absent. */
export async function findVisiblePerson({ db, actor }: Pick<Reading, 'db' | 'actor'>, id: string) {
  const row = await selectPeople(db)
    .where('workspaceId', '=', actor.workspaceId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && visibleKinds(actor).includes(row.kind) ? toPerson(row) : undefined;
}

export async function readPerson(reading: Reading, id: string): Promise<PersonDetail> {
  const person = await findVisiblePerson(reading, id);
  if (!person) throw Problem.notFound('Person');
  if (!allows(reading.actor, READS_ASSETS)) return { ...person, assets: [] };
  const held = await selectAssets(reading.db)
    .where('assignedPersonId', '=', id)
    .orderBy('tag')
    .limit(LOOKUP_LIMITS.heldAssets)
    .execute();
  return { ...person, assets: held.map((row) => toAsset(reading.actor, row)) };
}
