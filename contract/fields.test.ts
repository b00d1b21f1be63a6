import { expect, it } from 'vitest';
import { commaList } from './fields';

it('takes each value of a list once, so that repeats cannot swell a prepared statement', () => {
  expect(commaList(['a', 'b']).parse('b,a,b,b')).toEqual(['b', 'a']);
});
