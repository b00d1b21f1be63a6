import type { SsoSettingsInput } from '@schooldesk/contract/sso/inputs';
import { endsSessions, isSameClient } from '@schooldesk/contract/sso/rules';
import type { SsoCheck } from '@schooldesk/contract/sso/schemas';
import { isEqual } from 'es-toolkit/predicate';
import { requireRecentSignIn } from '../../platform/actor';
import type { Change } from '../../platform/change';
import type { UserCall } from '../../platform/http/routes';
import { Problem } from '../../platform/problem';
import { audit } from '../audit';
import { deleteSessionsBy } from '../auth';
import { forgetSingleSignOns, isAdministrable } from '../users';
import { runChecks } from './checks';
import {
  BLANK_SETTINGS,
  type Connection,
  readConnection,
  readStored,
  type Settings,
  siteOf,
  storeConnection,
  withSecret,
} from './connection';

type Saved = Awaited<ReturnType<typeof readConnection>>;
type Tried = { key: Buffer; checks: SsoCheck[] };

/** The checks that have to pass before past sign-ins say anything about the new settings. */
function checksDue({ settings, clientSecret }: Saved, after: Connection): SsoCheck['name'][] {
  if (!settings.enabled || endsSessions(settings, after)) return [];
  const due: SsoCheck['name'][] = [];
  if (clientSecret !== after.clientSecret || settings.clientAuth !== after.clientAuth) due.push('client');
  if (settings.scopes !== after.scopes) due.push('redirect');
  return due;
}

export async function testSettings(call: UserCall<'POST /sso-settings/test' | 'PUT /sso-settings'>) {
  const { db, platform, actor, body } = call;
  const { address } = await readStored(db, actor.workspaceId);
  return runChecks(await withSecret(db, platform.secret, actor.workspaceId, body), siteOf(call, address));
}

/** A secret that was typed for one client must not go to another that someone has set up meanwhile. */
export async function settingsUnderEdit({ db, actor, body }: UserCall<'PUT /sso-settings'>): Promise<Settings> {
  const { settings } = await readStored(db, actor.workspaceId);
  const isKnown = isSameClient(settings, { ...settings, ...body.seen }) || isSameClient(settings, body);
  if (body.clientSecret && !isKnown) {
    throw Problem.conflict('conflict', 'Someone else has changed the issuer or the client ID. Open this page again.');
  }
  return settings;
}

/** Asks the provider about a change that could stop a working sign-on. */
export async function tryBeforeSaving(call: UserCall<'PUT /sso-settings'>): Promise<Tried> {
  const { db, platform, actor, body } = call;
  const key = platform.secret;
  const saved = await readConnection(db, key, actor.workspaceId);
  const due = checksDue(saved, await withSecret(db, key, actor.workspaceId, body));
  return { key, checks: due.length > 0 ? await testSettings(call) : [] };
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

export async function saveSettings(change: Change, { key, checks }: Tried, input: SsoSettingsInput): Promise<void> {
  requireRecentSignIn(change);
  const { db, workspaceId } = change;
  const saved = await readConnection(db, key, workspaceId);
  const before = saved.settings;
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
  const unproved = checksDue(saved, after).find(
    (due) => !checks.some(({ name, outcome }) => name === due && outcome === 'passed'),
  );
  if (unproved) await forgetSingleSignOns(change);
  if (wasAdministrable && !(await isAdministrable(change))) {
    const doubt = checks.find(({ name }) => name === unproved) ?? checks.find(({ outcome }) => outcome === 'failed');
    const advice =
      'That could leave no admin who can sign in. To save it as it is, first turn passwords on and have an admin set one.';
    const detail = doubt ? `${doubt.detail} ${advice}` : advice;
    throw Problem.conflict('no_admin_left', detail);
  }
  const summary = summaryOf(before, after, Boolean(input.clientSecret));
  if (summary) await audit(change, { action: 'policy.singleSignOn', summary });
  change.touch('workspace', 'settings');
}
