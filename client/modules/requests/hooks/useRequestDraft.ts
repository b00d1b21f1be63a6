import type { PickedPerson } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS, type RequestType } from '@schooldesk/contract/requests/catalog';
import type { Answers } from '@schooldesk/contract/requests/definition';
import { useDraft } from '@/sync';

export function blankAnswers(type: RequestType): Answers {
  const counted = REQUEST_DEFINITIONS[type].fields.filter(({ control }) => control === 'quantity');
  return Object.fromEntries(counted.map(({ path }) => [path, 1]));
}

export interface RequestDraft {
  formData: Answers;
  person: PickedPerson | null;
  /** Until one is picked, the user's own. */
  schoolId?: string | null;
  /** Whose account is theirs, or null for none. It holds only for the record or the typed name in `about`. */
  account?: { about: string; picked: { id: string; name: string } | null };
}

export const subjectKeyOf = ({ personId, newPersonName }: Answers) => personId ?? newPersonName?.trim();

/** One draft for each type. */
export function useRequestDraft(type: RequestType) {
  return useDraft<RequestDraft>(`request:${type}`, {
    formData: blankAnswers(type),
    person: null,
  });
}
