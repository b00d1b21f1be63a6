import { setImmediate as nextTurn } from 'node:timers/promises';
import { ASSET_STATUS_WORDS } from '@schooldesk/contract/assets/rules';
import { visibleKinds } from '@schooldesk/contract/people/rules';
import type { Reading } from '../../platform/change';
import { type CsvCell, csvLines, toCsv } from '../../platform/csv';
import { unindexed } from '../../platform/database/unindexed';
import { listSchools } from '../schools';

const ROWS_A_TURN = 500;

/** Written in slices, so that other requests are answered meanwhile. */
async function* inSlices<Row>(
  readAfter: (last?: Row) => Promise<Row[]>,
  columns: Record<string, (row: Row) => CsvCell>,
) {
  yield toCsv(Object.keys(columns), []);
  const cells = Object.values(columns);
  for (let rows = await readAfter(); rows.length > 0; rows = await readAfter(rows.at(-1))) {
    yield csvLines(rows.map((row) => cells.map((cell) => cell(row))));
    await nextTurn();
  }
}

/** A desk without schools gets no such column. */
async function schoolColumn({
  db,
  actor,
}: Reading): Promise<Record<string, (row: { schoolId: string | null }) => CsvCell>> {
  const names = new Map((await listSchools(db, actor.workspaceId)).map(({ id, name }) => [id, name]));
  return names.size > 0 ? { School: ({ schoolId }) => names.get(schoolId ?? '') ?? null } : {};
}

export async function* exportAssets(reading: Reading): AsyncIterable<string> {
  const { db, actor } = reading;
  const kinds = visibleKinds(actor);
  const readAfter = (last?: { tag: string }) =>
    db
      .selectFrom('assets')
      .leftJoin('people as holder', 'holder.id', 'assets.assignedPersonId')
      .select(['tag', 'assets.name', 'serial', 'model', 'assets.location', 'status', 'kind', 'email', 'externalId'])
      .select('assets.schoolId')
      .where('assets.workspaceId', '=', actor.workspaceId)
      .where('tag', '>', last?.tag ?? '')
      .orderBy('tag')
      .limit(ROWS_A_TURN)
      .execute();
  yield* inSlices<Awaited<ReturnType<typeof readAfter>>[number]>(readAfter, {
    'Asset tag': ({ tag }) => tag,
    Name: ({ name }) => name,
    'Serial number': ({ serial }) => serial,
    Model: ({ model }) => model,
    Location: ({ location }) => location,
    Status: ({ status }) => ASSET_STATUS_WORDS[status],
    'Assigned to': ({ kind, email, externalId }) =>
      kinds.some((seen) => seen === kind) ? (email ?? externalId) : null,
    ...(await schoolColumn(reading)),
  });
}

export async function* exportPeople(reading: Reading): AsyncIterable<string> {
  const { db, actor } = reading;
  const readAfter = (last?: { id: string }) =>
    db
      .selectFrom('people')
      .selectAll()
      .where((eb) => unindexed(eb('workspaceId', '=', actor.workspaceId)))
      .where((eb) => eb.or(visibleKinds(actor).map((kind) => eb('kind', '=', kind))))
      .where('id', '>', last?.id ?? '')
      .orderBy('id')
      .limit(ROWS_A_TURN)
      .execute();
  yield* inSlices<Awaited<ReturnType<typeof readAfter>>[number]>(readAfter, {
    Name: ({ name }) => name,
    Kind: ({ kind }) => (kind === 'staff' ? 'Staff' : 'Student'),
    'School ID': ({ externalId }) => externalId,
    Email: ({ email }) => email,
    Role: ({ role }) => role,
    Department: ({ department }) => department,
    Location: ({ location }) => location,
    Active: ({ active }) => (active ? 'Yes' : 'No'),
    ...(await schoolColumn(reading)),
  });
}
