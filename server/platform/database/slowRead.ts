import type { SelectQueryBuilder } from 'kysely';
import { dataLayout, type Platform } from '../platform';
import { slots } from '../slots';
import { askWorker } from '../workers';

export interface SlowRead {
  file: string;
  sql: string;
  parameters: readonly unknown[];
}

const inSlot = slots(2);

/** For a query that reads whole tables. SQLite would run it on the thread that answers everyone else. */
export function slowRead<Row>(
  { dialect, storage }: Platform,
  query: Pick<SelectQueryBuilder<never, never, Row>, 'compile' | 'execute'>,
) {
  return inSlot(() => {
    if (dialect === 'postgres' || storage.inMemory) return query.execute();
    const { sql, parameters } = query.compile();
    const read: SlowRead = { file: dataLayout(storage.dataDir).database, sql, parameters };
    return askWorker<Row[]>('slowRead', import.meta.url, read);
  });
}
