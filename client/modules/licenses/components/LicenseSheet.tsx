import { type License, licenseInput } from '@schooldesk/contract/licenses/schemas';
import { Button, confirm, Sheet } from '@/common/components';
import {
  confirmDiscard,
  DateControl,
  FormError,
  NumberControl,
  showFormError,
  submitWith,
  TextControl,
  useSchemaForm,
} from '@/common/forms';
import { t as common } from '@/i18n/en/common';
import { t } from '@/i18n/en/licenses';
import { useApiMutation } from '@/sync';

export function LicenseSheet({ license, onClose }: { license?: License; onClose: () => void }) {
  const create = useApiMutation('POST /licenses', { topic: 'licenses' });
  const edit = useApiMutation('PATCH /licenses/:id', { topic: 'licenses' });
  const remove = useApiMutation('DELETE /licenses/:id', { topic: 'licenses' });
  const form = useSchemaForm(licenseInput, license ?? { product: '', seatsUsed: 0, expiresOn: '' });
  const { control, formState } = form;
  const { isDirty, isSubmitting } = formState;

  const submit = submitWith(form, async (body) => {
    await (license ? edit.mutateAsync({ params: { id: license.id }, body }) : create.mutateAsync({ body }));
    onClose();
  });
  const removeLicense = async ({ id, product }: License) => {
    const question = {
      title: t('removeTitle', { product }),
      message: t('removeMessage'),
      confirmLabel: t('remove'),
      danger: true,
    };
    if (await confirm(question))
      await remove.mutateAsync({ params: { id } }).then(onClose, (error: unknown) => showFormError(form, error));
  };
  const leave = async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      title={t(license ? 'edit' : 'add')}
      onClose={() => void leave()}
      footer={
        <>
          <FormError control={control} />
          <Button label={common('save')} busy={isSubmitting} onPress={submit} />
          {license && (
            <Button
              variant="danger"
              label={t('remove')}
              busy={remove.isPending}
              onPress={() => removeLicense(license)}
            />
          )}
        </>
      }
    >
      <TextControl control={control} name="product" label={t('product')} autoFocus={!license} autoComplete="off" />
      <NumberControl control={control} name="seatsTotal" label={t('seatsTotal')} />
      <NumberControl control={control} name="seatsUsed" label={t('seatsUsed')} />
      <DateControl control={control} name="expiresOn" label={t('expiresOn')} />
    </Sheet>
  );
}
