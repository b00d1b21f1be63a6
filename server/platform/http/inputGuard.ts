import { Problem } from '../problem';

export const MAX_NESTING = 16;

/** Finds what no database stores faithfully (NUL, half of a surrogate pair) and nesting beyond any real use. */
export function flawInInput(value: unknown, path: string[] = []): Problem | undefined {
  if (typeof value === 'string') {
    if (!value.includes('\0') && value.isWellFormed()) return undefined;
    return Problem.invalid(path.join('.'), 'This text holds a broken character that cannot be stored. Remove it.');
  }
  if (typeof value !== 'object' || value === null) return undefined;
  if (path.length >= MAX_NESTING) return Problem.invalid(path[0] ?? '', `Nest at most ${MAX_NESTING} levels deep.`);
  for (const [key, inner] of Object.entries(value)) {
    const flaw = flawInInput(key, path) ?? flawInInput(inner, [...path, key]);
    if (flaw) return flaw;
  }
  return undefined;
}
