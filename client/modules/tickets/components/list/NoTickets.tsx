import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { EmptyState } from '@/common/components';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { isFiltered, unfiltered, type ListView } from '../../services/list/listView';

type NoTicketsProps = { view: ListView; onChange: (view: ListView) => void; onCreate: () => void };

export function NoTickets({ view, onChange, onCreate }: NoTicketsProps) {
  const { t } = useTranslation(ticketStrings);
  const works = useAllows(WORKS_TICKETS);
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
  return (
    <EmptyState
      title={t(works ? 'empty.queue' : 'empty.own')}
      message={t(works ? 'empty.queueHint' : 'empty.ownHint')}
      action={{ icon: 'add', label: t(works ? 'create.title' : 'create.report'), onPress: onCreate }}
    />
  );
}
