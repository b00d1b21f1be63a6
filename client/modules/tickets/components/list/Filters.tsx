import { PRIORITIES, type Priority, STATUSES, WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { TICKET_SORTS } from '@schooldesk/contract/tickets/views';
import { uniqBy } from 'es-toolkit';
import { memo, useState } from 'react';
import { Avatar, FilterChip, type Option } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { emailIfNamesake } from '@/common/namesakes';
import { useAccount, useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { useWorkedQueues } from '@/modules/queues/services/api';
import { PRIORITY_LOOKS, priorityLabel, STATUS_LOOKS, statusLabel } from '../../looks';
import { useLocationSearch } from '../../services/api';
import type { ListView, StatusFilter } from '../../services/list/listView';

type FilterProps = { view: ListView; onChange: (change: Partial<ListView>) => void };

const STATUS_OPTIONS: Option<StatusFilter>[] = [
  {
    value: 'active',
    label: ticketStrings.t('filter.active'),
    description: ticketStrings.t('filter.activeHint'),
    icon: 'pulse-outline',
  },
  ...STATUSES.map((status) => ({ ...STATUS_LOOKS[status], value: status, label: statusLabel(status) })),
  { value: 'any', label: ticketStrings.t('filter.anyStatus'), icon: 'layers-outline' },
];

const PRIORITY_OPTIONS = [...PRIORITIES]
  .reverse()
  .map((priority) => ({ ...PRIORITY_LOOKS[priority], value: priority, label: priorityLabel(priority) }));

const SORT_OPTIONS = TICKET_SORTS.map((sort) => ({ value: sort, label: ticketStrings.t(`sort.${sort}`) }));

/** The chips over the list. Someone who only reports problems has just the status. */
export const Filters = memo(function Filters({ view, onChange }: FilterProps) {
  const { t } = useTranslation(ticketStrings);
  const works = useAllows(WORKS_TICKETS);
  return (
    <>
      <FilterChip
        label={t('filter.status')}
        options={STATUS_OPTIONS}
        value={view.status}
        active={view.status !== 'any'}
        onChange={(status) => onChange({ status })}
      />
      {works && (
        <>
          <FilterChip<Priority>
            multiple
            label={t('filter.priority')}
            options={PRIORITY_OPTIONS}
            value={view.priorities}
            onChange={(priorities) => onChange({ priorities })}
            onClear={() => onChange({ priorities: [] })}
          />
          {view.view !== 'mine' && view.view !== 'unassigned' && <AssigneeFilter view={view} onChange={onChange} />}
          <LocationFilter view={view} onChange={onChange} />
          {/* The server lists what a search finds newest first. */}
          {!view.q && (
            <FilterChip
              label={t('filter.sort')}
              options={SORT_OPTIONS}
              value={view.sort}
              active={view.sort !== 'newest'}
              onChange={(sort) => onChange({ sort })}
            />
          )}
        </>
      )}
    </>
  );
});

function AssigneeFilter({ view: { queueId, assigneeId }, onChange }: FilterProps) {
  const { t } = useTranslation(ticketStrings);
  const { user } = useAccount();
  const queues = useWorkedQueues().data?.items ?? [];
  const workers = queues.filter(({ id }) => !queueId || id === queueId).flatMap((queue) => queue.workers);
  const people = uniqBy([user, ...workers], ({ id }) => id).map((person, _, all) => ({
    value: person.id,
    label: person.id === user.id ? t('filter.me') : person.name,
    description: emailIfNamesake(person, all),
    leading: <Avatar name={person.name} />,
  }));
  const options: Option[] = [{ value: 'none', label: t('unassigned'), icon: 'file-tray-outline' }, ...people];
  const known = !assigneeId || options.some(({ value }) => value === assigneeId);
  return (
    <FilterChip
      label={t('filter.assignee')}
      options={options}
      value={assigneeId}
      valueLabel={known ? undefined : t('filter.someoneElse')}
      onChange={(chosen) => onChange({ assigneeId: chosen })}
      onClear={() => onChange({ assigneeId: undefined })}
    />
  );
}

function LocationFilter({ view: { location }, onChange }: FilterProps) {
  const { t } = useTranslation(ticketStrings);
  const [typed, setTyped] = useState<string>();
  const { data, error, isLoading, isPlaceholderData } = useLocationSearch(typed);
  return (
    <FilterChip
      label={t('filter.location')}
      options={(data?.items ?? []).map((name) => ({ value: name, label: name }))}
      value={location}
      valueLabel={location}
      loading={isLoading || isPlaceholderData}
      emptyText={error ? errorMessage(error) : undefined}
      onOpen={() => setTyped('')}
      onSearch={setTyped}
      onChange={(chosen) => onChange({ location: chosen })}
      onClear={() => onChange({ location: undefined })}
    />
  );
}
