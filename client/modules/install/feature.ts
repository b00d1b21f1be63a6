import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { ADMINS } from '@schooldesk/contract/users/rules';
import type { Feature } from '@/common/navigation';
import { installStrings } from '@/i18n/en/install';
import { InstallOffer } from './components/InstallOffer';
import { PosterScreen } from './screens/PosterScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Poster: undefined;
  }
}

export const feature: Feature = {
  screens: [
    {
      name: 'Poster',
      path: 'administration/poster',
      component: PosterScreen,
      access: ADMINS,
      parent: 'Administration',
    },
  ],
  menu: [
    {
      screen: 'Poster',
      label: installStrings.t('poster.title'),
      description: installStrings.t('poster.description'),
      icon: 'qr-code-outline',
      placement: 'adminPeople',
      order: 80,
    },
  ],
  widgets: [{ key: 'install', size: 'lead', component: InstallOffer, access: USES_TICKETS, order: 1 }],
};
