import { foldedWords } from '@schooldesk/contract/text';
import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';

/** zxcvbn's score for a password that takes a million guesses or more. Under the throttle that is years. */
const LEAST_SCORE = 2;

// The estimate's cost grows steeply with length, and it blocks the server while it runs.
const estimator = new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, maxLength: 48, l33tMaxSubstitutions: 20 });

/** True for common passwords, keyboard runs, repeats and those made from `ownWords`, such as the user's name. */
export function isEasyToGuess(password: string, ownWords: string[]): boolean {
  const known = ['schooldesk', ...ownWords].flatMap((words) => [
    words,
    foldedWords(words).join(''),
    ...foldedWords(words),
  ]);
  return estimator.check(password.normalize('NFKC'), known).score < LEAST_SCORE;
}
