import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import { useState } from 'react';
import { Avatar, Picker } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { ticketPeopleStrings } from '@/i18n/en/tickets.people';
import { useSchools } from '@/modules/schools/hooks/useSchools';
import { useColleagueSearch } from '../../services/api';
import type { Named } from '../../services/changes';

type ColleaguePickerProps = { exceptIds: (string | null)[]; onPick: (colleague: Named) => void; onClose: () => void };

export function ColleaguePicker({ exceptIds, onPick, onClose }: ColleaguePickerProps) {
  const { t } = useTranslation(ticketPeopleStrings);
  const { nameOf } = useSchools();
  const [typed, setTyped] = useState('');
  const { data, error, isLoading, isPlaceholderData } = useColleagueSearch(typed);
  const found = data?.items.filter(({ id }) => !exceptIds.includes(id)) ?? [];
  const hint = typed.trim().length < TICKET_LIMITS.colleagueLetters ? 'followers.search' : 'followers.noMatch';
  return (
    <Picker
      title={t('followers.add')}
      options={found.map(({ id, name, role, schoolId }) => ({
        value: id,
        label: name,
        description: joinWithDots(role, nameOf(schoolId)),
        leading: <Avatar name={name} size={28} />,
      }))}
      loading={isLoading || isPlaceholderData}
      emptyText={error ? errorMessage(error) : t(hint)}
      onSearch={setTyped}
      onChange={(chosen) => found.filter(({ id }) => id === chosen).forEach(onPick)}
      onClose={onClose}
    />
  );
}
