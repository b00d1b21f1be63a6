import { attempt } from 'es-toolkit/util';

/** The one address that is registered at a provider. It passes the result on to the app that started the flow. */
export const REDIRECT_PATH = '/api/auth/sso/return';
export const WEB_RETURN_PATH = '/sso/callback';
export const APP_RETURN_URL = 'schooldesk://sso/callback';
/** Starts the state of a flow that confirms a session, so that the page where it ends knows to hand the result back. */
export const CONFIRMATION_MARK = 'confirm.';

export const ADMISSIONS = ['invited', 'directory', 'claim'] as const;
export const CLIENT_AUTH_METHODS = ['client_secret_basic', 'client_secret_post'] as const;
export const MAX_GROUP_ROLES = 50;
/** OpenID Connect's own limit. */
export const MAX_SUBJECT_LENGTH = 255;

export const SSO_CHECKS = ['discovery', 'keys', 'client', 'redirect'] as const;

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export const isLoopback = (url: URL) => LOOPBACK_HOSTS.includes(url.hostname);

export const parseUrl = (text: string) => attempt(() => new URL(text))[1];

/** The values of a claim that an admin accepts, typed with commas between them. */
export const listedValues = (typed: string) =>
  typed
    .split(',')
    .map((value) => value.trim())
    .filter(Boolean);

interface Gate {
  enabled: boolean;
  issuer: string;
  clientId: string;
  requiredClaim: string;
  requiredValues: string;
}

export const isSameClient = (one: Gate, other: Gate) => one.issuer === other.issuer && one.clientId === other.clientId;

/** Whether someone who came in under the old settings might not get in under the new ones. */
export function endsSessions(before: Gate, after: Gate): boolean {
  if (!before.enabled) return false;
  if (!after.enabled || !isSameClient(before, after)) return true;
  if (!after.requiredClaim) return false;
  const kept = listedValues(after.requiredValues);
  return (
    before.requiredClaim !== after.requiredClaim ||
    listedValues(before.requiredValues).some((value) => !kept.includes(value))
  );
}
