import { hash, verify } from '@node-rs/argon2';
import { foldedWords } from '@schooldesk/contract/text';
import { once } from 'es-toolkit/function';
import { Problem } from '../../platform/problem';
import { newToken } from '../../platform/secrets';
import { slots } from './slots';

// Hashing shares Node's four worker threads with file access, which stalls when hashes take them all.
const inSlot = slots(2);

/** The library's defaults are argon2id with OWASP's costs: 19 MiB and two passes. */
export const hashPassword = (password: string) => inSlot(() => hash(password.normalize('NFKC')));

const decoyHash = once(() => hashPassword(newToken()));

/** Takes as long without a stored hash, so that timing does not tell which accounts exist. */
export async function passwordMatches(password: string, storedHash: string | null | undefined): Promise<boolean> {
  const decoy = await decoyHash();
  return inSlot(() => verify(storedHash ?? decoy, password.normalize('NFKC')));
}

/** zxcvbn's score for at least a million guesses, which the throttle stretches over years. */
const LEAST_SCORE = 2;

// The word lists load when a password is first chosen, which most runs of the program never do.
const guessEstimator = once(async () => {
  const { ZxcvbnFactory } = await import('@zxcvbn-ts/core');
  const { dictionary, adjacencyGraphs } = await import('@zxcvbn-ts/language-common');
  // The estimate's cost grows steeply with length, and it blocks the server while it runs.
  return new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, maxLength: 48, l33tMaxSubstitutions: 20 });
});

/** Refuses common passwords, keyboard runs, repeats and those made from `ownWords`, such as the user's name. */
export async function hashNewPassword(field: string, password: string, ownWords: string[]): Promise<string> {
  const known = ['schooldesk', ...ownWords].flatMap((words) => [words, foldedWords(words).join(''), ...foldedWords(words)]);
  if ((await guessEstimator()).check(password.normalize('NFKC'), known).score < LEAST_SCORE) {
    throw Problem.invalid(field, 'This password is too easy to guess. Try a few unrelated words.');
  }
  return hashPassword(password);
}
