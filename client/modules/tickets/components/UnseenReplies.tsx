import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import { Text } from '@/common/components';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import type { ServerSide } from '@/sync/outbox/types';
import { Message } from './detail/Message';

/** Whether this copy of the ticket is new enough to show the replies that a change ran into. */
export const showsReplies = (ticket: TicketDetail | undefined, { replyIds = [], version }: ServerSide) =>
  replyIds.length === 0 || (ticket !== undefined && ticket.version >= version);

export function UnseenReplies({ ticket, serverSide }: { ticket?: TicketDetail; serverSide: ServerSide }) {
  const { t } = useTranslation(ticketDetailStrings);
  if (!showsReplies(ticket, serverSide)) {
    return (
      <Text variant="bodySmall" color="secondary">
        {t('thread.replyNotLoaded')}
      </Text>
    );
  }
  return ticket?.messages
    .filter(({ id }) => serverSide.replyIds?.includes(id))
    .map((reply) => <Message key={reply.id} testID="unseen-reply" message={reply} attachments={ticket.attachments} />);
}
