import { chunk } from 'es-toolkit';
import type { Change } from '../../platform/change';
import type { assetRow } from './assets';
import type { personRow } from './people';

interface Rows {
  assets: ReturnType<typeof assetRow>;
  people: ReturnType<typeof personRow>;
}

const ROWS_A_STATEMENT = 250;

/** Adds many rows. The caller has checked them against each other and the workspace. */
export async function saveRows<Table extends keyof Rows>(change: Change, table: Table, rows: Rows[Table][]) {
  for (const batch of chunk(rows, ROWS_A_STATEMENT)) {
    await change.db.insertInto<keyof Rows>(table).values(batch).execute();
  }
  change.touch('assets', 'people');
}
