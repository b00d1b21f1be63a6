import {
  type Grouping,
  GROUPINGS,
  groupingsOf,
  type Measure,
  MEASURES,
  PERIODS,
} from '@schooldesk/contract/reports/rules';
import { type Report, type ReportFields, reportInput } from '@schooldesk/contract/reports/schemas';
import { useWatch } from 'react-hook-form';
import { DateControl, FormSheet, SelectControl, submitWith, TextControl, useEditForm } from '@/common/forms';
import { FieldPair } from '@/common/forms/FieldPair';
import { useTranslation } from '@/i18n';
import { reportStrings } from '@/i18n/en/reports';
import { useCategories } from '@/modules/schools/hooks/useCategories';
import { useSchools } from '@/modules/schools/hooks/useSchools';
import { useCreateReport, useUpdateReport } from '../services/api';

const BLANK: ReportFields = { name: '', definition: { measure: 'tickets', groupBy: 'queue', period: 'month' } };

const ENDS = ['from', 'to'] as const;

const optionsOf = (table: Record<string, { label: string }>) =>
  Object.entries(table).map(([value, { label }]) => ({ value, label }));

type ReportSheetProps = { report?: Report; onSaved?: (id: string) => void; onClose: () => void };

export function ReportSheet({ report, onSaved, onClose }: ReportSheetProps) {
  const { t } = useTranslation(reportStrings);
  const create = useCreateReport();
  const put = useUpdateReport();
  const { form, save } = useEditForm(reportInput, report ?? BLANK);
  const { control } = form;
  const { measure, groupBy, period } = useWatch({ control, name: 'definition' });
  const inUse: Partial<Record<Grouping, boolean>> = { school: useSchools().inUse, category: useCategories().inUse };
  const offered = groupingsOf(measure).filter((value) => value === groupBy || inUse[value] !== false);

  const keepGroupingFit = (picked: string) => {
    const { groupings } = MEASURES[picked as Measure];
    if (!groupings.some((grouping) => grouping === groupBy)) form.setValue('definition.groupBy', groupings[0]);
  };
  const dropDates = (picked: string) => {
    if (picked !== 'range') for (const end of ENDS) form.setValue(`definition.${end}`, null);
  };
  const submit = submitWith(form, async (body) => {
    const saved = await save(body, { id: report?.id, create, put });
    onClose();
    onSaved?.(saved.id);
  });

  return (
    <FormSheet title={t(report ? 'edit' : 'add')} form={form} onSubmit={submit} onClose={onClose}>
      <TextControl control={control} name="name" label={t('name')} autoFocus={!report} autoComplete="off" />
      <SelectControl
        control={control}
        name="definition.measure"
        label={t('measure')}
        options={optionsOf(MEASURES)}
        onPick={keepGroupingFit}
      />
      <SelectControl
        control={control}
        name="definition.groupBy"
        label={t('groupBy')}
        options={offered.map((value) => ({ value, label: GROUPINGS[value] }))}
      />
      <SelectControl
        control={control}
        name="definition.period"
        label={t('period')}
        options={optionsOf(PERIODS)}
        onPick={dropDates}
      />
      {period === 'range' && (
        <FieldPair>
          <DateControl control={control} name="definition.from" label={t('from')} emptyAs={null} />
          <DateControl control={control} name="definition.to" label={t('to')} emptyAs={null} />
        </FieldPair>
      )}
    </FormSheet>
  );
}
