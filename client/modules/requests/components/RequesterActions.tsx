import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { useState } from 'react';
import { Button, confirm, Inline, toast } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { approvalStrings } from '@/i18n/en/requests.approval';
import { subjectKeyOf, useRequestDraft } from '../hooks/useRequestDraft';
import { useCancelRequest } from '../services/api';
import { AmendSheet } from './AmendSheet';

/** What a requester can do while the request is undecided. */
export function AmendOrCancel({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(requestStrings);
  const { t: approval } = useTranslation(approvalStrings);
  const styles = useStyles();
  const [amending, setAmending] = useState(false);
  const { id } = request;
  const cancelling = useCancelRequest({ onSuccess: () => toast.success(t('cancel.done')) });
  async function cancel() {
    const question = { title: t('cancel.title'), message: t('cancel.message'), cancelLabel: t('cancel.keep') };
    if (await confirm({ ...question, confirmLabel: t('cancel.action'), danger: true }))
      cancelling.mutate({ params: { id } });
  }
  const look = { variant: 'tinted', style: styles.button } as const;
  return (
    <Inline>
      <Button {...look} label={t('cancel.action')} busy={cancelling.isPending} onPress={cancel} />
      <Button {...look} icon="create-outline" label={approval('amend.action')} onPress={() => setAmending(true)} />
      {amending && <AmendSheet request={request} onClose={() => setAmending(false)} />}
    </Inline>
  );
}

export function ResubmitButton({
  request: { type, formData, person, schoolId, account, attachments },
}: {
  request: RequestDetail;
}) {
  const { t } = useTranslation(requestStrings);
  const navigation = useAppNavigation();
  const draft = useRequestDraft(type);
  async function copy() {
    const question = { title: t('copy.title'), message: t('copy.message'), confirmLabel: t('copy.confirm') };
    if (draft.dirty && !(await confirm(question))) return;
    const about = subjectKeyOf(formData);
    draft.set({
      formData,
      person,
      schoolId,
      account: about && account?.active ? { about, picked: account } : undefined,
    });
    if (attachments.length > 0) toast.info(t('copy.withoutFiles'));
    navigation.push('NewRequest', { type });
  }
  return <Button icon="copy-outline" label={t('copy.action')} onPress={copy} />;
}

const useStyles = makeStyles(() => ({ button: { flex: 1 } }));
