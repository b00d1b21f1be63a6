import type { AssetFilter } from '@schooldesk/contract/assets/inputs';
import { ASSET_STATUS_WORDS } from '@schooldesk/contract/assets/rules';
import { visibleKinds } from '@schooldesk/contract/people/rules';
import { chunk, isEmptyObject, sortBy } from 'es-toolkit';
import type { InferResult } from 'kysely';
import type { Reading } from '../../../platform/change';
import { slowRead } from '../../../platform/database/slowRead';
import { unindexed } from '../../../platform/database/unindexed';
import type { Platform } from '../../../platform/platform';
import { matchesAssetFilter, selectAssets } from '../../assets';
import { inWords, readWording, yesOrNo } from '../words';
import { csvOf, everyPage, ROWS_A_TURN } from './slices';

type Exporting = Reading & { platform: Platform };

const selectWithHolders = ({ db }: Reading) =>
  selectAssets(db).select(['email', 'externalId', 'holder.active', 'holder.schoolId as holderSchoolId']);

type Row = InferResult<ReturnType<typeof selectWithHolders>>[number];

const byTag = (reading: Reading, filter: AssetFilter) =>
  everyPage(async ({ cursor = '', limit }) => {
    const listed = selectWithHolders(reading).where(matchesAssetFilter(reading, filter));
    const items = await listed.where('tag', '>', cursor).orderBy('tag').limit(limit).execute();
    return { items, nextCursor: items.at(-1)?.tag ?? null };
  });

/** A list for collecting devices goes school by school. No index has that order, so it is worked out once. */
async function* byHolder(reading: Exporting, filter: AssetFilter) {
  const matches = matchesAssetFilter(reading, filter);
  const inOrder = selectAssets(reading.db)
    .clearSelect()
    .select('assets.id')
    .leftJoin('schools', (join) =>
      join.on((eb) => eb('schools.id', '=', eb.fn.coalesce('holder.schoolId', 'assets.schoolId'))),
    )
    .where(matches)
    .orderBy('schools.name', (order) => order.asc().nullsLast())
    .orderBy('holder.name')
    .orderBy('tag');
  for (const slice of chunk(await slowRead(reading.platform, inOrder), ROWS_A_TURN)) {
    const ids = slice.map(({ id }) => id);
    const rows = await selectWithHolders(reading).where('assets.id', 'in', ids).where(unindexed(matches)).execute();
    yield sortBy(rows, [({ id }) => ids.indexOf(id)]);
  }
}

export async function* exportAssets(reading: Exporting, filter: AssetFilter) {
  const { hasSchools, nameOf } = await readWording(reading);
  const kinds: (string | null)[] = visibleKinds(reading.actor);
  const slices = (filter.heldBy ? byHolder : byTag)(reading, filter);
  const ofHolder = (cell: (row: Row) => string | null) => (row: Row) =>
    kinds.includes(row.holderKind) ? cell(row) : null;
  yield* csvOf(slices, {
    'Asset tag': ({ tag }) => tag,
    Name: ({ name }) => name,
    'Serial number': ({ serial }) => serial,
    Model: ({ model }) => model,
    Location: ({ location }) => location,
    Status: ({ status }) => ASSET_STATUS_WORDS[status],
    'Assigned to': ofHolder(({ email, externalId }) => email ?? externalId),
    ...(hasSchools && { School: ({ schoolId }) => nameOf(schoolId) }),
    // The whole inventory is for importing back. A part of it is for people to read.
    ...(!isEmptyObject({ ...filter }) && {
      "Holder's name": ofHolder(({ holderName }) => holderName),
      "Holder's kind": ofHolder(({ holderKind }) => holderKind && inWords(holderKind)),
      "Holder's school ID": ofHolder(({ externalId }) => externalId),
      "Holder's school": ofHolder(({ holderSchoolId }) => nameOf(holderSchoolId)),
      'Holder has left': ofHolder(({ active }) => yesOrNo(!active)),
      'On loan': ({ loanId }) => yesOrNo(loanId !== null),
    }),
  });
}
