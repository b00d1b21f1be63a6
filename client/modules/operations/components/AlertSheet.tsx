import { SEVERITIES } from '@schooldesk/contract/operations/rules';
import { alertInput } from '@schooldesk/contract/operations/schemas';
import { Button, Sheet } from '@/common/components';
import { confirmDiscard, FormError, SelectControl, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { t } from '@/i18n/en/operations';
import { useApiMutation } from '@/sync';
import { useServices } from '../hooks/queries';

export function AlertSheet({ onClose }: { onClose: () => void }) {
  const { items: services = [] } = useServices();
  const raise = useApiMutation('POST /alerts', { topic: 'operations' });
  const form = useSchemaForm(alertInput, { title: '', severity: 'warning', serviceId: null });
  const { control, formState } = form;
  const { isDirty, isSubmitting } = formState;
  const submit = submitWith(form, (body) => raise.mutateAsync({ body }).then(onClose));
  const leave = async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title={t('alerts.raise')}
      onClose={() => void leave()}
      footer={
        <>
          <FormError control={control} />
          <Button label={t('alerts.raise')} busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <TextControl
        control={control}
        name="title"
        label={t('alerts.what')}
        hint={t('alerts.raiseHint')}
        autoFocus
        autoComplete="off"
      />
      <SelectControl
        control={control}
        name="severity"
        label={t('alerts.severity')}
        options={SEVERITIES.map((value) => ({ value, label: t(`severity.${value}`) }))}
      />
      {services.length > 0 && (
        <SelectControl
          optional
          control={control}
          name="serviceId"
          label={t('alerts.service')}
          options={services.map(({ id, service }) => ({ value: id, label: service }))}
        />
      )}
    </Sheet>
  );
}
