import { areAlike, type FilledForm } from '@schooldesk/contract/requests/answers';
import { OPEN_STATUSES } from '@schooldesk/contract/requests/rules';
import { type RequestFilter, useRequestPages } from '../services/api';
import { type ShownRequest, useUnsentRequests } from './unsent';

export function useRequestList(filter: RequestFilter) {
  const { view, type, status } = filter;
  const query = useRequestPages(filter);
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

/** Looks among the user's latest requests, which the device has even without a connection. */
export function useSimilarRequest(form: FilledForm): ShownRequest | undefined {
  return useRequestList({ view: 'mine' }).items.find(
    (request) => OPEN_STATUSES.includes(request.status) && !request.unsent?.refusal && areAlike(form, request),
  );
}
