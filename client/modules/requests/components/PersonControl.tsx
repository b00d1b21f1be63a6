import { personLabel, type PickedPerson } from '@schooldesk/contract/requests/answers';
import type { RequestType } from '@schooldesk/contract/requests/catalog';
import type { Answers } from '@schooldesk/contract/requests/definition';
import { isPickerQuery } from '@schooldesk/contract/requests/inputs';
import { PICKER, REQUEST_LIMITS } from '@schooldesk/contract/requests/rules';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useOnline } from '@/common/api/connection';
import { errorMessage } from '@/common/errors';
import { SelectControl } from '@/common/forms';
import { useAfterPause } from '@/common/useAfterPause';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { describeMatch, PICKER_PAUSE_MS } from '../looks';
import { useFormPeople } from '../services/api';

interface PersonControlProps {
  control: Control<Answers, unknown, Answers>;
  type: RequestType;
  label: string;
  person: PickedPerson | null;
  onPick: (person: PickedPerson | null) => void;
}

export function PersonControl({ control, type, label, person, onPick }: PersonControlProps) {
  const { t } = useTranslation(requestStrings);
  const [typed, setTyped] = useState('');
  const online = useOnline();
  const q = useAfterPause(typed, PICKER_PAUSE_MS);
  const searching = online && isPickerQuery(typed);
  const { data, error, isPlaceholderData } = useFormPeople(type, q, searching);
  const people = (searching && !error && data?.items) || [];

  function explanation() {
    if (!online) return t('picker.offline');
    if (!searching) return t('picker.typeMore', { count: PICKER.minLength });
    return error ? errorMessage(error) : t('picker.none');
  }

  return (
    <SelectControl
      control={control}
      name="personId"
      label={label}
      placeholder={t('picker.placeholder')}
      valueLabel={person ? personLabel(person) : undefined}
      options={people.map((match) => ({ value: match.id, label: match.name, description: describeMatch(match) }))}
      onSearch={(text) => setTyped(text.trim().slice(0, REQUEST_LIMITS.line))}
      loading={searching && !error && (q !== typed || !data || isPlaceholderData)}
      emptyText={explanation()}
      onPick={(id) => onPick(people.find((candidate) => candidate.id === id) ?? null)}
    />
  );
}
