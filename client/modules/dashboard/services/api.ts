import type { WidgetKey } from '@schooldesk/contract/dashboard/rules';
import { ADMINS } from '@schooldesk/contract/users/rules';
import { useAllows } from '@/common/session/access';
import { mutationHook, useApiQuery } from '@/sync';

export const useWidget = (key: WidgetKey, enabled = true) =>
  useApiQuery('GET /widgets/:key', { params: { key }, save: true, enabled });

export const useSetupSteps = () => useApiQuery('GET /setup-checklist', { enabled: useAllows(ADMINS) });

export const useDismissChecklist = mutationHook('DELETE /setup-checklist');
