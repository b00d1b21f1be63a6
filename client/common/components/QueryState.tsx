import type { ReactNode } from 'react';
import { ApiError } from '@/common/api/client';
import { ErrorState, NotSavedState } from './ErrorState';
import { Loading } from './Skeleton';

/** The part of a TanStack Query result that decides what to show. */
export type QueryLike<Data> = {
  data: Data | undefined;
  error: unknown;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch: () => unknown;
};

type QueryStateProps<Data> = { query: QueryLike<Data>; loading?: ReactNode; children: (data: Data) => ReactNode };

/** Saved data still shows after a failed refresh, unless the server says that the user may no longer see the record. */
export function usableData<Data>({ data, error }: QueryLike<Data>): Data | undefined {
  return error instanceof ApiError && [403, 404].includes(error.status) ? undefined : data;
}

export function QueryState<Data>({ query, loading = <Loading />, children }: QueryStateProps<Data>) {
  const data = usableData(query);
  const retry = () => query.refetch();
  if (data !== undefined) return children(data);
  if (query.fetchStatus === 'paused') return <NotSavedState onRetry={retry} />;
  return query.error ? <ErrorState error={query.error} onRetry={retry} /> : loading;
}
