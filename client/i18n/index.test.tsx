import { renderHook } from '@testing-library/react-native';
import { defineStrings, useTranslation } from '.';

const strings = defineStrings('test.part', {
  seats_one: '{{count}} seat',
  seats_other: '{{count}} seats',
  said: 'Said {{ns}}',
});

test.each([
  ['a component', () => renderHook(() => useTranslation(strings)).result.current.t],
  ['other code', () => strings.t],
])('%s gets plurals, and values exactly as they were typed', (_where, translate) => {
  const t = translate();
  expect([1, 2].map((count) => t('seats', { count }))).toEqual(['1 seat', '2 seats']);
  expect(t('said', { ns: '<b> $t(seats) {{count}}' })).toBe('Said <b> $t(seats) {{count}}');
});
