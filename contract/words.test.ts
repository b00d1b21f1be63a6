import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { holdsWord, isAmong, readSearch, termsOf } from './words';

const finds = (query, text) =>
  readSearch(query).every((word) => holdsWord(word, (part) => isAmong(part, termsOf(text))));

test.each([
  ['wifi', 'Wi-Fi'],
  ['printer', 'printers'],
  ['battery', 'batteries'],
  ['charging', 'charged'],
  ['PC', 'PCs'],
  ['a1042', 'A-1042'],
  ['Rm12', 'Rm 12'],
  ['obrien', 'O’Brien'],
  ['teacher', "teacher's"],
  ['emails', 'e-mail'],
  ['aabbcc', 'AA:BB:CC'],
  ['5551234', '555-1234'],
  ['nunez', 'Núñez'],
])('%s and %s find each other', (one, other) => {
  expect([finds(`${one} now`, `now ${other}`), finds(`${other} now`, `now ${one}`)]).toEqual([true, true]);
});

test.each([
  ['1042 cart', 'Cart A1042'],
  ['wifi cart', 'A Wi-Fi-enabled cart'],
  ['fi cart', 'Wi-Fi cart'],
])('%s finds %s', (query, text) => expect(finds(query, text)).toBe(true));

test.each(['Printing', 'batteries', 'Wi-Fi', 'configuration', 'TAG-100042'])('every start of %s finds it', (word) => {
  const starts = range(1, word.length + 1).map((length) => word.slice(0, length));
  expect(starts.filter((start) => !finds(start, word))).toEqual([]);
});

test.each([
  ['carpet', 'car'],
  ['prin jam', 'printer jam'],
  ['A-1042', 'A-1043'],
])('%s does not find %s', (query, text) => expect(finds(query, text)).toBe(false));
