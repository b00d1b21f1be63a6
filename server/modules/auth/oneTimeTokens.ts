import { expressionBuilder } from 'kysely';
import type { Change } from '../../platform/change';
import type { Db, Tables } from '../../platform/database/tables';
import { hashToken, newToken } from '../../platform/secrets';
import { expiryOf, latestExpiryOf } from './lifetimes';
import type { TokenPurpose } from './schema';

export const LINK_PURPOSES = ['invitation', 'reset'] as const;
const PURPOSES = [...LINK_PURPOSES, 'challenge'] as const;

export async function issueOneTimeToken(
  { db, now }: Change,
  userId: string,
  purpose: TokenPurpose,
  token = newToken(),
) {
  const expiresAt = expiryOf(purpose, now);
  await db
    .insertInto('oneTimeTokens')
    .values({ hash: hashToken(token), userId, purpose, expiresAt })
    .execute();
  return { token, expiresAt };
}

export function issuedInTheFuture() {
  const eb = expressionBuilder<Tables, 'oneTimeTokens'>();
  return eb.or(PURPOSES.map((purpose) => eb('purpose', '=', purpose).and('expiresAt', '>', latestExpiryOf(purpose))));
}

/** The active user whom a live token is for. */
export const findTokenHolder = (db: Db, token: string, purposes: readonly TokenPurpose[]) =>
  findHolderOfHash(db, hashToken(token), purposes);

export function findHolderOfHash(db: Db, hash: string, purposes: readonly TokenPurpose[]) {
  return db
    .selectFrom('oneTimeTokens')
    .innerJoin('users', 'users.id', 'oneTimeTokens.userId')
    .select(['users.id', 'workspaceId', 'name', 'email', 'purpose'])
    .where('hash', '=', hash)
    .where('purpose', 'in', purposes)
    .where('expiresAt', '>', new Date().toISOString())
    .where((eb) => eb.not(issuedInTheFuture()))
    .where('active', '=', 1)
    .executeTakeFirst();
}

export async function voidOneTimeTokens(
  { db }: Change,
  userId: string,
  purposes: readonly TokenPurpose[] = PURPOSES,
): Promise<void> {
  await db.deleteFrom('oneTimeTokens').where('userId', '=', userId).where('purpose', 'in', purposes).execute();
}
