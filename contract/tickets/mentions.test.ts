import { expect, test } from 'vitest';
import { mentionOf, namedIn } from './mentions';

const TEAM = [
  { id: 'jose', name: 'José Núñez', email: 'jn@school.example' },
  { id: 'ann', name: 'Ann Lee', email: 'ann.lee@school.example' },
  { id: 'anne', name: 'Ann Lee-Smith', email: 'als@school.example' },
  { id: 'sam1', name: 'Sam Cho', email: 'sam1@school.example' },
  { id: 'sam2', name: 'Sam Cho', email: 'sam2@school.example' },
];

test.each([
  ['@jose, can you look?', ['jose']],
  ['(@JOSÉ NÚÑEZ’s idea) and @jn.', ['jose']],
  ['@Ann Lee and @Ann Lee-Smith', ['ann', 'anne']],
  ['@ann.lee', ['ann']],
  ['@Ann, @Sam Cho and @Josephine', []],
  ['Write to vendor@jn or @jn@elsewhere.example', []],
])('"%s" names %j', (note, ids) => {
  expect(namedIn(note, TEAM).map(({ id }) => id)).toEqual(ids);
});

test('a suggestion names exactly its colleague, namesakes included', () => {
  for (const one of TEAM) expect(namedIn(`${mentionOf(one, TEAM)} please`, TEAM)).toEqual([one]);
});
