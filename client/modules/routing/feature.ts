import { ADMINISTERS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { Feature } from '@/common/navigation';
import { routingStrings } from '@/i18n/en/routing';
import { RoutingScreen } from './screens/RoutingScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Routing: undefined;
  }
}

export const feature: Feature = {
  screens: [
    {
      name: 'Routing',
      path: 'administration/routing',
      component: RoutingScreen,
      access: ADMINISTERS_TICKETS,
      parent: 'Administration',
    },
  ],
  menu: [
    {
      screen: 'Routing',
      label: routingStrings.t('title'),
      description: routingStrings.t('description'),
      icon: 'git-branch-outline',
      placement: 'adminWork',
      order: 2.5,
    },
  ],
};
