import { rejectionInput } from '@schooldesk/contract/requests/inputs';
import type { RequestDetail, ServiceRequest } from '@schooldesk/contract/requests/schemas';
import { useState } from 'react';
import { Button, Inline, Stack, TextField, toast } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { requestStrings } from '@/i18n/en/requests';
import { approvalStrings } from '@/i18n/en/requests.approval';
import { useDraft } from '@/sync';
import { titleOf } from '../looks';
import { useDecideRequest } from '../services/api';
import { deciderName } from '../services/stages';

type Verdict = 'approved' | 'rejected';

/** A note keeps the version that it was begun on, so that an amendment or an approval meanwhile is not decided unseen. */
type Note = { note: string; begunOn?: number };

interface DecisionControlsProps {
  request: ServiceRequest & Partial<Pick<RequestDetail, 'canOverride'>>;
  /** Given in a list's row, which shows no comments: it opens the request. */
  onRead?: () => void;
}

/** Approve and Reject, in a list's row or under the detail. A note opens in their place. */
export function DecisionControls({ request, onRead }: DecisionControlsProps) {
  const { t } = useTranslation(requestStrings);
  const { t: approval } = useTranslation(approvalStrings);
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  const { id, canOverride, version, commentCount } = request;
  const inList = onRead !== undefined;
  const notes = {
    approved: useDraft<Note>(`approval:${id}`, { note: '' }),
    rejected: useDraft<Note>(`rejection:${id}`, { note: '' }),
  };
  const begun = (['rejected', 'approved'] as const).find((verdict) => notes[verdict].dirty);
  const [noting, setNoting] = useState(inList && begun === 'approved' ? undefined : begun);
  const [error, setError] = useState<string>();
  const deciding = useDecideRequest({
    onSuccess(decided, { body }) {
      const goesOn = decided.status === 'submitted';
      toast.success(goesOn ? approval('passedOn', { name: deciderName(decided) }) : t(`decision.${body.decision}`));
      setNoting(undefined);
      return Promise.all([notes.approved.clear(), notes.rejected.clear()]);
    },
  });
  const busy = deciding.isPending;
  const decide = (decision: Verdict, { note, begunOn: seenVersion = version }: Note = { note: '' }) =>
    deciding.mutate({ params: { id }, body: { decision, note, seenVersion, seenComments: inList ? 0 : commentCount } });
  const look = { compact: inList, style: styles.button };

  function confirm(verdict: Verdict) {
    const { value } = notes[verdict];
    const unsaid = rejectionInput.safeParse(value).error?.issues[0]?.message;
    const refusal = verdict === 'rejected' ? unsaid : canOverride && !value.note.trim() && approval('note.missing');
    setError(refusal || undefined);
    if (refusal) return;
    decide(verdict, value);
    notes[verdict].set({ begunOn: undefined });
  }

  function open(verdict?: Verdict) {
    setError(undefined);
    if (!busy) setNoting(verdict);
  }

  if (noting) {
    const rejects = noting === 'rejected';
    return (
      <Stack gap="xs">
        <TextField
          autoFocus
          multiline
          lines={2}
          label={rejects ? t('decision.reason') : approval(canOverride ? 'note.why' : 'note.label')}
          value={notes[noting].value.note}
          error={error}
          onChangeText={(note) => {
            const { begunOn = version } = notes[noting].value;
            notes[noting].set({ note, begunOn: note ? begunOn : undefined });
            setError(undefined);
          }}
        />
        <Inline>
          <Button {...look} variant="tinted" label={common('back')} onPress={() => open(undefined)} />
          <Button
            {...look}
            variant={rejects ? 'danger' : 'solid'}
            label={rejects ? t('decision.confirmReject') : approval('note.confirm')}
            busy={busy}
            onPress={() => confirm(noting)}
            style={styles.confirm}
          />
        </Inline>
      </Stack>
    );
  }
  const title = titleOf(request);
  return (
    <Stack gap="xs">
      <Inline>
        <Button
          {...look}
          variant={inList ? 'text' : 'danger'}
          label={t('decision.reject')}
          {...(inList && { 'aria-label': t('decision.rejectNamed', { title }) })}
          onPress={() => open('rejected')}
        />
        {inList && commentCount > 0 ? (
          <Button {...look} variant="tinted" label={approval('readFirst')} onPress={onRead} />
        ) : (
          <Button
            {...look}
            variant={inList || canOverride ? 'tinted' : 'solid'}
            label={t('decision.approve')}
            {...(inList && { 'aria-label': t('decision.approveNamed', { title }) })}
            busy={busy}
            onPress={() => (canOverride ? open('approved') : decide('approved'))}
          />
        )}
      </Inline>
      {!inList && !canOverride && (
        <Button compact variant="text" label={approval('note.add')} onPress={() => open('approved')} />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(() => ({ button: { flex: 1 }, confirm: { flex: 2 } }));
