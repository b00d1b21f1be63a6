import { useSession } from '@/common/session/store';
import { returnPathStore, launchPath, replaceAddress } from './location';
import { guardHistory, notePage } from './ownPages';

type Visit = { path: string; scope: string | null };

let lastVisit: Visit | undefined;

export function noteVisit(visit: Visit): void {
  lastVisit = visit;
  notePage(visit.path, visit.scope);
}

/** Remembers the page to open after sign-in. With a `scope`, only that account is sent there. */
export function returnAfterSignIn(path: string, scope: string | null = null): void {
  returnPathStore.write(JSON.stringify({ path, scope }));
}

function takeDestination(scope: string): string {
  const visit = JSON.parse(returnPathStore.read() ?? 'null') as Visit | null;
  returnPathStore.write(null);
  return visit && (visit.scope ?? scope) === scope ? visit.path : '/';
}

/** Where the navigator opens: at the launch link, or, after a change of account, where the user was heading. */
export function openingPath(): string {
  const { scope, expired } = useSession.getState();
  if (!lastVisit) guardHistory();
  lastVisit ??= { path: launchPath(), scope };
  if (lastVisit.scope !== scope) {
    if (expired) returnAfterSignIn(lastVisit.path, lastVisit.scope);
    lastVisit = { path: scope ? takeDestination(scope) : '/', scope };
    replaceAddress(lastVisit.path);
  }
  return lastVisit.path;
}
