import { REQUEST_TYPES } from '@schooldesk/contract/requests/catalog';
import { DECIDES_REQUESTS, OVERSEES_REQUESTS, type RequestView } from '@schooldesk/contract/requests/rules';
import { EmptyState, SplitView } from '@/common/components';
import { useOpenRecord, useParams, useShow } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { RequestList } from '../components/RequestList';
import { RequestPane } from '../components/RequestPane';
import { STATUS_FILTERS } from '../services/api';

function useViews(): [RequestView, ...RequestView[]] {
  const decides = useAllows(DECIDES_REQUESTS);
  const oversees = useAllows(OVERSEES_REQUESTS);
  if (oversees) return ['awaiting', 'waiting', 'mine', 'decided', 'all'];
  return decides ? ['awaiting', 'mine', 'decided'] : ['mine'];
}

export function RequestsScreen() {
  const { t } = useTranslation(requestStrings);
  const show = useShow<'Requests'>();
  const { selectedId, open, step, onBack } = useOpenRecord('Request');
  const { view, type, status } = useParams<'Requests'>() ?? {};
  const views = useViews();
  const filter = {
    view: views.find((known) => known === view) ?? views[0],
    type: REQUEST_TYPES.find((known) => known === type),
    status: STATUS_FILTERS.find((known) => known === status),
  };
  return (
    <SplitView
      list={
        <RequestList
          views={views}
          filter={filter}
          selectedId={selectedId}
          onFilter={show}
          onOpen={open}
          onStep={step}
        />
      }
      detail={selectedId && <RequestPane key={selectedId} id={selectedId} onBack={onBack} />}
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
