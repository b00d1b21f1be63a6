import { CONFIRMATION_MARK } from '@schooldesk/contract/sso/rules';

/** The provider's result in a page's address or an app link, whether it came in the query or in the fragment. */
export function readCallback(link: string): { result: URLSearchParams; inFragment: boolean } {
  const [, query = '', fragment = ''] = /^[^?#]*(?:\?([^#]*))?(?:#(.*))?$/s.exec(link) ?? [];
  const fromFragment = new URLSearchParams(fragment);
  const inFragment = ['code', 'state', 'error'].some((name) => fromFragment.has(name));
  return { result: inFragment ? fromFragment : new URLSearchParams(query), inFragment };
}

/** Providers also say `access_denied` when a user is not assigned to the app or a policy stops them. That is a failure. */
export function isCancellation(result: URLSearchParams): boolean {
  return result.get('error') === 'access_denied' && !/assign|polic/i.test(result.get('error_description') ?? '');
}

/** A provider's portal sends a code that nobody asked for, or just its issuer, or the tile's own address. */
export function isPortalLaunch(result: URLSearchParams): boolean {
  return !result.get('state') && ['code', 'iss', 'workspace'].some((name) => result.has(name)) && !result.has('error');
}

export const isConfirmation = (link: string) => readCallback(link).result.get('state')?.startsWith(CONFIRMATION_MARK);
