import { foldedWords } from '@schooldesk/contract/text';

/** A token's first letter says what it stands for. */
const WORD_MARKS = { public: 'p', internal: 'n' };
const FACET_MARKS = {
  queueId: 'q',
  requesterId: 'r',
  delegateId: 'd',
  assigneeId: 'a',
  status: 's',
  priority: 'y',
  location: 'l',
};

export type Audience = keyof typeof WORD_MARKS;
export type Facet = keyof typeof FACET_MARKS;
export const FACETS = Object.keys(FACET_MARKS) as Facet[];

const MAX_TOKEN_LETTERS = 40;

const clip = (word: string) =>
  word.length > MAX_TOKEN_LETTERS ? [...word].slice(0, MAX_TOKEN_LETTERS).join('') : word;

export const typedWords = (text: string) => foldedWords(text).map(clip);

export const wordToken = (audience: Audience, word: string) => WORD_MARKS[audience] + word;

const MOST_REMEMBERED = 20_000;
const LONGEST_REMEMBERED = 40;

/** Folding is most of the cost of indexing, and people keep writing the same words. */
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

const tokenizer = (audience: Audience) =>
  remembering((piece) => typedWords(piece).map((word) => wordToken(audience, word)));
const tokenizers = { public: tokenizer('public'), internal: tokenizer('internal') };

/** The distinct words of some texts, as tokens. */
export function wordTokens(audience: Audience, texts: string[]): string[] {
  const tokenize = tokenizers[audience];
  const tokens = new Set<string>();
  for (const piece of texts.join(' ').split(' ')) for (const token of tokenize(piece)) tokens.add(token);
  return [...tokens];
}
