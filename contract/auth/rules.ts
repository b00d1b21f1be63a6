export const PASSWORD_LENGTH = { min: 12, max: 128 };

export const SIGN_IN_METHODS = ['password', 'sso'] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

/** A session on a shared device ends when nobody has touched the app for this long. */
export const SHARED_IDLE_MS = 15 * 60_000;
/** The app tells the server of a touch at most this often. */
export const ACTIVITY_REPORT_MS = 60_000;

/** What could hand an account to someone else is refused with this code once the sign-in is no longer recent. */
export const SIGN_IN_AGAIN = 'sign_in_again';
export const RECENT_SIGN_IN_HOURS = 12;

/** A device remembers the sign-ins of this many accounts. */
export const MAX_DEVICE_TOKENS = 30;

export const isEmailAddress = (typed: string) => /^[^\s@]+@[^\s@]+$/.test(typed.trim());
