import type { TimeEntryEdit } from '@schooldesk/contract/time/inputs';
import { MAX_ENTRY_MINUTES, timerMinutes } from '@schooldesk/contract/time/rules';
import type { Timer } from '@schooldesk/contract/time/schemas';
import { toast } from '@/common/components';
import { formatMinutes } from '@/common/dates';
import { errorMessage } from '@/common/errors';
import { newId } from '@/common/storage/ids';
import { useTranslation } from '@/i18n';
import { timeStrings } from '@/i18n/en/time';
import { announceOutcome } from '@/modules/offline/services/wording';
import { ticketName } from '@/modules/tickets/looks';
import { outboxTargetOf } from '@/modules/tickets/services/changes';
import { useOutbox } from '@/sync';
import { showTimerPrompt, type TimedTicket } from '../services/prompts';
import { elapsedOf, TIMER_START, timerDiscardItem } from '../services/timers';
import { useOwnStart, useTimers } from './useTimers';

export const ticketOf = ({ ticketId, ticketNumber }: Timer): TimedTicket => ({
  id: ticketId,
  number: ticketNumber,
});

type Entry = Partial<TimeEntryEdit> & { id: string; minutes: number; startedAt?: string };

/** A second press must not start a second timer while the first is being stored. */
let toggling = false;

/** Each action goes through the outbox, so all of them work offline. */
export function useTimeActions() {
  const { t } = useTranslation(timeStrings);
  const outbox = useOutbox();
  const ownStart = useOwnStart();
  const { running } = useTimers();

  async function start(ticket: TimedTicket) {
    const body = { id: newId(), startedAt: new Date().toISOString() };
    ownStart.set(body);
    await outbox.enqueue({
      ...outboxTargetOf(ticket.id),
      key: `${body.id}:start`,
      endpoint: TIMER_START,
      body,
      label: t('unsent.start', { ticket: ticketName(ticket) }),
      shown: { number: String(ticket.number) },
    });
  }

  /** An entry with a timer's id ends that timer. */
  async function log(ticket: TimedTicket, entry: Entry) {
    const words = { time: formatMinutes(entry.minutes), ticket: ticketName(ticket) };
    const { outcomes } = await outbox.enqueue({
      ...outboxTargetOf(ticket.id),
      key: entry.id,
      endpoint: 'POST /tickets/:id/time-entries',
      body: entry,
      label: t('unsent.entry', words),
      text: entry.note ?? undefined,
    });
    void outcomes.then(([outcome]) => announceOutcome(outcome, t('logged', words)));
  }

  async function discard(timer: Timer) {
    const refused = outbox.state.getState().items.find(({ id, refusal }) => refusal && id === `${timer.id}:start`);
    if (refused) return outbox.discard(refused.id);
    await outbox.enqueue(timerDiscardItem(timer.id, t('unsent.discard', { ticket: ticketName(ticketOf(timer)) })));
  }

  async function startOrStop(ticket: TimedTicket) {
    if (!running) return start(ticket);
    if (running.ticketId !== ticket.id) return showTimerPrompt({ timerId: running.id, reason: 'switch', next: ticket });
    const minutes = timerMinutes(elapsedOf(running, Date.now()));
    if (minutes > MAX_ENTRY_MINUTES) return showTimerPrompt({ timerId: running.id, reason: 'stop' });
    return log(ticket, { id: running.id, minutes, startedAt: running.startedAt });
  }

  async function toggle(ticket: TimedTicket) {
    if (toggling) return;
    toggling = true;
    await startOrStop(ticket).catch((error) => toast.error(errorMessage(error)));
    toggling = false;
  }

  return { running, start, log, discard, toggle };
}
