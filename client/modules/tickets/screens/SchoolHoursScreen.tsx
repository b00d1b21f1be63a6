import { PRIORITIES } from '@schooldesk/contract/tickets/rules';
import { type TicketSettings, ticketSettingsSchema } from '@schooldesk/contract/tickets/settings';
import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { Button, Card, QueryState, Screen, Section, Select, toast } from '@/common/components';
import { formatWeekday } from '@/common/dates';
import { FormError, NumberControl, submitWith, TextControl, useDiscardGuard, useEditForm } from '@/common/forms';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { ticketSettingsStrings } from '@/i18n/en/tickets.settings';
import { ClosedDays } from '../components/ClosedDays';
import { useSaveTicketSettings, useTicketSettings } from '../services/api';

const dayOptions = range(7).map((day) => ({ value: String(day), label: formatWeekday(dayjs().day(day)) }));

export function SchoolHoursScreen() {
  const { t } = useTranslation(ticketSettingsStrings);
  const settings = useTicketSettings();
  if (settings.data) return <SchoolHoursForm settings={settings.data} />;
  return (
    <Screen readable title={t('title')}>
      <QueryState query={settings}>{() => null}</QueryState>
    </Screen>
  );
}

function SchoolHoursForm({ settings }: { settings: TicketSettings }) {
  const { t } = useTranslation(ticketSettingsStrings);
  const { t: common } = useTranslation(commonStrings);
  const { timeZone } = useAccount().workspace;
  const save = useSaveTicketSettings();
  const { form, edit } = useEditForm(ticketSettingsSchema, settings);
  const { control } = form;
  const days = useController({ control, name: 'schoolDays' });
  const closed = useController({ control, name: 'closedDates' });
  useDiscardGuard(form.formState.isDirty);
  const submit = submitWith(form, async (values) => {
    await edit(values, ({ whole }) => save.mutateAsync({ body: whole }));
    toast.success(t('saved'));
  });
  const footer = (
    <>
      <FormError control={control} />
      <Button label={common('save')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Screen readable title={t('title')} footer={footer}>
      <Section title={t('school')} description={t('schoolHint', { timeZone })}>
        <Card>
          <Select<string>
            multiple
            label={t('days')}
            options={dayOptions}
            value={(days.field.value ?? []).map(String)}
            error={days.fieldState.error?.message}
            onChange={(chosen: string[]) => days.field.onChange(chosen.map(Number).sort())}
          />
          <TextControl control={control} name="opensAt" label={t('opensAt')} hint={t('clockHint')} />
          <TextControl control={control} name="closesAt" label={t('closesAt')} hint={t('clockHint')} />
        </Card>
      </Section>
      <ClosedDays
        dates={closed.field.value ?? []}
        error={closed.fieldState.error?.message}
        onChange={closed.field.onChange}
      />
      <Section title={t('due')} description={t('dueHint')}>
        <Card>
          {[...PRIORITIES].reverse().map((priority) => (
            <NumberControl
              key={priority}
              control={control}
              name={`dueHours.${priority}`}
              label={t(`priorities.${priority}`)}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('closing')}>
        <Card>
          <NumberControl control={control} name="autoCloseDays" label={t('autoCloseDays')} />
        </Card>
      </Section>
    </Screen>
  );
}
