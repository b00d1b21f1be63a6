import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Page } from '@schooldesk/contract/api';
import { type CsvCell, csvLines, toCsv } from '../../../platform/csv';

export const ROWS_A_TURN = 200;

export type Columns<Row> = Record<string, (row: Row) => CsvCell | undefined>;

/** Reads a list to its end through the query that serves its screen. */
export async function* everyPage<Row>(read: (page: { cursor?: string; limit: number }) => Promise<Page<Row>>) {
  for (let cursor: string | undefined | null; cursor !== null;) {
    const page = await read({ cursor, limit: ROWS_A_TURN });
    yield page.items;
    cursor = page.nextCursor;
  }
}

/** A slice is read only once the last has been sent, and other requests are answered in between. */
export async function* csvOf<Row>(slices: AsyncIterable<Row[]>, columns: Columns<NoInfer<Row>>) {
  yield toCsv(Object.keys(columns), []);
  const cells = Object.values(columns);
  for await (const rows of slices) {
    if (rows.length > 0) yield csvLines(rows.map((row) => cells.map((cell) => cell(row) ?? null)));
    await nextTurn();
  }
}
