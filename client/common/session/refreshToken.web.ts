/** Spread into the body of every call that starts a session. */
export const sessionOptions = { cookie: true };

export const readCredential = () => Promise.resolve(sessionOptions);

/** The server keeps the token in an HttpOnly cookie, which script can neither read nor clear. */
export const keepRefreshToken = () => Promise.resolve();
