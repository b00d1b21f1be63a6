import { READS_NOTIFICATIONS } from '@schooldesk/contract/notifications/rules';
import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Banner, Card, Toggle } from '@/common/components';
import { onPlainHttp } from '@/common/device/plainHttp';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { notificationStrings } from '@/i18n/en/notifications';
import { usePushChoice } from '../hooks/usePushChoice';
import { tray } from '../services/push/tray';

/** Looks again whenever the user comes back, as from the system's settings. */
function DeniedNote() {
  const { t } = useTranslation(notificationStrings);
  const [allowed, setAllowed] = useState(true);
  useEffect(() => {
    const look = () => void tray.isAllowed().then(setAllowed, noop);
    look();
    const subscription = AppState.addEventListener('change', look);
    return () => subscription.remove();
  }, []);
  return !allowed && <Banner message={t(onPlainHttp ? 'push.needsHttps' : 'push.denied')} />;
}

export function PushSetting() {
  const { t } = useTranslation(notificationStrings);
  const [on, choose] = usePushChoice();
  const [asking, setAsking] = useState(false);
  if (!useAllows(READS_NOTIFICATIONS)) return null;
  const change = async (wanted: boolean) => {
    choose(wanted);
    if (!wanted) return;
    setAsking(true);
    // A question that fails leaves access denied, which the note then says.
    await tray.askAccess().catch(noop);
    setAsking(false);
  };
  return (
    <Card>
      <Toggle label={t('push.label')} hint={t('push.hint')} value={on} onChange={(wanted) => void change(wanted)} />
      {on && !asking && <DeniedNote />}
    </Card>
  );
}
