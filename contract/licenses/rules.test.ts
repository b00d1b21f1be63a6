import { expect, test } from 'vitest';
import { licenseBadges } from './rules';

test.each([
  ['2027-02-28', 10, ['expired']],
  ['2027-03-01', 10, ['expiringSoon']],
  ['2027-03-31', 10, ['expiringSoon']],
  ['2027-04-01', 10, []],
  ['2027-04-01', 11, ['overAllocation']],
  ['2027-03-05', 11, ['expiringSoon', 'overAllocation']],
])(
  'on March 1, a license of 10 seats that expires on %s and has %i in use shows %j',
  (expiresOn, seatsUsed, badges) => {
    expect(licenseBadges({ expiresOn, seatsUsed, seatsTotal: 10 }, '2027-03-01')).toEqual(badges);
  },
);
