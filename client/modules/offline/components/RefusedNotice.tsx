import { Banner } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { offlineStrings } from '@/i18n/en/offline';
import { type OutboxItem, useParked, useUnsent } from '@/sync';

function Notice({ item: { label, lane, refusal } }: { item: OutboxItem }) {
  const { t } = useTranslation(offlineStrings);
  const navigation = useAppNavigation();
  const count = useUnsent().items.filter((other) => other.lane === lane && other.hold?.behind === label).length;
  return (
    <Banner
      tone="red"
      testID="refused-notice"
      message={t(count > 0 ? 'holdsUp' : 'notSent', { label, count, reason: refusal?.detail })}
      action={{ label: t('action.review'), onPress: () => navigation.navigate('Unsent') }}
    />
  );
}

/** Tells on a record's own screen which of its changes the server refused, and why. */
export function RefusedNotice({ recordId }: { recordId: string }) {
  // A file says so in its own row, unless it was to bring its message with it.
  const item = useParked(recordId).find(({ file, body }) => !file || body?.postAs);
  return item ? <Notice item={item} /> : null;
}
