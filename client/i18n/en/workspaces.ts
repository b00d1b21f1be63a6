import { defineStrings } from '@/i18n';

export const workspaceStrings = defineStrings('workspaces', {
  title: 'Find your workspace',
  lead: 'Enter the address that your school gave you.',
  address: 'Workspace address',
  example: 'desk.myschool.org',
  continue: 'Continue',
  invalid: 'Enter an address such as desk.myschool.org.',
  notFound: 'Workspace not found',
  unreachable: "Can't reach the server. Check the address and your connection, and try again.",
  needsSetup: 'This server is not set up yet. Open the set-up link that it printed when it started.',
  recent: 'Recent workspaces',
  demo: 'Try the demo',
  forget: 'Forget {{name}}',
});
