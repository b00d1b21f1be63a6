import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { EmptyState } from '@/common/components';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { useTicketCounts } from '../../services/api';
import { isFiltered, readView, unfiltered, type ListView } from '../../services/list/listView';

type NoTicketsProps = { view: ListView; onChange: (view: ListView) => void; onCreate: () => void };

export function NoTickets({ view, onChange, onCreate }: NoTicketsProps) {
  const { t } = useTranslation(ticketStrings);
  const works = useAllows(WORKS_TICKETS);
  const queues = useTicketCounts().data?.queues;
  if (queues && view.queueId && !queues.some(({ id }) => id === view.queueId)) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('empty.foreign')}
        message={t('empty.foreignHint')}
        action={{ label: t('empty.showOwn'), onPress: () => onChange(readView({ view: 'mine' })) }}
      />
    );
  }
  if (view.q || isFiltered(view)) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('empty.filtered')}
        message={t(view.q ? 'empty.searchHint' : 'empty.filteredHint')}
        action={isFiltered(view) && { label: t('filter.clear'), onPress: () => onChange(unfiltered(view)) }}
      />
    );
  }
  if (view.view === 'following')
    return <EmptyState icon="eye-outline" title={t('empty.following')} message={t('empty.followingHint')} />;
  const absence = !works || view.view === 'asked' ? 'own' : queues?.length === 0 ? 'noQueue' : 'queue';
  return (
    <EmptyState
      title={t(`empty.${absence}`)}
      message={t(`empty.${absence}Hint`)}
      action={{ icon: 'add', label: t(works ? 'create.title' : 'create.report'), onPress: onCreate }}
    />
  );
}
