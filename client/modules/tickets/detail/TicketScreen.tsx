import { useAppNavigation, useParams } from '@/common/navigation';
import { TicketPane } from './TicketPane';

export function TicketScreen() {
  const { id } = useParams<'Ticket'>();
  const navigation = useAppNavigation();
  const leave = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tickets'));
  return <TicketPane ticketId={id} onMovedAway={leave} />;
}
