import { ADMINISTERS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { Feature } from '@/common/navigation';
import { queueStrings } from '@/i18n/en/queues';
import { QueuesScreen } from './screens/QueuesScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Queues: undefined;
  }
}

export const feature: Feature = {
  screens: [
    {
      name: 'Queues',
      path: 'administration/queues',
      component: QueuesScreen,
      access: ADMINISTERS_TICKETS,
      parent: 'Administration',
    },
  ],
  menu: [
    {
      screen: 'Queues',
      label: queueStrings.t('title'),
      description: queueStrings.t('description'),
      icon: 'file-tray-stacked-outline',
      placement: 'adminWork',
      order: 2,
    },
  ],
};
