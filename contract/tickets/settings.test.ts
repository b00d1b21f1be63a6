import { expect, test } from 'vitest';
import { ticketSettingsSchema } from './settings';

test.each([
  ['8:00', '08:00'],
  [' 8 ', '08:00'],
  ['8.30', '08:30'],
  ['0745', '07:45'],
  ['1:15 PM', '13:15'],
  ['12am', '00:00'],
  ['12 p.m.', '12:00'],
  ['8:60', undefined],
  ['13am', undefined],
  ['soon', undefined],
])('opening at "%s" is %s', (opensAt, time) => {
  expect(ticketSettingsSchema.safeParse({ opensAt }).data?.opensAt).toBe(time);
});
