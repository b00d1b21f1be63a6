import { USES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { type Outcome, outcomeInput } from '@schooldesk/contract/tickets/inputs';
import { useState } from 'react';
import { Button, Sheet, Stack, Text } from '@/common/components';
import { confirmDiscard, FormError, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { requestStrings } from '@/i18n/en/requests';
import { useRequestRecord } from '../services/api';
import { UncollectedNotice } from './Devices';

interface OutcomeSheetProps {
  ticket: { id: string; requestId: string | null };
  visible: boolean;
  onClose: () => void;
  /** The sheet closes once this has resolved. If it throws, the note stays and the error is shown. */
  onAnswer: (outcome: Outcome) => unknown;
}

function Question({ ticket, onClose, onAnswer }: Omit<OutcomeSheetProps, 'visible'>) {
  const { t } = useTranslation(requestStrings);
  const { t: common } = useTranslation(commonStrings);
  const usesRequests = useAllows(USES_REQUESTS);
  const { data: request } = useRequestRecord(ticket.requestId ?? '', usesRequests);
  const [explaining, setExplaining] = useState(false);
  const form = useSchemaForm(outcomeInput, { carriedOut: true, note: '' });
  const submit = submitWith(form, async ({ carriedOut, note }) => {
    await onAnswer(carriedOut ? { carriedOut } : { carriedOut, note });
    onClose();
  });

  function explain(wanted: boolean) {
    form.setValue('carriedOut', !wanted);
    form.clearErrors();
    setExplaining(wanted);
  }

  async function close() {
    if (!form.getValues('note')?.trim() || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <Button
        label={t(explaining ? 'outcome.confirm' : 'outcome.yes')}
        busy={form.formState.isSubmitting}
        onPress={submit}
      />
      <Button
        variant="tinted"
        label={explaining ? common('back') : t('outcome.no')}
        onPress={() => explain(!explaining)}
      />
    </>
  );
  return (
    <Sheet title={t('outcome.title')} onClose={() => void close()} footer={footer} testID="outcome">
      {explaining ? (
        <TextControl
          autoFocus
          multiline
          lines={3}
          control={form.control}
          name="note"
          label={t('outcome.why')}
          hint={t('outcome.whyHint')}
        />
      ) : (
        <Stack gap="sm">
          <Text color="secondary">{t('outcome.message')}</Text>
          {request?.linkedTicketId === ticket.id && <UncollectedNotice request={request} />}
        </Stack>
      )}
      <FormError control={form.control} />
    </Sheet>
  );
}

/** Asked on resolving a request's ticket. */
export function OutcomeSheet({ visible, ...question }: OutcomeSheetProps) {
  return visible ? <Question {...question} /> : null;
}
