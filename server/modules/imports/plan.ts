import { IMPORT_LIMITS, type RowOutcome } from '@schooldesk/contract/imports/rules';
import type { ImportReport, ReportedRow } from '@schooldesk/contract/imports/schemas';
import type { School } from '@schooldesk/contract/schools/schemas';
import { compact, isEqual } from 'es-toolkit';
import type { z } from 'zod';
import type { Change } from '../../platform/change';
import type { CsvCell } from '../../platform/csv';
import { showSignOfLife } from '../../platform/database/writeLock';
import type { Ask } from './answers';
import type { Table, Values } from './table';

export type ImportTarget = Pick<Change, 'db' | 'workspaceId' | 'now'> & { ask: Ask };

/** Stops the reading of one row, and says why. It is no Error, since a stack for each of many rows is slow to make. */
export class LeftOut {
  constructor(
    readonly outcome: 'wrong' | 'skipped',
    readonly cause: string,
    readonly warning?: string,
  ) {}
}
export const wrong = (cause: string) => new LeftOut('wrong', cause);
export const skippedWithWarning = (cause: string) => new LeftOut('skipped', cause, 'It is left out.');

/** What one row would make of a record. */
export interface Proposal<Row> {
  row: Row;
  before?: Row;
  /** Values that must be unique in the file, each with its name for the error message, such as `tag`. */
  claims: [what: string, value: string | null | undefined][];
  warning?: string;
}

/** Case makes no new identifier, but two that are stored already and differ only by case stay two. */
export const claimOf = (identifier: string, stored?: string) =>
  identifier === stored ? identifier : identifier.toLowerCase();

export interface Importer<Field extends string, Row> {
  propose(values: Values<Field>, line: number): Proposal<Row> | LeftOut;
  labelOf(values: Values<Field>): string;
  /** The fields that an import may change, each with its name in the report. */
  compared: Partial<Record<keyof Row, string>>;
}

export interface Plan<Row> extends Pick<ImportReport, 'counts' | 'warnings' | 'rows'> {
  changes: Row[];
  /** Rows that were kept whole and are left out, each after its line and cause. */
  rest: CsvCell[][];
  newSchools?: School[];
  missing?: ImportReport['missing'];
  messages?: ImportReport['messages'];
}

const LABEL_LENGTH = 160;
export const labelFrom = (...parts: (string | undefined)[]) => compact(parts).join(' · ').slice(0, LABEL_LENGTH);

/** Validates a row with the schema of the app's own form. */
export function checked<Shape extends z.ZodType>(shape: Shape, fields: unknown, names: Record<string, string>) {
  const { data, error } = shape.safeParse(fields);
  const issue = error?.issues[0];
  return issue ? wrong(`${names[String(issue.path[0])] ?? 'Value'}: ${issue.message}`) : (data as z.output<Shape>);
}

/** Spreadsheets turn a long number into 1.23E+11, and its digits are then lost. */
export function roundedIdentifier(...identifiers: (string | undefined)[]): LeftOut | undefined {
  const rounded = identifiers.find((identifier) => identifier && /^\d([.,]\d+)?e\+\d+$/i.test(identifier));
  return rounded
    ? wrong(`A spreadsheet has rounded ${rounded}. Format that column as text, and export it again.`)
    : undefined;
}

/** Spreadsheets drop leading zeros, so 42 would be added beside the stored 0042. This detects that. */
export function lostZerosCheck(known: Iterable<string>) {
  const padded = new Map(
    [...known].filter((value) => /^0\d+$/.test(value)).map((value) => [value.replace(/^0+/, ''), value]),
  );
  return (identifier: string): LeftOut | undefined => {
    const original = padded.get(identifier);
    return original
      ? wrong(`${identifier} looks like ${original} without its zeros. Format that column as text.`)
      : undefined;
  };
}

const ROWS_BETWEEN_SIGNS_OF_LIFE = 5000;

/** Works out what each row would do, and changes nothing. */
export async function planRows<Field extends string, Row extends { id: string }>(
  { db }: ImportTarget,
  table: Table<Field>,
  importer: Importer<Field, Row>,
): Promise<Plan<Row>> {
  const counts: Record<RowOutcome, number> = { added: 0, changed: 0, unchanged: 0, skipped: 0, wrong: 0 };
  const plan: Plan<Row> = { counts, warnings: 0, rows: [], changes: [], rest: [] };
  const claimed = new Map<string, { line: number; values: Values<Field> }>();
  const compared = Object.entries(importer.compared) as [keyof Row, string][];

  function judge(line: number, values: Values<Field>): Pick<ReportedRow, 'outcome' | 'cause' | 'warning'> {
    if (Object.keys(values).length === 0) return new LeftOut('skipped', 'It fills none of the columns that are read.');
    const proposal = importer.propose(values, line);
    if (proposal instanceof LeftOut) return proposal;
    const { row, before, warning } = proposal;
    const claims: Proposal<Row>['claims'] = [...proposal.claims, ['record', before?.id]];
    for (const [what, value] of claims.filter(([, value]) => value)) {
      const earlier = claimed.get(`${what}:${value}`);
      if (earlier && isEqual(earlier.values, values)) return new LeftOut('skipped', `It repeats line ${earlier.line}.`);
      if (earlier) return wrong(`Line ${earlier.line} has the same ${what}, with other details.`);
      claimed.set(`${what}:${value}`, { line, values });
    }
    const changed = compared.filter(([field]) => before && before[field] !== row[field]).map(([, name]) => name);
    if (before && changed.length === 0) return { outcome: 'unchanged', cause: '', warning };
    plan.changes.push(row);
    return { outcome: before ? 'changed' : 'added', cause: changed.join(', '), warning };
  }

  for (const [at, { line, values, flaw, cells }] of table.rows.entries()) {
    if (at % ROWS_BETWEEN_SIGNS_OF_LIFE === 0) await showSignOfLife(db);
    const { outcome, cause, warning } = flaw ? { outcome: 'wrong' as const, cause: flaw } : judge(line, values);
    if (cells && (outcome === 'wrong' || (outcome === 'skipped' && warning))) plan.rest.push([line, cause, ...cells]);
    const listed = ++counts[outcome] <= IMPORT_LIMITS.listedRows;
    const warned = warning !== undefined && ++plan.warnings <= IMPORT_LIMITS.listedRows;
    if (listed || warned) plan.rows.push({ line, outcome, label: importer.labelOf(values), cause, warning });
  }
  return plan;
}
