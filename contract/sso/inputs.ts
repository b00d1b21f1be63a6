import { z } from 'zod';
import { tokenInput } from '../auth/inputs';
import { sessionOptions } from '../auth/schemas';
import { emailInput, queryFlag, requiredText, text } from '../fields';
import { ROLES } from '../permissions';
import { addressInput } from '../workspaces/schemas';
import { PRESET_NAMES, tenantClaimOf } from './presets';
import {
  ADMISSIONS,
  CLIENT_AUTH_METHODS,
  isLoopback,
  listedValues,
  MAX_GROUP_ROLES,
  MAX_SUBJECT_LENGTH,
  parseUrl,
} from './rules';

function flawInIssuer(issuer: string): string | undefined {
  const url = parseUrl(issuer);
  if (!url || !['https:', 'http:'].includes(url.protocol)) return 'Enter an address that starts with https://.';
  if (url.protocol === 'http:' && !isLoopback(url)) return 'Use https. Plain http works only on the server itself.';
  if (url.username || url.password || /[?#]|\/\.well-known\//.test(issuer)) {
    return 'Enter the issuer alone, with no password, query or /.well-known part.';
  }
  if (
    url.hostname.startsWith('login.microsoftonline.') &&
    /^\/(common|organizations|consumers)\b/i.test(url.pathname)
  ) {
    return "This issuer admits every Microsoft customer. Put your directory's tenant ID in its place.";
  }
  return undefined;
}

const claimName = text(200);
const claimValues = text(1000);

export const ssoFields = z.object({
  enabled: z.boolean(),
  preset: z.enum(PRESET_NAMES),
  issuer: text(500).superRefine((issuer, context) => {
    const flaw = flawInIssuer(issuer);
    if (flaw) context.addIssue(flaw);
  }),
  clientId: requiredText(300, 'Enter the client ID.'),
  /** Blank keeps the saved secret, for as long as the issuer and the client ID stay the same. */
  clientSecret: text(1000).optional(),
  clientAuth: z.enum(CLIENT_AUTH_METHODS),
  scopes: text(500).refine((scopes) => scopes.split(/\s+/).includes('openid'), 'Include openid.'),
  emailClaim: requiredText(200, 'Enter the name of a claim.'),
  /** Whether `email_verified` must be there. This alone does not let a false one match an account. */
  requireVerifiedEmail: z.boolean(),
  /** Ignores `email_verified`, for an issuer whose emails only the district can set. */
  trustEmails: z.boolean().default(false),
  requiredClaim: claimName,
  requiredValues: claimValues,
  /** Who gets an account, as a requester, without an invitation. */
  admission: z.enum(ADMISSIONS),
  admitClaim: claimName,
  admitValues: claimValues,
  groupsClaim: claimName,
  groupRoles: z
    .array(z.object({ group: requiredText(300, 'Enter a group.'), role: z.enum(ROLES, 'Choose a role.') }))
    .max(MAX_GROUP_ROLES, `Map at most ${MAX_GROUP_ROLES} groups.`),
});

export const ssoSettingsInput = ssoFields.superRefine((settings, context) => {
  const demand = (met: unknown, field: keyof typeof settings, message: string) => {
    if (!met) context.addIssue({ code: 'custom', path: [field], message });
  };
  const { requiredClaim, admission } = settings;
  const issuer = parseUrl(settings.issuer);
  const tenantClaim = issuer && tenantClaimOf(issuer);
  if (tenantClaim) {
    demand(
      requiredClaim === tenantClaim,
      'requiredClaim',
      `Other schools share this issuer, so require ${tenantClaim}.`,
    );
    demand(!settings.trustEmails, 'trustEmails', 'Other schools share this issuer, so it must verify each email.');
  }
  const [noClaim, noValue] = ['Enter the name of a claim.', 'Enter the value that the claim must have.'];
  if (requiredClaim) demand(listedValues(settings.requiredValues).length, 'requiredValues', noValue);
  if (settings.requiredValues) demand(requiredClaim, 'requiredClaim', noClaim);
  if (admission === 'claim') {
    demand(settings.admitClaim, 'admitClaim', noClaim);
    demand(listedValues(settings.admitValues).length, 'admitValues', noValue);
  }
  if (settings.groupRoles.length > 0) demand(settings.groupsClaim, 'groupsClaim', noClaim);
});
export type SsoSettingsInput = z.output<typeof ssoSettingsInput>;

export const ssoLinkInput = z.object({
  email: emailInput,
  /** The provider's `sub` for the user. Blank undoes the link, so that the next sign-in matches by email again. */
  subject: text(MAX_SUBJECT_LENGTH),
});

export const ssoStartQuery = z.object({
  address: addressInput,
  /** The app's link, or this server's callback page, which is the default. */
  returnTo: z.string().max(500).optional(),
  sharedDevice: queryFlag,
  /** Makes the provider ask who is there, as a shared device does. */
  askAgain: queryFlag,
  /** Settles for the account chooser of a provider that would not ask. Ignored where it has to ask. */
  chooseAccount: queryFlag,
  /** For `POST /me/sso-confirmation`. The provider has to ask. */
  confirm: queryFlag,
});

export const ssoResultInput = z.object({
  /** Every parameter that the provider returned, as a query string. */
  result: z.string().max(16_000),
  nonce: tokenInput,
  verifier: tokenInput,
});
export type SsoResult = z.output<typeof ssoResultInput>;

export const ssoCallbackInput = ssoResultInput.extend({ address: addressInput, cookie: sessionOptions.shape.cookie });
