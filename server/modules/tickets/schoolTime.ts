import type { TicketSettings } from '@schooldesk/contract/tickets/settings';
import { clockAt, instantOf } from '../../platform/localTime';

export interface SchoolCalendar extends Pick<TicketSettings, 'schoolDays' | 'opensAt' | 'closesAt' | 'closedDates'> {
  timeZone: string;
}

const HOUR_MS = 3_600_000;

type OpenHours = { opens: number; closes: number };

/** Reading a zone's clock is slow, and a report asks about the same days for every ticket. */
const knownDays = new WeakMap<SchoolCalendar, Map<string, OpenHours>>();

function hoursOn(date: string, calendar: SchoolCalendar): OpenHours {
  const { opensAt, closesAt, timeZone } = calendar;
  const days = knownDays.get(calendar) ?? new Map<string, OpenHours>();
  const hours = days.get(date) ?? {
    opens: instantOf(date, opensAt, timeZone),
    closes: instantOf(date, closesAt, timeZone),
  };
  knownDays.set(calendar, days.set(date, hours));
  return hours;
}

/** Each stretch of open school from `start` on, without end. */
function* openingsFrom(start: number, calendar: SchoolCalendar) {
  const { schoolDays, closedDates, timeZone } = calendar;
  for (const day = clockAt(start, timeZone); ; day.setUTCDate(day.getUTCDate() + 1)) {
    const date = day.toISOString().slice(0, 10);
    if (!schoolDays.includes(day.getUTCDay()) || closedDates.includes(date)) continue;
    const { opens, closes } = hoursOn(date, calendar);
    const from = Math.max(start, opens);
    yield { from, to: Math.max(from, closes) };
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
