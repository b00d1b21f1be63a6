import { defineStrings } from '@/i18n';

export const dashboardStrings = defineStrings('dashboard', {
  title: 'Dashboard',
  updated: 'Updated {{ago}}',
  failed: 'This could not be loaded.',
  notSaved: 'Not available offline.',
  open: 'Open {{title}}',
  setup: {
    title: 'Set up your desk',
    progress: '{{done}} of {{total}} done',
    done: 'Done',
    dismiss: 'Dismiss',
    dismissTitle: 'Dismiss the checklist?',
    dismissMessage: 'It goes for every admin. You can still set things up under Administration.',
    schools: { title: 'Add your schools', hint: 'So tickets name the building' },
    people: { title: 'Import staff and students', hint: 'From a spreadsheet' },
    mail: { title: 'Set up email', hint: 'So invitations and replies reach people' },
    queues: { title: 'Put staff in queues', hint: 'Invite your technicians' },
    routing: { title: 'Route tickets', hint: 'Send each to the right person' },
    backup: {
      title: 'Make a backup',
      hint: 'One command on the server',
      how: 'Run this on the server, with the same --data or database settings that the desk starts with:',
      nightly: 'Schedule it for every night, and copy the archives to another machine.',
      copy: 'Copy command',
    },
  },
  empty: { title: 'Nothing to show here', message: 'Your account has no widgets. Use the menu to find your work.' },
});
