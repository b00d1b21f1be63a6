import type { HeldMail } from '@schooldesk/contract/mail/held';
import { Banner, Button, confirm, Facts, Inline, Sheet, Text, toast } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { useAppNavigation } from '@/common/navigation';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { heldMailStrings } from '@/i18n/en/heldMail';
import { saveHeldOriginal, useAdmitHeldMail, useDiscardHeldMail } from '../services/api';
import { senderOf } from '../services/sender';

export function HeldMailSheet({ mail, onClose }: { mail: HeldMail; onClose: () => void }) {
  const { t } = useTranslation(heldMailStrings);
  const navigation = useAppNavigation();
  const params = { id: mail.id };
  const discarding = useDiscardHeldMail({ onSuccess: onClose, onError: toastFailure });
  const admitting = useAdmitHeldMail({
    onError: toastFailure,
    onSuccess({ id, number }) {
      onClose();
      toast.success(t('admitted', { number }), {
        label: t('open'),
        onPress: () => navigation.navigate('Ticket', { id }),
      });
    },
  });
  const discard = async () => {
    const question = { title: t('discardTitle'), message: t('discardMessage'), confirmLabel: t('discard') };
    if (await confirm({ ...question, danger: true })) discarding.mutate({ params });
  };
  const footer = (
    <>
      <Button label={t('admit')} busy={admitting.isPending} onPress={() => admitting.mutate({ params })} />
      <Button variant="danger" label={t('discard')} busy={discarding.isPending} onPress={discard} />
    </>
  );
  return (
    <Sheet title={mail.subject || t('noSubject')} onClose={onClose} footer={footer}>
      <Banner message={t(`why.${mail.reason}`, { refusal: mail.refusal })} />
      <Facts
        facts={[
          { label: t('from'), value: senderOf(mail) },
          { label: t('received'), value: formatDateTime(mail.createdAt) },
        ]}
      />
      {mail.excerpt ? <Text selectable>{mail.excerpt}</Text> : null}
      {mail.hasOriginal && (
        <Inline>
          <Button
            compact
            variant="tinted"
            icon="download-outline"
            label={t('original')}
            onPress={() => saveHeldOriginal(mail.id).catch(toastFailure)}
          />
        </Inline>
      )}
    </Sheet>
  );
}
