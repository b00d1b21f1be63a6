import type { Access } from '../permissions';

export const IMPORT_SUBJECTS = ['assets', 'people', 'tickets'] as const;
export type ImportSubject = (typeof IMPORT_SUBJECTS)[number];

export const ROW_OUTCOMES = ['added', 'changed', 'unchanged', 'skipped', 'wrong'] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

export const IMPORT_STAGES = ['reading', 'checking', 'saving'] as const;

const MEGABYTE = 1024 * 1024;
export const IMPORT_LIMITS = {
  rows: 200_000,
  bytes: 50 * MEGABYTE,
  unpackedBytes: 250 * MEGABYTE,
  sheets: 100,
  listedRows: 100,
  /** For the file of an old desk's messages. */
  messages: { rows: 500_000, bytes: 150 * MEGABYTE, ofOneTicket: 1000 },
};
export const largerThan = (bytes: number) =>
  `This file is larger than ${bytes / MEGABYTE} MB. Split it, and import each part.`;

/** With this in `Accept`, an import answers with one JSON line for each step, and its report in the last. */
export const PROGRESS_TYPE = 'application/x-ndjson';

export const IMPORTS: Access = { module: 'lookup', permission: 'workspace.administer' };
/** Imported tickets may go to any queue. */
export const IMPORTS_TICKETS: Access = { module: 'tickets', permission: 'tickets.workAll' };
