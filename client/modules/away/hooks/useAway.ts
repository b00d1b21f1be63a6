import { todayIn } from '@schooldesk/contract/workspaces/calendar';
import { formatDate } from '@/common/dates';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { awayStrings } from '@/i18n/en/away';
import { useAbsences } from '../services/api';

export function useAway() {
  const { t } = useTranslation(awayStrings);
  const absences = useAbsences().data?.items ?? [];
  const today = todayIn(useAccount().workspace.timeZone);
  // No write marks the end of an absence, so an earlier answer can outlast it.
  const absenceOf = (id: string) => absences.find(({ userId, until }) => userId === id && until >= today);
  return {
    today,
    absenceOf,
    /** "Away until Mon, Jan 18", for a picker's second line. */
    awayMark(id: string) {
      const absence = absenceOf(id);
      return absence && t('awayUntil', { date: formatDate(absence.until) });
    },
  };
}
