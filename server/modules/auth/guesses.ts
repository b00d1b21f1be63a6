import { timingSafeEqual } from 'node:crypto';
import type { Db } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import { keyedHash, newToken } from '../../platform/secrets';
import { slots } from '../../platform/slots';
import { exhaustedUntil, forgetGroup, forgetTries, spendTry } from '../../platform/throttle';

const windowMs = 15 * 60_000;
const EACH = { tries: 10, windowMs };
/** Someone who once knew the password may have collected many device tokens. */
const ALL_KNOWN_DEVICES = { tries: 50, windowMs };
/** Pupils can reach shared devices, so guesses there are pooled apart from those on a teacher's own. */
const SHARED_MARK = 'shared~';

/** An email in a workspace, whether or not it has an account. */
export interface Claimant {
  /** The user's, where there is one. */
  id?: string;
  workspaceId: string;
  email: string;
}

const signature = (secret: Buffer, { workspaceId, email }: Claimant, deviceId: string) =>
  keyedHash(secret, 'device', JSON.stringify([workspaceId, email, deviceId]));

function signDevice(secret: Buffer, claimant: Claimant, deviceId: string): string {
  return `${deviceId}.${signature(secret, claimant, deviceId)}`;
}

export const newDeviceToken = (secret: Buffer, claimant: Claimant, sharedDevice: boolean) =>
  signDevice(secret, claimant, (sharedDevice ? SHARED_MARK : '') + newToken());

/** A device holds a token for each account that has signed in on it. This finds the claimant's. */
export function ownDeviceToken(secret: Buffer, claimant: Claimant, tokens: string[] = []): string | undefined {
  return tokens.find((token) => {
    const given = Buffer.from(token);
    const expected = Buffer.from(signDevice(secret, claimant, token.split('.', 1).join()));
    return given.length === expected.length && timingSafeEqual(given, expected);
  });
}

// A try counts as wrong until it proves right. Only a few run at once, so a rush of right ones cannot reach the limit.
const inTurn = slots(4);

const SECRETS = ['password', 'code'] as const;

interface Guess {
  at: (typeof SECRETS)[number];
  claimant: Claimant;
  /** A device token or a session id. Each has an allowance of its own; all other callers share one. */
  knownAs: string | null | undefined;
}

/** Runs `check` unless there have been too many wrong guesses. A right one, which is any truthy result, is free. */
export function guess<Result>(
  { db, secret }: Platform,
  { at, claimant, knownAs }: Guess,
  check: () => Promise<Result>,
) {
  const hashOf = (...parts: string[]) => keyedHash(secret, 'guess', JSON.stringify(parts));
  // People type passwords into the email field, so an unknown email is hashed.
  const group = `${claimant.id ?? hashOf(claimant.workspaceId, claimant.email)}:${at}`;
  const allowances = knownAs
    ? [
        { key: `${group}:each:${hashOf(knownAs)}`, limit: EACH },
        { key: `${group}:all:${knownAs.startsWith(SHARED_MARK) ? 'shared' : 'own'}`, limit: ALL_KNOWN_DEVICES },
      ]
    : [{ key: `${group}:each:strangers`, limit: EACH }];
  return inTurn(async () => {
    for (const { key, limit } of allowances) await spendTry(db, key, limit);
    const result = await check();
    if (result) for (const { key } of allowances) await forgetTries(db, key);
    return result;
  });
}

/** Forgets the wrong guesses at one of a user's secrets, or at both. */
export const liftLockout = (db: Db, userId: string, at?: Guess['at']) =>
  forgetGroup(db, at ? `${userId}:${at}` : userId);

/** When the last of the locks on a user's devices opens by itself. */
export async function lockedUntil(db: Db, userId: string): Promise<string | null> {
  const ends = await Promise.all(
    SECRETS.flatMap((at) => [
      exhaustedUntil(db, `${userId}:${at}:each`, EACH),
      exhaustedUntil(db, `${userId}:${at}:all`, ALL_KNOWN_DEVICES),
    ]),
  );
  return ends.flat().sort().at(-1) ?? null;
}
