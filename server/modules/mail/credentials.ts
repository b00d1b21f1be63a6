import type { MailSettings } from '@schooldesk/contract/mail/schemas';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { transact } from '../../platform/change';
import { reason } from '../../platform/operatorError';
import type { Platform } from '../../platform/platform';
import { type MailAccount, sealSecrets, secretsOf } from './account';

const TOKEN_TIMEOUT_MS = 15_000;
/** A token is dropped this long before it ends. */
const MARGIN_SECONDS = 300;

export class TokenError extends Error {}

const tokenAnswer = z.object({
  access_token: z.string().optional(),
  refresh_token: z.string().optional(),
  expires_in: z.coerce.number().default(0),
  error: z.string().optional(),
  error_description: z.string().optional(),
});

/** Keyed by the sealed secrets, which differ after every save. */
const accessTokens = new LRUCache<string, string>({ max: 100 });

export const forgetAccessToken = (account: MailAccount) => void accessTokens.delete(account.sealedSecrets);

async function askForToken(tokenUrl: string, form: Record<string, string>) {
  try {
    const signal = AbortSignal.timeout(TOKEN_TIMEOUT_MS);
    const body = new URLSearchParams(form);
    const response = await fetch(tokenUrl, { method: 'POST', body, redirect: 'error', signal });
    return { status: response.status, ...tokenAnswer.safeParse(await response.json().catch(() => ({}))).data };
  } catch (error) {
    throw new TokenError(`The token address cannot be reached: ${reason((error as Error).cause ?? error)}`);
  }
}

/** Leaves alone settings that were saved meanwhile. Returns the secrets as they are sealed now. */
async function keepRefreshToken(platform: Platform, account: MailAccount, refreshToken: string): Promise<string> {
  const { workspaceId } = account;
  const sealedSecrets = sealSecrets(platform.secret, workspaceId, {
    ...secretsOf(platform.secret, account),
    refreshToken,
  });
  await transact(platform, workspaceId, ({ db }) =>
    db
      .updateTable('mailAccounts')
      .set({ sealedSecrets })
      .where((eb) => eb.and({ workspaceId, sealedSecrets: account.sealedSecrets }))
      .execute(),
  );
  return sealedSecrets;
}

async function accessTokenOf(platform: Platform, account: MailAccount, oauth: NonNullable<MailSettings['oauth']>) {
  const known = accessTokens.get(account.sealedSecrets);
  if (known) return known;
  const { clientSecret = '', refreshToken } = secretsOf(platform.secret, account);
  const answer = await askForToken(oauth.tokenUrl, {
    ...(refreshToken
      ? { grant_type: 'refresh_token', refresh_token: refreshToken }
      : { grant_type: 'client_credentials' }),
    ...(oauth.scope && { scope: oauth.scope }),
    client_id: oauth.clientId,
    client_secret: clientSecret,
  });
  if (!answer.access_token) {
    const cause = answer.error_description ?? answer.error ?? `status ${answer.status}`;
    throw new TokenError(`The token address gave no token: ${cause}`);
  }
  const renewed = refreshToken && answer.refresh_token !== refreshToken && answer.refresh_token;
  const key = renewed ? await keepRefreshToken(platform, account, renewed) : account.sealedSecrets;
  const ttl = Math.floor((answer.expires_in ?? 0) - MARGIN_SECONDS) * 1000;
  if (ttl > 0) accessTokens.set(key, answer.access_token, { ttl });
  return answer.access_token;
}

export type Credentials = { user: string; pass: string } | { user: string; accessToken: string };

/** Undefined for a server that takes no sign-in. Throws a `TokenError`, so call it outside a transaction. */
export async function credentialsFor(
  platform: Platform,
  account: MailAccount,
  server: 'smtp' | 'imap',
): Promise<Credentials | undefined> {
  const user = account[server]?.user;
  if (account.oauth) {
    return { user: user || account.address, accessToken: await accessTokenOf(platform, account, account.oauth) };
  }
  return user ? { user, pass: secretsOf(platform.secret, account)[`${server}Password`] ?? '' } : undefined;
}
