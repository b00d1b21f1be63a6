import { boardTitleInput } from '@schooldesk/contract/tickets/inputs';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { z } from 'zod';
import { FormSheet, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import { useTicketActions } from '../../hooks/useTicketActions';

const boardForm = z.object({ title: boardTitleInput });

/** The title never starts as the subject, which may name a student. */
export function BoardSheet({ ticket, onClose }: { ticket: Ticket; onClose: () => void }) {
  const { t } = useTranslation(duplicateStrings);
  const actions = useTicketActions();
  const form = useSchemaForm(boardForm, { title: ticket.boardTitle ?? '' });
  const setTitle = (to: string | null) => actions.edit(ticket, [{ field: 'boardTitle', to }]);
  const submit = submitWith(form, async ({ title }) => {
    if (title !== ticket.boardTitle) await setTitle(title);
    onClose();
  });
  const removal = {
    label: t('board.remove'),
    title: t('board.removeTitle'),
    message: t('board.removeMessage'),
    remove: () => setTitle(null),
  };
  return (
    <FormSheet
      title={t('board.heading')}
      form={form}
      onSubmit={submit}
      submitLabel={t('board.post')}
      removal={ticket.boardTitle ? removal : undefined}
      onClose={onClose}
    >
      <TextControl autoFocus control={form.control} name="title" label={t('board.title')} hint={t('board.hint')} />
    </FormSheet>
  );
}
