import { statusMovesFrom, type TicketStatus } from '@schooldesk/contract/tickets/rules';
import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import { hasStatus } from '@/common/api/errors';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { offlineStrings } from '@/i18n/en/offline';
import { useWorkedQueues } from '@/modules/queues/services/api';
import { statusLabel } from '@/modules/tickets/looks';
import { useTicketRecord } from '@/modules/tickets/services/api';
import type { Conflict } from '../services/items';

/** The ticket of a conflict, and why the server would refuse the change if it were sent again. */
export function useReapplying({ lane, body, shown, refusal }: Conflict): { ticket?: TicketDetail; obstacle?: string } {
  const { t } = useTranslation(offlineStrings);
  const { user } = useAccount();
  const { data: ticket, error } = useTicketRecord(lane);
  const workers = useWorkedQueues().data?.items.find(({ id }) => id === ticket?.queueId)?.workers;

  if (hasStatus(error, 403) || hasStatus(error, 404)) return { obstacle: t('conflict.notWorked') };
  if (ticket?.canWork === false) return { ticket, obstacle: t('conflict.notWorked') };
  if (ticket?.status === 'closed') return { ticket, obstacle: t('conflict.closed') };
  if (body.field === 'status') {
    const [from, to] = [refusal.serverSide.value as TicketStatus, body.to as TicketStatus];
    if (from !== to && !statusMovesFrom(from).includes(to))
      return { ticket, obstacle: t('conflict.illegal', { from: statusLabel(from), to: statusLabel(to) }) };
  }
  if (body.field === 'assignee' && body.to && body.to !== user.id && workers?.every(({ id }) => id !== body.to))
    return { ticket, obstacle: t('conflict.unfit', { name: shown?.toName, queue: ticket?.queueName }) };
  return { ticket };
}
