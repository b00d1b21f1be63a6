import { type License, licenseInput } from '@schooldesk/contract/licenses/schemas';
import { DateControl, FormSheet, NumberControl, submitWith, TextControl, useEditForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { licenseStrings } from '@/i18n/en/licenses';
import { useCreateLicense, useDeleteLicense, useUpdateLicense } from '../services/api';

export function LicenseSheet({ license, onClose }: { license?: License; onClose: () => void }) {
  const { t } = useTranslation(licenseStrings);
  const create = useCreateLicense();
  const patch = useUpdateLicense();
  const remove = useDeleteLicense();
  const { form, save } = useEditForm(licenseInput, license ?? { product: '', seatsUsed: 0, expiresOn: '' });
  const { control } = form;

  const submit = submitWith(form, async (body) => {
    await save(body, { id: license?.id, create, patch });
    onClose();
  });

  return (
    <FormSheet
      title={t(license ? 'edit' : 'add')}
      form={form}
      onSubmit={submit}
      removal={
        license && {
          label: t('remove'),
          title: t('removeTitle', { product: license.product }),
          message: t('removeMessage'),
          remove: () => remove.mutateAsync({ params: { id: license.id } }),
        }
      }
      onClose={onClose}
    >
      <TextControl control={control} name="product" label={t('product')} autoFocus={!license} autoComplete="off" />
      <NumberControl control={control} name="seatsTotal" label={t('seatsTotal')} />
      <NumberControl control={control} name="seatsUsed" label={t('seatsUsed')} />
      <DateControl control={control} name="expiresOn" label={t('expiresOn')} />
    </FormSheet>
  );
}
