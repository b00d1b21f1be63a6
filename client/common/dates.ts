import dayjs, { type ConfigType } from 'dayjs';
import { t } from '@/i18n/en/common';

/** "now", "25m", "3h", "2d", "4mo", "1y". */
export function formatAge(instant: ConfigType, now: ConfigType = Date.now()): string {
  const minutes = dayjs(now).diff(instant, 'minute');
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return t('date.now');
  if (hours < 1) return t('date.minutes', { count: minutes });
  if (days < 1) return t('date.hours', { count: hours });
  if (days < 60) return t('date.days', { count: days });
  const months = dayjs(now).diff(instant, 'month');
  return months < 12 ? t('date.months', { count: months }) : t('date.years', { count: Math.floor(months / 12) });
}

/** "just now", "25m ago". */
export function formatAgo(instant: ConfigType, now: ConfigType = Date.now()): string {
  return dayjs(now).diff(instant, 'minute') < 1 ? t('date.justNow') : t('date.ago', { age: formatAge(instant, now) });
}

/** "9:02 AM", in the device's time zone. */
export function formatTime(instant: ConfigType): string {
  return dayjs(instant).format('h:mm A');
}

/**
 * "Mon, Jan 18", with the year when it is not this one. dayjs reads `YYYY-MM-DD` as local midnight, so a calendar
 * date is the same day in every time zone.
 */
export function formatDate(date: ConfigType, now: ConfigType = Date.now()): string {
  return dayjs(date).format(dayjs(date).isSame(now, 'year') ? 'ddd, MMM D' : 'MMM D, YYYY');
}

/** "Today", "Yesterday", "Tomorrow", or else the date. */
export function formatDay(date: ConfigType, now: ConfigType = Date.now()): string {
  const isDaysAway = (days: number) => dayjs(now).add(days, 'day').isSame(date, 'day');
  if (isDaysAway(0)) return t('date.today');
  if (isDaysAway(-1)) return t('date.yesterday');
  return isDaysAway(1) ? t('date.tomorrow') : formatDate(date, now);
}

/** The time alone for today, and the day and time otherwise. */
export function formatDateTime(instant: ConfigType, now: ConfigType = Date.now()): string {
  return dayjs(instant).isSame(now, 'day') ? formatTime(instant) : `${formatDay(instant, now)}, ${formatTime(instant)}`;
}

/** The `YYYY-MM-DD` on the device's calendar; today by default. */
export function toCalendarDate(date: ConfigType = Date.now()): string {
  return dayjs(date).format('YYYY-MM-DD');
}

/** "25m", "2h", "1h 5m". */
export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return t('date.minutes', { count: minutes });
  return minutes === 0 ? t('date.hours', { count: hours }) : t('date.hoursAndMinutes', { hours, minutes });
}
