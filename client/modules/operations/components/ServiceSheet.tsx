import { SERVICE_STATES } from '@schooldesk/contract/operations/rules';
import { type ServiceHealth, serviceInput } from '@schooldesk/contract/operations/schemas';
import { Button, confirm, Sheet } from '@/common/components';
import {
  confirmDiscard,
  FormError,
  SelectControl,
  showFormError,
  submitWith,
  TextControl,
  useSchemaForm,
} from '@/common/forms';
import { t as common } from '@/i18n/en/common';
import { t } from '@/i18n/en/operations';
import { useApiMutation } from '@/sync';
import { STATE_LOOKS } from '../looks';

const STATE_OPTIONS = SERVICE_STATES.map((value) => ({ value, label: t(`state.${value}`), ...STATE_LOOKS[value] }));

export function ServiceSheet({ service, onClose }: { service?: ServiceHealth; onClose: () => void }) {
  const create = useApiMutation('POST /services', { topic: 'operations' });
  const update = useApiMutation('PUT /services/:id', { topic: 'operations' });
  const removal = useApiMutation('DELETE /services/:id', { topic: 'operations' });
  const form = useSchemaForm(serviceInput, service ?? { service: '', state: 'operational', message: null });
  const { control, formState } = form;
  const { isDirty, isSubmitting } = formState;

  const submit = submitWith(form, async (body) => {
    await (service ? update.mutateAsync({ params: { id: service.id }, body }) : create.mutateAsync({ body }));
    onClose();
  });
  const remove = async ({ id, service: name }: ServiceHealth) => {
    const question = { title: t('services.removeTitle', { service: name }), message: t('services.removeMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('services.remove'), danger: true }))) return;
    await removal.mutateAsync({ params: { id } }).then(onClose, (error: unknown) => showFormError(form, error));
  };
  const leave = async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      title={t(service ? 'services.edit' : 'services.add')}
      onClose={() => void leave()}
      footer={
        <>
          <FormError control={control} />
          <Button label={common('save')} busy={isSubmitting} onPress={submit} />
          {service && (
            <Button
              variant="danger"
              label={t('services.remove')}
              busy={removal.isPending}
              onPress={() => remove(service)}
            />
          )}
        </>
      }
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
    </Sheet>
  );
}
