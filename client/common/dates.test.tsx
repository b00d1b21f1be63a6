import { formatAge, formatDate, formatDay, formatMinutes, toCalendarDate } from './dates';

const now = new Date(2027, 0, 6, 9, 30);

test.each([
  [-5, 'now'],
  [0.9, 'now'],
  [59, '59m'],
  [60, '1h'],
  [24 * 60 - 1, '23h'],
  [24 * 60, '1d'],
  [100 * 24 * 60, '3mo'],
  [400 * 24 * 60, '1y'],
])('%d minutes ago reads %s', (minutes, text) => {
  expect(formatAge(now.getTime() - minutes * 60_000, now)).toBe(text);
});

test('a calendar date keeps its day, and shows its year only when that differs', () => {
  expect(toCalendarDate('2027-01-18')).toBe('2027-01-18');
  expect(formatDate('2027-01-18', now)).toBe('Mon, Jan 18');
  expect(formatDate('2026-12-31', now)).toBe('Dec 31, 2026');
});

test.each([
  ['en-US', 'Dec 31, 2026, 3:05 PM'],
  ['en-GB', '31 Dec 2026, 15:05'],
])('in %s, dates and times follow the locale', (languageTag, text) => {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageTag }] }));
  const { formatDateTime } = require('./dates');
  expect(formatDateTime(new Date(2026, 11, 31, 15, 5), now).replace(/\s/g, ' ')).toBe(text);
});

test('neighbouring days have names', () => {
  expect(['2027-01-05', '2027-01-06', '2027-01-07'].map((day) => formatDay(day, now))).toEqual([
    'Yesterday',
    'Today',
    'Tomorrow',
  ]);
});

test('minutes read as hours and minutes', () => {
  expect([0, 25, 60, 65].map(formatMinutes)).toEqual(['0m', '25m', '1h', '1h 5m']);
});
