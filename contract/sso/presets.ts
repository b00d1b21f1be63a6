export const PRESET_NAMES = ['google', 'entra', 'okta', 'classlink', 'clever', 'other'] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

const USUAL = {
  issuer: '',
  clientAuth: 'client_secret_basic',
  scopes: 'openid email profile',
  emailClaim: 'email',
  requireVerifiedEmail: true,
  trustEmails: false,
  requiredClaim: '',
  groupsClaim: 'groups',
} as const;

const POSTED = { ...USUAL, clientAuth: 'client_secret_post' } as const;

/** What choosing a provider fills in. One that names an issuer has that one issuer for all of its customers. */
export const PRESETS = {
  google: { ...POSTED, issuer: 'https://accounts.google.com', requiredClaim: 'hd' },
  entra: { ...POSTED, emailClaim: 'preferred_username', requireVerifiedEmail: false },
  okta: USUAL,
  classlink: {
    ...POSTED,
    issuer: 'https://launchpad.classlink.com',
    scopes: 'openid email profile oneroster',
    requireVerifiedEmail: false,
    requiredClaim: 'classLink_tenant_id',
    groupsClaim: 'classLink_role',
  },
  clever: { ...USUAL, issuer: 'https://clever.com', requiredClaim: 'district', groupsClaim: 'user_type' },
  other: USUAL,
} satisfies Record<PresetName, object>;

/** The claim that tells a shared issuer's customers apart. It goes by the host, so "other" is no way round it. */
export function tenantClaimOf({ hostname }: URL): string | undefined {
  return Object.values(PRESETS).find(({ issuer }) => issuer === `https://${hostname.replace(/\.$/, '')}`)
    ?.requiredClaim;
}
