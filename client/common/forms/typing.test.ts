import { expect, test } from 'vitest';
import { toAmount, toNumber, withCentury } from './typing';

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

test('an amount is read as people type it, or not at all', () => {
  const typed = ['$1,200', '1.200', '1 200 €', 'USD 1200', 'CA$1,200.00', '1.200,00 eur', '$ 1200.'];
  expect(typed.map(toAmount)).toEqual(typed.map(() => 1200));
  expect(['12,5', '.99', '0', ' '].map(toAmount)).toEqual([12.5, 0.99, 0, null]);
  for (const text of ['1.2k', '-5', '$', '1,20,0', '0.125', '1200.505', '2 x 600'])
    expect(toAmount(text), text).toBeNaN();
});

test('a year of two digits is in this century', () => {
  expect(['0027-03-01', '1999-03-01', ''].map(withCentury)).toEqual(['2027-03-01', '1999-03-01', '']);
});
