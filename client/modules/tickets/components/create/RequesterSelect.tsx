import { useState } from 'react';
import { Avatar, Select } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import type { PickedRequester } from '../../hooks/useNewTicket';
import { useRequesterSearch } from '../../services/api';

type RequesterSelectProps = {
  value: PickedRequester | null;
  error?: string;
  hint?: string;
  /** A ticket that exists always has one. */
  required?: boolean;
  onChange: (requester: PickedRequester | null) => void;
};

const keyOf = ({ id, personId }: PickedRequester) => id ?? personId ?? '';

export function RequesterSelect({ value, error, hint, required, onChange }: RequesterSelectProps) {
  const { t } = useTranslation(ticketStrings);
  const [typed, setTyped] = useState<string>();
  const { data, error: failure, isLoading, isPlaceholderData } = useRequesterSearch(typed);
  const found = data?.items ?? [];
  const pick = (chosen: string) =>
    found
      .filter((requester) => keyOf(requester) === chosen)
      .forEach(({ id, personId, name, location }) => onChange({ id, personId, name, location }));
  return (
    <Select
      optional={!required}
      hint={hint}
      label={t('create.requester')}
      placeholder={t('create.requesterDefault')}
      options={found.map((requester) => ({
        value: keyOf(requester),
        label: requester.name,
        description: joinWithDots(
          requester.email ?? joinWithDots(requester.role, requester.location),
          requester.id ? undefined : t('create.noAccount'),
        ),
        leading: <Avatar name={requester.name} size={28} />,
      }))}
      value={value && keyOf(value)}
      error={error}
      valueLabel={value?.name}
      loading={isLoading || isPlaceholderData}
      emptyText={failure ? errorMessage(failure) : t('create.noRequester')}
      onOpen={() => setTyped('')}
      onSearch={setTyped}
      onChange={pick}
      onClear={required ? undefined : () => onChange(null)}
    />
  );
}
