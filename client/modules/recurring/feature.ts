import { PLANS_RECURRING } from '@schooldesk/contract/recurring/rules';
import type { Feature } from '@/common/navigation';
import { recurringStrings } from '@/i18n/en/recurring';
import { RecurringScreen } from './screens/RecurringScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Recurring: undefined;
  }
}

// Dispatchers have no Administration, and reach it from the ticket list's menu.
export const feature: Feature = {
  screens: [
    {
      name: 'Recurring',
      path: 'recurring-tickets',
      component: RecurringScreen,
      access: PLANS_RECURRING,
      parent: 'Tickets',
    },
  ],
  menu: [
    {
      screen: 'Recurring',
      label: recurringStrings.t('title'),
      description: recurringStrings.t('description'),
      icon: 'repeat-outline',
      placement: 'adminWork',
      order: 3.5,
    },
  ],
};
