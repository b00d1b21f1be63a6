import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { toast } from '@/common/components';
import { useLatestCallback } from '@/common/useLatestCallback';
import { useTranslation } from '@/i18n';
import { notificationStrings } from '@/i18n/en/notifications';
import { useApiQuery } from '@/sync';
import { useOpenItem } from '../hooks/inbox';
import { usePushChoice } from '../hooks/usePushChoice';
import { LocalPushChannel } from '../push/localChannel';
import { tray } from '../push/tray';
import type { PushChannel } from '../push/types';

function useChannel(channel: PushChannel): void {
  const { t } = useTranslation(notificationStrings);
  const open = useLatestCallback(useOpenItem());
  useEffect(() => {
    const stop = channel.onMessage(({ notice, state }) => {
      if (state === 'opened') open(notice);
      if (state === 'blocked') toast.info(notice.title, { label: t('open'), onPress: () => open(notice) });
    });
    void channel.register();
    return () => {
      stop();
      channel.unregister().catch(noop);
    };
  }, [channel, open, t]);
}

function LocalPush() {
  const [channel] = useState(() => new LocalPushChannel(tray));
  useChannel(channel);
  // An answer left over from the last time that push was on would make everything since then look new.
  const { data, isFetchedAfterMount } = useApiQuery('GET /notifications', {
    topic: 'notifications',
    query: { limit: 20 },
    staleTime: 0,
  });
  useEffect(() => {
    if (data && isFetchedAfterMount) void channel.receive(data.items);
  }, [channel, data, isFetchedAfterMount]);
  return null;
}

export function PushListener() {
  const [on] = usePushChoice();
  return on && <LocalPush />;
}
