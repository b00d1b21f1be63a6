import { DEFAULT_USER_LIMITS, type UserLimits, userLimitsSchema } from '@schooldesk/contract/administration/limits';
import type { Reading, UserChange } from './change';
import { Problem } from './problem';
import { defineSettings } from './settings';
import { countUse, timeUntil } from './throttle';

/** Holds only those that an admin has set. */
export const raisedLimits = defineSettings('userLimits', userLimitsSchema.partial());

export async function readUserLimits({ db, actor }: Reading): Promise<UserLimits> {
  return { ...DEFAULT_USER_LIMITS, ...(await raisedLimits.read(db, actor.workspaceId)) };
}

const HOUR_MS = 3_600_000;

/** `unit` is how many counted amounts make one of the setting. Files are counted in kilobytes. */
const METERS: Record<keyof UserLimits, { windowMs: number; unit: number; words: string }> = {
  newRecordsAnHour: { windowMs: HOUR_MS, unit: 1, words: 'new tickets and requests an hour' },
  repliesAnHour: { windowMs: HOUR_MS, unit: 1, words: 'replies an hour' },
  fileGigabytesADay: { windowMs: 24 * HOUR_MS, unit: 2 ** 20, words: 'GB of files a day' },
};

/** Counts a write against its author's limit. It is part of the write, so a repeat or a refusal counts for nothing. */
export async function countAgainstLimit(change: UserChange, limit: keyof UserLimits, amount = 1): Promise<void> {
  const { windowMs, unit, words } = METERS[limit];
  const { count, resetAt } = await countUse(change.db, `${limit}:${change.actor.id}`, windowMs, amount);
  if (count <= DEFAULT_USER_LIMITS[limit] * unit) return;
  const most = (await readUserLimits(change))[limit];
  if (count <= most * unit) return;
  const detail = `You have reached the limit of ${most.toLocaleString('en')} ${words}. It lifts in ${timeUntil(resetAt)}, and an admin can raise it.`;
  throw new Problem(429, 'user_limit', detail);
}
