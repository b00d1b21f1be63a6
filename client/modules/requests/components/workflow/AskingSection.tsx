import { QUESTION_LIMITS, QUESTION_LOOKS } from '@schooldesk/contract/requests/questions';
import { useController, useWatch } from 'react-hook-form';
import { Card, Section } from '@/common/components';
import { SelectControl } from '@/common/forms';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { setupStrings } from '@/i18n/en/requests.setup';
import { iconOf } from '../../looks';
import { EditableList } from './EditableList';
import { kindsInWords } from './KindsControl';
import { QuestionSheet } from './QuestionSheet';
import { optionsOf, type SectionProps } from './section';

/** Who may ask, and the district's own questions. */
export function AskingSection({ control, type, teams }: SectionProps) {
  const { t } = useTranslation(setupStrings);
  const teamId = useWatch({ control, name: 'submitterTeamId' });
  const { field, fieldState } = useController({ control, name: 'questions' });
  return (
    <Card>
      <Section title={t('form.title')}>
        <SelectControl
          optional
          control={control}
          name="submitterTeamId"
          label={t('form.askers')}
          hint={teamId ? t('form.askersHint') : undefined}
          placeholder={t('form.everyone')}
          valueLabel={teamId && !teams.some(({ id }) => id === teamId) ? t('form.deletedTeam') : undefined}
          options={optionsOf(teams)}
        />
        <EditableList
          reorders
          items={field.value}
          most={QUESTION_LIMITS.questions}
          addLabel={t('question.add')}
          error={fieldState.error?.message}
          describe={(question) => ({
            title: question.label,
            subtitle: joinWithDots(
              t(`question.types.${question.type}`),
              question.required && t('question.required'),
              kindsInWords(type, question.kinds),
            ),
            icon: iconOf(QUESTION_LOOKS[question.type]),
          })}
          sheet={(props) => <QuestionSheet {...props} type={type} questions={field.value} />}
          onChange={field.onChange}
        />
      </Section>
    </Card>
  );
}
