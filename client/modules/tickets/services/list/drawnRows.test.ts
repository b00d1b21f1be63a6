import { expect, test } from 'vitest';
import { overlap, withNextBatch } from './drawnRows';

const inSight = { start: 100, end: 117 };
const wanted = { start: 92, end: 125 };

test.each([
  ['a jump', { start: 0, end: 25 }],
  ['a scroll down', { start: 70, end: 103 }],
  ['a scroll up', { start: 110, end: 143 }],
  ['a scroll that leaves only rows above the screen', { start: 62, end: 95 }],
  ['a scroll that leaves only rows below the screen', { start: 120, end: 153 }],
])('after %s, rows come three at a time, those in sight first', (_move, before) => {
  let drawn = overlap(before, wanted);
  for (let step = 1; step <= 12; step++) {
    const next = withNextBatch(drawn, inSight, wanted);
    const kept = overlap(drawn, next);
    expect(next.end - next.start - Math.max(kept.end - kept.start, 0)).toBeLessThanOrEqual(3);
    drawn = next;
    if (step === 6) expect(overlap(drawn, inSight)).toEqual(inSight);
  }
  expect(drawn).toEqual(wanted);
});
