import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { newId } from '@/common/storage/ids';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import { announceOutcome } from '@/modules/offline/services/wording';
import { useOutbox, usePending } from '@/sync';
import { newTicketItem } from '../services/changes';
import { useOutages } from '../services/duplicates';

export type ReportedPlace = { location?: string | null; schoolId?: string | null };

/** The tickets on the board, each with its one action: "Me too", or opening the user's ticket for it. */
export function useKnownProblems(place: ReportedPlace) {
  const { t } = useTranslation(duplicateStrings);
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const unsent = usePending('POST /tickets');
  const outages = useOutages(useAllows(USES_TICKETS)).data?.items ?? [];

  async function join(outageId: string, subject: string) {
    const { outcomes } = await outbox.enqueue(newTicketItem({ ...place, id: newId(), subject, outageId }, {}));
    announceOutcome((await outcomes)[0], t('board.joined'));
  }

  return outages.map((outage) => {
    const id = outage.ticketId ?? unsent.find(({ body }) => body.outageId === outage.id)?.lane;
    const action = id
      ? { label: t('board.open'), onPress: () => navigation.navigate('Ticket', { id }) }
      : { label: t('board.meToo'), onPress: () => void join(outage.id, outage.title).catch(toastFailure) };
    return { ...outage, action };
  });
}
