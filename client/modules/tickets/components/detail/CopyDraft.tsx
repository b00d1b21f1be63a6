import { Button } from '@/common/components';
import { copyText } from '@/common/device/clipboard';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { useMessageDraft } from '../../hooks/detail/useSending';

/** A ticket can close or leave the user's sight over a draft, whose words must stay within reach. */
export function CopyDraft({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation(ticketDetailStrings);
  const { body } = useMessageDraft(ticketId).value;
  if (!body) return null;
  return <Button variant="tinted" icon="copy-outline" label={t('copyDraft')} onPress={() => copyText(body)} />;
}
