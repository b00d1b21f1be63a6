import { Button } from '@/common/components';
import { copyText } from '@/common/device/clipboard';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { useMessageDraft } from '../../hooks/detail/useSending';

/** Lets the user copy their draft when the ticket has closed or is no longer visible to them. */
export function CopyDraft({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation(ticketDetailStrings);
  const { body } = useMessageDraft(ticketId).value;
  if (!body) return null;
  return <Button variant="tinted" icon="copy-outline" label={t('copyDraft')} onPress={() => copyText(body)} />;
}
