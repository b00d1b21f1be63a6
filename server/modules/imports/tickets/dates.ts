import { memoize } from 'es-toolkit';
import { instantOf } from '../../../platform/localTime';

export const DATE_ORDERS = ['Month first', 'Day first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const LONGEST = 60;
const MINUTE_MS = 60_000;

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME =
  /(?:t|,? (?:at )?)(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?)? ?(z|utc|gmt)?(?:([+-])(\d\d):?(\d\d)?)?$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[- ]([a-z]{3,})[-,. ]+(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3,})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/;

const tidy = (text: string) => text.slice(0, LONGEST).toLowerCase().replace(/\s+/g, ' ').replace(WEEKDAY, '');
const monthNamed = (name: string) => MONTHS.findIndex((month) => month.startsWith(name)) + 1;
const twoDigits = (part: string | number) => String(part).padStart(2, '0');

function calendarDate(year: string, month: string | number, day: string): string | undefined {
  const date = `${year.padStart(4, '20')}-${twoDigits(month)}-${twoDigits(day)}`;
  // JavaScript reads February 30 as a day in March.
  return new Date(date).getUTCDate() === Number(day) ? date : undefined;
}

function readDay(text: string, order: DateOrder): string | undefined {
  let parts;
  if ((parts = YEAR_FIRST.exec(text))) return calendarDate(parts[1]!, parts[2]!, parts[3]!);
  if ((parts = DAY_THEN_NAME.exec(text))) return calendarDate(parts[3]!, monthNamed(parts[2]!), parts[1]!);
  if ((parts = NAME_THEN_DAY.exec(text))) return calendarDate(parts[3]!, monthNamed(parts[1]!), parts[2]!);
  if (!(parts = YEAR_LAST.exec(text))) return undefined;
  const [month, day] = order === 'Month first' ? [parts[1]!, parts[2]!] : [parts[2]!, parts[1]!];
  return calendarDate(parts[3]!, month, day);
}

/** The orders that some of these dates can only be in, and a date that means another day in each. */
export function orderShownBy(dates: Iterable<string | undefined>) {
  const orders = new Set<DateOrder>();
  let doubtful: string | undefined;
  for (const date of dates) {
    const [written, ...parts] = /\b(?<![-/.:])(\d\d?)[-/.](\d\d?)[-/.]\d{2,4}\b/.exec(date ?? '') ?? [];
    const [first = 0, second = 0] = parts.map(Number);
    if (first > 12 !== second > 12) orders.add(first > 12 ? 'Day first' : 'Month first');
    else if (first !== second) doubtful ??= written;
  }
  return { orders: [...orders], doubtful };
}

/** Reads dates as instants. One without a zone is in `timeZone`, and one without a time is at `untimed`. */
export function dateReader(timeZone: string, order: DateOrder) {
  // Asking for a zone's offset is slow, and a long file meets each day and hour many times.
  const dayOf = memoize((text: string) => readDay(text, order));
  const startOf = memoize((hour: string) => instantOf(hour.slice(0, 10), hour.slice(10), timeZone));

  return (written: string, untimed = '00:00'): string | undefined => {
    const text = tidy(written);
    const time = TIME.exec(text);
    const date = dayOf(text.slice(0, time?.index));
    const [, hours, minutes, seconds = 0, half, utc, sign, offsetHours, offsetMinutes = 0] =
      time ?? TIME.exec(` ${untimed}`)!;
    if (!date || Number(hours) > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59) return undefined;
    const hour = `${twoDigits(half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : hours!)}:00`;
    const offset = sign ? Number(`${sign}1`) * (Number(offsetHours) * 60 + Number(offsetMinutes)) : 0;
    const start = (utc ?? sign) ? Date.parse(`${date}T${hour}Z`) - offset * MINUTE_MS : startOf(date + hour);
    return new Date(start + Number(minutes) * MINUTE_MS + Number(seconds) * 1000).toISOString();
  };
}
