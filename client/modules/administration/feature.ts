import { ADMINS } from '@schooldesk/contract/users/rules';
import type { Feature } from '@/common/navigation';
import { administrationStrings } from '@/i18n/en/administration';
import { AdministrationScreen } from './screens/AdministrationScreen';
import { UserLimitsScreen } from './screens/UserLimitsScreen';
import { WorkspaceScreen } from './screens/WorkspaceScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Administration: undefined;
    WorkspaceSettings: undefined;
    UserLimits: undefined;
  }
}

export const feature: Feature = {
  screens: [
    { name: 'Administration', path: 'administration', component: AdministrationScreen, access: ADMINS, main: true },
    {
      name: 'WorkspaceSettings',
      path: 'administration/workspace',
      component: WorkspaceScreen,
      access: ADMINS,
      parent: 'Administration',
    },
    {
      name: 'UserLimits',
      path: 'administration/limits',
      component: UserLimitsScreen,
      access: ADMINS,
      parent: 'Administration',
    },
  ],
  menu: [
    {
      screen: 'Administration',
      label: administrationStrings.t('title'),
      icon: 'construct-outline',
      placement: 'oversight',
      order: 85,
    },
    {
      screen: 'WorkspaceSettings',
      label: administrationStrings.t('workspace.title'),
      description: administrationStrings.t('workspace.description'),
      icon: 'business-outline',
      placement: 'adminDistrict',
      order: 1,
    },
    {
      screen: 'UserLimits',
      label: administrationStrings.t('limits.title'),
      description: administrationStrings.t('limits.description'),
      icon: 'speedometer-outline',
      placement: 'adminSystem',
      order: 95,
    },
  ],
};
