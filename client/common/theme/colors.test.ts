import { describe, expect, test } from 'vitest';
import { darkColors, darkTones, lightColors, lightTones } from './colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', lightColors, lightTones],
  ['dark', darkColors, darkTones],
])('the %s theme', (_, colors, tones) => {
  const surfaces = [colors.page, colors.card, colors.well, colors.actionTint];
  const toneList = Object.values(tones);

  test('all text has a contrast of 4.5 on whatever it can lie on', () => {
    const inks = [
      colors.text,
      colors.secondary,
      colors.placeholder,
      colors.action,
      colors.danger,
      ...toneList.map(({ text }) => text),
    ];
    const solids = [colors.action, colors.activeTab, ...toneList.map(({ solid }) => solid)];
    const pairs = [
      ...inks.flatMap((ink) => surfaces.map((surface) => [ink, surface])),
      ...toneList.map(({ text, tint }) => [text, tint]),
      ...solids.map((solid) => [colors.onSolid, solid]),
    ];
    expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
  });

  test('input borders have a contrast of 3', () => {
    expect(surfaces.filter((surface) => contrast(colors.border, surface) < 3)).toEqual([]);
  });
});
