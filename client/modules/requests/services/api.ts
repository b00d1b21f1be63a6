import { PAGE_SIZE } from '@schooldesk/contract/api';
import type { RequestType } from '@schooldesk/contract/requests/catalog';
import { isPickerQuery } from '@schooldesk/contract/requests/inputs';
import {
  DECIDES_REQUESTS,
  REQUEST_STATUSES,
  type RequestView,
  SUBMITS_REQUESTS,
} from '@schooldesk/contract/requests/rules';
import { useAllows } from '@/common/session/access';
import { toastFailure } from '@/common/toastFailure';
import { mutationHook, useApiMutation, useApiPages, useApiQuery, usePrefetch } from '@/sync';

/** What was not carried out has the status `fulfilled`, but is listed apart. */
export const STATUS_FILTERS = [...REQUEST_STATUSES, 'not_carried_out'] as const;

export interface RequestFilter {
  view: RequestView;
  type?: RequestType;
  status?: (typeof STATUS_FILTERS)[number];
}

export function queryOf({ status, ...filter }: RequestFilter) {
  const isOver = status === 'fulfilled' || status === 'not_carried_out';
  const outcome = isOver ? { status: 'fulfilled', carriedOut: String(status === 'fulfilled') } : { status };
  return { ...filter, ...outcome };
}

export const useRequestPages = (filter: RequestFilter) =>
  useApiPages('GET /requests', { query: queryOf(filter), save: true });

export function useAwaitingCount(): number | undefined {
  const enabled = useAllows(DECIDES_REQUESTS);
  const { data } = useApiQuery('GET /request-counts', { save: true, enabled });
  return enabled ? data?.awaiting : undefined;
}

const sourceOf = (id: string) => ({ params: { id }, save: true });

export const useRequestRecord = (id: string, enabled: boolean) =>
  useApiQuery('GET /requests/:id', { ...sourceOf(id), enabled });

export function usePrefetchRequest() {
  const prefetch = usePrefetch();
  return (id: string) => prefetch('GET /requests/:id', sourceOf(id));
}

export const useSpares = (id: string, q: string) =>
  useApiQuery('GET /requests/:id/spares', {
    params: { id },
    query: { q },
    keepPrevious: true,
  });

const SUGGESTIONS_KEEP_MS = 10 * 60_000;

export const useFormSuggestions = () =>
  useApiQuery('GET /request-form/suggestions', {
    save: true,
    staleTime: SUGGESTIONS_KEEP_MS,
  });

export const useFormTypes = () =>
  useApiQuery('GET /request-form/types', { save: true, enabled: useAllows(SUBMITS_REQUESTS) });

export const useFormPeople = (type: RequestType, q: string, searching: boolean) =>
  useApiQuery('GET /request-form/people', {
    query: { type, q },
    enabled: searching && isPickerQuery(q),
    keepPrevious: true,
  });

export const useFormAccounts = (q: string, searching: boolean) =>
  useApiQuery('GET /request-form/accounts', {
    query: { q },
    enabled: searching && isPickerQuery(q),
    keepPrevious: true,
  });

export const useWorkflowList = () => useApiQuery('GET /request-workflows');

export const useWorkflowQueues = () => useApiQuery('GET /queues', { query: { limit: PAGE_SIZE.max } });

export const useSaveWorkflow = mutationHook('PATCH /request-workflows/:type');
export const useAmendRequest = mutationHook('PUT /requests/:id');
export const useChangeRecord = mutationHook('POST /requests/:id/record-change');

/** These writes have no form, so a failure, such as someone else deciding first, is a toast. */
const oneTap = { onError: toastFailure } as const;

export const useDecideRequest = mutationHook('POST /requests/:id/decision', oneTap);
export const useCancelRequest = mutationHook('POST /requests/:id/cancel', oneTap);
export const useHandOutDevice = mutationHook('POST /requests/:id/hand-out', oneTap);

const RETURNS = { checkIn: 'POST /requests/:id/check-in', takeBack: 'POST /requests/:id/take-back' } as const;

export type DeviceReturn = keyof typeof RETURNS;

export const useReturnDevice = (how: DeviceReturn) => useApiMutation(RETURNS[how], oneTap);
