import { expect, it } from 'vitest';
import { isSecondTap } from './secondTap';

it.each([
  ['120 ms later', { x: 100, y: 100, at: 120 }, true],
  ['500 ms later and a little off', { x: 110, y: 115, at: 500 }, true],
  ['after a pause', { x: 100, y: 100, at: 700 }, false],
  ['on the next row', { x: 100, y: 144, at: 120 }, false],
  ['by keyboard', { x: 0, y: 0, at: 120 }, false],
])('judges a tap %s', (_, tap, second) => {
  isSecondTap({ x: 100, y: 100, at: 0 });
  expect(isSecondTap(tap)).toBe(second);
});
