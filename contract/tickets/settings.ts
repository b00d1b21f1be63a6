import { z } from 'zod';
import { calendarDate } from '../fields';

const wholeNumber = (min: number, max: number) => {
  const hint = `Enter a whole number from ${min} to ${max}.`;
  return z.int(hint).min(min, hint).max(max, hint);
};
const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 08:00.');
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
    closedDates: z.array(calendarDate).max(500, 'List at most 500 days.').default([]),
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
