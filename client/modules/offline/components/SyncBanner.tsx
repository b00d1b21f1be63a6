import { useOnline } from '@/common/api/connection';
import { Banner } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { offlineStrings } from '@/i18n/en/offline';
import { useUnsent } from '@/sync';
import { useLingering } from '../hooks/useLingering';
import { useNewRelease } from '../services/release';

/** An ordinary send is over before this, so the page does not jump for it. */
const SLOW_AFTER_MS = 8000;

/** The banner for being offline and for changes that are unsent or refused. */
export function SyncBanner() {
  const { t } = useTranslation(offlineStrings);
  const navigation = useAppNavigation();
  const online = useOnline();
  const { items, unreadable } = useUnsent();
  const reload = useNewRelease((release) => release.reload);
  const slow = useLingering(online ? items[0]?.key : undefined, SLOW_AFTER_MS);

  const count = items.length + unreadable.length;
  const stuck = items.filter(({ state }) => state === 'parked').length + unreadable.length;
  const limit = items.find(({ hold }) => hold && !hold.behind)?.hold?.reason;
  const action =
    count > 0 ? { label: t('banner.unsent', { count }), onPress: () => navigation.navigate('Unsent') } : undefined;
  const strip = { strip: true, action, testID: 'sync-banner' };

  if (!online) return <Banner {...strip} icon="cloud-offline-outline" message={t('banner.offline')} />;
  if (stuck > 0) return <Banner {...strip} tone="red" message={t('banner.stuck', { count: stuck })} />;
  if (limit) return <Banner {...strip} icon="hourglass-outline" message={limit} />;
  if (!reload)
    return slow ? <Banner {...strip} tone="blue" icon="cloud-upload-outline" message={t('banner.slow')} /> : null;
  return (
    <Banner
      {...strip}
      tone="indigo"
      icon="sparkles-outline"
      message={t('banner.update')}
      action={{ label: t('banner.reload'), onPress: reload }}
    />
  );
}
