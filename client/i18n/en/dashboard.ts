import { defineStrings } from '@/i18n';

export const dashboardStrings = defineStrings('dashboard', {
  title: 'Dashboard',
  updated: 'Updated {{ago}}',
  failed: 'This could not be loaded.',
  notSaved: 'Not available offline.',
  open: 'Open {{title}}',
  empty: { title: 'Nothing to show here', message: 'Your account has no widgets. Use the menu to find your work.' },
});
