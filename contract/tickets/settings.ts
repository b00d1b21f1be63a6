import { z } from 'zod';

const wholeNumber = (min: number, max: number) => {
  const hint = `Enter a whole number from ${min} to ${max}.`;
  return z.int(hint).min(min, hint).max(max, hint);
};

/** Writes "8", "8:00", "0800" or "4.30 pm" as `HH:mm`, and leaves anything else for the pattern to refuse. */
function toClockTime(typed: string): string {
  const [, hour, minute = '00', half] = /^(\d{1,2})[:.]?(\d\d)? ?(?:([ap])\.?m\.?)?$/.exec(typed.toLowerCase()) ?? [];
  if (!hour || (half && Number(hour) > 12)) return typed;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minute}`;
}
const clockTime = z
  .string()
  .trim()
  .overwrite(toClockTime)
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 08:00.');
const schoolHours = wholeNumber(1, 400);
const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const ticketSettingsSchema = z
  .object({
    /** How long a ticket stays resolved before it closes. */
    autoCloseDays: wholeNumber(1, 365).default(7),
    /** 0 is Sunday. */
    schoolDays: z.array(wholeNumber(0, 6)).min(1, 'Choose at least one day.').max(7).default([1, 2, 3, 4, 5]),
    opensAt: clockTime.default('08:00'),
    closesAt: clockTime.default('16:00'),
    /** Holidays and breaks. */
    closedDates: z.array(z.iso.date('Enter a date.')).max(500, 'List at most 500 days.').default([]),
    /** School hours from a ticket's creation until it is due. */
    dueHours: z
      .object({ urgent: schoolHours, high: schoolHours, normal: schoolHours, low: schoolHours })
      .default({ urgent: 2, high: 8, normal: 24, low: 40 }),
  })
  .refine(({ opensAt, closesAt }) => minutesOf(closesAt) - minutesOf(opensAt) >= 60, {
    path: ['closesAt'],
    error: 'Close at least an hour after opening.',
  });
export type TicketSettings = z.output<typeof ticketSettingsSchema>;
