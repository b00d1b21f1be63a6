import { ADMINS } from '@schooldesk/contract/users/rules';
import type { Feature } from '@/common/navigation';
import { ssoStrings } from '@/i18n/en/sso';
import { CallbackScreen } from './screens/CallbackScreen';
import { SingleSignOnScreen } from './screens/SingleSignOnScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    SignOnCallback: Record<string, string> | undefined;
    SingleSignOn: undefined;
  }
}

export const feature: Feature = {
  screens: [
    { name: 'SignOnCallback', path: 'sso/callback', component: CallbackScreen, session: 'either' },
    {
      name: 'SingleSignOn',
      path: 'administration/single-sign-on',
      component: SingleSignOnScreen,
      access: ADMINS,
      parent: 'Administration',
    },
  ],
  menu: [
    {
      screen: 'SingleSignOn',
      label: ssoStrings.t('title'),
      description: ssoStrings.t('description'),
      icon: 'key-outline',
      placement: 'adminPeople',
      order: 45,
    },
  ],
};
