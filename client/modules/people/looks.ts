import type { Person } from '@schooldesk/contract/people/schemas';
import { joinWithDots } from '@/common/text';
import { t } from '@/i18n/en/people';

/** Enough to tell namesakes apart. */
export const describePerson = ({ kind, role, externalId, department }: Person) =>
  joinWithDots(role ?? t(`kinds.${kind}`), department, externalId && t('withId', { id: externalId }));
