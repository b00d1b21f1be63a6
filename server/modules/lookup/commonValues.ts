import { uniq } from 'es-toolkit';
import type { Reading } from '../../platform/change';

async function commonestFirst({ db, actor }: Reading, table: 'assets' | 'people', column: 'model' | 'location') {
  const rows = await db
    .selectFrom(table)
    .select((eb) => eb.ref(column).$notNull().as('value'))
    .where('workspaceId', '=', actor.workspaceId)
    .where(column, '!=', '')
    .$if(table === 'people', (people) => people.where('kind', '=', 'staff'))
    .groupBy(column)
    .orderBy((eb) => eb.fn.countAll(), 'desc')
    .orderBy(column)
    .execute();
  return rows.map(({ value }) => value);
}

export const knownModels = (reading: Reading) => commonestFirst(reading, 'assets', 'model');

/** The locations of assets and staff. Any user may get these as suggestions, so students' locations are left out. */
export async function knownLocations(reading: Reading): Promise<string[]> {
  const ofAssets = await commonestFirst(reading, 'assets', 'location');
  return uniq([...ofAssets, ...(await commonestFirst(reading, 'people', 'location'))]);
}
