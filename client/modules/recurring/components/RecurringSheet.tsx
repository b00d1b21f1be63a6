import { firstFreeDay, UNITS } from '@schooldesk/contract/recurring/rules';
import { type RecurringTicket, recurringTicketForm, scheduleInput } from '@schooldesk/contract/recurring/schemas';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Inline } from '@/common/components';
import {
  DateControl,
  FormSheet,
  NumberControl,
  SelectControl,
  submitWith,
  TextControl,
  ToggleControl,
  useEditForm,
} from '@/common/forms';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { recurringStrings } from '@/i18n/en/recurring';
import { AssetPicker, type PickedAsset } from '@/modules/assets/components/AssetPicker';
import { useQueueNames } from '@/modules/queues/services/api';
import { SchoolControl } from '@/modules/schools/components/SchoolControl';
import { useCreateRecurring, useDeleteRecurring, useUpdateRecurring } from '../services/api';
import { NextDates } from './NextDates';

const BLANK = {
  subject: '',
  queueId: '',
  schoolId: null,
  assetId: null,
  steps: '',
  every: { count: 1, unit: 'month' },
} as const;

const valuesOf = (stored: RecurringTicket) => ({
  ...pick(stored, ['subject', 'queueId', 'schoolId', 'assetId', 'startsOn', 'every', 'paused']),
  steps: stored.steps.join('\n'),
});

type RecurringSheetProps = { stored?: RecurringTicket; today: string; onClose: () => void };

export function RecurringSheet({ stored, today, onClose }: RecurringSheetProps) {
  const { t } = useTranslation(recurringStrings);
  const styles = useStyles();
  const [create, patch, remove] = [useCreateRecurring(), useUpdateRecurring(), useDeleteRecurring()];
  const queues = useQueueNames().data?.items ?? [];
  const { form, save } = useEditForm(recurringTicketForm, stored ? valuesOf(stored) : { ...BLANK, startsOn: today });
  const { control } = form;
  const [startsOn, every, paused] = useWatch({ control, name: ['startsOn', 'every', 'paused'] });
  const schedule = scheduleInput.safeParse({ startsOn, every }).data;
  const { field: assetId, fieldState: assetState } = useController({ control, name: 'assetId' });
  const [picked, setPicked] = useState<PickedAsset | null>(null);
  const asset = [picked, stored?.asset].find((known) => known?.id === assetId.value);

  const submit = submitWith(form, async (body) => {
    await save(body, { id: stored?.id, create, patch });
    onClose();
  });
  const pickAsset = (chosen: PickedAsset | null) => {
    setPicked(chosen);
    assetId.onChange(chosen?.id ?? null);
  };

  return (
    <FormSheet
      title={t(stored ? 'edit' : 'add')}
      form={form}
      onSubmit={submit}
      removal={
        stored && {
          label: t('remove'),
          title: t('removeTitle', { subject: stored.subject }),
          message: t('removeMessage'),
          remove: () => remove.mutateAsync({ params: { id: stored.id } }),
        }
      }
      onClose={onClose}
    >
      {stored && <ToggleControl control={control} name="paused" label={t('paused')} hint={t('pausedHint')} />}
      <TextControl control={control} name="subject" label={t('subject')} autoFocus={!stored} autoComplete="off" />
      <SelectControl
        control={control}
        name="queueId"
        label={t('queue')}
        options={queues.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DateControl control={control} name="startsOn" label={t('startsOn')} />
      <Inline style={styles.pair}>
        <NumberControl control={control} name="every.count" label={t('count')} style={styles.half} />
        <SelectControl
          control={control}
          name="every.unit"
          label={t('unit')}
          style={styles.half}
          options={UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
        />
      </Inline>
      {schedule && !paused && (
        <View style={styles.dates}>
          <NextDates schedule={schedule} from={firstFreeDay(today, stored?.lastOpenedOn)} today={today} />
        </View>
      )}
      <SchoolControl optional control={control} name="schoolId" />
      <AssetPicker
        optional
        label={t('asset')}
        value={asset && { location: null, ...asset }}
        error={assetState.error?.message}
        onChange={pickAsset}
      />
      <TextControl optional multiline control={control} name="steps" label={t('steps')} hint={t('stepsHint')} />
    </FormSheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  dates: { marginTop: -space.md, marginBottom: space.md },
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
}));
