import { defineStrings } from '@/i18n';

export const queueStrings = defineStrings('queues', {
  title: 'Queues',
  description: 'Where tickets go, and who works them',
  add: 'Add a queue',
  edit: 'Edit queue',
  retire: 'Retire queue',
  retireTitle: 'Retire {{name}}?',
  retireMessage: 'Nothing can be sent to it again. Its closed tickets stay, and a search still finds them.',
  name: 'Name',
  kind: 'Kind',
  kindHint: 'A reported problem goes to the first queue of its kind.',
  kinds: { it: 'IT', facilities: 'Facilities', dispatch: 'Dispatch', other: 'Other' },
  membersHint: 'A member also needs the technician role. Dispatchers and admins work every queue.',
});
