import { TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import { stepLines, TOO_MANY_STEPS } from '@schooldesk/contract/tickets/steps';
import { z } from 'zod';
import { FormSheet, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { stepStrings } from '@/i18n/en/tickets.steps';
import { useSteps } from '../../hooks/detail/useSteps';
import { Steps } from './Steps';

const newSteps = z.object({ labels: stepLines });

export function StepsSheet({ ticket, onClose }: { ticket: TicketDetail; onClose: () => void }) {
  const { t } = useTranslation(stepStrings);
  const { steps, add } = useSteps(ticket);
  const form = useSchemaForm(newSteps, { labels: '' });
  const save = submitWith(form, async ({ labels }) => {
    if (steps.length + labels.length > TICKET_LIMITS.steps) return form.setError('labels', { message: TOO_MANY_STEPS });
    if (labels.length > 0) await add(labels);
    onClose();
  });
  return (
    <FormSheet title={t('edit')} form={form} onSubmit={save} onClose={onClose}>
      <Steps tickable removable ticket={ticket} />
      <TextControl
        multiline
        autoFocus={steps.length === 0}
        control={form.control}
        name="labels"
        label={t('new')}
        hint={t(ticket.requestId ? 'hint.shared' : 'hint.private')}
      />
    </FormSheet>
  );
}
