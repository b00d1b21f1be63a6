import { useState } from 'react';
import { Avatar, Select } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import type { PickedRequester } from '../../hooks/useNewTicket';
import { useRequesterSearch } from '../../services/api';

type RequesterSelectProps = {
  value: PickedRequester | null;
  error?: string;
  onChange: (requester: PickedRequester | null) => void;
};

export function RequesterSelect({ value, error, onChange }: RequesterSelectProps) {
  const { t } = useTranslation(ticketStrings);
  const [typed, setTyped] = useState<string>();
  const { data, error: failure, isLoading, isPlaceholderData } = useRequesterSearch(typed);
  const found = data?.items ?? [];
  const pick = (chosen: string) =>
    found.filter(({ id }) => id === chosen).forEach(({ id, name, location }) => onChange({ id, name, location }));
  return (
    <Select
      optional
      label={t('create.requester')}
      placeholder={t('create.requesterDefault')}
      options={found.map(({ id, name, email }) => ({
        value: id,
        label: name,
        description: email,
        leading: <Avatar name={name} size={28} />,
      }))}
      value={value?.id}
      error={error}
      valueLabel={value?.name}
      loading={isLoading || isPlaceholderData}
      emptyText={failure ? errorMessage(failure) : t('create.noRequester')}
      onOpen={() => setTyped('')}
      onSearch={setTyped}
      onChange={pick}
      onClear={() => onChange(null)}
    />
  );
}
