import { SHARED_IDLE_MS } from '@schooldesk/contract/auth/rules';
import { Checkbox } from '@/common/components';
import { useTranslation } from '@/i18n';
import { authStartupStrings } from '@/i18n/en/auth.startup';

export function SharedDeviceChoice(choice: { value: boolean; onChange: (shared: boolean) => void }) {
  const { t } = useTranslation(authStartupStrings);
  return (
    <Checkbox
      label={t('sharedDevice')}
      hint={t('sharedDeviceHint', { minutes: SHARED_IDLE_MS / 60_000 })}
      {...choice}
    />
  );
}
