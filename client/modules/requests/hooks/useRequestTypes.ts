import { REQUEST_TYPES } from '@schooldesk/contract/requests/catalog';
import type { RequestFormRules } from '@schooldesk/contract/requests/schemas';
import { useFormTypes } from '../services/api';

const UNEDITED: RequestFormRules[] = REQUEST_TYPES.map((type) => ({ type, questions: [], questionsVersion: 0 }));

/** The forms that the user may fill in. A device that cannot fetch them offers the plain ones, which the server takes. */
export function useRequestTypes() {
  const { data, isLoading } = useFormTypes();
  return { forms: data?.items ?? UNEDITED, isLoading };
}
