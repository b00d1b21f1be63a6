const PREFIX = 'schooldesk_touched=';

/** Only a cookie is both shared by the tabs and gone when the browser closes, as the session's own is. */
export const touchStore = {
  read() {
    const cookie = document.cookie.split('; ').find((pair) => pair.startsWith(PREFIX));
    return Promise.resolve(cookie?.slice(PREFIX.length) ?? null);
  },
  write(instant: string) {
    document.cookie = `${PREFIX}${instant}; Path=/; SameSite=Lax`;
    return Promise.resolve();
  },
};
