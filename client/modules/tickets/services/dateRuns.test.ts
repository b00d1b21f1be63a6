import { expect, test } from 'vitest';
import { dateRuns } from './dateRuns';

test('joins days that follow each other, also over the new year, and no others', () => {
  expect(dateRuns(['2028-01-01', '2027-12-28', '2027-12-31', '2027-12-30', '2027-12-31'])).toEqual([
    { first: '2027-12-28', last: '2027-12-28' },
    { first: '2027-12-30', last: '2028-01-01' },
  ]);
});
