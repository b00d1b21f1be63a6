import { namedIn } from '@schooldesk/contract/tickets/mentions';
import { Chip, ChipRow, Text } from '@/common/components';
import { emailIfNamesake } from '@/common/namesakes';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { ticketPeopleStrings } from '@/i18n/en/tickets.people';
import { useWorkedQueues } from '@/modules/queues/services/api';
import { completionsOf } from '../../services/detail/mentions';
import type { ShownDetail } from '../../services/overlay';

const MOST_SUGGESTED = 8;

type MentionsProps = { ticket: ShownDetail; note: string; onComplete: (note: string) => void };

/** Under a note with an @ in it: names to finish it with, and then who will be notified. */
export function Mentions({ ticket, note, onComplete }: MentionsProps) {
  const { t } = useTranslation(ticketPeopleStrings);
  const { user } = useAccount();
  const workers = useWorkedQueues().data?.items.find(({ id }) => id === ticket.queueId)?.workers;
  if (!workers) return null;
  // A request's ticket is kept from the employee whom it concerns.
  const hears = ({ id, name }: (typeof workers)[number]) =>
    id !== user.id && !(ticket.ofRequest && name === ticket.person?.name);
  const completions = completionsOf(note, workers);
  const offered = completions?.filter(({ one }) => hears(one)).slice(0, MOST_SUGGESTED) ?? [];
  if (offered.length > 0) {
    return (
      <ChipRow>
        {offered.map(({ one, note: completed }) => {
          const name = emailIfNamesake(one, workers) ?? one.name;
          return (
            <Chip
              key={one.id}
              icon="at"
              label={name}
              aria-label={t('mentions.suggest', { name })}
              onPress={() => onComplete(completed)}
            />
          );
        })}
      </ChipRow>
    );
  }
  const names = namedIn(note, workers)
    .filter(hears)
    .map(({ name }) => name)
    .join(', ');
  if (!names && completions?.length !== 0) return null;
  return (
    <Text role="status" variant="caption" color="secondary">
      {names ? t('mentions.named', { names }) : t('mentions.nobody')}
    </Text>
  );
}
