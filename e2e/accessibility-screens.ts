import type { Api } from './support/api.ts';

export interface Visit {
  /** The screen's path in the route table. */
  route: string;
  /** Where to open it, when the route has a parameter or the visit a query. */
  url?: string | ((api: Api) => Promise<string>);
  /** The buttons whose sheets are inspected too. */
  sheets?: (string | RegExp)[];
}

const firstOf = (list: string, url: string) => async (api: Api) =>
  url.replace(':id', (await api.get(list)).items[0].id);
const found = (kind: 'assets' | 'people', words: string, url: string) => async (api: Api) =>
  url.replace(':id', (await api.get(`/search?q=${words}`))[kind][0].id);

const record = (route: string, list: string, sheets?: Visit['sheets']): Visit => ({
  route,
  url: firstOf(list, `/${route}`),
  sheets,
});
const asset = (route: string): Visit => ({ route, url: found('assets', '1042', `/${route}`) });
const person = (route: string): Visit => ({ route, url: found('people', 'maya', `/${route}`) });

const illustrated = '/tickets?view=all&q=projector+shuts';

/** Every signed-in screen, in groups that each make one test. A visit changes nothing. */
export const TOURS: { name: string; account: string; visits: Visit[] }[] = [
  {
    name: 'tickets',
    account: 'technician',
    visits: [
      { route: '' },
      { route: 'tickets', sheets: [/^IT Support/] },
      { route: 'tickets', url: firstOf(illustrated, '/tickets?view=all&selected=:id') },
      record('tickets/:id', illustrated, [/^Status:/, /^Assignee:/, 'More actions']),
      { route: 'tickets/new' },
    ],
  },
  {
    name: "a teacher's day",
    account: 'requester',
    visits: [
      { route: '' },
      { route: 'tickets/new' },
      record('tickets/:id', '/tickets?view=mine', ['Followers']),
      { route: 'requests/new' },
      { route: 'requests/new', url: '/requests/new?type=facilities' },
      { route: 'notifications' },
      { route: 'settings' },
      { route: 'settings/security', sheets: [/^Change password/] },
      { route: 'unsent' },
    ],
  },
  {
    name: 'approvals',
    account: 'approver',
    visits: [{ route: 'requests' }, record('requests/:id', '/requests?view=awaiting')],
  },
  {
    name: 'lookup and knowledge',
    account: 'admin',
    visits: [
      { route: 'lookup' },
      { route: 'assets/new' },
      asset('assets/:id'),
      asset('assets/:id/edit'),
      { route: 'people/new' },
      person('people/:id'),
      person('people/:id/edit'),
      { route: 'knowledge' },
      { route: 'knowledge/new' },
      record('knowledge/:id', '/articles'),
      record('knowledge/:id/edit', '/articles'),
    ],
  },
  {
    name: 'oversight',
    account: 'admin',
    visits: [
      { route: 'more' },
      { route: 'held-mail' },
      { route: 'operations', sheets: ['Raise an alert'] },
      { route: 'operations/keys' },
      { route: 'licenses', sheets: ['Add a license'] },
      { route: 'reports', sheets: ['New report'] },
      record('reports/:id', '/reports'),
    ],
  },
  {
    name: 'workspace administration',
    account: 'admin',
    visits: [
      { route: 'administration' },
      { route: 'administration/workspace' },
      { route: 'administration/limits' },
      { route: 'administration/routing' },
      { route: 'administration/schools', sheets: ['Harbor High'] },
      { route: 'administration/categories' },
      { route: 'administration/queues' },
      { route: 'administration/hours' },
      { route: 'recurring-tickets', sheets: [/^Inspect the fire extinguishers/] },
      { route: 'administration/requests' },
      { route: 'administration/requests/:type', url: '/administration/requests/facilities' },
      { route: 'administration/import' },
      { route: 'administration/poster' },
    ],
  },
  {
    name: 'account administration',
    account: 'admin',
    visits: [
      { route: 'administration/users', sheets: ['Invite'] },
      record('administration/users/:id', '/users'),
      { route: 'administration/invite' },
      { route: 'administration/teams' },
      { route: 'administration/roles' },
      { route: 'administration/sign-in' },
      { route: 'administration/single-sign-on' },
      { route: 'administration/email' },
      { route: 'settings/email' },
      { route: 'administration/audit' },
    ],
  },
];
