import { REQUEST_DEFINITIONS, REQUEST_TYPES } from '@schooldesk/contract/requests/catalog';
import { type RequestView, SUBMITS_REQUESTS } from '@schooldesk/contract/requests/rules';
import { Chip, ChipRow, EmptyState, FilterChip, PagedList, Screen, Tabs } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { ExportButton } from '@/modules/exports/components/ExportButton';
import { useRequestList } from '../hooks/lists';
import { useListKeys } from '../hooks/useListKeys';
import { iconOf } from '../looks';
import { queryOf, type RequestFilter, STATUS_FILTERS, useAwaitingCount } from '../services/api';
import { RequestRow } from './RequestRow';

const TYPE_OPTIONS = REQUEST_TYPES.map((value) => {
  const definition = REQUEST_DEFINITIONS[value];
  return { value, label: definition.label, icon: iconOf(definition) };
});
const STATUS_OPTIONS = STATUS_FILTERS.map((value) => ({ value, label: requestStrings.t(`status.${value}`) }));
const UNFILTERED = { type: undefined, status: undefined };

interface RequestListProps {
  views: RequestView[];
  filter: RequestFilter;
  selectedId?: string;
  onFilter: (change: Partial<RequestFilter>) => void;
  onOpen: (id: string) => void;
  onStep: (id: string) => void;
}

export function RequestList({ views, filter, selectedId, onFilter, onOpen, onStep }: RequestListProps) {
  const { t } = useTranslation(requestStrings);
  const navigation = useAppNavigation();
  const submits = useAllows(SUBMITS_REQUESTS);
  const count = useAwaitingCount();
  const { query, items } = useRequestList(filter);
  const list = useListKeys(items, selectedId, onStep);
  const { view, type, status } = filter;
  const create = { label: t('new'), onPress: () => navigation.navigate('NewRequest') };

  // What has waited longest is a way to read All, since a fifth tab would not fit.
  const offersWaiting = views.includes('waiting');
  const showWaiting = (on: boolean) => onFilter({ view: on ? 'waiting' : 'all', status: undefined });
  const tabs = views
    .filter((value) => value !== 'waiting')
    .map((value) => {
      const label = t(`view.${value}`);
      return { value, label: value === 'awaiting' && count ? t('viewWithCount', { view: label, count }) : label };
    });
  const toolbar = (
    <>
      {views.length > 1 && (
        <Tabs
          label={t('title')}
          tabs={tabs}
          value={view === 'waiting' ? 'all' : view}
          onChange={(next) => onFilter({ view: next, ...UNFILTERED })}
        />
      )}
      <ChipRow>
        <FilterChip
          label={t('filter.type')}
          options={TYPE_OPTIONS}
          value={type}
          onChange={(next) => onFilter({ type: next })}
          onClear={() => onFilter({ type: undefined })}
        />
        {view !== 'awaiting' && view !== 'waiting' && (
          <FilterChip
            label={t('filter.status')}
            options={STATUS_OPTIONS}
            value={status}
            onChange={(next) => onFilter({ status: next })}
            onClear={() => onFilter({ status: undefined })}
          />
        )}
        {offersWaiting && view !== 'mine' && view !== 'decided' && (
          <Chip
            label={t('view.waiting')}
            selected={view === 'waiting'}
            onPress={() => showWaiting(view !== 'waiting')}
          />
        )}
      </ChipRow>
    </>
  );
  const filtered = Boolean(type ?? status);
  const absence = filtered ? 'filtered' : view;
  const empty = (
    <EmptyState
      icon="checkmark-done-circle-outline"
      title={t(`empty.${absence}.title`)}
      message={t(`empty.${absence}.message`)}
      action={
        filtered
          ? { label: t('filter.clear'), onPress: () => onFilter(UNFILTERED) }
          : submits && view === 'mine' && create
      }
    />
  );
  return (
    <Screen
      title={t('title')}
      scroll={false}
      toolbar={toolbar}
      actions={Boolean(items?.length) && <ExportButton list="requests" query={queryOf(filter)} />}
      add={submits && { ...create, shortLabel: t('newShort') }}
    >
      <PagedList
        {...list}
        query={query}
        items={items}
        empty={empty}
        renderItem={({ item }) => (
          <RequestRow request={item} view={view} selected={item.id === selectedId} onOpen={onOpen} />
        )}
      />
    </Screen>
  );
}
