import { Button, confirm, Inline, Stack, Text } from '@/common/components';
import { newId } from '@/common/storage/ids';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import { useOutbox } from '@/sync';
import type { TicketFacts } from '../../hooks/detail/useTicket';
import { detachItem } from '../../services/duplicates';
import { StatusPill } from '../marks';

/** What a requester reads in place of her duplicate's status, while its original is active. */
export function AlreadyReported({ ticket }: { ticket: TicketFacts }) {
  const { t } = useTranslation(duplicateStrings);
  const outbox = useOutbox();
  const { originalStatus } = ticket;
  const progress = originalStatus === 'new' || originalStatus === 'pending' ? originalStatus : 'open';
  const detach = async () => {
    if (await confirm({ title: t('detach.title'), message: t('detach.message'), confirmLabel: t('detach.label') }))
      await outbox.enqueue(detachItem(ticket, newId())).catch(toastFailure);
  };
  return (
    <Stack gap="xxs">
      <Inline spread wrap>
        <Inline>
          <StatusPill status={ticket.status} originalStatus={originalStatus} testID="ticket-status" />
        </Inline>
        <Button compact variant="text" label={t('detach.label')} onPress={detach} />
      </Inline>
      <Text variant="bodySmall" color="secondary">
        {t(`progress.${progress}`)} {t('willHear')}
      </Text>
    </Stack>
  );
}
