import type { TimeEntry } from '@schooldesk/contract/time/schemas';
import { useState } from 'react';
import { Button, confirm } from '@/common/components';
import { formatMinutes } from '@/common/dates';
import { newId } from '@/common/storage/ids';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { timeStrings } from '@/i18n/en/time';
import { useTimeActions } from '../hooks/useTimeActions';
import { useCorrectTimeEntry, useDeleteTimeEntry } from '../services/api';
import type { TimedTicket } from '../services/prompts';
import { MinutesSheet } from './MinutesSheet';

export function LogTimeSheet({ ticket, onClose }: { ticket: TimedTicket; onClose: () => void }) {
  const { t } = useTranslation(timeStrings);
  const { t: common } = useTranslation(commonStrings);
  const { log } = useTimeActions();
  const [id] = useState(newId);
  return (
    <MinutesSheet
      title={t('log')}
      saveLabel={common('save')}
      onSave={(entry) => log(ticket, { ...entry, id })}
      onClose={onClose}
    />
  );
}

export function CorrectTimeSheet({ entry, onClose }: { entry: TimeEntry; onClose: () => void }) {
  const { t } = useTranslation(timeStrings);
  const { t: common } = useTranslation(commonStrings);
  const params = { id: entry.ticketId, entryId: entry.id };
  const correction = useCorrectTimeEntry();
  const removal = useDeleteTimeEntry({
    onSuccess: onClose,
    onError: toastFailure,
  });
  const remove = async () => {
    const question = { title: t('removeTitle'), message: t('removeMessage', { time: formatMinutes(entry.minutes) }) };
    if (await confirm({ ...question, confirmLabel: t('remove'), danger: true })) removal.mutate({ params });
  };
  return (
    <MinutesSheet
      title={t('correct')}
      initial={entry}
      saveLabel={common('save')}
      onSave={(body) => correction.mutateAsync({ params, body })}
      onClose={onClose}
    >
      <Button variant="danger" label={t('remove')} busy={removal.isPending} onPress={remove} />
    </MinutesSheet>
  );
}
