import { sortBy, uniq, uniqBy } from 'es-toolkit/array';
import { foldedWords, foldText } from '../text';

/**
 * Lookup is substring search over one folded text a record, the same on the server and on a device. In that text a
 * space stands before each word and `#` around each whole field, so "is exactly" and "starts with" are substrings too.
 */

/** Every needle must occur in a record's search text. */
export type Needles = string[];

/** The shortest needle that a trigram index can find. */
const INDEXED_LENGTH = 3;
const MAX_WORDS = 8;

export const isIndexed = (needle: string) => [...needle].length >= INDEXED_LENGTH;
const unpadded = (word: string) => word.replace(/(?<!\d)0+(?=\d)/g, '');
const keyOf = (words: string[]) => words.map(unpadded).join('');

export function searchText(fields: (string | null | undefined)[]): string {
  const forms = fields.map((field) => {
    const words = foldedWords(field ?? '');
    const [key, ...others] = uniq([keyOf(words), words.join(''), words.join(' ')]);
    return key ? `# ${key}${others.length > 0 ? `# ${others.join(' ')} ` : ''}` : '';
  });
  return `${forms.join('')}#`;
}

type Maybe = string | null;
export const assetFields = (asset: { tag: string; serial?: Maybe; name: string }) => [
  asset.tag,
  asset.serial,
  asset.name,
];
export const personFields = (person: { name: string; email?: Maybe; externalId?: Maybe }) => [
  person.name,
  person.email,
  person.externalId,
];
export const assetSearchText = (asset: Parameters<typeof assetFields>[0]) => searchText(assetFields(asset));
export const personSearchText = (person: Parameters<typeof personFields>[0]) => searchText(personFields(person));

const wholeField = (words: string[]) => `# ${keyOf(words)}#`;
const atWordStart = (word: string) => ` ${word}`;
// One or two letters occur inside nearly everything, so they count only where a word starts.
const anywhere = (word: string) => (isIndexed(word) ? word : atWordStart(word));

/** The ways to read what was typed or scanned, best first. */
function readingsOf(query: string): Needles[] {
  const all = foldedWords(query);
  if (all.length === 0) return [];
  const words = all.slice(0, MAX_WORDS);
  const readings = [
    [wholeField(all)],
    words.map(atWordStart),
    words.map(unpadded).map(atWordStart),
    words.map(anywhere),
    words.map(unpadded).map(anywhere),
    [anywhere(all.join(''))],
  ];
  return uniqBy(
    readings.filter((needles) => needles.some(isIndexed)),
    (needles) => needles.join('\n'),
  );
}

/** Orders the matches of one reading: a field that is just what was typed, then whole words, then by first field. */
function bestFirst<Match extends object>(
  matches: Match[],
  query: string,
  fieldsOf: (match: Match) => (Maybe | undefined)[],
): Match[] {
  const typed = foldText(query.trim());
  const words = foldedWords(query).map(unpadded);
  const ranked = matches.map((match) => {
    const fields = fieldsOf(match).map((field) => foldText(field ?? ''));
    const own = foldedWords(fields.join(' ')).map(unpadded);
    const closeness = fields.includes(typed) ? 0 : words.every((word) => own.includes(word)) ? 1 : 2;
    return { match, closeness, label: fields[0] };
  });
  return sortBy(ranked, ['closeness', 'label']).map(({ match }) => match);
}

export interface Source<Match> {
  fieldsOf: (match: Match) => (Maybe | undefined)[];
  /** Up to `limit` records whose search text holds every needle. */
  find: (needles: Needles) => Match[] | Promise<Match[]>;
  limit: number;
}

/** The records that match a query, best first. */
export async function findMatches<Match extends { id: string }>(
  query: string,
  { fieldsOf, find, limit }: Source<Match>,
) {
  const matches = new Map<string, Match>();
  for (const needles of readingsOf(query)) {
    for (const match of bestFirst(await find(needles), query, fieldsOf)) matches.set(match.id, match);
    if (matches.size >= limit) break;
  }
  return [...matches.values()].slice(0, limit);
}

/** What a scan or Enter may open unasked: the one record that was named in full, or else the only match. */
export function certainMatch<Match>(query: string, matches: Match[], fieldsOf: Source<Match>['fieldsOf']) {
  const named = matches.filter((match) => searchText(fieldsOf(match)).includes(wholeField(foldedWords(query))));
  const [first, second] = named.length > 0 ? named : matches;
  return second ? undefined : first;
}
