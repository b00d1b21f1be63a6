import type { SignInMethod } from '@schooldesk/contract/auth/rules';
import type { Actor } from '../../platform/actor';
import { type Change, transact, type UserChange } from '../../platform/change';
import { latestPossible } from '../../platform/clock';
import { keyed, precompiled } from '../../platform/database/precompiled';
import { type Db, flag } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import type { Platform } from '../../platform/platform';
import { hashToken, keyedHash, newToken } from '../../platform/secrets';
import { audit } from '../audit';
import { selectActors, toActor } from '../users';
import { describeDevice } from './devices';
import { expiryOf, latestExpiryOf } from './lifetimes';
import { voidOneTimeTokens } from './oneTimeTokens';

export interface SessionTokens {
  userId: string;
  sessionId: string;
  sharedDevice: boolean;
  accessToken: string;
  refreshToken: string;
}

export interface SessionStart {
  method?: SignInMethod;
  sharedDevice?: boolean;
  userAgent?: string;
  /** Given by a provider that answered from an earlier sign-in. */
  provedAt?: string;
}

async function issueTokens({ db, now }: Change, sessionId: string, refreshToken: string, generation: number) {
  const accessToken = newToken();
  await db
    .insertInto('accessTokens')
    .values({ hash: hashToken(accessToken), sessionId, expiresAt: expiryOf('accessToken', now) })
    .execute();
  await db
    .insertInto('refreshTokens')
    .values({ hash: hashToken(refreshToken), sessionId, generation })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { sessionId, accessToken, refreshToken };
}

/** Only creates the session. Routes call `signInUser`, which also records the sign-in. */
export async function startSession(change: Change, userId: string, start: SessionStart = {}): Promise<SessionTokens> {
  const { db, now } = change;
  const { method = 'password', sharedDevice = false, userAgent, provedAt } = start;
  const id = newId();
  await db
    .insertInto('sessions')
    .values({
      id,
      userId,
      method,
      sharedDevice: flag(sharedDevice),
      device: describeDevice(userAgent),
      usedGeneration: 0,
      createdAt: now,
      provedAt,
      lastSeenAt: now,
      expiresAt: expiryOf(sharedDevice ? 'sharedIdle' : 'session', now),
    })
    .execute();
  return { userId, sharedDevice, ...(await issueTokens(change, id, newToken(), 0)) };
}

function findByRefreshToken(db: Db, refreshToken: string) {
  return db
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessionId', 'generation', 'usedGeneration', 'sharedDevice', 'device', 'userId', 'workspaceId', 'name'])
    .where('hash', '=', hashToken(refreshToken))
    .where('sessions.expiresAt', '>', new Date().toISOString())
    .where('sessions.createdAt', '<=', latestPossible())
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
      const summary = `Ended a session of ${token.name} (${token.device}), because an old token of it was used again`;
      await audit(change, { action: 'signIn.tokenReused', recordId: userId, summary });
      return undefined;
    }
    await change.db
      .updateTable('sessions')
      .set({ usedGeneration: generation, lastSeenAt: change.now })
      .where('id', '=', sessionId)
      .execute();
    const successor = keyedHash(platform.secret, 'refresh', refreshToken);
    const tokens = await issueTokens(change, sessionId, successor, generation + 1);
    return { userId, sharedDevice: Boolean(token.sharedDevice), ...tokens };
  });
}

/** Only a touch counts as activity. Polling and refreshing go on while nobody is there, so they extend nothing. */
export async function noteActivity({ db, now, actor }: UserChange): Promise<void> {
  const session = await db
    .selectFrom('sessions')
    .select(['id', 'createdAt'])
    .where('id', '=', actor.sessionId)
    .where('sharedDevice', '=', 1)
    .executeTakeFirst();
  if (!session) return;
  const [expiresAt] = [expiryOf('sharedIdle', now), expiryOf('sharedSession', session.createdAt)].sort();
  await db.updateTable('sessions').set({ expiresAt, lastSeenAt: now }).where('id', '=', session.id).execute();
}

/** Ends the session of a refresh token, unless it is the one to be spared. */
export async function endSession(platform: Platform, refreshToken: string, sparing?: string): Promise<void> {
  const session = await findByRefreshToken(platform.db, refreshToken);
  if (!session || session.sessionId === sparing) return;
  await transact(platform, session.workspaceId, async (change) => {
    const { sessionId, userId, device } = session;
    await change.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    await audit(change, {
      action: 'signIn.ended',
      actorId: userId,
      recordId: userId,
      summary: `Signed out (${device})`,
    });
  });
}

/** Builds the query that ends every session begun by this method, except that of the admin who is making the change. */
export const deleteSessionsBy = ({ db, workspaceId, actor }: Change, method: SignInMethod) =>
  db
    .deleteFrom('sessions')
    .where('method', '=', method)
    .where('id', '!=', actor?.sessionId ?? '')
    .where('userId', 'in', db.selectFrom('users').select('id').where('workspaceId', '=', workspaceId));

/** Also ends sign-ins that wait for a code. The session that is making the change stays. */
export async function endOtherSessions(change: Change, userId: string): Promise<void> {
  await change.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', change.actor?.sessionId ?? '')
    .execute();
  await voidOneTimeTokens(change, userId, ['challenge']);
}

const asOfNow = (hashes: string[]) => ({
  hashes,
  now: new Date().toISOString(),
  latestExpiry: latestExpiryOf('accessToken'),
});
type Tokens = ReturnType<typeof asOfNow>;

const liveSessions = (db: Db, { hashes, now, latestExpiry }: Tokens) =>
  db
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.id', 'accessTokens.sessionId')
    .select(['hash', 'sessions.id', 'userId', 'sessions.createdAt', 'provedAt'])
    .where('hash', 'in', hashes)
    .where('accessTokens.expiresAt', '>', now)
    .where('accessTokens.expiresAt', '<=', latestExpiry)
    .where('sessions.expiresAt', '>', now);

const selectLiveSessions = precompiled(liveSessions);

/** The sessions of these access tokens' hashes, where both still hold. */
export const findLiveSessions = (db: Db, hashes: string[]) => selectLiveSessions(db, asOfNow(hashes));

const selectSignedIn = keyed((db, tokens: Tokens) =>
  selectActors(db)
    .innerJoin(liveSessions(db, tokens).as('live'), 'live.userId', 'users.id')
    .select((eb) => ['live.id as sessionId', eb.fn.coalesce('live.provedAt', 'live.createdAt').as('provedAt')]),
);

export async function authenticate({ db }: Platform, accessToken: string): Promise<Actor | undefined> {
  const [row] = await selectSignedIn(db, asOfNow([hashToken(accessToken)]));
  return row && Object.assign(await toActor(db, row, row.sessionId), { provedAt: row.provedAt });
}
