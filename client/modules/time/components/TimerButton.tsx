import { IconButton } from '@/common/components';
import { useTranslation } from '@/i18n';
import { timeStrings } from '@/i18n/en/time';
import { useTimeActions } from '../hooks/useTimeActions';
import type { TimedTicket } from '../services/prompts';
import { Clock } from './Clock';
import { TimerPill } from './TimerPill';

/** For a ticket's header. A running timer can be stopped even where none could be started. */
export function TimerButton({ ticket, mayStart }: { ticket: TimedTicket; mayStart: boolean }) {
  const { t } = useTranslation(timeStrings);
  const { running, toggle } = useTimeActions();
  const press = () => toggle(ticket);
  if (running?.ticketId !== ticket.id) {
    return mayStart ? <IconButton icon="stopwatch-outline" label={t('start')} onPress={press} /> : null;
  }
  return (
    <TimerPill icon="stop-circle" aria-label={t('stop')} onPress={press}>
      <Clock timer={running} />
    </TimerPill>
  );
}
