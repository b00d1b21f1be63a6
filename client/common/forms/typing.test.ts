import { expect, test } from 'vitest';
import { toNumber, withCentury } from './typing';

test.each([
  ['1,000', false, 1000],
  ['1.000', false, 1000],
  [' 12 500 ', false, 12_500],
  ['1,5', false, NaN],
  ['', false, null],
  ['1,5', true, 1.5],
  ['0,125', true, 0.125],
  ['1,200', true, 1200],
  ['1,200.50', true, 1200.5],
])('"%s", with decimals %s, is %s', (text, decimal, number) => {
  expect(toNumber(text, decimal)).toBe(number);
});

test('a year of two digits is in this century', () => {
  expect(['0027-03-01', '1999-03-01', ''].map(withCentury)).toEqual(['2027-03-01', '1999-03-01', '']);
});
