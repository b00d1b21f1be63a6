import { REQUEST_TYPES } from '@schooldesk/contract/requests/catalog';
import {
  DECIDES_REQUESTS,
  OVERSEES_REQUESTS,
  REQUEST_STATUSES,
  type RequestView,
} from '@schooldesk/contract/requests/rules';
import { EmptyState, SplitView } from '@/common/components';
import { useAppNavigation, useParams } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { RequestList } from '../components/RequestList';
import { RequestPane } from '../components/RequestPane';

function useViews(): [RequestView, ...RequestView[]] {
  const decides = useAllows(DECIDES_REQUESTS);
  const oversees = useAllows(OVERSEES_REQUESTS);
  if (oversees) return ['awaiting', 'mine', 'decided', 'all'];
  return decides ? ['awaiting', 'mine', 'decided'] : ['mine'];
}

export function RequestsScreen() {
  const { t } = useTranslation(requestStrings);
  const navigation = useAppNavigation<'Requests'>();
  const { wide } = useLayout();
  const { view, type, status, selected } = useParams<'Requests'>() ?? {};
  const views = useViews();
  const filter = {
    view: views.find((known) => known === view) ?? views[0],
    type: REQUEST_TYPES.find((known) => known === type),
    status: REQUEST_STATUSES.find((known) => known === status),
  };
  const open = (id: string) => (wide ? navigation.setParams({ selected: id }) : navigation.navigate('Request', { id }));
  const close = () => navigation.setParams({ selected: undefined });
  return (
    <SplitView
      list={
        <RequestList
          views={views}
          filter={filter}
          selectedId={selected}
          onFilter={(change) => navigation.setParams(change)}
          onOpen={open}
        />
      }
      detail={selected && <RequestPane key={selected} id={selected} onBack={wide ? undefined : close} />}
      placeholder={
        <EmptyState
          icon="checkmark-done-circle-outline"
          title={t('empty.pane.title')}
          message={t('empty.pane.message')}
        />
      }
    />
  );
}

export function RequestScreen() {
  const { id } = useParams<'Request'>();
  return <RequestPane key={id} id={id} />;
}
