import { emailInput } from '@schooldesk/contract/fields';
import { listedValues } from '@schooldesk/contract/sso/rules';
import { userNameInput } from '@schooldesk/contract/users/inputs';
import { clamp } from 'es-toolkit/math';
import { isNil, isPlainObject } from 'es-toolkit/predicate';
import { flawInInput } from '../../platform/http/inputGuard';
import type { Settings } from './connection';
import { SsoFailure } from './failure';

export type Claims = { sub: string; [name: string]: unknown };

const member = (holder: unknown, name: string): unknown =>
  isPlainObject(holder) && Object.hasOwn(holder, name) ? holder[name] : undefined;

/** A name may have dots of its own, or be a path such as `realm_access.roles`. */
const claimNamed = (claims: Claims, name: string) =>
  member(claims, name) ?? name.split('.').reduce<unknown>(member, claims);

export const hasClaim = (claims: Claims, name: string) => !isNil(claimNamed(claims, name));

/** Numbers and flags count as text. */
export function valuesOf(claims: Claims, name: string): string[] {
  return [claimNamed(claims, name)]
    .flat()
    .filter((item) => ['string', 'number', 'boolean'].includes(typeof item))
    .map(String)
    .filter((text) => !flawInInput(text));
}

export const hasValue = (claims: Claims, name: string, accepted: string) =>
  valuesOf(claims, name).some((value) => listedValues(accepted).includes(value));

/** Whether the settings read a claim that is not among these. */
export function lacksClaims(claims: Claims, settings: Settings, offered: string[] = []): boolean {
  return [
    settings.emailClaim,
    settings.requiredClaim,
    // A false one counts even where it is not required, so it is fetched from any provider that offers it.
    !settings.trustEmails && (settings.requireVerifiedEmail || offered.includes('email_verified')) && 'email_verified',
    settings.admission === 'claim' && settings.admitClaim,
    settings.groupRoles.length > 0 && settings.groupsClaim,
  ].some((name) => name && valuesOf(claims, name).length === 0);
}

export const absence = (claims: Claims, name: string) =>
  `The provider sent no "${name}" claim. It sent: ${Object.keys(claims).sort().join(', ')}.`;

export function requireClaim(claims: Claims, { requiredClaim, requiredValues }: Settings): void {
  if (!requiredClaim || hasValue(claims, requiredClaim, requiredValues)) return;
  const sent = valuesOf(claims, requiredClaim).join(', ');
  const mismatch = `The "${requiredClaim}" claim was ${sent}, and the settings require ${requiredValues}.`;
  throw new SsoFailure('refused', sent ? mismatch : absence(claims, requiredClaim));
}

/** Tokens count in whole seconds, and a provider's own servers may differ by a few. */
const CLOCK_SLACK_MS = 5000;

/**
 * How long before the token was made its user signed in, if it says. That needs only the provider's own clock.
 * glewlwyd sends 0 for a time that it does not know.
 */
export const signInAgeMs = ({ auth_time: provedAt, iat }: Claims) =>
  typeof provedAt === 'number' && provedAt > 0 ? clamp(Number(iat) - provedAt, 0, Date.now() / 1000) * 1000 : undefined;

/**
 * The request to ask again passes through the browser, where it can be removed, so the token has the last word. Google
 * cannot be made to ask, and a provider that sends no `auth_time` cannot be checked.
 */
export function requireFreshSignIn(claims: Claims, { preset }: Settings, flowAgeMs: number): void {
  if (preset === 'google' || (signInAgeMs(claims) ?? 0) <= flowAgeMs + CLOCK_SLACK_MS) return;
  throw new SsoFailure('unasked', 'The provider was told to ask who is there, and answered from an earlier sign-in.');
}

/** Lower-casing turns the Kelvin sign into a plain k, which would make one email address match another. */
const KELVIN_SIGN = '\u212a';

/** The email by which an account may be found. */
export function trustedEmail(claims: Claims, { emailClaim, requireVerifiedEmail, trustEmails }: Settings): string {
  const [sent] = valuesOf(claims, emailClaim);
  if (sent === undefined) throw new SsoFailure('refused', absence(claims, emailClaim));
  const { data: email } = emailInput.safeParse(sent);
  if (!email || sent.includes(KELVIN_SIGN)) {
    throw new SsoFailure('refused', `The "${emailClaim}" claim was ${sent}, which is not an email address.`);
  }
  if (trustEmails) return email;
  const [verified] = valuesOf(claims, 'email_verified');
  if (verified === undefined ? !requireVerifiedEmail : verified.toLowerCase() === 'true') return email;
  const verdict = verified === undefined ? 'does not say that it has verified' : 'has not verified';
  throw new SsoFailure('refused', `The provider ${verdict} ${email}. Its ID for that account is ${claims.sub}.`);
}

export function claimedName(claims: Claims): string | undefined {
  const parts = [...valuesOf(claims, 'given_name'), ...valuesOf(claims, 'family_name')];
  return userNameInput.safeParse(valuesOf(claims, 'name')[0] ?? parts.join(' ')).data;
}
