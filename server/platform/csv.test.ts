import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { csvLines, toCsv, unshielded } from './csv';

it('keeps text from becoming a formula, and numbers numbers', () => {
  const rows = [
    ['=1+1', -5],
    ['-projector dead', 2.5],
    ['@cmd', null],
    ['a;=1', 0],
  ];
  expect(toCsv(['Subject', 'Minutes'], rows)).toBe(
    '\uFEFF"Subject","Minutes"\r\n"\'=1+1",-5\r\n"\'-projector dead",2.5\r\n"\'@cmd",\r\n"a;=1",0\r\n',
  );
});

it('gives any text back as it was', () => {
  const texts = fc.string({ unit: fc.constantFrom(...`='"+-@ ,;\t\r\na0`), minLength: 1 });
  const roundTrip = (text) => Papa.parse(csvLines([[text, 1]]), { delimiter: ',', newline: '\r\n' }).data[0][0];
  fc.assert(
    fc.property(texts, (text) => unshielded(roundTrip(text)) === text && !/^\s*[=+\-@]/.test(roundTrip(text))),
    { seed: 7, numRuns: 2000 },
  );
});
