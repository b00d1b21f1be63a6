import { z } from 'zod';
import type { ProblemDocument } from '../api';
import { PERSON_KINDS } from '../people/rules';
import { type IMPORT_STAGES, ROW_OUTCOMES } from './rules';

const outcome = z.enum(ROW_OUTCOMES);

const words = z.string().max(200);

export const importChoicesInput = z.strictObject({
  /** The field that a heading feeds, by its name in the report, or null for none. Saving remembers these. */
  columns: z
    .array(z.object({ heading: words, field: words.nullable(), file: z.enum(['tickets', 'messages']).optional() }))
    .max(500)
    .optional(),
  /** Answers to the report's `questions`. */
  values: z
    .array(z.object({ value: words, meaning: words }))
    .max(5000)
    .optional(),
  /** Saves the good rows although others are wrong, and gives those back as `rest`. */
  skipWrong: z.boolean().optional(),
  /** Makes the `missing` people of these kinds inactive. */
  markLeft: z.array(z.enum(PERSON_KINDS)).optional(),
});
export type ImportChoices = z.output<typeof importChoicesInput>;
export type ColumnChoice = NonNullable<ImportChoices['columns']>[number];

const fileColumns = z.object({
  /** Which headings fed each field. A row takes the first of them that it fills. */
  columns: z.array(z.object({ field: z.string(), headings: z.array(z.string()) })),
  ignoredHeadings: z.array(z.string()),
  /** The fields that a heading can feed. */
  fields: z.array(z.string()),
});
export type FileColumns = z.output<typeof fileColumns>;

export const importReportSchema = fileColumns.extend({
  /** False for a preview, and for a file whose wrong rows were not skipped. */
  applied: z.boolean(),
  /** The file of an old desk's messages. Its wrong and skipped rows are among `counts` and `rows`. */
  messages: fileColumns.extend({ added: z.number(), unchanged: z.number(), rest: z.string().optional() }).optional(),
  /** Why no row was read: a column has to be chosen first. A caller that sends no choices gets this as an error. */
  obstacle: z.string().optional(),
  /** Values that only the admin can explain. A row with an unanswered one is wrong. */
  questions: z.array(
    z.object({ field: z.string(), value: z.string(), options: z.array(z.string()), answer: z.string().optional() }),
  ),
  newSchools: z.array(z.string()),
  /** Active people whom a roster lacks, with the first names among them. `marked` is true if they were to be marked. */
  missing: z.array(
    z.object({
      kind: z.enum(PERSON_KINDS),
      count: z.number(),
      names: z.array(z.string()),
      looksFull: z.boolean(),
      marked: z.boolean(),
    }),
  ),
  /** With `skipWrong`: the rows that are wrong or were skipped with a warning, and their causes, as CSV. */
  rest: z.string().optional(),
  /** Values with letters beyond ASCII, which show whether the file's encoding was read rightly. */
  accentedValues: z.array(z.string()),
  counts: z.record(outcome, z.number()),
  /** How many rows have a warning. */
  warnings: z.number(),
  /** The first rows of each outcome, and the first with a warning. */
  rows: z.array(
    z.object({ line: z.number(), outcome, label: z.string(), cause: z.string(), warning: z.string().optional() }),
  ),
});
export type ImportReport = z.output<typeof importReportSchema>;
export type ImportQuestion = ImportReport['questions'][number];
export type ReportedRow = ImportReport['rows'][number];

export interface ImportProgress {
  stage: (typeof IMPORT_STAGES)[number];
  done: number;
  total: number;
}

export type ImportEvent =
  { progress: ImportProgress } | { report: ImportReport } | { problem: Omit<ProblemDocument, 'title'> };
