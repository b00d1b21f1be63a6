import { useAppNavigation } from '@/common/navigation';

/** Each is a string from the URL. `alert` is the id of an alert to show first. */
export type OperationsParams = { tab?: string; alerts?: string; services?: string; alert?: string };

const UNFILTERED = { tab: undefined, alerts: undefined, services: undefined, alert: undefined };

/** Opens Operations at exactly this view, whatever was chosen there before. */
export function useOpenOperations() {
  const navigation = useAppNavigation();
  return (params?: OperationsParams) => navigation.navigate('Operations', { ...UNFILTERED, ...params });
}
