import type { Person } from '@schooldesk/contract/people/schemas';
import { Avatar, Pill } from '@/common/components';
import { useTranslation } from '@/i18n';
import { peopleStrings } from '@/i18n/en/people';
import { RecordRow, type RowProps } from '@/modules/lookup/components/RecordRow';
import { describePerson } from '../looks';

export function PersonRow({ person, ...row }: RowProps & { person: Person }) {
  const { t } = useTranslation(peopleStrings);
  return (
    <RecordRow
      {...row}
      leading={<Avatar name={person.name} size={36} />}
      title={person.name}
      subtitle={describePerson(person)}
      pill={!person.active && <Pill label={t('inactive')} />}
    />
  );
}
