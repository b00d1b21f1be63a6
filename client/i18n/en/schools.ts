import { defineStrings } from '@/i18n';

export const schoolStrings = defineStrings('schools', {
  school: 'School',
  category: 'Category',
  kinds: { it: 'IT', facilities: 'Facilities' },
});
