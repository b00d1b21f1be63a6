import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit/function';
import { Semaphore } from 'es-toolkit/promise';
import { newToken } from '../../platform/secrets';

// Hashing shares Node's four worker threads with file access, which stalls when hashes take them all.
const hashingSlots = new Semaphore(2);

async function inSlot<Result>(work: () => Promise<Result>): Promise<Result> {
  await hashingSlots.acquire();
  return work().finally(() => hashingSlots.release());
}

/** The library's defaults are argon2id with OWASP's costs: 19 MiB and two passes. */
export const hashPassword = (password: string) => inSlot(() => hash(password.normalize('NFKC')));

const decoyHash = once(() => hashPassword(newToken()));

/** Takes as long without a stored hash, so that timing does not tell which accounts exist. */
export async function passwordMatches(password: string, storedHash: string | null | undefined): Promise<boolean> {
  const decoy = await decoyHash();
  return inSlot(() => verify(storedHash ?? decoy, password.normalize('NFKC')));
}
