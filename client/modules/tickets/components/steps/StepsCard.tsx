import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import { Card } from '@/common/components';
import { useSteps } from '../../hooks/detail/useSteps';
import { Steps } from './Steps';

export function StepsCard({ ticket }: { ticket: TicketDetail }) {
  if (useSteps(ticket).steps.length === 0) return null;
  return (
    <Card testID="ticket-steps">
      <Steps ticket={ticket} tickable={ticket.canWork && ticket.status !== 'closed'} />
    </Card>
  );
}
