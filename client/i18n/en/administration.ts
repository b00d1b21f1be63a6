import { defineStrings } from '@/i18n';

export const administrationStrings = defineStrings('administration', {
  title: 'Administration',
  saved: 'Saved',
  group: {
    adminDistrict: 'Your school or district',
    adminPeople: 'People and sign-in',
    adminWork: 'Tickets and requests',
    adminSystem: 'Running the desk',
  },
  workspace: {
    title: 'Workspace',
    description: 'Name, time zone and modules',
    name: 'School or district name',
    timeZone: 'Time zone',
    currency: 'Currency',
    currencyHint: 'Such as USD or EUR, for costs in new requests.',
    modules: 'Modules',
    modulesHint: 'A module that is off is hidden from everyone. Its records are kept.',
  },
  limits: {
    title: 'Limits',
    description: 'How much one user may add',
    eachUser: 'For each user',
    hint: 'These stop a runaway script. Work that is held back stays on its device, and is sent once there is room.',
    newRecordsAnHour: 'New tickets and requests an hour',
    repliesAnHour: 'Replies an hour',
    fileGigabytesADay: 'GB of files a day',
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
