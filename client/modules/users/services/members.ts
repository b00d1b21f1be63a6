import type { Permission } from '@schooldesk/contract/permissions';
import type { ManagedUser, Member, Role, Team } from '@schooldesk/contract/users/schemas';
import { userStrings } from '@/i18n/en/users';

/** Members of a plain team need no role, since it approves nothing. */
export type Group = 'team' | 'plainTeam' | 'queue';

export const groupOf = (team?: Team): Group => (team?.approves ? 'team' : 'plainTeam');

const WORK: Partial<Record<Group, Permission[]>> = {
  team: ['requests.decide'],
  queue: ['tickets.work', 'tickets.workAll'],
};

/** An active user as the server will describe them once they are saved as a member. */
export function memberOf(group: Group, user: ManagedUser, roles: Role[] | undefined): Member {
  const granted = roles?.filter(({ name }) => user.roles.includes(name)).flatMap(({ permissions }) => permissions);
  const lacksRole = granted && !WORK[group]?.some((permission) => granted.includes(permission));
  return { id: user.id, name: user.name, unable: lacksRole ? 'lacks_role' : undefined };
}

export const hasNobodyAble = (members: Member[]) => members.every(({ unable }) => unable);

export const warningOf = (group: Group, members: Member[]) =>
  group !== 'plainTeam' && hasNobodyAble(members) ? userStrings.t(`members.${group}.nobodyAble`) : undefined;

export function whyUnable(group: Group, unable: Member['unable']): string | undefined {
  if (unable === 'deactivated') return userStrings.t('members.deactivated');
  return unable && group !== 'plainTeam' ? userStrings.t(`members.${group}.lacksRole`) : undefined;
}

/** The members in one line, those who cannot do the work marked, after a warning if that is all of them. */
export function summaryOf(group: Group, members: Member[]): string {
  const names = members.map(({ name, unable }) => {
    const why = whyUnable(group, unable);
    return why ? userStrings.t('members.marked', { name, why }) : name;
  });
  return `${warningOf(group, members) ?? ''} ${names.join(', ')}`.trim();
}
