import { Banner, Button } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useTranslation } from '@/i18n';
import { ssoStartupStrings } from '@/i18n/en/sso.startup';
import { useConfirmation } from '../hooks/useConfirmation';

type ConfirmProps = { variant: 'solid' | 'tinted'; onConfirmed: () => void };

export function ConfirmWithOrganization({ variant, onConfirmed }: ConfirmProps) {
  const { t } = useTranslation(ssoStartupStrings);
  const { start, busy, error } = useConfirmation(onConfirmed);
  return (
    <>
      <Button variant={variant} icon="business-outline" label={t('button')} busy={busy} onPress={start} />
      {error !== undefined && <Banner tone="red" message={errorMessage(error)} />}
    </>
  );
}
