import { isAboutStaff } from '@schooldesk/contract/requests/answers';
import type { RequestType } from '@schooldesk/contract/requests/catalog';
import { useState } from 'react';
import { type RequestDraft, subjectKeyOf, type useRequestDraft } from './useRequestDraft';

type Picked = NonNullable<RequestDraft['account']>['picked'];

/** Asks which account is the employee's, unless one is known. Undefined while there is nothing to ask. */
export function useAccountQuestion(type: RequestType, draft: ReturnType<typeof useRequestDraft>) {
  const [insisted, setInsisted] = useState(false);
  const { formData, person, account } = draft.value;
  const about = subjectKeyOf(formData);
  const record = formData.personId ? person : null;
  if (!isAboutStaff({ type }) || !about || record?.hasAccount) return undefined;
  const picked = account?.about === about ? account.picked : undefined;
  return {
    name: record?.name ?? about,
    isUnlinked: record?.hasAccount === false,
    picked,
    isMissing: insisted && picked === undefined,
    insist: () => setInsisted(true),
    answer: (chosen: Picked) => draft.set({ account: { about, picked: chosen } }),
  };
}

export type AccountQuestion = NonNullable<ReturnType<typeof useAccountQuestion>>;
