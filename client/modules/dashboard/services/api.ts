import type { WidgetKey } from '@schooldesk/contract/dashboard/rules';
import { useApiQuery } from '@/sync';

export const useWidget = (key: WidgetKey, enabled = true) =>
  useApiQuery('GET /widgets/:key', { params: { key }, save: true, enabled });
