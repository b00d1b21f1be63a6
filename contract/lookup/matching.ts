import { sortBy, uniq, uniqBy } from 'es-toolkit/array';
import { foldedWords } from '../text';

/**
 * Lookup is substring search over one folded text a record, the same on the server and on a device. In that text a
 * space stands before each word and `#` around each whole field, so "is exactly" and "starts with" are substrings too.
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
    const [key, ...others] = uniq([keyOf(words), words.join(''), words.join(' ')]);
    return key ? `# ${key}${others.length > 0 ? `# ${others.join(' ')} ` : ''}` : '';
  });
  return `${forms.join('')}#`;
}

type AssetLike = { tag: string; serial?: string | null; name: string };
type PersonLike = { name: string; email?: string | null; externalId?: string | null };
export const assetFields = ({ tag, serial, name }: AssetLike): Fields => [tag, serial, name];
export const personFields = ({ name, email, externalId }: PersonLike): Fields => [name, email, externalId];
export const assetSearchText = (asset: AssetLike) => searchText(assetFields(asset));
export const personSearchText = (person: PersonLike) => searchText(personFields(person));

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

export interface Source<Match> {
  fieldsOf: (match: Match) => Fields;
  /** Up to `limit` records whose search text holds every needle. */
  find: (needles: Needles) => Searchable<Match>[] | Promise<Searchable<Match>[]>;
  limit: number;
}
export type Searchable<Match> = Match & { searchText: string };

const holds = (text: string, needles: Needles) => needles.every((needle) => text.includes(needle));

/** By reading; within one, a field that is just what was typed, then whole words, then by the first field. */
function bestFirst<Match>(
  matches: Searchable<Match>[],
  query: string,
  readings: Needles[],
  fieldsOf: Source<Match>['fieldsOf'],
) {
  const typed = query.trim().toLowerCase();
  const wholeWords = foldedWords(query).map((word) => ` ${unpadded(word)} `);
  const ranked = matches.map((match) => {
    const fields = fieldsOf(match).map((field) => field?.toLowerCase());
    const closeness = fields.includes(typed) ? 0 : holds(match.searchText.replaceAll('#', ' '), wholeWords) ? 1 : 2;
    return {
      match,
      reading: readings.findIndex((needles) => holds(match.searchText, needles)),
      closeness,
      label: fields[0],
    };
  });
  return sortBy(ranked, ['reading', 'closeness', 'label']).map(({ match }) => match);
}

/** The records that match a query, best first. */
export async function findMatches<Match extends { id: string }>(
  query: string,
  { fieldsOf, find, limit }: Source<Match>,
) {
  const readings = readingsOf(query);
  const found: Searchable<Match>[] = [];
  const exhausted: Needles[] = [];
  // The loosest reading goes first: once all of its matches are in hand, so are those of any stricter one.
  for (const needles of sortBy(readings, [(reading) => Math.max(...reading.map(({ length }) => length))])) {
    if (exhausted.some((looser) => holds(needles.join('\n'), looser))) continue;
    const matches = await find(needles);
    if (matches.length < limit) exhausted.push(needles);
    found.push(...matches);
  }
  return bestFirst(
    uniqBy(found, ({ id }) => id),
    query,
    readings,
    fieldsOf,
  ).slice(0, limit);
}

/** What a scan or Enter may open unasked: the one record that was named in full, or else the only match. */
export function certainMatch<Match>(query: string, matches: Match[], fieldsOf: Source<Match>['fieldsOf']) {
  const named = matches.filter((match) => searchText(fieldsOf(match)).includes(wholeField(foldedWords(query))));
  const [first, second] = named.length > 0 ? named : matches;
  return second ? undefined : first;
}
