import { z } from 'zod';
import type { ProblemDocument } from '../api';
import { type IMPORT_STAGES, ROW_OUTCOMES } from './rules';

const outcome = z.enum(ROW_OUTCOMES);

export const importReportSchema = z.object({
  /** False for a preview, and for a file with wrong rows. */
  applied: z.boolean(),
  /** Which headings fed each field. A row takes the first of them that it fills. */
  columns: z.array(z.object({ field: z.string(), headings: z.array(z.string()) })),
  ignoredHeadings: z.array(z.string()),
  /** Values with letters beyond ASCII, which show whether the file's encoding was read rightly. */
  accentedValues: z.array(z.string()),
  counts: z.record(outcome, z.number()),
  /** How many rows were taken with a warning. */
  warnings: z.number(),
  /** The first rows of each outcome, and the first with a warning. */
  rows: z.array(
    z.object({ line: z.number(), outcome, label: z.string(), cause: z.string(), warning: z.string().optional() }),
  ),
});
export type ImportReport = z.output<typeof importReportSchema>;
export type ReportedRow = ImportReport['rows'][number];

export interface ImportProgress {
  stage: (typeof IMPORT_STAGES)[number];
  done: number;
  total: number;
}

export type ImportEvent =
  { progress: ImportProgress } | { report: ImportReport } | { problem: Omit<ProblemDocument, 'title'> };
