import { DOUBT_MS, latestPossible, surelyAgo } from '../../platform/clock';
import type { Job } from '../../platform/jobs';
import { latestExpiryOf } from './lifetimes';
import { issuedInTheFuture } from './oneTimeTokens';

export const expirySweep: Job = {
  name: 'sweep-sessions',
  everyMs: 3_600_000,
  async run({ db }) {
    const before = await surelyAgo(db);
    for (const table of ['sessions', 'accessTokens', 'oneTimeTokens'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<', before).execute();
    }
  },
};

/**
 * What a clock that was ahead issued is refused already, and must go before its date comes round. A job's wait begins
 * again when the clock goes back, so one that is wrongly behind has that long to be put right.
 */
export const futureSweep: Job = {
  name: 'sweep-future-sessions',
  everyMs: DOUBT_MS,
  async run({ db }) {
    await db.deleteFrom('sessions').where('createdAt', '>', latestPossible()).execute();
    await db.deleteFrom('accessTokens').where('expiresAt', '>', latestExpiryOf('accessToken')).execute();
    await db.deleteFrom('oneTimeTokens').where(issuedInTheFuture()).execute();
  },
};
