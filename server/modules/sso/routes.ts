import { ADMINS } from '@schooldesk/contract/users/rules';
import { open, read, write } from '../../platform/http/routes';
import { runChecks } from './checks';
import { describeSettings, saveSettings, withSecret } from './connection';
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
  read('POST /sso-settings/test', ADMINS, async ({ db, platform, actor, body, origin }) => ({
    checks: await runChecks(await withSecret(db, platform.secret, actor.workspaceId, body), origin),
  })),
  write('PUT /sso-links', ADMINS, { apply: (change, { body }) => linkByHand(change, body) }),
];
