import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { useAppNavigation } from '@/common/navigation';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { Steps } from '@/modules/tickets/components/steps/Steps';
import { WorkCard } from './WorkCard';

export function TicketCard({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(requestStrings);
  const navigation = useAppNavigation();
  const { ticket } = request;
  if (!ticket) return null;
  return (
    <WorkCard
      request={request}
      link={{
        icon: 'ticket-outline',
        title: t('work.ticket', { number: ticket.number }),
        subtitle: joinWithDots(ticket.queueName, ticket.assigneeName ?? t('work.unassigned')),
        onPress: ticket.canOpen ? () => navigation.navigate('Ticket', { id: ticket.id }) : undefined,
      }}
    >
      <Steps ticket={{ ...ticket, steps: request.steps }} tickable={request.canWork} />
    </WorkCard>
  );
}
