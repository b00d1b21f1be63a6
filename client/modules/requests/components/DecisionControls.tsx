import { type Decision, rejectionInput } from '@schooldesk/contract/requests/inputs';
import type { ServiceRequest } from '@schooldesk/contract/requests/schemas';
import { useState } from 'react';
import { Button, Inline, Stack, TextField, toast } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { requestStrings } from '@/i18n/en/requests';
import { useDraft } from '@/sync';
import { titleOf } from '../looks';
import { useDecideRequest } from '../services/api';

/** Approve and Reject, in a list's row or under the detail. Reject opens its reason in their place. */
export function DecisionControls({ request, inList }: { request: ServiceRequest; inList?: boolean }) {
  const { t } = useTranslation(requestStrings);
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  const reason = useDraft(`rejection:${request.id}`, { note: '' });
  const [rejecting, setRejecting] = useState(reason.dirty);
  const [error, setError] = useState<string>();
  const deciding = useDecideRequest({
    onSuccess(_request, { body }) {
      toast.success(t(`decision.${body.decision}`));
      return reason.clear();
    },
  });
  const busy = deciding.isPending;
  const decide = (body: Decision) => deciding.mutate({ params: { id: request.id }, body });
  const look = { compact: inList, style: styles.button };

  function reject() {
    const { data, error: refusal } = rejectionInput.safeParse(reason.value);
    setError(refusal?.issues[0]?.message);
    if (data) decide({ decision: 'rejected', ...data });
  }

  function type(note: string) {
    reason.set({ note });
    setError(undefined);
  }

  if (rejecting) {
    return (
      <Stack gap="xs">
        <TextField
          autoFocus
          multiline
          lines={2}
          label={t('decision.reason')}
          value={reason.value.note}
          error={error}
          onChangeText={type}
        />
        <Inline>
          <Button {...look} variant="tinted" label={common('back')} onPress={() => setRejecting(false)} />
          <Button
            {...look}
            variant="danger"
            label={t('decision.confirmReject')}
            busy={busy}
            onPress={reject}
            style={styles.confirm}
          />
        </Inline>
      </Stack>
    );
  }
  const title = titleOf(request);
  return (
    <Inline>
      <Button
        {...look}
        variant={inList ? 'text' : 'danger'}
        label={t('decision.reject')}
        {...(inList && { 'aria-label': t('decision.rejectNamed', { title }) })}
        onPress={() => setRejecting(!busy)}
      />
      <Button
        {...look}
        variant={inList ? 'tinted' : 'solid'}
        label={t('decision.approve')}
        {...(inList && { 'aria-label': t('decision.approveNamed', { title }) })}
        busy={busy}
        onPress={() => decide({ decision: 'approved' })}
      />
    </Inline>
  );
}

const useStyles = makeStyles(() => ({ button: { flex: 1 }, confirm: { flex: 2 } }));
