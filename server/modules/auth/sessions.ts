import type { Actor } from '../../platform/actor';
import { type Change, transact } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import type { Platform } from '../../platform/platform';
import { hashToken, keyedHash, newToken } from '../../platform/secrets';
import { loadActor } from '../users/actors';

const ACCESS_TOKEN_MS = 15 * 60_000;
export const SESSION_MS = 30 * 24 * 3_600_000;

export interface SessionTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

const after = (now: string, ms: number) => new Date(Date.parse(now) + ms).toISOString();

async function issueTokens({ db, now }: Change, sessionId: string, refreshToken: string, generation: number) {
  const accessToken = newToken();
  await db
    .insertInto('accessTokens')
    .values({ hash: hashToken(accessToken), sessionId, expiresAt: after(now, ACCESS_TOKEN_MS) })
    .execute();
  await db
    .insertInto('refreshTokens')
    .values({ hash: hashToken(refreshToken), sessionId, generation })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { accessToken, refreshToken };
}

export async function startSession(change: Change, userId: string): Promise<SessionTokens> {
  const id = newId();
  await change.db
    .insertInto('sessions')
    .values({ id, userId, usedGeneration: 0, createdAt: change.now, expiresAt: after(change.now, SESSION_MS) })
    .execute();
  return { userId, ...(await issueTokens(change, id, newToken(), 0)) };
}

function findByRefreshToken(db: Db, refreshToken: string) {
  return db
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessionId', 'generation', 'usedGeneration', 'userId', 'workspaceId'])
    .where('hash', '=', hashToken(refreshToken))
    .where('sessions.expiresAt', '>', new Date().toISOString())
    .where('users.active', '=', 1)
    .executeTakeFirst();
}

/**
 * A token yields the same successor until that successor is used, so a lost answer or a second tab signs nobody out.
 * Presenting it after that means it was copied, and ends the session.
 */
export async function renewSession(platform: Platform, refreshToken: string): Promise<SessionTokens | undefined> {
  const owner = await findByRefreshToken(platform.db, refreshToken);
  if (!owner) return undefined;
  return transact(platform, owner.workspaceId, async (change) => {
    const token = await findByRefreshToken(change.db, refreshToken);
    if (!token) return undefined;
    const { sessionId, generation, usedGeneration, userId } = token;
    if (generation < usedGeneration) {
      await change.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
      return undefined;
    }
    await change.db.updateTable('sessions').set({ usedGeneration: generation }).where('id', '=', sessionId).execute();
    const successor = keyedHash(platform.secret, 'refresh', refreshToken);
    return { userId, ...(await issueTokens(change, sessionId, successor, generation + 1)) };
  });
}

export async function endSession(db: Db, refreshToken: string): Promise<void> {
  const owning = db.selectFrom('refreshTokens').select('sessionId').where('hash', '=', hashToken(refreshToken));
  await db.deleteFrom('sessions').where('id', 'in', owning).execute();
}

export async function authenticate({ db }: Platform, accessToken: string): Promise<Actor | undefined> {
  const session = await db
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.id', 'accessTokens.sessionId')
    .select(['sessions.id', 'userId'])
    .where('hash', '=', hashToken(accessToken))
    .where('accessTokens.expiresAt', '>', new Date().toISOString())
    .executeTakeFirst();
  return session && loadActor(db, session.userId, session.id);
}
