import { ADMINS } from '@schooldesk/contract/users/rules';
import type { Feature } from '@/common/navigation';
import { schoolStrings } from '@/i18n/en/schools';
import { ChoicesKeeper } from './components/ChoicesKeeper';
import { CategoriesScreen } from './screens/CategoriesScreen';
import { SchoolsScreen } from './screens/SchoolsScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Schools: undefined;
    Categories: undefined;
  }
}

const parent = 'Administration';

export const feature: Feature = {
  screens: [
    { name: 'Schools', path: 'administration/schools', component: SchoolsScreen, access: ADMINS, parent },
    {
      name: 'Categories',
      path: 'administration/categories',
      component: CategoriesScreen,
      access: { ...ADMINS, module: 'tickets' },
      parent,
    },
  ],
  menu: [
    {
      screen: 'Schools',
      label: schoolStrings.t('schools.title'),
      description: schoolStrings.t('schools.description'),
      icon: 'school-outline',
      placement: 'adminDistrict',
      order: 1.5,
    },
    {
      screen: 'Categories',
      label: schoolStrings.t('categories.title'),
      description: schoolStrings.t('categories.description'),
      icon: 'pricetags-outline',
      placement: 'adminWork',
      order: 2.2,
    },
  ],
  background: [{ key: 'school-choices', component: ChoicesKeeper }],
};
