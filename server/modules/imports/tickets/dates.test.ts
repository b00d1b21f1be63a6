import { expect, it } from 'vitest';
import { dateReader, orderShownBy } from './dates';

const inChicago = dateReader('America/Chicago', 'Month first');

it.each([
  ['2024-03-05 14:30', '2024-03-05T20:30:00.000Z'],
  ['2024-07-05 14:30:15', '2024-07-05T19:30:15.000Z'],
  ['2024-03-05T14:30:15.250Z', '2024-03-05T14:30:15.000Z'],
  ['2024-03-05 14:30:00 +0530', '2024-03-05T09:00:00.000Z'],
  ['2024-03-05T14:30-08:00', '2024-03-05T22:30:00.000Z'],
  ['2024/3/5', '2024-03-05T06:00:00.000Z'],
  ['3/5/24 2:30\u202FPM', '2024-03-05T20:30:00.000Z'],
  ['03/05/2024, 12:05 a.m.', '2024-03-05T06:05:00.000Z'],
  ['Tue, 5 Mar, 2024 at 12:30 PM', '2024-03-05T18:30:00.000Z'],
  ['5-Mar-24', '2024-03-05T06:00:00.000Z'],
  ['March 5th, 2024 14:30 UTC', '2024-03-05T14:30:00.000Z'],
])('reads %s', (written, instant) => expect(inChicago(written)).toBe(instant));

it.each([
  '2024-02-30',
  '13/5/2024',
  '2024-03-05 24:10',
  '3/5/24 13:00 PM',
  '45356.6',
  '5 Smarch 2024',
  '3/5',
  '3/5/24 2:30 EST',
])('does not guess at %s', (written) => expect(inChicago(written)).toBeUndefined());

it('learns the order of day and month only from a date that proves it', () => {
  expect(orderShownBy(['2024-03-05', '2024-13-01', '04/04/2024', undefined])).toEqual({ orders: [] });
  expect(orderShownBy(['03/04/2024 13:30'])).toEqual({ orders: [], doubtful: '03/04/2024' });
  expect(orderShownBy(['03/04/2024', '13.04.24']).orders).toEqual(['Day first']);
  expect(orderShownBy(['4-13-2024', '13/4/2024']).orders).toEqual(['Month first', 'Day first']);
});
