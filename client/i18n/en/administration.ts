import { defineStrings } from '@/i18n';

export const administrationStrings = defineStrings('administration', {
  title: 'Administration',
  saved: 'Saved',
  workspace: {
    title: 'Workspace',
    description: 'Name, time zone and modules',
    name: 'School or district name',
    timeZone: 'Time zone',
    modules: 'Modules',
    modulesHint: 'A module that is off is hidden from everyone. Its records are kept.',
  },
  modules: {
    tickets: 'Tickets',
    requests: 'Requests',
    lookup: 'Lookup',
    knowledge: 'Knowledge',
    licenses: 'Licenses',
    reports: 'Reports',
    notifications: 'Notifications',
    operations: 'Operations',
  },
});
