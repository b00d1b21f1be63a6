import { difference, union } from 'es-toolkit/array';
import { useState } from 'react';
import { toast } from '@/common/components';
import { hasStatus } from '@/common/api/errors';
import { toastFailure } from '@/common/toastFailure';
import { useAfterPause } from '@/common/useAfterPause';
import { useTranslation } from '@/i18n';
import { userStrings } from '@/i18n/en/users';
import { useInvitableStaff, useInviteStaff } from '../services/api';
import { TYPING_PAUSE_MS } from './useUserSearch';

/** `again` makes new links for those who have not used theirs. */
type Stage = 'first' | 'again';

export function useInviting() {
  const { t } = useTranslation(userStrings);
  const [q, setQ] = useState('');
  const [schoolId, setSchoolId] = useState<string>();
  const [stage, showStage] = useState<Stage>('first');
  const [chosen, setChosen] = useState<string[]>([]);
  const again = stage === 'again';
  const staff = useInvitableStaff({ q: useAfterPause(q.trim(), TYPING_PAUSE_MS), schoolId, again: String(again) });
  const sending = useInviteStaff({
    onSuccess({ items, csv, mailed }) {
      setChosen([]);
      if (items.length === 0) toast.error(t('many.nobody'));
      else if (!csv) toast.success(t(mailed ? 'many.mailedForSso' : 'many.forSso', { count: items.length }));
    },
    onError(error) {
      // The first answer was lost, and its links with it. The same people are still chosen.
      if (!hasStatus(error, 409) || error.code !== 'shown_once') return toastFailure(error);
      showStage('again');
      toast.error(t('many.linksLost'));
    },
  });

  return {
    ...{ q, setQ, schoolId, setSchoolId, stage, staff, chosen },
    setStage(next: Stage) {
      if (next !== stage) setChosen([]);
      showStage(next);
    },
    /** Chooses all of these, or if all are chosen none of them. */
    toggle: (ids: string[]) =>
      setChosen(difference(ids, chosen).length > 0 ? union(chosen, ids) : difference(chosen, ids)),
    invite: () => sending.mutate({ body: { personIds: chosen, again } }),
    isSending: sending.isPending,
    made: sending.data?.csv ? sending.data : undefined,
    dismissMade: sending.reset,
  };
}

export type Inviting = ReturnType<typeof useInviting>;
