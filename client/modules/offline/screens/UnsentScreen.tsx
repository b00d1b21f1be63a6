import { partition } from 'es-toolkit';
import { useOnline } from '@/common/api/connection';
import { Button, EmptyState, Screen, Section } from '@/common/components';
import { useTranslation } from '@/i18n';
import { offlineStrings } from '@/i18n/en/offline';
import { useOutbox, useRefresh, useUnsent } from '@/sync';
import { UnreadableCard, UnsentCard } from '../components/UnsentCard';

export function UnsentScreen() {
  const { t } = useTranslation(offlineStrings);
  const online = useOnline();
  const outbox = useOutbox();
  const refresh = useRefresh();
  const { items, unreadable } = useUnsent();
  const [parked, waiting] = partition(items, ({ state }) => state === 'parked');
  const sendNow = async () => {
    outbox.wake();
    await refresh();
  };

  return (
    <Screen readable title={t('title')}>
      {items.length + unreadable.length === 0 && (
        <EmptyState icon="cloud-done-outline" tone="green" title={t('emptyTitle')} message={t('empty')} />
      )}
      {parked.length + unreadable.length > 0 && (
        <Section title={t('stuck')}>
          {parked.map((item) => (
            <UnsentCard key={item.id} item={item} />
          ))}
          {unreadable.map((item) => (
            <UnreadableCard key={item.id} item={item} />
          ))}
        </Section>
      )}
      {waiting.length > 0 && (
        <Section
          title={t('waiting')}
          description={t(waiting.every(({ hold }) => hold) ? 'onHold' : online ? 'waitingOnline' : 'waitingOffline')}
          action={<Button compact variant="text" label={t('sendNow')} onPress={sendNow} />}
        >
          {waiting.map((item) => (
            <UnsentCard key={item.id} item={item} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
