import type { EndpointKey } from '@schooldesk/contract/endpoints';
import type { SsoSettingsInput } from '@schooldesk/contract/sso/inputs';
import { PRESETS } from '@schooldesk/contract/sso/presets';
import { isSameClient, REDIRECT_PATH, WEB_RETURN_PATH } from '@schooldesk/contract/sso/rules';
import type { SsoSettings } from '@schooldesk/contract/sso/schemas';
import type { Change, Reading } from '../../platform/change';
import { type Db, flag } from '../../platform/database/tables';
import type { Call } from '../../platform/http/routes';
import { Problem } from '../../platform/problem';
import { seal, unseal } from '../auth';
import { updateWorkspace } from '../workspaces';

export type Settings = Omit<SsoSettingsInput, 'clientSecret'>;
export type Connection = Settings & { clientSecret: string };

export const BLANK_SETTINGS: Settings = {
  ...PRESETS.other,
  enabled: false,
  preset: 'other',
  clientId: '',
  requiredValues: '',
  admission: 'invited',
  admitClaim: '',
  admitValues: '',
  groupRoles: [],
};

const sealContext = (workspaceId: string) => `sso:${workspaceId}`;

export async function readStored(db: Db, workspaceId: string) {
  const row = await db
    .selectFrom('workspaces')
    .leftJoin('ssoConnections', 'ssoConnections.workspaceId', 'workspaces.id')
    .select(['address', 'ssoEnabled', 'ssoIssuer', 'ssoClientId', 'sealedSecret', 'options', 'failure', 'failedAt'])
    .where('workspaces.id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  const settings: Settings = {
    ...BLANK_SETTINGS,
    ...(JSON.parse(row.options ?? '{}') as Partial<Settings>),
    enabled: Boolean(row.ssoEnabled),
    issuer: row.ssoIssuer ?? '',
    clientId: row.ssoClientId ?? '',
  };
  return { ...row, settings };
}

/** The secret is undefined when none was saved, or when the server's key has been replaced since. */
export async function readConnection(db: Db, key: Buffer, workspaceId: string) {
  const { settings, sealedSecret } = await readStored(db, workspaceId);
  return { settings, clientSecret: sealedSecret ? unseal(key, sealContext(workspaceId), sealedSecret) : undefined };
}

type Visit = Pick<Call<EndpointKey>, 'origin' | 'request'>;

/**
 * Where a sign-on begins and ends. A workspace's address is only a name, and that site may be someone else's, so a result
 * goes there only by a redirect address that an admin has registered at the provider.
 */
export const siteOf = ({ origin, request }: Visit, address: string) =>
  request.host === address && new URL(origin).hostname !== address ? `https://${address}` : origin;

export async function describeSettings(call: Reading & Visit): Promise<SsoSettings> {
  const { db, actor } = call;
  const { settings, address, sealedSecret, failure, failedAt } = await readStored(db, actor.workspaceId);
  const site = siteOf(call, address);
  return {
    ...settings,
    hasSecret: sealedSecret !== null,
    redirectUri: site + REDIRECT_PATH,
    launchUrl: `${site}${WEB_RETURN_PATH}?workspace=${address}`,
    lastFailure: failure && failedAt ? { cause: failure, at: failedAt } : null,
  };
}

/** The saved secret goes to its own issuer only. Otherwise an admin could read it by naming a server of theirs. */
export async function withSecret(
  db: Db,
  key: Buffer,
  workspaceId: string,
  input: SsoSettingsInput,
): Promise<Connection> {
  const saved = await readConnection(db, key, workspaceId);
  const clientSecret = input.clientSecret || (isSameClient(saved.settings, input) && saved.clientSecret);
  if (!clientSecret) throw Problem.invalid('clientSecret', 'Enter the client secret for this issuer and client ID.');
  return { ...input, clientSecret };
}

export async function storeConnection(change: Change, key: Buffer, connection: Connection) {
  const { db, workspaceId } = change;
  const { enabled, issuer, clientId, clientSecret, ...options } = connection;
  await updateWorkspace(change, { ssoEnabled: flag(enabled), ssoIssuer: issuer, ssoClientId: clientId });
  const sealedSecret = seal(key, sealContext(workspaceId), clientSecret);
  const row = { sealedSecret, options: JSON.stringify(options), failure: null, failedAt: null };
  await db
    .insertInto('ssoConnections')
    .values({ workspaceId, ...row })
    .onConflict((conflict) => conflict.column('workspaceId').doUpdateSet(row))
    .execute();
}
