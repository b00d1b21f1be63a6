import { deburr } from 'es-toolkit/string';

// Unicode counts the ʻokina and its like as letters, but people type an apostrophe for them, or nothing.
const APOSTROPHE_LETTERS = /[\u02B9-\u02BF]/g;

/** Lower case without accents, so that "José Núñez" and "Søren" match what people type. */
export function foldText(text: string): string {
  return deburr(text.normalize('NFKC')).toLowerCase().replace(APOSTROPHE_LETTERS, "'");
}

/** The folded words of a text. Punctuation separates words, so none can act as a search operator. */
export function foldedWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
}
