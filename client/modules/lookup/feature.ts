import { USES_LOOKUP } from '@schooldesk/contract/lookup/rules';
import type { Feature } from '@/common/navigation/feature';
import { lookupStrings } from '@/i18n/en/lookup';
import type { AssetFilter } from '@/modules/assets/services/api';
import { LookupScreen } from './screens/LookupScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    /** The record in the second pane of a wide screen, and which assets are listed. */
    Lookup: ({ assetId?: string; personId?: string } & AssetFilter) | undefined;
  }
}

export const feature: Feature = {
  screens: [{ name: 'Lookup', path: 'lookup', component: LookupScreen, access: USES_LOOKUP, main: true }],
  menu: [
    {
      screen: 'Lookup',
      label: lookupStrings.t('title'),
      icon: 'search-outline',
      placement: 'work',
      tab: true,
      order: 40,
    },
  ],
};
