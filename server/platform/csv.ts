import Papa from 'papaparse';

export type CsvCell = string | number | null;

export const CSV_TYPE = 'text/csv; charset=utf-8';

// A spreadsheet runs text that starts like this. Apostrophes count too, so that the one added here can be taken off again.
const FORMULA_START = /^['\s]*[=+\-@]|^'*[\t\r]/;

/** Rows of CSV in which text stays text and numbers stay numbers. */
export function csvLines(rows: CsvCell[][]): string {
  const quotes = (cell: unknown) => typeof cell === 'string';
  return rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: FORMULA_START, quotes })}\r\n` : '';
}

/** A whole file. Without the byte order mark, Excel reads accents wrongly. */
export const toCsv = (headings: string[], rows: CsvCell[][]) => `\uFEFF${csvLines([headings, ...rows])}`;

/** The text that a cell stood for, before `csvLines` or another program's `="0042"` shielded it. */
export function unshielded(cell: string): string {
  if (cell.startsWith("'") && FORMULA_START.test(cell)) return cell.slice(1);
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}
