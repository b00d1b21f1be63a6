import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { toast } from '@/common/components';
import { useLatestCallback } from '@/common/useLatestCallback';
import { useTranslation } from '@/i18n';
import { notificationStrings } from '@/i18n/en/notifications';
import { useOpenItem } from '../hooks/useOpenItem';
import { usePushChoice } from '../hooks/usePushChoice';
import { useLatestItems } from '../services/api';
import { LocalPushChannel } from '../services/push/localChannel';
import { tray } from '../services/push/tray';
import type { PushChannel } from '../services/push/types';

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
  const { data, isFetchedAfterMount } = useLatestItems();
  useEffect(() => {
    if (data && isFetchedAfterMount) void channel.receive(data.items);
  }, [channel, data, isFetchedAfterMount]);
  return null;
}

export function PushListener() {
  const [on] = usePushChoice();
  return on && <LocalPush />;
}
