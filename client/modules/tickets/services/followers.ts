import type { Follower } from '@schooldesk/contract/tickets/followers';
import { uniqBy } from 'es-toolkit';
import { ticketPeopleStrings } from '@/i18n/en/tickets.people';
import type { ItemOf, NewItem } from '@/sync';
import { ticketName } from '../looks';
import { type Named, outboxTargetOf } from './changes';
import type { Shown } from './overlay';

const ADD = 'PUT /tickets/:id/followers/:userId';
const REMOVE = 'DELETE /tickets/:id/followers/:userId';
export const FOLLOWER_WRITES = [ADD, REMOVE] as const;

export function followerItem(
  ticket: { id: string; number: number },
  user: Named,
  follows: boolean,
  key: string,
): NewItem {
  const names = { name: user.name, ticket: ticketName(ticket) };
  return {
    ...outboxTargetOf(ticket.id),
    key,
    endpoint: follows ? ADD : REMOVE,
    params: { id: ticket.id, userId: user.id },
    label: ticketPeopleStrings.t(follows ? 'followers.unsentAdd' : 'followers.unsentRemove', names),
    shown: { name: user.name },
  };
}

/** The followers as they will be once the pending writes have arrived. */
export function overlayFollowers(
  followers: Follower[],
  pending: readonly ItemOf<(typeof FOLLOWER_WRITES)[number]>[],
): Shown<Follower>[] {
  return pending.reduce<Shown<Follower>[]>((shown, { endpoint, params, state, ...item }) => {
    const id = params?.userId ?? '';
    if (endpoint === REMOVE) return shown.filter((follower) => follower.id !== id);
    const added = { id, name: item.shown?.name ?? '', active: true, waiting: state === 'waiting' };
    return uniqBy([...shown, added], (follower) => follower.id);
  }, followers);
}
