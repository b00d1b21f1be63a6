import type { Permission } from '@schooldesk/contract/permissions';
import type { ManagedUser, Member, Role } from '@schooldesk/contract/users/schemas';
import { userStrings } from '@/i18n/en/users';

export type Group = 'team' | 'queue';

const WORK: Record<Group, Permission[]> = { team: ['requests.decide'], queue: ['tickets.work', 'tickets.workAll'] };

/** An active user as the server will describe them once they are saved as a member. */
export function memberOf(group: Group, user: ManagedUser, roles: Role[] | undefined): Member {
  const granted = roles?.filter(({ name }) => user.roles.includes(name)).flatMap(({ permissions }) => permissions);
  const lacksRole = granted && !WORK[group].some((permission) => granted.includes(permission));
  return { id: user.id, name: user.name, unable: lacksRole ? 'lacks_role' : undefined };
}

export const hasNobodyAble = (members: Member[]) => members.every(({ unable }) => unable);

export const whyUnable = (group: Group, unable: NonNullable<Member['unable']>) =>
  userStrings.t(unable === 'deactivated' ? 'members.deactivated' : `members.${group}.lacksRole`);

/** The members in one line, those who cannot do the work marked, after a warning if that is all of them. */
export function summaryOf(group: Group, members: Member[]): string {
  const names = members
    .map(({ name, unable }) =>
      unable ? userStrings.t('members.marked', { name, why: whyUnable(group, unable) }) : name,
    )
    .join(', ');
  return hasNobodyAble(members) ? `${userStrings.t(`members.${group}.nobodyAble`)} ${names}`.trim() : names;
}
