import { z } from 'zod';
import { id, instant, requiredText } from '../fields';
import { GROUPINGS, groupingsOf, MEASURES, PERIODS } from './rules';

const keyOf = <Key extends string>(table: Record<Key, unknown>) => z.enum(Object.keys(table) as Key[], 'Choose one.');

const definitionSchema = z.object({ measure: keyOf(MEASURES), groupBy: keyOf(GROUPINGS), period: keyOf(PERIODS) });
export type ReportDefinition = z.infer<typeof definitionSchema>;

export const reportSchema = z.object({ id, name: z.string(), definition: definitionSchema });
export type Report = z.infer<typeof reportSchema>;

export const reportInput = z.object({
  name: requiredText(100, 'Name the report.'),
  definition: definitionSchema.refine(({ measure, groupBy }) => groupingsOf(measure).includes(groupBy), {
    path: ['groupBy'],
    error: 'Choose a grouping that fits the measure.',
  }),
});
export type ReportFields = z.output<typeof reportInput>;

export const reportResultSchema = z.object({
  columns: z.array(z.string()),
  /** A group's name and its figure, the largest first. */
  rows: z.array(z.tuple([z.string(), z.number()])),
  /** Whether smaller groups were left out. */
  truncated: z.boolean(),
  generatedAt: instant,
});
export type ReportResult = z.infer<typeof reportResultSchema>;
