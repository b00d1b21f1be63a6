import { foldedWords } from '@schooldesk/contract/text';
import { clip, piecesOf, termsOf, termsOfPiece } from '@schooldesk/contract/words';
import { mapValues } from 'es-toolkit';

/** A token's first letter says what it stands for. */
const WORD_MARKS = { public: 'p', internal: 'n', asset: 't', staff: 'f', student: 'u' };
const FACET_MARKS = {
  queueId: 'q',
  requesterId: 'r',
  followerIds: 'o',
  delegateId: 'd',
  assigneeId: 'a',
  status: 's',
  priority: 'y',
  location: 'l',
  schoolId: 'h',
  categoryId: 'c',
};

/** Words are marked by where they stand, since some count for some readers only. */
export type Audience = keyof typeof WORD_MARKS;
export type Facet = keyof typeof FACET_MARKS;
export const FACETS = Object.keys(FACET_MARKS) as Facet[];

export const wordToken = (audience: Audience, word: string) => WORD_MARKS[audience] + word;

const MARKS_OF_WORDS = new Set(Object.values(WORD_MARKS));
export const isWordToken = (token: string) => MARKS_OF_WORDS.has(token.charAt(0));

const MOST_REMEMBERED = 20_000;
const LONGEST_REMEMBERED = 80;

/** Folding and stemming are most of the cost of indexing, and people keep writing the same words. */
function remembering<Result>(compute: (text: string) => Result): (text: string) => Result {
  const known = new Map<string, Result>();
  return (text) => {
    let result = known.get(text);
    if (result !== undefined) return result;
    result = compute(text);
    if (known.size >= MOST_REMEMBERED) known.clear();
    if (text.length <= LONGEST_REMEMBERED) known.set(text, result);
    return result;
  };
}

const asOneWord = remembering((value) => clip(foldedWords(value).join('')));

export const facetToken = (facet: Facet, value: string | null) => FACET_MARKS[facet] + asOneWord(value ?? '');

export const termsOfName = remembering(termsOf);

const tokenizers = mapValues(WORD_MARKS, (mark) =>
  remembering((piece) => termsOfPiece(piece).map((term) => mark + term)),
);

/** The distinct words of some texts, as tokens. */
export function wordTokens(audience: Audience, texts: (string | null)[]): string[] {
  const tokenize = tokenizers[audience];
  const tokens = new Set<string>();
  for (const piece of piecesOf(texts.join(' '))) for (const token of tokenize(piece)) tokens.add(token);
  return [...tokens];
}
