import {
  MANAGES_OPERATIONS,
  READS_ALERTS,
  READS_SERVICES,
  USES_OPERATIONS,
} from '@schooldesk/contract/operations/rules';
import type { Feature } from '@/common/navigation';
import { operationsStrings } from '@/i18n/en/operations';
import { OperationsButton } from './components/OperationsButton';
import { LatestAlertsWidget, ServiceHealthWidget } from './components/widgets';
import type { OperationsParams } from './hooks/useOpenOperations';
import { MonitoringKeysScreen } from './screens/MonitoringKeysScreen';
import { OperationsScreen } from './screens/OperationsScreen';
import { useOpenAlertCount } from './services/api';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    Operations: OperationsParams | undefined;
    MonitoringKeys: undefined;
  }
}

export const feature: Feature = {
  screens: [
    { name: 'Operations', path: 'operations', component: OperationsScreen, access: USES_OPERATIONS, main: true },
    {
      name: 'MonitoringKeys',
      path: 'operations/keys',
      component: MonitoringKeysScreen,
      access: MANAGES_OPERATIONS,
      parent: 'Operations',
    },
  ],
  menu: [
    {
      screen: 'Operations',
      label: operationsStrings.t('title'),
      icon: 'pulse-outline',
      placement: 'oversight',
      order: 60,
      useBadge: useOpenAlertCount,
    },
    {
      screen: 'MonitoringKeys',
      label: operationsStrings.t('keys.title'),
      description: operationsStrings.t('keys.description'),
      icon: 'pulse-outline',
      placement: 'adminSystem',
      order: 60,
    },
  ],
  headerActions: [{ key: 'operations', component: OperationsButton, access: USES_OPERATIONS, order: 10 }],
  widgets: [
    { key: 'latest-alerts', size: 'card', component: LatestAlertsWidget, access: READS_ALERTS, order: 50 },
    { key: 'service-health', size: 'card', component: ServiceHealthWidget, access: READS_SERVICES, order: 60 },
  ],
};
