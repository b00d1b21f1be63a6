import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { seal, unseal } from './seal';

const key = randomBytes(32);

test('a sealed value opens with its key and context, and differs each time', () => {
  const sealed = seal(key, 'here', 'sécret');
  expect(unseal(key, 'here', sealed)).toBe('sécret');
  expect(seal(key, 'here', 'sécret')).not.toBe(sealed);
});

test('it opens with no other key, in no other place, and not once altered or cut short', () => {
  const sealed = seal(key, 'here', 'secret');
  const altered = `${sealed.startsWith('A') ? 'B' : 'A'}${sealed.slice(1)}`;
  expect(unseal(randomBytes(32), 'here', sealed)).toBeUndefined();
  expect(unseal(key, 'there', sealed)).toBeUndefined();
  for (const damaged of [altered, sealed.slice(0, 24), '']) expect(unseal(key, 'here', damaged)).toBeUndefined();
});
