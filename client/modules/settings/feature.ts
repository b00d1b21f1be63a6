import type { Feature } from '@/common/navigation';
import { settingsStrings } from '@/i18n/en/settings';
import { SettingsScreen } from './screens/SettingsScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const feature: Feature = {
  screens: [{ name: 'Settings', path: 'settings', component: SettingsScreen, main: true }],
  menu: [
    {
      screen: 'Settings',
      label: settingsStrings.t('title'),
      icon: 'settings-outline',
      placement: 'footer',
      order: 100,
    },
  ],
};
