import type { AuditFilter } from '@schooldesk/contract/audit/schemas';
import { ADMINS } from '@schooldesk/contract/users/rules';
import type { Feature } from '@/common/navigation';
import { auditStrings } from '@/i18n/en/audit';
import { AuditLogScreen } from './screens/AuditLogScreen';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    AuditLog: Partial<Record<keyof AuditFilter, string>> | undefined;
  }
}

export const feature: Feature = {
  screens: [
    {
      name: 'AuditLog',
      path: 'administration/audit',
      component: AuditLogScreen,
      access: ADMINS,
      parent: 'Administration',
    },
  ],
  menu: [
    {
      screen: 'AuditLog',
      label: auditStrings.t('title'),
      description: auditStrings.t('description'),
      icon: 'receipt-outline',
      placement: 'adminSystem',
      order: 90,
    },
  ],
};
