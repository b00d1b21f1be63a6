import { useQueueNames, useWorkedQueues } from '@/modules/queues/services/api';
import { useOwnTicketsAhead } from '../../services/api';

/** Keeps what My tickets and New ticket need on the device, so that both open offline without an earlier visit. */
export function ListsAhead() {
  useWorkedQueues();
  useQueueNames();
  useOwnTicketsAhead();
  return null;
}
