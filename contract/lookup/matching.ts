import { sortBy, uniq, uniqBy } from 'es-toolkit/array';
import { foldedWords } from '../text';

/**
 * Lookup is substring search over one folded text a record, the same on the server and on a device. In that text a
 * space stands around each word and `#` around each whole field, so "is exactly" and "starts with" are substrings too.
 */

/** Every needle must occur in a record's search text. */
export type Needles = string[];
type Fields = (string | null | undefined)[];

const MAX_WORDS = 8;

/** Whether a trigram index can find it. */
export const isIndexed = (needle: string) => [...needle].length >= 3;
const unpadded = (word: string) => word.replace(/(?<!\d)0+(?=\d)/g, '');
const keyOf = (words: string[]) => words.map(unpadded).join('');

export function searchText(fields: Fields): string {
  const forms = fields.map((field) => {
    const words = foldedWords(field ?? '');
    const [key, ...others] = uniq([keyOf(words), words.join(''), ...words, ...words.map(unpadded)]);
    return key ? `# ${key} ${others.length > 0 ? `# ${others.join(' ')} ` : ''}` : '';
  });
  return `${forms.join('')}#`;
}

type AssetLike = { tag: string; serial?: string | null; name: string };
type PersonLike = { name: string; email?: string | null; externalId?: string | null };
export const assetFields = ({ tag, serial, name }: AssetLike): Fields => [tag, serial, name];
export const personFields = ({ name, email, externalId }: PersonLike): Fields => [name, email, externalId];
export const assetSearchText = (asset: AssetLike) => searchText(assetFields(asset));
export const personSearchText = (person: PersonLike) => searchText(personFields(person));

const wholeField = (words: string[]) => `# ${keyOf(words)} #`;
const wholeWord = (word: string) => ` ${unpadded(word)} `;
const atWordStart = (word: string) => ` ${word}`;
// One or two letters occur inside nearly everything, so beside other words they count only where a word starts.
const anywhere = (word: string) => (isIndexed(word) ? word : atWordStart(word));
// A number is padded only once it is complete, so 000042 is not the start of 4218.
const asScanned = (word: string) => (unpadded(word) === word ? anywhere(word) : `${anywhere(unpadded(word))} `);

/** The ways to read what was typed or scanned, best first. */
function readingsOf(query: string): Needles[] {
  const all = foldedWords(query);
  if (all.length === 0) return [];
  const words = all.slice(0, MAX_WORDS);
  const joined = all.join('');
  const readings = [
    [wholeField(all)],
    words.map(wholeWord),
    words.map(atWordStart),
    words.map(anywhere),
    words.map(asScanned),
    [anywhere(joined)],
    // The index finds one or two letters only together with the edge of a field or of a word.
    ...(isIndexed(joined) ? [] : [[`# ${joined}`], [`${joined} `]]),
  ];
  return uniqBy(
    readings.filter((needles) => needles.some(isIndexed)),
    (needles) => needles.join('\n'),
  );
}

export interface Source<Match> {
  fieldsOf: (match: Match) => Fields;
  /** Up to `limit` records whose search text holds every needle. */
  find: (needles: Needles) => Searchable<Match>[] | Promise<Searchable<Match>[]>;
  limit: number;
}
export type Searchable<Match> = Match & { searchText: string };

const holds = (text: string, needles: Needles) => needles.every((needle) => text.includes(needle));

/** The ranks up to this one are a field as typed, a whole field, and whole words. */
const LAST_WHOLE_RANK = 2;

/** How well a record answers a query, from 0 for a field that is just what was typed. */
export function rankFor(query: string) {
  const typed = query.trim().toLowerCase();
  const readings = readingsOf(query);
  return (fields: Fields, text = searchText(fields)) => {
    if (fields.some((field) => field?.toLowerCase() === typed)) return 0;
    const reading = readings.findIndex((needles) => holds(text, needles));
    return reading < 0 ? Infinity : reading + 1;
  };
}

/** The records that match a query, best first, and then by their first field. */
export async function findMatches<Match extends { id: string }>(
  query: string,
  { fieldsOf, find, limit }: Source<Match>,
) {
  let found: Searchable<Match>[] = [];
  const exhausted: Needles[] = [];
  // The loosest reading goes first: once all of its matches are in hand, so are those of any stricter one.
  for (const needles of sortBy(readingsOf(query), [(reading) => Math.max(...reading.map(({ length }) => length))])) {
    if (exhausted.some((looser) => holds(needles.join('\n'), looser))) continue;
    if (found.filter((match) => holds(match.searchText, needles)).length >= limit) continue;
    const matches = await find(needles);
    if (matches.length < limit) exhausted.push(needles);
    found = uniqBy([...found, ...matches], ({ id }) => id);
  }
  const rankOf = rankFor(query);
  const ranked = found.map((match) => {
    const fields = fieldsOf(match);
    return { match, rank: rankOf(fields, match.searchText), label: fields[0]?.toLowerCase() };
  });
  return sortBy(ranked, ['rank', 'label'])
    .slice(0, limit)
    .map(({ match }) => match);
}

/**
 * What a scan or Enter may open unasked: the one record that was named best, in whole words. Part of a word will do
 * for an only match, but never part of a number: an unknown tag is often the start of another asset's.
 */
export function certainMatch<Match>(query: string, matches: Match[], fieldsOf: Source<Match>['fieldsOf']) {
  const rankOf = rankFor(query);
  // A code names one field: an unknown A-3 is not A-77, "Cart 3".
  const isCode = !/\s/.test(query.trim());
  const ranks = matches
    .map((match) => fieldsOf(match))
    .map((fields) => (isCode ? Math.min(...fields.map((field) => rankOf([field]))) : rankOf(fields)));
  const best = Math.min(...ranks);
  if (best > LAST_WHOLE_RANK && /\d/.test(query)) return undefined;
  const [first, second] = matches.filter((_, at) => best > LAST_WHOLE_RANK || ranks[at] === best);
  return second ? undefined : first;
}
