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

/** Gives a link that was just followed pages to go back to. After a reload they are there already. */
export function putBehind([first, ...others]: string[]): void {
  const [load] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (!first || load?.type !== 'navigate') return;
  const { href } = location;
  history.replaceState(null, '', first);
  for (const path of [...others, href]) history.pushState(null, '', path);
}
