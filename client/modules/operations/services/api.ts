import { MAX_SERVICES, READS_ALERTS, READS_SERVICES } from '@schooldesk/contract/operations/rules';
import { useAllows } from '@/common/session/access';
import { useWidget } from '@/modules/dashboard/services/api';
import { mutationHook, useApiPages, useApiQuery } from '@/sync';

/** The whole board fits in one page. */
export const useServices = () =>
  useApiPages('GET /services', { save: true, query: { limit: MAX_SERVICES }, enabled: useAllows(READS_SERVICES) });

export const useAlerts = (acknowledged: boolean) =>
  useApiPages('GET /alerts', { save: true, query: { acknowledged: String(acknowledged) } });

export const useAlert = (id: string | undefined) =>
  useApiQuery('GET /alerts/:id', { save: true, params: { id: id ?? '' }, enabled: Boolean(id) });

/** Shares its answer with the dashboard's widget. */
export function useOpenAlertCount(): number | undefined {
  const enabled = useAllows(READS_ALERTS);
  const { data } = useWidget('latest-alerts', enabled);
  return enabled && data ? Number(data.value) : undefined;
}

export const useMonitoringKeys = () => useApiQuery('GET /monitoring-keys');

export const useRaiseAlert = mutationHook('POST /alerts');
export const useAcknowledgeAlert = mutationHook('POST /alerts/:id/ack');
export const useReopenAlert = mutationHook('DELETE /alerts/:id/ack');
export const useCreateService = mutationHook('POST /services');
export const useUpdateService = mutationHook('PUT /services/:id');
export const useDeleteService = mutationHook('DELETE /services/:id');
export const useCreateMonitoringKey = mutationHook('POST /monitoring-keys');
export const useRevokeMonitoringKey = mutationHook('DELETE /monitoring-keys/:id');
