import { Button, Sheet, Text } from '@/common/components';
import { useSession } from '@/common/session/store';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { useIdleSignOut } from '../hooks/useIdleSignOut';

/** Ends a session on a shared device by the device's own clock, so that it works offline too. */
export function IdleWatch() {
  return useSession((session) => session.sharedDevice) ? <Countdown /> : null;
}

function Countdown() {
  const { t } = useTranslation(authStrings);
  const { warning, stay } = useIdleSignOut();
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
