import { SEVERITIES } from '@schooldesk/contract/operations/rules';
import { alertInput } from '@schooldesk/contract/operations/schemas';
import { useState } from 'react';
import { FormSheet, SelectControl, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { newId } from '@/common/storage/ids';
import { useTranslation } from '@/i18n';
import { operationsStrings } from '@/i18n/en/operations';
import { useRaiseAlert, useServices } from '../services/api';

export function AlertSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(operationsStrings);
  const { items: services = [] } = useServices();
  const raise = useRaiseAlert();
  const form = useSchemaForm(alertInput, { title: '', severity: 'warning', serviceId: null });
  const { control } = form;
  // One id for every try, so that a lost answer cannot raise two.
  const [id] = useState(newId);
  const submit = submitWith(form, (body) => raise.mutateAsync({ body: { ...body, id } }).then(onClose));
  return (
    <FormSheet
      title={t('alerts.raise')}
      form={form}
      onSubmit={submit}
      submitLabel={t('alerts.raise')}
      onClose={onClose}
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
    </FormSheet>
  );
}
