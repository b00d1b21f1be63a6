import { IMPORTS, type ImportSubject } from '@schooldesk/contract/imports/rules';
import type { Feature } from '@/common/navigation/feature';
import { importStrings } from '@/i18n/en/imports';
import { ImportScreen } from './screens/ImportScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Import: { subject?: ImportSubject } | undefined;
  }
}

export const feature: Feature = {
  screens: [
    {
      name: 'Import',
      path: 'administration/import',
      component: ImportScreen,
      access: IMPORTS,
      parent: 'Administration',
    },
  ],
  menu: [
    {
      screen: 'Import',
      label: importStrings.t('title'),
      description: importStrings.t('menuHint'),
      icon: 'swap-vertical-outline',
      placement: 'adminDistrict',
      order: 70,
    },
  ],
};
