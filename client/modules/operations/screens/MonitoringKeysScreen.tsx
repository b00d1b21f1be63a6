import type { MonitoringKey } from '@schooldesk/contract/operations/schemas';
import { useState } from 'react';
import { Button, Card, confirm, EmptyState, ListItem, QueryState, Screen, Text } from '@/common/components';
import { formatAgo } from '@/common/dates';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { operationsStrings } from '@/i18n/en/operations';
import { KeySheet } from '../components/KeySheet';
import { useMonitoringKeys, useRevokeMonitoringKey } from '../services/api';

function KeyLine({ id, name, lastUsedAt }: MonitoringKey) {
  const { t } = useTranslation(operationsStrings);
  const revocation = useRevokeMonitoringKey({
    onError: toastFailure,
  });
  const revoke = async () => {
    const question = { title: t('keys.revokeTitle', { name }), message: t('keys.revokeMessage') };
    if (await confirm({ ...question, confirmLabel: t('keys.revoke'), danger: true }))
      revocation.mutate({ params: { id } });
  };
  return (
    <ListItem
      icon="key-outline"
      title={name}
      subtitle={lastUsedAt ? t('keys.used', { ago: formatAgo(lastUsedAt) }) : t('keys.unused')}
      trailing={
        <Button
          compact
          variant="danger"
          label={t('keys.revoke')}
          aria-label={t('keys.revokeNamed', { name })}
          busy={revocation.isPending}
          onPress={revoke}
        />
      }
    />
  );
}

export function MonitoringKeysScreen() {
  const { t } = useTranslation(operationsStrings);
  const keys = useMonitoringKeys();
  const [making, setMaking] = useState(false);
  const add = { label: t('keys.add'), onPress: () => setMaking(true) };
  return (
    <Screen readable title={t('keys.title')}>
      <QueryState query={keys}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="key-outline" title={t('keys.none')} message={t('keys.noneHint')} action={add} />
          ) : (
            <>
              <Text color="secondary">{t('keys.noneHint')}</Text>
              <Card flush>
                {items.map((item) => (
                  <KeyLine key={item.id} {...item} />
                ))}
              </Card>
              <Button variant="tinted" icon="add" {...add} />
            </>
          )
        }
      </QueryState>
      {making && <KeySheet onClose={() => setMaking(false)} />}
    </Screen>
  );
}
