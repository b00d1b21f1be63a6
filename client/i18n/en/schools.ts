import { defineStrings } from '@/i18n';

export const schoolStrings = defineStrings('schools', {
  school: 'School',
  category: 'Category',
  kinds: { it: 'IT', facilities: 'Facilities' },
  name: 'Name',
  add: 'Add: {{label}}',
  notAdded: '“{{name}}” was not added. {{reason}}',
  retired: 'Retired',
  retiredHint: 'It stays on the records that have it, and can no longer be chosen.',
  schools: {
    title: 'Schools',
    description: 'Where people, assets and tickets belong',
    new: 'New school',
    edit: 'Edit school',
    fewHint: 'Type a name and press Enter. Forms ask for a school once there are two.',
    placeHint: 'Set a person’s school on their record, or import a School column. Anyone without one is asked once.',
  },
  categories: {
    title: 'Categories',
    description: 'What a problem can be about',
    new: { it: 'New IT category', facilities: 'New facilities category' },
    edit: 'Edit category',
    none: 'No categories yet',
    noneHint:
      'They let a teacher say with one tap what a problem is about. Start with these, or add your own below: {{names}}.',
    suggest: 'Add these categories',
  },
  own: {
    title: 'Your school',
    unset: 'Not chosen',
    assigned: 'An admin can change it.',
    remembered: 'It is remembered for your next form.',
    named: '{{school}}, by their own word',
    namedHint: 'They named {{school}}. Only a school that is set here gives a right.',
  },
});
