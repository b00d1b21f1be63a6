import { beforeEach, expect, it } from 'vitest';
import { forgetTap, isSecondTap } from './secondTap';

const tap = (pageX, pageY, timeStamp, pointerType?) =>
  isSecondTap({ timeStamp, nativeEvent: { pageX, pageY, pointerType } });

beforeEach(() => {
  forgetTap();
  tap(100, 100, 0);
});

it.each([
  ['120 ms later', [100, 100, 120], true],
  ['500 ms later and a little off', [110, 115, 500], true],
  ['by a mouse that stayed', [101, 100, 300, 'mouse'], true],
  ['by a mouse that moved on', [110, 115, 300, 'mouse'], false],
  ['after a pause', [100, 100, 700], false],
  ['on the next row', [100, 130, 120], false],
  ['by keyboard', [0, 0, 120], false],
])('judges a tap %s', (_, next, second) => {
  expect(tap(...next)).toBe(second);
});

it('does not shut out someone who keeps tapping', () => {
  expect([400, 800, 1200, 1600].map((at) => tap(100, 100, at))).toEqual([true, false, true, false]);
});
