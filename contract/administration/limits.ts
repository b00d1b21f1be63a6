import { z } from 'zod';

/** What one user may add. Only a runaway script reaches these, and an admin can raise them but not lower them. */
export const DEFAULT_USER_LIMITS = { newRecordsAnHour: 1000, repliesAnHour: 100_000, fileGigabytesADay: 2 };
export type UserLimits = typeof DEFAULT_USER_LIMITS;

function raised(least: number) {
  const most = 500 * least;
  const hint = `Enter a whole number from ${least.toLocaleString('en')} to ${most.toLocaleString('en')}.`;
  return z.int(hint).min(least, hint).max(most, hint);
}

export const userLimitsSchema = z.object({
  newRecordsAnHour: raised(DEFAULT_USER_LIMITS.newRecordsAnHour),
  repliesAnHour: raised(DEFAULT_USER_LIMITS.repliesAnHour),
  fileGigabytesADay: raised(DEFAULT_USER_LIMITS.fileGigabytesADay),
});
