import dayjs, { type ConfigType } from 'dayjs';
import { memoize } from 'es-toolkit/function';
import { locale } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';

/** Writes a date as the device's locale does. The examples in this file are for `en-US`. */
function localeFormat(options: Intl.DateTimeFormatOptions): (date: ConfigType) => string {
  // A formatter is slow to build and keeps the time zone that it was built in, so there is one for each offset.
  const formatterAt = memoize((_offset: number) => new Intl.DateTimeFormat(locale, options));
  return (date) => {
    const parsed = dayjs(date);
    return parsed.isValid() ? formatterAt(dayjs().utcOffset()).format(parsed.toDate()) : '';
  };
}

const formatDateThisYear = localeFormat({ weekday: 'short', month: 'short', day: 'numeric' });

/** "Jan 18, 2027". */
export const formatFullDate = localeFormat({ year: 'numeric', month: 'short', day: 'numeric' });

/** "Mon". */
export const formatWeekday = localeFormat({ weekday: 'short' });

/** "now", "25m", "3h", "2d", "4mo", "1y". */
export function formatAge(instant: ConfigType, now: ConfigType = Date.now()): string {
  const minutes = dayjs(now).diff(instant, 'minute');
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return commonStrings.t('date.now');
  if (hours < 1) return commonStrings.t('date.minutes', { count: minutes });
  if (days < 1) return commonStrings.t('date.hours', { count: hours });
  if (days < 60) return commonStrings.t('date.days', { count: days });
  const months = dayjs(now).diff(instant, 'month');
  return months < 12
    ? commonStrings.t('date.months', { count: months })
    : commonStrings.t('date.years', { count: Math.floor(months / 12) });
}

/** "just now", "25m ago". */
export function formatAgo(instant: ConfigType, now: ConfigType = Date.now()): string {
  return dayjs(now).diff(instant, 'minute') < 1
    ? commonStrings.t('date.justNow')
    : commonStrings.t('date.ago', { age: formatAge(instant, now) });
}

/** "9:02 AM", in the device's time zone. */
export const formatTime = localeFormat({ timeStyle: 'short' });

/**
 * "Mon, Jan 18", with the year when it is not this one. dayjs reads `YYYY-MM-DD` as local midnight, so a calendar
 * date is the same day in every time zone.
 */
export function formatDate(date: ConfigType, now: ConfigType = Date.now()): string {
  return dayjs(date).isSame(now, 'year') ? formatDateThisYear(date) : formatFullDate(date);
}

/** "Today", "Yesterday", "Tomorrow", or else the date. */
export function formatDay(date: ConfigType, now: ConfigType = Date.now()): string {
  const isDaysAway = (days: number) => dayjs(now).add(days, 'day').isSame(date, 'day');
  if (isDaysAway(0)) return commonStrings.t('date.today');
  if (isDaysAway(-1)) return commonStrings.t('date.yesterday');
  return isDaysAway(1) ? commonStrings.t('date.tomorrow') : formatDate(date, now);
}

/** The time alone for today, and the day and time otherwise. */
export function formatDateTime(instant: ConfigType, now: ConfigType = Date.now()): string {
  return dayjs(instant).isSame(now, 'day')
    ? formatTime(instant)
    : commonStrings.t('date.dayAndTime', { day: formatDay(instant, now), time: formatTime(instant) });
}

/** When something arrived, and when it was written if it waited on a device for over a minute. */
export function formatWritten({ createdAt, writtenAt }: { createdAt: string; writtenAt?: string | null }): string {
  const sent = formatDateTime(createdAt);
  if (!writtenAt || dayjs(createdAt).diff(writtenAt) <= 60_000) return sent;
  return commonStrings.t('date.writtenAndSent', { written: formatDateTime(writtenAt), sent });
}

/** The `YYYY-MM-DD` on the device's calendar; today by default. */
export function toCalendarDate(date: ConfigType = Date.now()): string {
  return dayjs(date).format('YYYY-MM-DD');
}

/** "25m", "2h", "1h 5m". */
export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return commonStrings.t('date.minutes', { count: minutes });
  return minutes === 0
    ? commonStrings.t('date.hours', { count: hours })
    : commonStrings.t('date.hoursAndMinutes', { hours, minutes });
}
