import type { EndpointKey } from '@schooldesk/contract/endpoints';
import type { SsoSettingsInput } from '@schooldesk/contract/sso/inputs';
import { PRESETS } from '@schooldesk/contract/sso/presets';
import { endsSessions, isSameClient, REDIRECT_PATH, WEB_RETURN_PATH } from '@schooldesk/contract/sso/rules';
import type { SsoSettings } from '@schooldesk/contract/sso/schemas';
import { isEqual } from 'es-toolkit/predicate';
import type { Change, Reading } from '../../platform/change';
import { type Db, flag } from '../../platform/database/tables';
import type { Call } from '../../platform/http/routes';
import { Problem } from '../../platform/problem';
import { audit } from '../audit';
import { deleteSessionsBy, seal, unseal } from '../auth';
import { forgetSingleSignOns, isAdministrable } from '../users';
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

function summaryOf(before: Settings, after: Connection, hasNewSecret: boolean): string | undefined {
  const fields = Object.keys(BLANK_SETTINGS) as (keyof Settings)[];
  const changes = fields
    .filter((field) => !isEqual(before[field], after[field]))
    .map((field) => {
      const value = after[field];
      const shown = Array.isArray(value) ? value.map(({ group, role }) => `${group} as ${role}`).join(', ') : value;
      return `${field.replace(/[A-Z]/g, ' $&').toLowerCase()}: ${shown === '' ? 'none' : shown}`;
    });
  if (hasNewSecret) changes.push('a new client secret');
  return changes.length > 0 ? `Changed single sign-on (${changes.join('; ')})` : undefined;
}

export async function saveSettings(change: Change, key: Buffer, input: SsoSettingsInput): Promise<void> {
  const { db, workspaceId } = change;
  const { settings: before } = await readStored(db, workspaceId);
  const after = await withSecret(db, key, workspaceId, input);
  const wasAdministrable = await isAdministrable(change);
  await storeConnection(change, key, after);

  // Some providers give each client its own subjects, so links do not carry over to a new one.
  if (!isSameClient(before, after))
    await db.deleteFrom('ssoIdentities').where('workspaceId', '=', workspaceId).execute();
  if (endsSessions(before, after)) {
    await forgetSingleSignOns(change);
    await deleteSessionsBy(change, 'sso').execute();
    await db.deleteFrom('ssoFlows').where('workspaceId', '=', workspaceId).execute();
  }
  if (wasAdministrable && !(await isAdministrable(change))) {
    const detail = 'That could leave no admin who can sign in. First turn passwords on, and have an admin set one.';
    throw Problem.conflict('no_admin_left', detail);
  }
  const summary = summaryOf(before, after, Boolean(input.clientSecret));
  if (summary) await audit(change, { action: 'policy.singleSignOn', summary });
  change.touch('access', 'settings');
}
