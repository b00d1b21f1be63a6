import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { Banner } from '@/common/components';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';

/** Says that the work waits for the reader, or why some of it was not done. */
export function WorkNotice({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(requestStrings);
  const { tickets, awaitsAnswer, carriedOut, partlyCarriedOut, outcomeNote: note } = request;
  if (awaitsAnswer) {
    const queues = tickets.flatMap((ticket) => (ticket.awaitsAnswer ? ticket.queueName : [])).join(', ');
    return <Banner icon="chatbubble-outline" message={t('notice.awaitsAnswer', { queues })} />;
  }
  if (carriedOut !== false || !note) return null;
  return <Banner message={t(partlyCarriedOut ? 'notice.partlyCarriedOut' : 'notice.notCarriedOut', { note })} />;
}
