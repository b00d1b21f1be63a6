import { act, renderHook } from '@testing-library/react-native';
import { useFolding } from './useFolding';

test('the fold stays put as messages arrive, and opens a part at a time', () => {
  const { result, rerender } = renderHook(useFolding, { initialProps: 100 });
  rerender(101);
  expect(result.current.folded).toBe(70);
  act(() => result.current.unfold());
  expect(result.current.folded).toBe(10);
});

test('an old saved copy that catches up with 500 messages draws only their end', () => {
  const { result, rerender } = renderHook(useFolding, { initialProps: 0 });
  rerender(500);
  expect(result.current.folded).toBe(470);
});
