import type { SelectQueryBuilder } from 'kysely';
import { dataLayout, type Platform } from '../platform';
import { slots } from '../slots';
import { forkWorker } from '../workers';

export interface SlowRead {
  file: string;
  sql: string;
  parameters: readonly unknown[];
}

const inSlot = slots(2);

function readInWorker<Row>(task: SlowRead): Promise<Row[]> {
  return new Promise((resolve, reject) => {
    forkWorker('slowRead', import.meta.url)
      .on('message', (rows) => resolve(rows as Row[]))
      .on('error', reject)
      .on('close', () => reject(new Error('A query stopped before it had an answer.')))
      .send(task);
  });
}

/** For a query that reads whole tables. SQLite would run it on the thread that answers everyone else. */
export function slowRead<Row>(
  { dialect, storage }: Platform,
  query: Pick<SelectQueryBuilder<never, never, Row>, 'compile' | 'execute'>,
) {
  return inSlot(() => {
    if (dialect === 'postgres' || storage.inMemory) return query.execute();
    const { sql, parameters } = query.compile();
    return readInWorker<Row>({ file: dataLayout(storage.dataDir).database, sql, parameters });
  });
}
