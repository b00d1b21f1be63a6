import { defineStrings } from '@/i18n';

export const ticketListStrings = defineStrings('tickets.list', {
  sort: {
    newest: 'Newest',
    oldest: 'Oldest',
    priority: 'Priority first',
    '-priority': 'Lowest priority first',
    due: 'Due first',
    '-due': 'Due last',
    status: 'New to closed',
    '-status': 'Closed to new',
  },
  column: {
    number: 'Number',
    subject: 'Subject',
    status: 'Status',
    priority: 'Priority',
    requester: 'Requester',
    school: 'School',
    location: 'Location',
    queue: 'Queue',
    assignee: 'Assignee',
    due: 'Due',
    age: 'Age',
  },
  selection: 'Selected',
  sortBy: 'Sort by {{column}}',
  sorted: '{{column}}, sorted: {{order}}',
  containing: 'Any with “{{part}}”',
  unknown: '{{label}} filter',
});
