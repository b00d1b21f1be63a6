import { attempt } from 'es-toolkit/util';

const KEY = 'schooldesk/destination';

export const linkPrefixes = (): string[] => [];

export const launchPath = () => location.pathname + location.search;

/** Survives a reload and single sign-on's redirect. A browser that blocks storage lands on the dashboard. */
export const returnPathStore = {
  read: () => attempt(() => sessionStorage.getItem(KEY))[1],
  write(value: string | null): void {
    attempt(() => (value === null ? sessionStorage.removeItem(KEY) : sessionStorage.setItem(KEY, value)));
  },
};

/** The navigator reads the address as it mounts, so the last account's page, or a one-time token, must be gone by then. */
export function replaceAddress(path: string): void {
  history.replaceState(history.state, '', path);
}
