import { ADMINS } from '@schooldesk/contract/users/rules';
import type { Feature } from '@/common/navigation';
import { mailStrings } from '@/i18n/en/mail';
import { MailChoicesScreen } from './screens/MailChoicesScreen';
import { MailSettingsScreen } from './screens/MailSettingsScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    MailSettings: undefined;
    MailChoices: undefined;
  }
}

export const feature: Feature = {
  screens: [
    {
      name: 'MailSettings',
      path: 'administration/email',
      component: MailSettingsScreen,
      access: ADMINS,
      parent: 'Administration',
    },
    { name: 'MailChoices', path: 'settings/email', component: MailChoicesScreen, parent: 'Settings' },
  ],
  menu: [
    {
      screen: 'MailSettings',
      label: mailStrings.t('title'),
      description: mailStrings.t('description'),
      icon: 'mail-outline',
      placement: 'adminSystem',
      order: 47,
    },
  ],
};
