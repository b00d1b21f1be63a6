import { Button, Icon, Inline, Text } from '@/common/components';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { heldMailStrings } from '@/i18n/en/heldMail';
import { saveOriginal } from '../services/api';

type CameByEmailProps = { ticketId: string; messageId: string; offersOriginal?: boolean };

export function CameByEmail({ ticketId, messageId, offersOriginal }: CameByEmailProps) {
  const { t } = useTranslation(heldMailStrings);
  const save = () => saveOriginal(ticketId, messageId).catch(toastFailure);
  return (
    <Inline wrap>
      <Icon name="mail-outline" size={14} color="secondary" />
      <Text variant="caption" color="secondary">
        {t('cameByEmail')}
      </Text>
      {offersOriginal && <Button compact variant="text" label={t('original')} onPress={save} />}
    </Inline>
  );
}
