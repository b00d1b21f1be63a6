import { defineStrings } from '@/i18n';

export const settingsStrings = defineStrings('settings', {
  title: 'Settings',
  signOut: 'Sign out',
  switchWorkspace: 'Switch workspace',
  signedInTo: 'Signed in to {{name}} ({{address}})',
});
