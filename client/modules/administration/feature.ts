import { ADMINISTERS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { ADMINS } from '@schooldesk/contract/users/rules';
import type { Feature } from '@/common/navigation';
import { t } from '@/i18n/en/administration';
import { AdministrationScreen } from './screens/AdministrationScreen';
import { QueuesScreen } from './screens/QueuesScreen';
import { SchoolHoursScreen } from './screens/SchoolHoursScreen';
import { WorkspaceScreen } from './screens/WorkspaceScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Administration: undefined;
    WorkspaceSettings: undefined;
    Queues: undefined;
    SchoolHours: undefined;
  }
}

const parent = 'Administration';
const entry = (section: 'workspace' | 'queues' | 'hours') =>
  ({ label: t(`${section}.title`), description: t(`${section}.description`), placement: 'administration' }) as const;

export const feature: Feature = {
  screens: [
    { name: 'Administration', path: 'administration', component: AdministrationScreen, access: ADMINS, main: true },
    { name: 'WorkspaceSettings', path: 'administration/workspace', component: WorkspaceScreen, access: ADMINS, parent },
    { name: 'Queues', path: 'administration/queues', component: QueuesScreen, access: ADMINISTERS_TICKETS, parent },
    {
      name: 'SchoolHours',
      path: 'administration/hours',
      component: SchoolHoursScreen,
      access: ADMINISTERS_TICKETS,
      parent,
    },
  ],
  menu: [
    { screen: 'Administration', label: t('title'), icon: 'construct-outline', placement: 'oversight', order: 85 },
    { ...entry('workspace'), screen: 'WorkspaceSettings', icon: 'business-outline', order: 1 },
    { ...entry('queues'), screen: 'Queues', icon: 'file-tray-stacked-outline', order: 2 },
    { ...entry('hours'), screen: 'SchoolHours', icon: 'time-outline', order: 3 },
  ],
};
