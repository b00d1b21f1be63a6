import dayjs from 'dayjs';
import type { Access } from '../permissions';

export const PLANS_RECURRING: Access = { module: 'tickets', permission: 'tickets.workAll' };

export const RECURRING_LIMITS = { tickets: 500, count: 365 };

export const UNITS = ['day', 'week', 'month'] as const;

export interface Schedule {
  startsOn: string;
  every: { count: number; unit: (typeof UNITS)[number] };
}

const DATE = 'YYYY-MM-DD';

export const dayAfter = (date: string) => dayjs(date).add(1, 'day').format(DATE);

/** The first day that can still get a ticket, since no day gets two. */
export const firstFreeDay = (today: string, lastOpenedOn?: string | null) =>
  lastOpenedOn && lastOpenedOn >= today ? dayAfter(lastOpenedOn) : today;

/**
 * A schedule's first dates on or after `from`. Each is counted from the start, so the 31st falls on a shorter month's
 * last day and then returns to the 31st.
 */
export function datesFrom({ startsOn, every: { count, unit } }: Schedule, from: string, length: number): string[] {
  const dateOf = (period: number) => dayjs(startsOn).add(period * count, unit);
  let first = Math.max(0, Math.floor(dayjs(from).diff(startsOn, unit) / count));
  while (dateOf(first).isBefore(from, 'day')) first++;
  return Array.from({ length }, (_, later) => dateOf(first + later).format(DATE));
}

/** As in "every week" or "every 3 months". */
export const intervalOf = ({ count, unit }: Schedule['every']) => (count === 1 ? unit : `${count} ${unit}s`);
