import { defineStrings } from '@/i18n';

export const auditStrings = defineStrings('audit', {
  title: 'Audit log',
  description: 'Sign-ins, and who changed what',
  kind: {
    label: 'Kind',
    signIns: 'Sign-ins',
    opened: 'Student records opened',
    exports: 'Exports',
    changes: 'All but sign-ins',
  },
  user: 'User',
  oneUser: 'One user',
  person: 'Whose record',
  onePerson: 'One person',
  typeName: 'Type a name or ID.',
  dates: {
    label: 'Dates',
    from: 'First day',
    to: 'Last day',
    since: 'From {{from}}',
    until: 'Until {{to}}',
    between: '{{from}} to {{to}}',
    apply: 'Show',
  },
  noMatch: 'Nothing matches',
  noMatchHint: 'Try other dates, or fewer filters.',
  clear: 'Clear filters',
  visitor: 'Not signed in',
  system: 'The server',
  empty: 'Nothing recorded',
  emptyHint: 'Sign-ins and changes show here as they happen.',
});
