import { useRequestRecord } from '../services/api';
import { type ShownDetail, useUnsentRequests } from './unsent';

/** A request from the server, or from the outbox until the server has it. */
export function useRequest(id: string) {
  const [local] = useUnsentRequests(id);
  const query = useRequestRecord(id, !local?.unsent);
  const data: ShownDetail | undefined = query.data ?? local;
  return { data, error: query.error, fetchStatus: query.fetchStatus, refetch: query.refetch };
}
