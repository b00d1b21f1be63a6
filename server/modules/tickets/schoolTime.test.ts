import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instantOf } from '../../platform/localTime';
import { addSchoolHours, schoolHoursBetween } from './schoolTime';

const QUARTER_HOUR = 15 * 60_000;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** The slow way: look at the school's clock every quarter of an hour. */
function walk(start, hours, { timeZone, schoolDays, opensAt, closesAt, closedDates }) {
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const weekday = new Intl.DateTimeFormat('en', { timeZone, weekday: 'short' });
  let now = start;
  for (let left = hours * 4; left > 0; now += QUARTER_HOUR) {
    const [date, time] = clock.format(now).split(' ');
    const inHours = time >= opensAt && time < closesAt && !closedDates.includes(date);
    if (inHours && schoolDays.includes(WEEKDAYS.indexOf(weekday.format(now)))) left--;
  }
  return now;
}

// Each zone with a day on which its clocks change. Kathmandu's never do, but are 45 minutes off the hour.
const CHANGES = [
  ['America/Los_Angeles', '2027-03-14'],
  ['America/Los_Angeles', '2027-11-07'],
  ['Europe/London', '2027-03-28'],
  ['Pacific/Auckland', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Asia/Kathmandu', '2027-01-01'],
];

test('adding and counting school hours agree with watching the clock, across changes of the clocks', () => {
  const cases = fc.record({
    change: fc.constantFrom(...CHANGES),
    quartersBefore: fc.integer({ min: -48, max: 300 }),
    hours: fc.integer({ min: 1, max: 24 }),
    schoolDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 3 }),
    opensAt: fc.constantFrom('00:15', '07:45', '09:00'),
    closesAt: fc.constantFrom('15:30', '23:45'),
    closed: fc.boolean(),
  });
  fc.assert(
    fc.property(cases, ({ change: [timeZone, day], quartersBefore, hours, closed, ...week }) => {
      const calendar = { ...week, timeZone, closedDates: closed ? [day] : [] };
      const start = Date.parse(day) - quartersBefore * QUARTER_HOUR;
      const end = walk(start, hours, calendar);
      expect(addSchoolHours(start, hours, calendar)).toBe(end);
      expect(schoolHoursBetween(start, end, calendar)).toBe(hours);
    }),
    { seed: 7, numRuns: 250 },
  );
});

test('a time that the clocks skip is just after the change, and one that they repeat is the first', () => {
  expect(instantOf('2027-03-14', '02:30', 'America/New_York')).toBe(Date.parse('2027-03-14T03:30-04:00'));
  expect(instantOf('2027-11-07', '01:30', 'America/New_York')).toBe(Date.parse('2027-11-07T01:30-04:00'));
});
