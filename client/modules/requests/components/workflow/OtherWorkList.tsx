import { type OtherWork, otherWorkForm } from '@schooldesk/contract/requests/otherWork';
import { REQUEST_LIMITS } from '@schooldesk/contract/requests/rules';
import { useController } from 'react-hook-form';
import { FormSheet, SelectControl, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { setupStrings } from '@/i18n/en/requests.setup';
import { EditableList, type ItemSheetProps } from './EditableList';
import { KindsControl, kindsInWords } from './KindsControl';
import { optionsOf, type SectionProps } from './section';

type WorkSheetProps = ItemSheetProps<OtherWork> & Pick<SectionProps, 'type' | 'queues'>;

function WorkSheet({ item, removal, type, queues, onKeep, onClose }: WorkSheetProps) {
  const { t } = useTranslation(setupStrings);
  const form = useSchemaForm(otherWorkForm, {
    queueId: item?.queueId ?? '',
    kinds: item?.kinds ?? [],
    steps: item?.steps.join('\n') ?? '',
  });
  const { control } = form;
  return (
    <FormSheet
      title={t('work.title')}
      form={form}
      submitLabel={t('done')}
      removal={removal && { ...removal, label: t('work.remove'), message: t('work.removeMessage') }}
      onSubmit={submitWith(form, onKeep)}
      onClose={onClose}
    >
      <SelectControl control={control} name="queueId" label={t('work.queue')} options={optionsOf(queues)} />
      <KindsControl control={control} name="kinds" type={type} />
      <TextControl
        multiline
        optional
        control={control}
        name="steps"
        label={t('work.steps')}
        hint={t('work.stepsHint')}
      />
    </FormSheet>
  );
}

/** The further tickets that an approval opens. */
export function OtherWorkList({ control, type, queues }: SectionProps) {
  const { t } = useTranslation(setupStrings);
  const { field, fieldState } = useController({ control, name: 'otherWork' });
  return (
    <EditableList
      items={field.value.map(({ steps = [], ...work }) => ({ ...work, steps }))}
      most={REQUEST_LIMITS.otherWork}
      addLabel={t('work.add')}
      error={fieldState.error?.message}
      describe={({ queueId, kinds, steps }) => ({
        title: queues.find(({ id }) => id === queueId)?.name ?? '',
        subtitle: joinWithDots(kindsInWords(type, kinds), t('work.stepCount', { count: steps.length })),
        icon: 'ticket-outline',
      })}
      sheet={(props) => <WorkSheet {...props} type={type} queues={queues} />}
      onChange={field.onChange}
    />
  );
}
