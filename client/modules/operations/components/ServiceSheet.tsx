import { SERVICE_STATES } from '@schooldesk/contract/operations/rules';
import { type ServiceHealth, serviceInput } from '@schooldesk/contract/operations/schemas';
import { FormSheet, SelectControl, submitWith, TextControl, useEditForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { operationsStrings } from '@/i18n/en/operations';
import { STATE_LOOKS } from '../looks';
import { useCreateService, useDeleteService, useUpdateService } from '../services/api';

const STATE_OPTIONS = SERVICE_STATES.map((value) => ({
  value,
  label: operationsStrings.t(`state.${value}`),
  ...STATE_LOOKS[value],
}));

export function ServiceSheet({ service, onClose }: { service?: ServiceHealth; onClose: () => void }) {
  const { t } = useTranslation(operationsStrings);
  const create = useCreateService();
  const put = useUpdateService();
  const removal = useDeleteService();
  const { form, save } = useEditForm(serviceInput, service ?? { service: '', state: 'operational', message: null });
  const { control } = form;

  const submit = submitWith(form, async (body) => {
    await save(body, { id: service?.id, create, put });
    onClose();
  });

  return (
    <FormSheet
      title={t(service ? 'services.edit' : 'services.add')}
      form={form}
      onSubmit={submit}
      removal={
        service && {
          label: t('services.remove'),
          title: t('services.removeTitle', { service: service.service }),
          message: t('services.removeMessage'),
          remove: () => removal.mutateAsync({ params: { id: service.id } }),
        }
      }
      onClose={onClose}
    >
      <TextControl
        control={control}
        name="service"
        label={t('services.name')}
        autoFocus={!service}
        autoComplete="off"
      />
      <SelectControl control={control} name="state" label={t('services.state')} options={STATE_OPTIONS} />
      <TextControl
        optional
        multiline
        lines={2}
        control={control}
        name="message"
        label={t('services.message')}
        hint={t('services.messageHint')}
        emptyAs={null}
      />
    </FormSheet>
  );
}
