import { foldedWords } from '@schooldesk/contract/text';
import { LRUCache } from 'lru-cache';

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

export type Facet = keyof typeof FACET_MARKS;
export const FACETS = Object.keys(FACET_MARKS) as Facet[];

const MAX_TOKEN_LETTERS = 40;

const clip = (word: string) =>
  word.length > MAX_TOKEN_LETTERS ? [...word].slice(0, MAX_TOKEN_LETTERS).join('') : word;

// Folding is most of the cost of indexing, and people keep writing the same words.
const foldedRuns = new LRUCache<string, string[]>({
  maxSize: 500_000,
  sizeCalculation: (_words, run) => run.length + 20,
  memoMethod: (run) => foldedWords(run).map(clip),
});

/** The distinct words of some texts, folded, in order of appearance. */
export function wordsOf(texts: string[]): Set<string> {
  const words = new Set<string>();
  for (const run of new Set(texts.join(' ').split(/\s+/))) {
    for (const word of foldedRuns.memo(run)) words.add(word);
  }
  return words;
}

export const typedWords = (query: string) => foldedWords(query).map(clip);

export const wordToken = (audience: keyof typeof WORD_MARKS, word: string) => WORD_MARKS[audience] + word;

export const facetToken = (facet: Facet, value: string | null) =>
  FACET_MARKS[facet] + clip(foldedRuns.memo(value ?? '').join(''));
