export const MODULES = [
  'tickets',
  'requests',
  'lookup',
  'knowledge',
  'licenses',
  'reports',
  'notifications',
  'operations',
] as const;
export type ModuleName = (typeof MODULES)[number];

export const PERMISSIONS = [
  'tickets.ask',
  'tickets.work',
  'tickets.workAll',
  'tickets.moderate',
  'requests.submit',
  'requests.decide',
  'requests.oversee',
  'assets.read',
  'assets.edit',
  'people.read',
  'students.read',
  'people.edit',
  'knowledge.read',
  'knowledge.edit',
  'licenses.read',
  'licenses.edit',
  'reports.read',
  'reports.edit',
  'notifications.read',
  'services.read',
  'alerts.read',
  'alerts.acknowledge',
  'operations.manage',
  'workspace.administer',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const ROLES = ['requester', 'technician', 'facilities', 'dispatcher', 'approver', 'admin'] as const;
export type RoleName = (typeof ROLES)[number];

const requester: Permission[] = [
  'tickets.ask',
  'requests.submit',
  'knowledge.read',
  'services.read',
  'notifications.read',
];
const technician: Permission[] = [
  ...requester,
  'tickets.work',
  'assets.read',
  'assets.edit',
  'people.read',
  'students.read',
  'alerts.read',
  'alerts.acknowledge',
];

/** What a new workspace starts with. Admins may change these, so code checks permissions and never role names. */
export const DEFAULT_ROLE_PERMISSIONS: Record<RoleName, readonly Permission[]> = {
  requester,
  technician,
  facilities: technician.filter((permission) => permission !== 'students.read'),
  dispatcher: [...technician, 'tickets.workAll'],
  approver: [...requester, 'requests.decide'],
  admin: PERMISSIONS,
};

/** What a route, screen or action needs. With a list of permissions, any one will do. */
export interface Access {
  module?: ModuleName;
  permission?: Permission | readonly Permission[];
}

export interface Viewer {
  enabledModules: readonly ModuleName[];
  permissions: readonly Permission[];
}

export function allows(viewer: Viewer, { module, permission }: Access): boolean {
  if (module && !viewer.enabledModules.includes(module)) return false;
  return !permission || [permission].flat().some((name) => viewer.permissions.includes(name));
}
