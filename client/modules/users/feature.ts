import { ADMINS } from '@schooldesk/contract/users/rules';
import type { Feature } from '@/common/navigation';
import { userStrings } from '@/i18n/en/users';
import { InviteStaffScreen } from './screens/InviteStaffScreen';
import { RolesScreen } from './screens/RolesScreen';
import { TeamsScreen } from './screens/TeamsScreen';
import { UserScreen } from './screens/UserScreen';
import { UsersScreen } from './screens/UsersScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Users: { selected?: string; role?: string; status?: string } | undefined;
    User: { id: string };
    InviteStaff: undefined;
    Teams: undefined;
    Roles: undefined;
  }
}

const page = { access: ADMINS, parent: 'Administration' } as const;
const placement = 'adminPeople';

export const feature: Feature = {
  screens: [
    { ...page, name: 'Users', path: 'administration/users', component: UsersScreen },
    { ...page, name: 'User', path: 'administration/users/:id', component: UserScreen, parent: 'Users' },
    { ...page, name: 'InviteStaff', path: 'administration/invite', component: InviteStaffScreen, parent: 'Users' },
    { ...page, name: 'Teams', path: 'administration/teams', component: TeamsScreen },
    { ...page, name: 'Roles', path: 'administration/roles', component: RolesScreen },
  ],
  menu: [
    {
      screen: 'Users',
      label: userStrings.t('title'),
      description: userStrings.t('description'),
      icon: 'person-outline',
      placement,
      order: 10,
    },
    {
      screen: 'Teams',
      label: userStrings.t('teams.title'),
      description: userStrings.t('teams.description'),
      icon: 'people-outline',
      placement,
      order: 20,
    },
    {
      screen: 'Roles',
      label: userStrings.t('roles.title'),
      description: userStrings.t('roles.description'),
      icon: 'ribbon-outline',
      placement,
      order: 30,
    },
  ],
};
