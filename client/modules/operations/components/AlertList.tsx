import { MANAGES_OPERATIONS } from '@schooldesk/contract/operations/rules';
import { useState } from 'react';
import { EmptyState, PagedList } from '@/common/components';
import { useParams, useShow } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { operationsStrings } from '@/i18n/en/operations';
import { useAlert, useAlerts } from '../services/api';
import { AlertRow } from './AlertRow';
import { AlertSheet } from './AlertSheet';
import { Column } from './Column';

export function AlertList({ titled }: { titled: boolean }) {
  const { t } = useTranslation(operationsStrings);
  const show = useShow<'Operations'>();
  const { alerts: view, alert: linkedId } = useParams<'Operations'>() ?? {};
  const acknowledged = view === 'acknowledged';
  const alerts = useAlerts(acknowledged);
  const { data: linked } = useAlert(linkedId);
  const [raising, setRaising] = useState(false);
  const raise = useAllows(MANAGES_OPERATIONS)
    ? { label: t('alerts.raise'), onPress: () => setRaising(true) }
    : undefined;
  const absence = acknowledged ? 'noneAcknowledged' : 'noneOpen';
  return (
    <Column
      title={titled ? t('alerts.title') : undefined}
      views={[t('alerts.open'), t('alerts.acknowledged')]}
      other={acknowledged}
      onView={(other) => show({ alerts: other ? 'acknowledged' : undefined, alert: undefined })}
      add={raise}
    >
      <PagedList
        query={alerts}
        // The alert that a link names comes first, however old it is and whether or not it is still open.
        items={linked && alerts.items && [linked, ...alerts.items.filter(({ id }) => id !== linked.id)]}
        renderItem={({ item }) => <AlertRow alert={item} selected={item.id === linkedId} />}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            title={t(`alerts.${absence}`)}
            message={t(`alerts.${absence}Hint`)}
            action={!acknowledged && raise}
          />
        }
      />
      {raising && <AlertSheet onClose={() => setRaising(false)} />}
    </Column>
  );
}
