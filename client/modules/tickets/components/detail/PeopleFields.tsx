import { READS_PEOPLE } from '@schooldesk/contract/people/rules';
import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import { useState } from 'react';
import { Select } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { ticketPeopleStrings } from '@/i18n/en/tickets.people';
import { useLookup } from '@/modules/lookup/hooks/useLookup';
import { describePerson } from '@/modules/people/looks';
import type { Named } from '../../services/changes';
import type { TicketPeople } from '../../services/detail/people';
import { RequesterSelect } from '../create/RequesterSelect';

function PersonSelect({ value, onChange }: { value: Named | null; onChange: (person: Named | null) => void }) {
  const { t } = useTranslation(ticketPeopleStrings);
  const { t: detail } = useTranslation(ticketDetailStrings);
  const [typed, setTyped] = useState('');
  const { data, loading, error } = useLookup(typed, 'people');
  const found = data?.people ?? [];
  return (
    <Select
      optional
      label={detail('field.person')}
      placeholder={t('correct.nobody')}
      options={found.map((person) => ({ value: person.id, label: person.name, description: describePerson(person) }))}
      value={value?.id}
      valueLabel={value?.name}
      loading={loading}
      emptyText={error ? errorMessage(error) : t(typed.trim() ? 'correct.noMatch' : 'correct.search')}
      onSearch={setTyped}
      onChange={(chosen) => found.filter(({ id }) => id === chosen).forEach(({ id, name }) => onChange({ id, name }))}
      onClear={() => onChange(null)}
    />
  );
}

type PeopleFieldsProps = { ticket: TicketDetail; value: TicketPeople; onChange: (people: TicketPeople) => void };

/** Who asked for a ticket and whom it is about, unless a request says so. */
export function PeopleFields({ ticket, value, onChange }: PeopleFieldsProps) {
  const { t } = useTranslation(ticketPeopleStrings);
  const works = useAllows(WORKS_TICKETS);
  // Nobody replaces a person whom they cannot see.
  const picksPerson = useAllows(READS_PEOPLE) && (!ticket.personId || ticket.person !== null);
  if (!works || ticket.ofRequest || ticket.requestId) return null;
  const { requesterId, requesterName: name } = ticket;
  return (
    <>
      <RequesterSelect
        required
        value={value.requester}
        hint={name && value.requester?.id !== requesterId ? t('correct.loses', { name }) : undefined}
        onChange={(requester) => onChange({ ...value, requester })}
      />
      {picksPerson && <PersonSelect value={value.person} onChange={(person) => onChange({ ...value, person })} />}
    </>
  );
}
