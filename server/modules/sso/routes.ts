import { ADMINS } from '@schooldesk/contract/users/rules';
import { open, read, write } from '../../platform/http/routes';
import { runChecks } from './checks';
import { describeSettings, readStored, saveSettings, siteOf, withSecret } from './connection';
import { relayResult, startFlow } from './flows';
import { linkByHand } from './identities';
import { completeSignIn } from './signIn';

export const ssoRoutes = [
  open('GET /auth/sso/start', startFlow),
  open('GET /auth/sso/return', relayResult),
  open('POST /auth/sso/callback', completeSignIn),

  read('GET /sso-settings', ADMINS, describeSettings),
  write('PUT /sso-settings', ADMINS, {
    prepare: ({ platform }) => Promise.resolve(platform.secret),
    apply: (change, { body, prepared }) => saveSettings(change, prepared, body),
    answer: (call) => describeSettings(call),
  }),
  read('POST /sso-settings/test', ADMINS, async (call) => {
    const { db, platform, actor, body } = call;
    const { address } = await readStored(db, actor.workspaceId);
    const connection = await withSecret(db, platform.secret, actor.workspaceId, body);
    return { checks: await runChecks(connection, siteOf(call, address)) };
  }),
  write('PUT /sso-links', ADMINS, { apply: (change, { body }) => linkByHand(change, body) }),
];
