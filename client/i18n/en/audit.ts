import { defineStrings } from '@/i18n';

export const auditStrings = defineStrings('audit', {
  title: 'Audit log',
  description: 'Sign-ins, and who changed what',
  kind: { all: 'Everything', signIns: 'Sign-ins', changes: 'Other activity' },
  oneUser: 'One user',
  showEveryone: 'Only {{name}}. Show everyone',
  visitor: 'Not signed in',
  system: 'The server',
  empty: 'Nothing recorded',
  emptyHint: 'Sign-ins and changes show here as they happen.',
});
