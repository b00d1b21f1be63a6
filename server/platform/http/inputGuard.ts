import { Problem } from '../problem';

const MAX_NESTING = 16;
const MAX_VALUES = 5000;

/** Finds what no database stores faithfully (NUL, half of a surrogate pair), and depth or bulk beyond any real use. */
export function flawInInput(value: unknown, path: string[] = [], seen = { values: 0 }): Problem | undefined {
  if (typeof value === 'string') {
    if (!value.includes('\0') && value.isWellFormed()) return undefined;
    return Problem.invalid(path.join('.'), 'This text holds a broken character that cannot be stored. Remove it.');
  }
  if (typeof value !== 'object' || value === null) return undefined;
  if (path.length >= MAX_NESTING) return Problem.invalid(path[0] ?? '', `Nest at most ${MAX_NESTING} levels deep.`);
  seen.values += Array.isArray(value) ? value.length : Object.keys(value).length;
  if (seen.values > MAX_VALUES) return new Problem(413, 'too_large', `Send at most ${MAX_VALUES} values at once.`);
  for (const [key, inner] of Object.entries(value)) {
    const flaw = flawInInput(key, path, seen) ?? flawInInput(inner, [...path, key], seen);
    if (flaw) return flaw;
  }
  return undefined;
}
