import type { RoutingFacts, RoutingTable } from '@schooldesk/contract/routing/schemas';
import { isNil, omitBy } from 'es-toolkit';
import { mutationHook, useApiPages, useApiQuery } from '@/sync';

/** The whole table is one page, whose version comes with it. */
export function useRoutingTable() {
  const query = useApiPages('GET /routing-rules');
  return { query, table: query.data?.pages[0] as RoutingTable | undefined };
}

export const useRoutingTrial = (facts: RoutingFacts) =>
  useApiQuery('GET /routing-trial', { query: omitBy(facts, isNil) });
export const useSaveRoutingTable = mutationHook('PUT /routing-rules');
