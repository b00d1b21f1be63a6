import { z } from 'zod';
import { PAGE_SIZE } from './api';

/** A record's id in an answer. */
export const id = z.string();
/** An ISO 8601 UTC instant in an answer. */
export const instant = z.string().meta({ format: 'date-time' });

export const idInput = z.string('Choose one.').min(1, 'Choose one.').max(64);
export const clientMadeId = z.guid('Use a UUID.').optional();
export const instantInput = z.iso
  .datetime({ offset: true, error: 'Use an ISO 8601 date and time.' })
  .transform((value) => new Date(value).toISOString());
export const calendarDate = z.iso.date('Enter a date.').regex(/^[^0]/, 'Enter all four digits of the year.');
/** The arguments of `refine`, for an input with a first and a last day. */
export const datesInOrder: [
  (days: { from?: string | null; to?: string | null }) => boolean,
  { path: string[]; error: string },
] = [({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'The last day is before the first.' }];
export const emailInput = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .regex(/^[^\s@]+@[^\s@]+$/, 'Enter an email address.');

export const text = (max: number) => z.string('Enter text.').trim().max(max, `Use at most ${max} characters.`);
export const requiredText = (max: number, message = 'Fill this in.') =>
  z.string(message).trim().min(1, message).max(max, `Use at most ${max} characters.`);
/** Blank means null; a missing field stays missing, so that an edit leaves it alone. */
export const optionalText = (max: number) =>
  text(max)
    .transform((value) => value || null)
    .nullish();

/** A list as a form holds it: one item a line. */
export const linesOf = (list: z.ZodType<string[]>) =>
  z.string().transform((lines, context) => {
    const { data = [], error } = list.safeParse(lines.split('\n').filter((line) => line.trim()));
    for (const { message } of error?.issues ?? []) context.addIssue({ code: 'custom', message });
    return data;
  });

/** Extends the body of an edit. Its route says under `edits` what is stored. */
export const seenFields = {
  seen: z
    .record(z.string(), z.unknown())
    .optional()
    .describe('The values that the edit started from. Only what differs from them is changed.'),
};

export const queryFlag = z.stringbool().optional();
export const commaList = <const Value extends string>(values: readonly Value[]) =>
  z
    .string()
    .transform((list) => [...new Set(list.split(','))])
    .pipe(z.array(z.enum(values)))
    .optional();

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(PAGE_SIZE.max).default(PAGE_SIZE.default),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
