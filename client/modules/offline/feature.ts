import type { Feature } from '@/common/navigation';
import { offlineStrings } from '@/i18n/en/offline';
import { useUnsentCount } from '@/sync';
import { ConflictPrompt } from './components/ConflictPrompt';
import { InstalledApp } from './components/InstalledApp';
import { SyncBanner } from './components/SyncBanner';
import { UnsentScreen } from './screens/UnsentScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Unsent: undefined;
  }
}

export const feature: Feature = {
  screens: [{ name: 'Unsent', path: 'unsent', component: UnsentScreen, parent: 'Settings' }],
  menu: [
    {
      screen: 'Unsent',
      label: offlineStrings.t('title'),
      description: offlineStrings.t('description'),
      icon: 'cloud-upload-outline',
      placement: 'settings',
      order: 80,
      useBadge: useUnsentCount,
    },
  ],
  banners: [{ key: 'sync', component: SyncBanner }],
  background: [
    { key: 'conflicts', component: ConflictPrompt },
    { key: 'installed-app', component: InstalledApp },
  ],
};
