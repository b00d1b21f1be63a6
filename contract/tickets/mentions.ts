import { foldText } from '../text';

export type Nameable = { id: string; name: string; email?: string | null };

/** An @ that starts a word, unlike the one in an address. */
const AT_SIGN = /(?<![\p{L}\p{N}])@(?=[\p{L}\p{N}])/gu;
const WORD_GOES_ON = /^[-.@_]?[\p{L}\p{N}]/u;

const plain = (text: string) => foldText(text).replace(/\s+/g, ' ');

function handlesOf({ name, email }: Nameable): string[] {
  const [whole, address] = [plain(name), plain(email ?? '')];
  return [whole, whole.split(' ')[0]!, address, address.split('@')[0]!].filter(Boolean);
}

/**
 * Those whom a note names after an @: by full name, first name, address or the start of it. The longest reading counts,
 * and one that fits several people names nobody.
 */
export function namedIn<One extends Nameable>(note: string, colleagues: readonly One[]): One[] {
  const owners = new Map<string, One | null>();
  for (const one of colleagues)
    for (const handle of new Set(handlesOf(one))) owners.set(handle, owners.has(handle) ? null : one);
  const lengths = [...new Set([...owners.keys()].map(({ length }) => length))].sort((a, b) => b - a);
  const text = plain(note);
  const named = new Set<One>();
  for (const { index } of text.matchAll(AT_SIGN)) {
    const start = index + 1;
    const endsAt = (end: number) => end <= text.length && !WORD_GOES_ON.test(text.slice(end, end + 2));
    const length = lengths.find((each) => owners.has(text.slice(start, start + each)) && endsAt(start + each));
    const one = length && owners.get(text.slice(start, start + length));
    if (one) named.add(one);
  }
  return [...named];
}

/** What to write so that `namedIn` finds exactly this colleague. */
export function mentionOf(one: Nameable, colleagues: readonly Nameable[]): string {
  const byName = `@${one.name}`;
  return namedIn(byName, colleagues)[0]?.id === one.id || !one.email ? byName : `@${one.email}`;
}
