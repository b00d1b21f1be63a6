import {
  DECIDES_REQUESTS,
  ROUTES_REQUESTS,
  SUBMITS_REQUESTS,
  USES_REQUESTS,
} from '@schooldesk/contract/requests/rules';
import type { Feature } from '@/common/navigation/feature';
import { requestStrings } from '@/i18n/en/requests';
import { PendingApprovalsTile } from './components/PendingApprovalsTile';
import { NewRequestScreen } from './screens/NewRequestScreen';
import { RequestScreen, RequestsScreen } from './screens/RequestsScreen';
import { WorkflowScreen } from './screens/WorkflowScreen';
import { WorkflowsScreen } from './screens/WorkflowsScreen';
import { useAwaitingCount } from './services/api';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    /** `selected` is the request in the second pane of a wide screen. */
    Requests: { view?: string; type?: string; status?: string; selected?: string } | undefined;
    Request: { id: string };
    NewRequest: { type?: string } | undefined;
    RequestWorkflows: undefined;
    RequestWorkflow: { type: string };
  }
}

const parent = 'Requests';

export const feature: Feature = {
  screens: [
    {
      name: 'Requests',
      path: 'requests',
      component: RequestsScreen,
      access: USES_REQUESTS,
      main: true,
      detailParam: 'selected',
    },
    { name: 'NewRequest', path: 'requests/new', component: NewRequestScreen, access: SUBMITS_REQUESTS, parent },
    { name: 'Request', path: 'requests/:id', component: RequestScreen, access: USES_REQUESTS, parent },
    {
      name: 'RequestWorkflows',
      path: 'administration/requests',
      component: WorkflowsScreen,
      access: ROUTES_REQUESTS,
      parent: 'Administration',
    },
    {
      name: 'RequestWorkflow',
      path: 'administration/requests/:type',
      component: WorkflowScreen,
      access: ROUTES_REQUESTS,
      parent: 'RequestWorkflows',
    },
  ],
  menu: [
    {
      screen: 'Requests',
      label: requestStrings.t('title'),
      icon: 'checkmark-done-circle-outline',
      placement: 'work',
      tab: true,
      order: 30,
      useBadge: useAwaitingCount,
    },
    {
      screen: 'RequestWorkflows',
      label: requestStrings.t('workflows.title'),
      description: requestStrings.t('workflows.description'),
      icon: 'checkmark-done-outline',
      placement: 'adminWork',
      order: 50,
    },
  ],
  widgets: [
    { key: 'pending-approvals', size: 'tile', component: PendingApprovalsTile, access: DECIDES_REQUESTS, order: 40 },
  ],
};
