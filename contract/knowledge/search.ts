import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { holdsWord, isAmong, piecesOf, type Readings, readSearch, termsOf, type TypedPart } from '../words';

type Labelled = { title: string; tags: string[] };

/** What a search reads, with a space around each term. */
export const searchableWords = (text: string) => ` ${termsOf(text).join(' ')} `;

/** Searchable words must hold one of these. Articles are few, so a word is also found inside another. */
export const needlesOf = ({ stem, written }: TypedPart) => [` ${stem} `, written];

/** A search where only titles and tags are at hand. */
export function labelsMatching(query: string) {
  const typed = readSearch(query);
  return ({ title, tags }: Labelled) => {
    const words = searchableWords([title, ...tags].join(' '));
    return typed.every((word) => holdsWord(word, (part) => needlesOf(part).some((needle) => words.includes(needle))));
  };
}

/** Words that a report of any problem may have, so they say nothing of its subject. */
const COMMON_WORDS = new Set(
  termsOf(`about after again all and any are been broken but can can't cannot class classroom could did didn't does
    doesn't don't down fix for from get had has have help her his how isn't issue its just keep need new not now off one
    our out please problem room she some still stopped that the their them then there they this today too use very want
    was what when where which why will with won't working would you your
    am an as at be by do go if in is it me my no of on or so to up us we I'm I've it's`),
);

const MOST_SUGGESTED = 3;
const SHORTEST_START = 4;

const isTelling = ([joined = []]: Readings) =>
  joined.some(({ written, stem }) => /^\D{2}/.test(written) && !COMMON_WORDS.has(stem));

/** The articles that a sentence may be about, best first. Any telling word will do, and counts double in a title. */
export function articlesAbout<Article extends Labelled>(sentence: string, articles: Article[]): Article[] {
  const telling = piecesOf(sentence)
    .flatMap((piece, at, pieces) => readSearch(piece).map((word) => ({ word, isLast: at === pieces.length - 1 })))
    .filter(({ word }) => isTelling(word));
  function countIn(text: string): number {
    const terms = termsOf(text);
    return telling.filter(({ word, isLast }) =>
      holdsWord(word, (part) =>
        isAmong({ ...part, unfinished: isLast && part.written.length >= SHORTEST_START }, terms),
      ),
    ).length;
  }
  if (telling.length === 0) return [];
  const scored = articles
    .map((article) => ({ article, score: sumBy([article.title, [article.title, ...article.tags].join(' ')], countIn) }))
    .filter(({ score }) => score > 0);
  return sortBy(scored, [({ score }) => -score])
    .slice(0, MOST_SUGGESTED)
    .map(({ article }) => article);
}
