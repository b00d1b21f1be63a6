import { areAlike, type FilledForm } from '@schooldesk/contract/requests/answers';
import type { RequestType } from '@schooldesk/contract/requests/catalog';
import {
  DECIDES_REQUESTS,
  OPEN_STATUSES,
  type RequestStatus,
  type RequestView,
} from '@schooldesk/contract/requests/rules';
import { useAllows } from '@/common/session/access';
import { useApiPages, useApiQuery } from '@/sync';
import { type ShownRequest, useUnsentRequests } from './unsent';

/** Who may see or decide a request also follows teams and roles. */
export const REQUEST_TOPICS = ['requests', 'access'] as const;

export interface RequestFilter {
  view: RequestView;
  type?: RequestType;
  status?: RequestStatus;
}

export function useRequestList(filter: RequestFilter) {
  const { view, type, status } = filter;
  const query = useApiPages('GET /requests', { topic: REQUEST_TOPICS, query: filter, save: true });
  const unsent = useUnsentRequests().filter(
    (request) =>
      view === 'mine' &&
      request.type === (type ?? request.type) &&
      request.status === (status ?? request.status) &&
      !query.items?.some(({ id }) => id === request.id),
  );
  const items: ShownRequest[] = [...unsent, ...(query.items ?? [])];
  return { query, items };
}

export function useAwaitingCount(): number | undefined {
  const enabled = useAllows(DECIDES_REQUESTS);
  const { data } = useApiQuery('GET /request-counts', { topic: REQUEST_TOPICS, save: true, enabled });
  return enabled ? data?.awaiting : undefined;
}

/** Looks among the user's latest requests, which the device has even without a connection. */
export function useSimilarRequest(form: FilledForm): ShownRequest | undefined {
  return useRequestList({ view: 'mine' }).items.find(
    (request) => OPEN_STATUSES.includes(request.status) && !request.unsent?.refusal && areAlike(form, request),
  );
}
