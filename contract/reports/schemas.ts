import { z } from 'zod';
import { calendarDate, datesInOrder, id, instant, requiredText } from '../fields';
import { GROUPINGS, groupingsOf, MEASURES, PERIODS } from './rules';

const keyOf = <Key extends string>(table: Record<Key, unknown>) => z.enum(Object.keys(table) as Key[], 'Choose one.');

const definitionSchema = z.object({
  measure: keyOf(MEASURES),
  groupBy: keyOf(GROUPINGS),
  period: keyOf(PERIODS),
  /** The first and last day of the period `range`, in the workspace's time zone. */
  from: calendarDate.nullish(),
  to: calendarDate.nullish(),
});
export type ReportDefinition = z.infer<typeof definitionSchema>;

export const reportSchema = z.object({ id, name: z.string(), definition: definitionSchema });
export type Report = z.infer<typeof reportSchema>;

export const reportInput = z.object({
  name: requiredText(100, 'Name the report.'),
  definition: definitionSchema
    .refine(({ measure, groupBy }) => groupingsOf(measure).includes(groupBy), {
      path: ['groupBy'],
      error: 'Choose a grouping that fits the measure.',
    })
    .refine(({ period, from }) => period !== 'range' || from, { path: ['from'], error: 'Enter a date.' })
    .refine(({ period, to }) => period !== 'range' || to, { path: ['to'], error: 'Enter a date.' })
    .refine(({ period, from, to }) => period === 'range' || !(from ?? to), {
      path: ['period'],
      error: 'Dates need the period "range".',
    })
    .refine(...datesInOrder),
});
export type ReportFields = z.output<typeof reportInput>;

export const reportResultSchema = z.object({
  columns: z.array(z.string()),
  /** A group's name and its figure, the largest first unless they are `chronological`. */
  rows: z.array(z.tuple([z.string(), z.number()])),
  chronological: z.boolean().optional(),
  /** Whether smaller groups were left out. */
  truncated: z.boolean(),
  generatedAt: instant,
});
export type ReportResult = z.infer<typeof reportResultSchema>;
