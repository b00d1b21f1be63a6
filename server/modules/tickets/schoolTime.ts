import type { TicketSettings } from '@schooldesk/contract/tickets/settings';
import { memoize } from 'es-toolkit';

export interface SchoolCalendar extends Pick<TicketSettings, 'schoolDays' | 'opensAt' | 'closesAt' | 'closedDates'> {
  timeZone: string;
}

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

// dayjs's time zone plugin goes through the host's own zone and through today's offset, so its answers move with both.
const offsetFormat = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
);

function offsetAt(instant: number, timeZone: string): number {
  const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormat(timeZone).format(instant)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000;
}

/** When the clocks in a zone show a time. One that they show twice is the first; one that they skip is just after. */
export function instantOf(date: string, time: string, timeZone: string): number {
  const clock = Date.parse(`${date}T${time}Z`);
  const early = clock - offsetAt(clock - DAY_MS, timeZone);
  const late = clock - offsetAt(clock + DAY_MS, timeZone);
  return [early, late].find((instant) => instant + offsetAt(instant, timeZone) === clock) ?? early;
}

/** Each stretch of open school from `start` on, without end. */
function* openingsFrom(start: number, { schoolDays, opensAt, closesAt, closedDates, timeZone }: SchoolCalendar) {
  for (const day = new Date(start + offsetAt(start, timeZone)); ; day.setUTCDate(day.getUTCDate() + 1)) {
    const date = day.toISOString().slice(0, 10);
    if (!schoolDays.includes(day.getUTCDay()) || closedDates.includes(date)) continue;
    const from = Math.max(start, instantOf(date, opensAt, timeZone));
    yield { from, to: Math.max(from, instantOf(date, closesAt, timeZone)) };
  }
}

/** The instant at which that many hours of open school have passed. */
export function addSchoolHours(start: number, hours: number, calendar: SchoolCalendar): number {
  const openings = openingsFrom(start, calendar);
  for (let remaining = Math.round(hours * HOUR_MS); ;) {
    const { from, to } = openings.next().value!;
    if (from + remaining <= to) return from + remaining;
    remaining -= to - from;
  }
}

/** The hours of open school between two instants, to the nearest minute. */
export function schoolHoursBetween(start: number, end: number, calendar: SchoolCalendar): number {
  let openMs = 0;
  for (const { from, to } of openingsFrom(start, calendar)) {
    if (from >= end) break;
    openMs += Math.min(to, end) - from;
  }
  return Math.round(openMs / 60_000) / 60;
}

export const hoursInSchoolDay = ({ opensAt, closesAt }: SchoolCalendar) =>
  (Date.parse(`2000-01-01T${closesAt}Z`) - Date.parse(`2000-01-01T${opensAt}Z`)) / HOUR_MS;
