import type { RequestType } from '@schooldesk/contract/requests/catalog';
import { type Question, QUESTION_TYPES } from '@schooldesk/contract/requests/definition';
import { newQuestionKey, questionForm } from '@schooldesk/contract/requests/setup';
import { useWatch } from 'react-hook-form';
import { FormSheet, SelectControl, submitWith, TextControl, ToggleControl, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { setupStrings } from '@/i18n/en/requests.setup';
import type { ItemSheetProps } from './EditableList';
import { KindsControl } from './KindsControl';

type QuestionSheetProps = ItemSheetProps<Question> & { type: RequestType; questions: Question[] };

export function QuestionSheet({ item, removal, type, questions, onKeep, onClose }: QuestionSheetProps) {
  const { t } = useTranslation(setupStrings);
  const form = useSchemaForm(questionForm, {
    label: item?.label ?? '',
    type: item?.type ?? 'text',
    required: item?.required ?? false,
    multiple: item?.multiple ?? false,
    kinds: item?.kinds ?? [],
    choices: item?.choices?.join('\n') ?? '',
  });
  const { control } = form;
  const offersChoices = useWatch({ control, name: 'type' }) === 'choice';
  const submit = submitWith(form, ({ choices, multiple, ...asked }) =>
    onKeep({
      key: item?.key ?? newQuestionKey(asked.label, questions),
      ...asked,
      ...(offersChoices && { choices, multiple }),
    }),
  );
  return (
    <FormSheet
      title={t(item ? 'question.label' : 'question.add')}
      form={form}
      submitLabel={t('done')}
      removal={removal && { ...removal, label: t('question.remove'), message: t('question.removeMessage') }}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextControl control={control} name="label" label={t('question.label')} placeholder={t('question.example')} />
      <SelectControl
        control={control}
        name="type"
        label={t('question.type')}
        options={QUESTION_TYPES.map((value) => ({ value, label: t(`question.types.${value}`) }))}
      />
      {offersChoices && (
        <>
          <TextControl
            multiline
            control={control}
            name="choices"
            label={t('question.choices')}
            hint={t('question.choicesHint')}
          />
          <ToggleControl control={control} name="multiple" label={t('question.multiple')} />
        </>
      )}
      <KindsControl control={control} name="kinds" type={type} />
      <ToggleControl control={control} name="required" label={t('question.required')} />
    </FormSheet>
  );
}
