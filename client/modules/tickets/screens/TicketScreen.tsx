import { useRef } from 'react';
import { useAppNavigation, useParams } from '@/common/navigation';
import { type TicketHandle, TicketPane } from '../components/detail/TicketPane';
import { useTicketKeys } from '../hooks/useTicketKeys';

export function TicketScreen() {
  const { id } = useParams<'Ticket'>();
  const navigation = useAppNavigation();
  const ticket = useRef<TicketHandle>(null);
  useTicketKeys(ticket);
  const leave = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tickets'));
  return <TicketPane ref={ticket} focused ticketId={id} onMovedAway={leave} />;
}
