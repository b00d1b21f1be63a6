import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit/function';
import { Problem } from '../../platform/problem';
import { newToken } from '../../platform/secrets';
import { slots } from '../../platform/slots';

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

export async function hashNewPassword(field: string, password: string, ownWords: string[]): Promise<string> {
  // The word lists load when a password is first chosen, which most runs of the program never do.
  const { isEasyToGuess } = await import('./strength');
  if (isEasyToGuess(password, ownWords)) {
    throw Problem.invalid(field, 'This password is too easy to guess. Try a few unrelated words.');
  }
  return hashPassword(password);
}
