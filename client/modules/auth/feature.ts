import { ADMINS } from '@schooldesk/contract/users/rules';
import type { Feature } from '@/common/navigation';
import { authStrings } from '@/i18n/en/auth';
import { IdleWatch } from './components/IdleWatch';
import { SignInAgain } from './components/SignInAgain';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { SecondFactorScreen } from './screens/SecondFactorScreen';
import { SecurityScreen } from './screens/SecurityScreen';
import { SetupScreen } from './screens/SetupScreen';
import { SignInPolicyScreen } from './screens/SignInPolicyScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Setup: undefined;
    Welcome: undefined;
    SecondFactor: undefined;
    ForgotPassword: undefined;
    Security: undefined;
    SignInPolicy: undefined;
  }
}

export const feature: Feature = {
  screens: [
    { name: 'Setup', path: 'setup', component: SetupScreen, session: 'either' },
    { name: 'Welcome', path: 'welcome', component: WelcomeScreen, session: 'either' },
    { name: 'SecondFactor', path: 'sign-in/code', component: SecondFactorScreen, session: 'either' },
    { name: 'ForgotPassword', path: 'sign-in/forgot', component: ForgotPasswordScreen, session: 'either' },
    { name: 'Security', path: 'settings/security', component: SecurityScreen, parent: 'Settings' },
    {
      name: 'SignInPolicy',
      path: 'administration/sign-in',
      component: SignInPolicyScreen,
      access: ADMINS,
      parent: 'Administration',
    },
  ],
  background: [
    { key: 'idle', component: IdleWatch },
    { key: 'signInAgain', component: SignInAgain },
  ],
  menu: [
    {
      screen: 'Security',
      label: authStrings.t('security.title'),
      description: authStrings.t('security.description'),
      icon: 'shield-checkmark-outline',
      placement: 'settings',
      order: 10,
    },
    {
      screen: 'SignInPolicy',
      label: authStrings.t('policy.title'),
      description: authStrings.t('policy.description'),
      icon: 'lock-closed-outline',
      placement: 'adminPeople',
      order: 40,
    },
  ],
};
