import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldBursts } from './bursts';

/** Takes [key, minutes since the item after it], newest first. */
function itemsOf(steps) {
  let time = Date.parse('2027-03-01T12:00:00Z');
  return steps.map(([burstKey, minutes], id) => ({
    id,
    burstKey,
    createdAt: new Date((time -= minutes * 60_000)).toISOString(),
  }));
}
const folded = (keys, minutes = []) =>
  foldBursts(itemsOf([...keys].map((key, at) => [key === '.' ? null : key, minutes[at] ?? 1])), 50).rows.map((row) =>
    row.map(({ id }) => id),
  );

test('three or more fold where the newest stood, across other items', () => {
  expect(folded('.ab.aba.')).toEqual([[0], [1, 4, 6], [2], [3], [5], [7]]);
});

test('a pause of more than ten minutes ends a burst', () => {
  expect(folded('aaaaaa', [0, 10, 10, 11])).toEqual([
    [0, 1, 2],
    [3, 4, 5],
  ]);
});

test('pages of any size hold every item once', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom('a', 'b', null), fc.nat(12)), { maxLength: 60, size: 'max' });
  const property = fc.property(steps, fc.integer({ min: 1, max: 8 }), (given, limit) => {
    for (let rest = itemsOf(given); rest.length > 0;) {
      const { rows, taken } = foldBursts(rest, limit);
      expect(rows.length).toBeGreaterThan(0);
      expect(rows.length).toBeLessThanOrEqual(limit);
      expect(rows.flat().sort((one, other) => one.id - other.id)).toEqual(rest.slice(0, taken));
      rest = rest.slice(taken);
    }
  });
  fc.assert(property, { seed: 12 });
});
