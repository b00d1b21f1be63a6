import { attempt } from 'es-toolkit/util';

const KEY = 'schooldesk/destination';

export const linkPrefixes = (): string[] => [];

export const launchPath = () => location.pathname + location.search;

/** Survives a reload and single sign-on's redirect. A browser that blocks storage lands on the dashboard. */
export const detourStore = {
  read: () => attempt(() => sessionStorage.getItem(KEY))[1],
  write(value: string | null): void {
    attempt(() => (value === null ? sessionStorage.removeItem(KEY) : sessionStorage.setItem(KEY, value)));
  },
};

/** A one-time token in the fragment would otherwise follow the user into the next screen's address. */
export function dropFragment(): void {
  history.replaceState(history.state, '', launchPath());
}
