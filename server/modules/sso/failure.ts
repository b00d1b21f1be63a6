import * as oidc from 'openid-client';
import type { Db } from '../../platform/database/tables';
import { Problem } from '../../platform/problem';

const MAX_CAUSE_LENGTH = 500;

const ANSWERS = {
  failed: [400, 'sso_failed', 'Sign-in could not be completed'],
  unavailable: [503, 'sso_unavailable', "Your organization's sign-in service is not answering. Try again soon."],
  refused: [403, 'sso_refused', "That account has no access to this workspace. Ask your school's IT office."],
  unasked: [
    403,
    'sso_not_asked',
    "Someone is still signed in to your organization's account here. Sign out of it, then try again.",
  ],
} as const;

/** The visitor learns only the kind of failure. The reason, which can name settings and people, is for admins. */
export class SsoFailure extends Problem {
  readonly reason: string;

  constructor(
    readonly kind: keyof typeof ANSWERS,
    reason: string,
  ) {
    const [status, code, detail] = ANSWERS[kind];
    super(status, code, detail);
    // Parts of it are the provider's text.
    this.reason = reason
      .replace(/\p{Cc}+/gu, ' ')
      .slice(0, MAX_CAUSE_LENGTH)
      .toWellFormed();
  }
}

export async function keepFailure(db: Db, workspaceId: string, { reason }: SsoFailure): Promise<void> {
  await db
    .updateTable('ssoConnections')
    .set({ failure: reason, failedAt: new Date().toISOString() })
    .where('workspaceId', '=', workspaceId)
    .execute();
}

/** An error and its causes, outermost first. */
const chainOf = (error: unknown): unknown[] =>
  error instanceof Error && error.cause ? [error, ...chainOf(error.cause)] : [error];

/** The OAuth error that the provider answered with, if it did. */
export function oauthErrorOf(error: unknown): { error?: string; error_description?: string } {
  if (error instanceof oidc.ResponseBodyError || error instanceof oidc.AuthorizationResponseError) return error;
  if (error instanceof oidc.WWWAuthenticateChallengeError)
    return { error: 'invalid_client', ...error.cause[0]?.parameters };
  return {};
}

/** Says what went wrong in a step, such as "Reading the signing keys", in the library's most exact words. */
export function explain(step: string, thrown: unknown): SsoFailure {
  const chain = chainOf(thrown);
  const failure = (kind: SsoFailure['kind'], why: string) => new SsoFailure(kind, `${step} failed: ${why}`);
  const own = chain.find((link) => link instanceof SsoFailure);
  if (own) return failure(own.kind, own.reason);

  const { error, error_description: description } = oauthErrorOf(thrown);
  if (error) return failure('failed', `the provider answered ${error}${description ? ` (${description})` : ''}.`);

  const response = chain.find((link) => link instanceof Response);
  if (response) {
    const type = response.headers.get('content-type')?.split(';')[0] ?? 'no content';
    const why = `${response.url} answered ${response.status} with ${type}.`;
    return failure(response.status >= 500 || response.status === 429 ? 'unavailable' : 'failed', why);
  }
  return failure('failed', `${chain.findLast((link) => link instanceof Error)?.message ?? 'an unknown error'}.`);
}

const NETWORK_FAULTS: [RegExp, string][] = [
  [/ENOTFOUND|EAI_AGAIN/, 'is not a name that this server can look up'],
  [/ECONNREFUSED/, 'refused the connection'],
  [/Timeout|TIMEOUT|ETIMEDOUT/, 'did not answer in time'],
  [/CERT|SIGNATURE/, 'has a certificate that this server does not trust'],
];

export function unreachable(host: string, thrown: unknown): SsoFailure {
  const deepest = chainOf(thrown).findLast((link) => link instanceof Error);
  const code = deepest && 'code' in deepest && typeof deepest.code === 'string' ? deepest.code : (deepest?.name ?? '');
  const fault = NETWORK_FAULTS.find(([pattern]) => pattern.test(code))?.[1] ?? 'could not be reached';
  return new SsoFailure('unavailable', `${host} ${fault} (${code}).`);
}
