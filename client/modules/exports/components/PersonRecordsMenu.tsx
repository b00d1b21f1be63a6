import { EXPORTS_DIRECTORY } from '@schooldesk/contract/exports/rules';
import type { Person } from '@schooldesk/contract/people/schemas';
import { ActionMenu } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { exportStrings } from '@/i18n/en/exports';
import { saveRecords } from '../services/downloads';

export function PersonRecordsMenu({ person }: { person: Person }) {
  const { t } = useTranslation(exportStrings);
  const navigation = useAppNavigation();
  if (!useAllows(EXPORTS_DIRECTORY)) return null;
  return (
    <ActionMenu
      actions={[
        {
          label: t('records'),
          description: t('recordsHint'),
          icon: 'download-outline',
          onPress: () => saveRecords(person),
        },
        person.kind === 'student' && {
          label: t('whoOpened'),
          icon: 'receipt-outline',
          onPress: () => navigation.navigate('AuditLog', { personId: person.id }),
        },
      ]}
    />
  );
}
