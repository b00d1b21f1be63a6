import type { Person } from '@schooldesk/contract/people/schemas';
import { joinWithDots } from '@/common/text';
import { peopleStrings } from '@/i18n/en/people';

/** Enough to tell namesakes apart. */
export const describePerson = ({ kind, role, externalId, department, email, location }: Person) =>
  joinWithDots(
    role ?? peopleStrings.t(`kinds.${kind}`),
    department,
    externalId ? peopleStrings.t('withId', { id: externalId }) : (email ?? location),
  );
