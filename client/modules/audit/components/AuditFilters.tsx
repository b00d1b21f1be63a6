import { AUDIT_KINDS } from '@schooldesk/contract/audit/rules';
import type { AuditFilter } from '@schooldesk/contract/audit/schemas';
import { READS_PEOPLE } from '@schooldesk/contract/people/rules';
import { useState } from 'react';
import { ChipRow, FilterChip } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useAllows } from '@/common/session/access';
import { useAfterPause } from '@/common/useAfterPause';
import { useTranslation } from '@/i18n';
import { auditStrings } from '@/i18n/en/audit';
import { useServerSearch } from '@/modules/lookup/services/api';
import { TYPING_PAUSE_MS, useUserSearch } from '@/modules/users/hooks/useUserSearch';
import { useFilteredUser } from '../services/api';
import { DatesFilter } from './DatesFilter';

type FilterProps = { filter: AuditFilter; onChange: (change: AuditFilter) => void };

function UserFilter({ filter: { userId }, onChange }: FilterProps) {
  const { t } = useTranslation(auditStrings);
  const [typed, setTyped] = useState('');
  const found = useUserSearch(typed);
  const chosen = useFilteredUser(userId).data;
  return (
    <FilterChip
      label={t('user')}
      options={(found.items ?? []).map(({ id, name, email }) => ({ value: id, label: name, description: email }))}
      value={userId}
      valueLabel={userId && (chosen?.name ?? t('oneUser'))}
      loading={found.isPending}
      emptyText={found.error ? errorMessage(found.error) : undefined}
      onOpen={() => setTyped('')}
      onSearch={setTyped}
      onChange={(picked) => onChange({ userId: picked })}
      onClear={() => onChange({ userId: undefined })}
    />
  );
}

/** The name comes from a search or from the entries, since reading the record would be logged as opening it. */
function PersonFilter({ filter: { personId }, onChange, name }: FilterProps & { name?: string | null }) {
  const { t } = useTranslation(auditStrings);
  const [typed, setTyped] = useState('');
  const q = useAfterPause(typed.trim(), TYPING_PAUSE_MS);
  const found = useServerSearch({ q, only: 'people' }, q !== '');
  const people = (q && found.data?.people) || [];
  const searched = people.find(({ id }) => id === personId)?.name;
  return (
    <FilterChip
      label={t('person')}
      options={people.map((person) => ({ value: person.id, label: person.name, description: person.externalId }))}
      value={personId}
      valueLabel={personId && (searched ?? name ?? t('onePerson'))}
      loading={found.isFetching}
      emptyText={found.error ? errorMessage(found.error) : q ? undefined : t('typeName')}
      onOpen={() => setTyped('')}
      onSearch={setTyped}
      onChange={(picked) => onChange({ personId: picked })}
      onClear={() => onChange({ personId: undefined })}
    />
  );
}

export function AuditFilters({ personName, ...props }: FilterProps & { personName?: string | null }) {
  const { t } = useTranslation(auditStrings);
  const { filter, onChange } = props;
  const seesPeople = useAllows(READS_PEOPLE);
  return (
    <ChipRow>
      <FilterChip
        label={t('kind.label')}
        options={AUDIT_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
        value={filter.kind}
        onChange={(kind) => onChange({ kind })}
        onClear={() => onChange({ kind: undefined })}
      />
      <UserFilter {...props} />
      {seesPeople && <PersonFilter {...props} name={personName} />}
      <DatesFilter from={filter.from} to={filter.to} onChange={onChange} />
    </ChipRow>
  );
}
