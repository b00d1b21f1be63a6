import { type RoutingRule, routingRuleInput, type RoutingTable } from '@schooldesk/contract/routing/schemas';
import { PRIORITIES } from '@schooldesk/contract/tickets/rules';
import { pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Text } from '@/common/components';
import { FormSheet, SelectControl, submitWith, useSchemaForm } from '@/common/forms';
import { newId } from '@/common/storage/ids';
import { useTranslation } from '@/i18n';
import { routingStrings } from '@/i18n/en/routing';
import { useAway } from '@/modules/away/hooks/useAway';
import { useAllQueues } from '@/modules/queues/services/api';
import { priorityLabel } from '@/modules/tickets/looks';
import { useRuleEdits } from '../hooks/useRuleEdits';
import { FactFields } from './FactFields';

type RuleSheetProps = { table: RoutingTable; rule?: RoutingRule; onClose: () => void };

const BLANK = { schoolId: null, categoryId: null, kind: null, queueId: '', assigneeId: null, priority: null };

export function RuleSheet({ table, rule, onClose }: RuleSheetProps) {
  const { t } = useTranslation(routingStrings);
  const edits = useRuleEdits(table);
  const { awayMark } = useAway();
  const queues = useAllQueues().data?.items ?? [];
  const [id] = useState(() => rule?.id ?? newId());
  const form = useSchemaForm(routingRuleInput, rule ? routingRuleInput.parse(rule) : BLANK);
  const { control } = form;
  const values = useWatch({ control });
  const workersOf = (queueId?: string) => queues.find((queue) => queue.id === queueId)?.workers ?? [];
  const change = (changes: object) => form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true });

  const submit = submitWith(form, async (filled) => {
    const isInTable = rule && table.items.some((each) => each.id === id);
    if (isInTable)
      await edits.change(
        id,
        pickBy(filled, (value, field) => value !== rule[field]),
      );
    else await edits.add({ ...filled, id });
    onClose();
  });
  const removal = rule && {
    label: t('remove.label'),
    title: t('remove.title'),
    message: t('remove.message'),
    remove: () => edits.remove(id),
  };

  return (
    <FormSheet title={t(rule ? 'edit' : 'add')} form={form} onSubmit={submit} onClose={onClose} removal={removal}>
      <Text variant="rowTitle">{t('when')}</Text>
      <FactFields facts={values} none={t('any')} onChange={change} />
      <Text variant="rowTitle">{t('then')}</Text>
      <SelectControl
        control={control}
        name="queueId"
        label={t('queue')}
        options={queues.map((queue) => ({ value: queue.id, label: queue.name }))}
        onPick={(queueId) =>
          workersOf(queueId).some((worker) => worker.id === values.assigneeId) || change({ assigneeId: null })
        }
      />
      <SelectControl
        optional
        control={control}
        name="assigneeId"
        label={t('assignee')}
        placeholder={t('unassigned')}
        options={workersOf(values.queueId).map((worker) => ({
          value: worker.id,
          label: worker.name,
          description: awayMark(worker.id),
        }))}
        valueLabel={
          rule?.assigneeId && rule.assigneeId === values.assigneeId ? (rule.assigneeName ?? undefined) : undefined
        }
      />
      <SelectControl
        optional
        control={control}
        name="priority"
        label={t('priority')}
        placeholder={t('priorityAsGiven')}
        options={PRIORITIES.map((value) => ({ value, label: priorityLabel(value) }))}
      />
    </FormSheet>
  );
}
