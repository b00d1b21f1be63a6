import { ADMINS } from '@schooldesk/contract/users/rules';
import { open, read, SIGNED_IN, write } from '../../platform/http/routes';
import { describeSettings } from './connection';
import { relayResult, startFlow } from './flows';
import { linkByHand } from './identities';
import { saveSettings, settingsUnderEdit, testSettings, tryBeforeSaving } from './saveSettings';
import { askForConfirmation, completeSignIn, confirmBySignOn } from './signIn';

export const ssoRoutes = [
  open('GET /auth/sso/start', startFlow),
  open('GET /auth/sso/return', relayResult),
  open('POST /auth/sso/callback', completeSignIn),
  write('POST /me/sso-confirmation', SIGNED_IN, {
    prepare: askForConfirmation,
    apply: (change, { prepared }) => confirmBySignOn(change, prepared),
  }),

  read('GET /sso-settings', ADMINS, describeSettings),
  write('PUT /sso-settings', ADMINS, {
    edits: { stored: settingsUnderEdit },
    prepare: tryBeforeSaving,
    apply: (change, { body, prepared }) => saveSettings(change, prepared, body),
    answer: (call) => describeSettings(call),
  }),
  read('POST /sso-settings/test', ADMINS, async (call) => ({ checks: await testSettings(call) })),
  write('PUT /sso-links', ADMINS, { apply: (change, { body }) => linkByHand(change, body) }),
];
