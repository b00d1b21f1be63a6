import { IMPORT_LIMITS } from '@schooldesk/contract/imports/rules';
import type { ColumnChoice, ImportReport } from '@schooldesk/contract/imports/schemas';
import { isEqual, maxBy, omit } from 'es-toolkit';
import { Problem } from '../../platform/problem';
import { choicesFor, type ColumnChoices } from './columnChoices';
import { readGrid } from './grids';
import { fieldNames, headingCounter, isPassword, type Layout, mapColumns } from './headings';
import { HEADER_WITHIN_LINES, type Line, mostLinesFor, tooManyRows } from './lines';

/** A blank cell is absent here, just as a missing column is. */
export type Values<Field extends string> = Partial<Record<Field, string>>;

export interface TableRow<Field extends string> {
  line: number;
  values: Values<Field>;
  flaw?: string;
  /** The whole row but for passwords, if it may have to be given back. */
  cells?: string[];
}

export interface Reading extends ColumnChoices {
  keepsCells?: boolean;
}

export interface Table<Field extends string> {
  rows: TableRow<Field>[];
  header: string[];
  /** The column choices that held for this file. */
  choices: ColumnChoice[];
  /** Why its columns will not do. It then has no rows. */
  obstacle?: string;
  has(field: Field): boolean;
  preview: Pick<ImportReport, 'columns' | 'ignoredHeadings' | 'fields' | 'accentedValues'>;
}

const PREVIEW = { accentedValues: 8, headings: 300, length: 200 };

// Text in some other encoding shows these: control codes, "Ã©", or old Mac accents, as in "JosŽ Gonz‡lez".
const GARBLED = /[\0\x80-\x9F\uFFFD]|Ã[¡-¿]|[a-z][ŽŸ]|‡[a-z]/u;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|ERROR)!)$/;

function flawIn({ cells, flaw }: Line, header: string[], values: string[]): string | undefined {
  if (flaw) return flaw;
  if (cells.slice(header.length).some(Boolean)) {
    return 'It has more cells than the header. Put quotation marks round a value that holds the separator.';
  }
  if (cells.length === 1 && header.length > 1) return 'It is one piece of text, not a row of the table. Remove it.';
  if (/^(grand |sub)?totals?:?$/i.test(cells[0] ?? '')) return 'It is a total, not a row of the table. Remove it.';
  const failed = values.find((value) => FORMULA_ERROR.test(value));
  if (failed) return `A formula has left ${failed} in it. Correct or clear that cell.`;
  if (values.some((value) => GARBLED.test(value) || !value.isWellFormed())) {
    return 'It holds a character that could not be read. Save the file as "CSV UTF-8".';
  }
  return undefined;
}

function accentedIn<Field extends string>(rows: TableRow<Field>[]): string[] {
  const found = new Set<string>();
  for (const { values } of rows) {
    for (const value of Object.values<string | undefined>(values)) {
      if (value && /\P{ASCII}/u.test(value)) found.add(value.slice(0, PREVIEW.length));
      if (found.size >= PREVIEW.accentedValues) return [...found];
    }
  }
  return [...found];
}

/** Where no heading is known, the header is the first line that is too wide for a title. */
function headerAmong(top: Line[], countHeadings: (cells: string[]) => number): Line | undefined {
  const best = maxBy(top, ({ cells }) => countHeadings(cells));
  if (best && countHeadings(best.cells) > 0) return best;
  const widthOf = ({ cells }: Line) => cells.filter(Boolean).length;
  const widest = Math.max(...top.map(widthOf));
  return top.find((line) => widthOf(line) > widest / 2);
}

/** Finds the header under any title, and keeps only the columns of the layout, so a password goes no further. */
export async function readTable<Field extends string>(
  bytes: Buffer,
  layout: Layout<Field>,
  reading: Reading = {},
): Promise<Table<Field>> {
  const { chosen = [], remembered = [], keepsCells } = reading;
  const { prose = [], mostRows = IMPORT_LIMITS.rows } = layout;
  const countHeadings = headingCounter(layout, [chosen, ...remembered.values()].flat());
  const lines = await readGrid(
    bytes,
    (top) => Math.max(0, ...top.map(({ cells }) => countHeadings(cells))),
    mostLinesFor(mostRows),
  );
  const headerLine = headerAmong(lines.slice(0, HEADER_WITHIN_LINES), countHeadings);
  if (!headerLine) throw Problem.invalid('file', 'This file is empty.');
  const header = headerLine.cells;
  const choices = choicesFor(header, reading);
  const { columns, obstacle } = mapColumns(layout, header, choices);
  const isSecret = header.map(isPassword);

  // Reports repeat their header on each page.
  const body = lines.filter(({ line, cells }) => !obstacle && line > headerLine.line && !isEqual(cells, header));
  if (body.length > mostRows) throw tooManyRows(mostRows);
  const rows = body.map((line): TableRow<Field> => {
    const values: Values<Field> = {};
    for (const [field, positions] of columns) {
      const value = positions.map((position) => line.cells[position]).find(Boolean);
      if (value) values[field] = value.normalize().replaceAll('\u00A0', ' ');
    }
    const flaw = flawIn(line, header, Object.values(omit(values, prose)));
    for (const field of prose) values[field] &&= values[field].replaceAll('\0', '').toWellFormed();
    // In a row whose cells have shifted, a password may stand under another heading, so none of its values is kept.
    const row = { line: line.line, values: flaw ? {} : values, flaw };
    return keepsCells ? { ...row, cells: line.cells.map((cell, at) => (isSecret[at] ? '' : cell)) } : row;
  });

  const used = new Set([...columns.values()].flat());
  const shown = header.map((heading) => heading.slice(0, PREVIEW.length));
  return {
    rows,
    header,
    choices,
    obstacle,
    has: (field) => columns.has(field),
    preview: {
      columns: [...columns].map(([field, positions]) => ({
        field: layout.headings[field][0],
        headings: positions.map((position) => shown[position] ?? ''),
      })),
      ignoredHeadings: shown.filter((heading, position) => heading && !used.has(position)).slice(0, PREVIEW.headings),
      fields: fieldNames(layout),
      accentedValues: accentedIn(rows),
    },
  };
}
