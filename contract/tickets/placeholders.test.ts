import { expect, test } from 'vitest';
import { fillSavedReply } from './placeholders';

test("a saved reply gets the requester's name wherever it asks for it", () => {
  expect(fillSavedReply('Hi {firstName}. For {name}, {name}. {other}', 'Marisol Ortiz')).toBe(
    'Hi Marisol. For Marisol Ortiz, Marisol Ortiz. {other}',
  );
});

test('a name is text, whatever it holds', () => {
  expect(fillSavedReply('Hi {name}', '$& {firstName}')).toBe('Hi $& {firstName}');
});

test('without a requester the greeting still reads', () => {
  expect(fillSavedReply('Hi {firstName},', null)).toBe('Hi there,');
});
