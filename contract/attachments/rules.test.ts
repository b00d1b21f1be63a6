import { expect, it } from 'vitest';
import { fitPhoto, safeFileName } from './rules';

it.each([
  [3024, 4032, 1536, 2048],
  [800, 600, 800, 600],
  [9000, 2, 2048, 1],
])('fits a photo of %i by %i into %i by %i', (width, height, ...fitted) => {
  expect(Object.values(fitPhoto({ width, height }))).toEqual(fitted);
});

it.each([
  ['C:\\Users\\kim\\予算.xlsx', '予算.xlsx'],
  ['invoice\u202efdp.exe', 'invoicefdp.exe'],
  ['half\ud83d.txt', 'half.txt'],
  ['..', 'file'],
  [' ', 'file'],
  [`${'📎'.repeat(300)}.pdf`, `${'📎'.repeat(251)}.pdf`],
])('makes name %# safe', (given, expected) => {
  expect(safeFileName(given)).toBe(expected);
});
