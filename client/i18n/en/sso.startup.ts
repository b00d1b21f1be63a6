import { defineStrings } from '@/i18n';

/** Apart from the settings' strings, since these are in the web app's first download. */
export const ssoStartupStrings = defineStrings('sso.startup', {
  button: 'Sign in with organization',
  sharedHint: "When you finish, sign out of your organization's account too.",
  stillSignedIn:
    "Signing out here leaves your organization's account signed in. Sign out of that too before someone else uses this device.",
  chooseAccount: 'Choose an account',
  handedBack: 'You can close this window',
  handedBackLead: 'Carry on in the window where you were working.',
  working: 'Signing you in…',
  failed: 'Sign-in could not be completed',
  failedLead: "Start again. If it keeps happening, ask your school's IT office.",
  backToSignIn: 'Back to sign in',
});
