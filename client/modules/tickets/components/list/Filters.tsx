import { PRIORITIES, type Priority, STATUSES, TICKET_LIMITS, WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { TicketSort } from '@schooldesk/contract/tickets/views';
import { uniq, uniqBy } from 'es-toolkit';
import { memo, useState } from 'react';
import { Avatar, FilterChip, type Option } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { emailIfNamesake } from '@/common/namesakes';
import { useAccount, useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { schoolStrings } from '@/i18n/en/schools';
import { ticketStrings } from '@/i18n/en/tickets';
import { ticketListStrings } from '@/i18n/en/tickets.list';
import { useWorkedQueues } from '@/modules/queues/services/api';
import { EntryFilter } from '@/modules/schools/components/EntryFilter';
import { useCategories } from '@/modules/schools/hooks/useCategories';
import { useSchools } from '@/modules/schools/hooks/useSchools';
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

/** The table's headings offer the rest. */
const USUAL_SORTS: TicketSort[] = ['newest', 'oldest', 'priority', 'due'];

const sortOptions = (current: TicketSort) =>
  uniq([...USUAL_SORTS, current]).map((sort) => ({ value: sort, label: ticketListStrings.t(`sort.${sort}`) }));

/** The chips over the list. Someone who only reports problems has just the status. */
export const Filters = memo(function Filters({ view, onChange }: FilterProps) {
  const { t } = useTranslation(ticketStrings);
  const { t: place } = useTranslation(schoolStrings);
  const works = useAllows(WORKS_TICKETS);
  const schools = useSchools();
  const categories = useCategories();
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
          <EntryFilter
            label={place('school')}
            choices={schools}
            value={view.schoolId}
            onChange={(schoolId) => onChange({ schoolId })}
          />
          <FilterChip<Priority>
            multiple
            label={t('filter.priority')}
            options={PRIORITY_OPTIONS}
            value={view.priorities}
            onChange={(priorities) => onChange({ priorities })}
            onClear={() => onChange({ priorities: [] })}
          />
          {view.view !== 'mine' && view.view !== 'unassigned' && <AssigneeFilter view={view} onChange={onChange} />}
          <EntryFilter
            label={place('category')}
            choices={categories}
            value={view.categoryId}
            onChange={(categoryId) => onChange({ categoryId })}
          />
          <LocationFilter view={view} onChange={onChange} />
          {/* The server lists what a search finds newest first. */}
          {!view.q && (
            <FilterChip
              label={t('filter.sort')}
              options={sortOptions(view.sort)}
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
  const part = typed?.trim().slice(0, TICKET_LIMITS.location);
  const anyWithPart = part ? [{ value: part, label: ticketListStrings.t('containing', { part }) }] : [];
  const rooms = (data?.items ?? []).map((name) => ({ value: name, label: name }));
  return (
    <FilterChip
      label={t('filter.location')}
      options={uniqBy([...anyWithPart, ...rooms], ({ value }) => value)}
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
