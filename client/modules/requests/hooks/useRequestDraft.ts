import type { PickedPerson } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS, type RequestType } from '@schooldesk/contract/requests/catalog';
import type { Answers } from '@schooldesk/contract/requests/definition';
import { useDraft } from '@/sync';

export function blankAnswers(type: RequestType): Answers {
  const counted = REQUEST_DEFINITIONS[type].fields.filter(({ control }) => control === 'quantity');
  return Object.fromEntries(counted.map(({ path }) => [path, 1]));
}

/** One draft for each type. */
export function useRequestDraft(type: RequestType) {
  return useDraft<{ formData: Answers; person: PickedPerson | null }>(`request:${type}`, {
    formData: blankAnswers(type),
    person: null,
  });
}
