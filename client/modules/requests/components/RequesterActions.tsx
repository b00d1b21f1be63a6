import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { Button, confirm, toast } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { subjectKeyOf, useRequestDraft } from '../hooks/useRequestDraft';
import { useCancelRequest } from '../services/api';

export function CancelButton({ id }: { id: string }) {
  const { t } = useTranslation(requestStrings);
  const cancelling = useCancelRequest({ onSuccess: () => toast.success(t('cancel.done')) });
  async function cancel() {
    const question = { title: t('cancel.title'), message: t('cancel.message'), cancelLabel: t('cancel.keep') };
    if (await confirm({ ...question, confirmLabel: t('cancel.action'), danger: true }))
      cancelling.mutate({ params: { id } });
  }
  return <Button variant="tinted" label={t('cancel.action')} busy={cancelling.isPending} onPress={cancel} />;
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
