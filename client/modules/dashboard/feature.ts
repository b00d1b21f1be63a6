import type { Feature } from '@/common/navigation';
import { dashboardStrings } from '@/i18n/en/dashboard';
import { DashboardScreen } from './screens/DashboardScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Dashboard: undefined;
  }
}

export const feature: Feature = {
  screens: [{ name: 'Dashboard', path: '', component: DashboardScreen, main: true }],
  menu: [
    {
      screen: 'Dashboard',
      label: dashboardStrings.t('title'),
      icon: 'grid-outline',
      placement: 'top',
      tab: true,
      order: 10,
    },
  ],
};
