import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import { usePending } from '@/sync';
import { FOLLOWER_WRITES, overlayFollowers } from '../../services/followers';

export const useFollowers = ({ id, followers = [] }: Pick<TicketDetail, 'id' | 'followers'>) =>
  overlayFollowers(followers, usePending(FOLLOWER_WRITES, id));
