import { attempt } from 'es-toolkit/util';
import { currentScope } from '@/common/session/store';
import { launchPath, replaceAddress } from './location';

const KEY = 'schooldesk/ownPages';
const MAX_PAGES = 200;

/** Whose the tab is. Once an account has left it, also the pages that were opened since. */
type OwnPages = { scope: string | null; paths?: string[] };

const read = (): OwnPages =>
  attempt(() => JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as OwnPages | null)[1] ?? { scope: null };

const pathsFor = (scope: string | null, own = read()) => (own.scope && own.scope !== scope ? [] : own.paths);

export function notePage(path: string, scope: string | null): void {
  const { pathname, search } = new URL(path, location.origin);
  const earlier = pathsFor(scope);
  const paths = earlier && [...new Set([pathname + search, ...earlier])].slice(0, MAX_PAGES);
  attempt(() => sessionStorage.setItem(KEY, JSON.stringify({ scope, paths } satisfies OwnPages)));
}

function leaveForeignPage(): void {
  if (pathsFor(currentScope())?.includes(launchPath()) === false) replaceAddress('/');
}

/** A page cannot empty its tab's history, so an entry of an earlier account is turned into the start page when reached. */
export function guardHistory(): void {
  const [load] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (load?.type === 'back_forward' || load?.type === 'reload') leaveForeignPage();
  // Added before the navigator's own listener, which then reads the new address.
  window.addEventListener('popstate', leaveForeignPage);
  window.addEventListener('pageshow', ({ persisted }) => {
    if (persisted && read().scope !== currentScope()) location.replace('/');
  });
}
