import { READS_LICENSES } from '@schooldesk/contract/licenses/rules';
import type { Feature } from '@/common/navigation';
import { licenseStrings } from '@/i18n/en/licenses';
import { LicensesScreen } from './screens/LicensesScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Licenses: undefined;
  }
}

export const feature: Feature = {
  screens: [{ name: 'Licenses', path: 'licenses', component: LicensesScreen, access: READS_LICENSES, main: true }],
  menu: [
    { screen: 'Licenses', label: licenseStrings.t('title'), icon: 'key-outline', placement: 'oversight', order: 70 },
  ],
};
