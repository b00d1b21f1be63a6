import type { Step } from '@schooldesk/contract/tickets/steps';
import { newId } from '@/common/storage/ids';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { stepStrings } from '@/i18n/en/tickets.steps';
import { useOutbox, usePending } from '@/sync';
import { ticketName } from '../../looks';
import { outboxTargetOf } from '../../services/changes';
import { overlaySteps, STEP_WRITES } from '../../services/steps';

export type TicketWithSteps = { id: string; number: number; steps?: readonly Step[] };

/** A ticket's steps with their unsent changes, and the ways to change them. */
export function useSteps(ticket: TicketWithSteps) {
  const { t } = useTranslation(stepStrings);
  const outbox = useOutbox();
  const pending = usePending(STEP_WRITES, ticket.id);
  const envelope = (action: 'add' | 'tick' | 'untick' | 'remove', { id: stepId, label }: Omit<Step, 'done'>) => ({
    ...outboxTargetOf(ticket.id),
    params: { id: ticket.id, stepId },
    key: newId(),
    label: t(`unsent.${action}`, { ticket: ticketName(ticket) }),
    text: label,
  });

  return {
    steps: overlaySteps(ticket.steps ?? [], pending),
    add: (labels: string[]) =>
      outbox.enqueue(
        ...labels
          .map((label) => ({ id: newId(), label }))
          .map((body) => ({ ...envelope('add', body), endpoint: 'POST /tickets/:id/steps' as const, body })),
      ),
    tick: (step: Step, done: boolean) =>
      void outbox
        .enqueue({
          ...envelope(done ? 'tick' : 'untick', step),
          endpoint: 'PUT /tickets/:id/steps/:stepId',
          body: { done },
        })
        .catch(toastFailure),
    remove: (step: Step) =>
      void outbox
        .enqueue({ ...envelope('remove', step), endpoint: 'DELETE /tickets/:id/steps/:stepId' })
        .catch(toastFailure),
  };
}
