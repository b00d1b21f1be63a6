import type { RequestDetail, RequestPart } from '@schooldesk/contract/requests/schemas';
import { Pill } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { Gallery } from '@/modules/attachments';
import { StatusPill } from '@/modules/tickets/components/marks';
import { Steps } from '@/modules/tickets/components/steps/Steps';
import { WorkCard } from './WorkCard';

/** One queue's part of the work. */
export function TicketCard({ request, ticket }: { request: RequestDetail; ticket: RequestPart }) {
  const { t } = useTranslation(requestStrings);
  const navigation = useAppNavigation();
  const { id, status, outcome } = ticket;
  // The files of its replies are in the conversation.
  const files = ticket.attachments.map((file) => ({ ...file, messageId: file.messageId ?? id }));
  return (
    <WorkCard
      request={request}
      ticketId={id}
      link={{
        icon: 'ticket-outline',
        title: t('work.ticket', { number: ticket.number }),
        subtitle: joinWithDots(ticket.queueName, ticket.assigneeName ?? t('work.unassigned')),
        trailing:
          request.tickets.length === 1 ? undefined : outcome?.carriedOut === false ? (
            <Pill tone="grey" label={t('status.not_carried_out')} />
          ) : (
            <StatusPill status={status} />
          ),
        onPress: ticket.canOpen ? () => navigation.navigate('Ticket', { id }) : undefined,
      }}
    >
      <Steps ticket={ticket} tickable={ticket.canWork} />
      <Gallery parentId={id} messageId={id} attachments={files} />
    </WorkCard>
  );
}
