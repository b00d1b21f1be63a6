import { ACTIVITY_REPORT_MS, SHARED_IDLE_MS } from '@schooldesk/contract/auth/rules';
import { useEffect, useState } from 'react';
import { api } from '@/common/api/client';
import { Button, Sheet, Text } from '@/common/components';
import { noteTouch, readLastTouch, timeSince } from '@/common/session/idle';
import { signOutAsIdle, useSession } from '@/common/session/store';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { watchDevice } from '../services/touches';

const CHECK_EVERY_MS = 2000;
const WARNING_MS = 60_000;

/** Ends a session on a shared device by the device's own clock, so that it works offline too. */
export function IdleWatch() {
  return useSession((session) => session.sharedDevice) ? <Countdown /> : null;
}

function Countdown() {
  const { t } = useTranslation(authStrings);
  const [warning, setWarning] = useState(false);

  useEffect(() => {
    let reported = 0;
    async function check() {
      const touched = await readLastTouch();
      const left = SHARED_IDLE_MS - timeSince(touched);
      setWarning(left <= WARNING_MS);
      if (left <= 0) return signOutAsIdle();
      if (touched - reported < ACTIVITY_REPORT_MS) return;
      const before = reported;
      reported = touched;
      await api('POST /me/activity', { quiet: true }).catch(() => (reported = before));
    }
    const timer = setInterval(() => void check(), CHECK_EVERY_MS);
    const stopWatching = watchDevice(() => void check());
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);

  const stay = () => {
    noteTouch();
    setWarning(false);
  };
  return (
    <Sheet
      visible={warning}
      title={t('idle.title')}
      onClose={stay}
      footer={<Button label={t('idle.stay')} onPress={stay} />}
    >
      <Text color="secondary">{t('idle.message')}</Text>
    </Sheet>
  );
}
