import { Problem } from '../../platform/problem';

/** A row that is not empty. */
export interface Line {
  line: number;
  cells: string[];
  /** Why its cells cannot be trusted. */
  flaw?: string;
}

/** How well some lines would serve as the top of a table; 0 when none of them is a header. */
export type Judge = (top: Line[]) => number;

export const HEADER_WITHIN_LINES = 30;
/** Reading stops here, where a file is known to have too many rows. */
export const mostLinesFor = (rows: number) => rows + HEADER_WITHIN_LINES + 1;

export const tooLarge = (detail: string) => new Problem(413, 'too_large', `${detail} Split it, and import each part.`);
export const tooManyRows = (most: number) => tooLarge(`This file has more than ${most.toLocaleString('en')} rows.`);
export const unreadable = (detail: string) =>
  Problem.invalid('file', `${detail} Save it as CSV or .xlsx, and try again.`);
