import { uniq, windowed } from 'es-toolkit/array';
import { stem } from 'porter2';
import { foldedWords } from './text';

/**
 * The word rules of ticket and article search, the same on both databases and on a device. Stored indexes hold what
 * they make, so a change here, or of the stemmer's version, needs a migration that marks search as outdated.
 */

const MOST_LETTERS = 40;
const MOST_TYPED_WORDS = 12;

export const clip = (word: string) => (word.length > MOST_LETTERS ? [...word].slice(0, MOST_LETTERS).join('') : word);

/** The stemmer leaves the plural of "PC" or "TV" alone, since it has no vowel. */
const ABBREVIATION_PLURAL = /^[^aeiouy]{2,}s$/;

function stemOf(word: string): string {
  if (!/^[a-z]+$/.test(word)) return word;
  return ABBREVIATION_PLURAL.test(word) ? word.slice(0, -1) : stem(word);
}

/** Letters and digits stand apart, so that "Rm12", "Rm-12" and "Rm 12" are the same. */
const runsOf = (word: string) => (word.match(/\p{N}+|\P{N}+/gu) ?? []).map(clip);

export const piecesOf = (text: string) => text.split(/\s+/);

/**
 * What finds a piece of text between spaces: its words apart and joined ("wi", "fi", "wifi"), each as its stem and as
 * written. The written form is for a word that is still being typed, since "printi" is no start of "print".
 */
export function termsOfPiece(piece: string): string[] {
  const words = foldedWords(piece);
  const joined = [words, ...windowed(words, 2)].map((some) => some.join(''));
  return uniq([...words, ...joined].flatMap(runsOf).flatMap((word) => [word, stemOf(word)]));
}

export const termsOf = (text: string) => uniq(piecesOf(text).flatMap(termsOfPiece));

export interface TypedPart {
  written: string;
  stem: string;
  /** The end of a search may be the start of a longer word. */
  unfinished: boolean;
}

/** The ways to read one typed word: "wi-fi" is "wifi", or "wi" and "fi". A text must hold every part of one. */
export type Readings = TypedPart[][];

export function readSearch(query: string): Readings[] {
  const pieces = piecesOf(query)
    .map(foldedWords)
    .filter((words) => words.length > 0)
    .slice(0, MOST_TYPED_WORDS);
  return pieces.map((words, at) => {
    const [joined, apart] = [runsOf(words.join('')), words.flatMap(runsOf)];
    return (joined.length === apart.length ? [apart] : [joined, apart]).map((parts) =>
      parts.slice(0, MOST_TYPED_WORDS).map((written, index) => ({
        written,
        stem: stemOf(written),
        unfinished: at === pieces.length - 1 && index === parts.length - 1,
      })),
    );
  });
}

export const isAmong = ({ written, stem, unfinished }: TypedPart, terms: string[]) =>
  terms.some((term) => term === stem || (unfinished && term.startsWith(written)));

export const holdsWord = (readings: Readings, holds: (part: TypedPart) => boolean) =>
  readings.some((parts) => parts.every(holds));
