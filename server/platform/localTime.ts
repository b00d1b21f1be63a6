import { memoize } from 'es-toolkit';

const DAY_MS = 24 * 3_600_000;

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

/** A date whose UTC fields are what the clocks in a zone show. */
export const clockAt = (instant: number, timeZone: string) => new Date(instant + offsetAt(instant, timeZone));

/** `2027-01-11 09:30`, which people and spreadsheets both read. */
export const localTime = (instant: string | null | undefined, timeZone: string) =>
  instant ? clockAt(Date.parse(instant), timeZone).toISOString().slice(0, 16).replace('T', ' ') : null;

const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

/** The first and the last instant of some calendar days. Either end may be open. */
export function instantsOfDays({ from, to }: { from?: string | null; to?: string | null }, timeZone: string) {
  // A later year would be written with a sign, and sort first.
  const last = Math.min(LAST_INSTANT, to ? instantOf(to, '24:00', timeZone) - 1 : Infinity);
  return {
    first: from ? new Date(instantOf(from, '00:00', timeZone)).toISOString() : '',
    last: new Date(last).toISOString(),
  };
}
