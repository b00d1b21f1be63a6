import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { TicketView } from '@schooldesk/contract/tickets/views';
import type { IconName, Option } from '@/common/components';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { digitFor } from '../../components/pickers';
import { useTicketCounts } from '../../services/api';
import type { ListView } from '../../services/list/listView';

/** Somewhere that tickets come from: a queue, or a view across queues. */
export type Source = Option & { params: Pick<ListView, 'view' | 'queueId'> };

const QUEUE_ICONS = {
  it: 'laptop-outline',
  facilities: 'construct-outline',
  dispatch: 'git-branch-outline',
  other: 'albums-outline',
} as const;

export function useSources({ view, queueId }: ListView): { sources: Source[]; current?: Source } {
  const { t } = useTranslation(ticketStrings);
  const works = useAllows(WORKS_TICKETS);
  const counts = useTicketCounts().data;
  const named = (value: TicketView, label: string, icon: IconName, count?: number): Source => ({
    value,
    label,
    icon,
    detail: count?.toLocaleString(),
    params: { view: value },
  });
  const queues = (counts?.queues ?? []).map(({ id, name, kind, count }) => ({
    value: id,
    label: name,
    icon: QUEUE_ICONS[kind],
    detail: count.toLocaleString(),
    params: { queueId: id },
  }));
  const sources: Source[] = works
    ? [
        named('mine', t('view.mine'), 'person-outline', counts?.views.mine),
        named('unassigned', t('view.unassigned'), 'file-tray-outline', counts?.views.unassigned),
        named('overdue', t('view.overdue'), 'alarm-outline', counts?.views.overdue),
        ...queues,
        named('asked', t('view.asked'), 'megaphone-outline'),
        named('all', t('view.all'), 'layers-outline'),
        // Last, so that its coming and going changes no other's digit.
        ...(counts?.follows || view === 'following' ? [named('following', t('view.following'), 'eye-outline')] : []),
      ]
    : [
        named('asked', t('view.own'), 'layers-outline'),
        named('mine', t('view.ownOpen'), 'ticket-outline', counts?.views.mine),
      ];
  return {
    sources: sources.map((source, index) => ({ ...source, shortcut: digitFor(index) })),
    current: sources.find(({ value }) => value === (queueId ?? view)),
  };
}
