import { fieldsOf } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import type { RequestFormRules } from '@schooldesk/contract/requests/schemas';
import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { Fragment } from 'react';
import { Banner, Button, Card, IconButton, Screen, Section, Stack } from '@/common/components';
import { FormError } from '@/common/forms';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { schoolStrings } from '@/i18n/en/schools';
import { AttachField } from '@/modules/attachments';
import { SchoolSelect } from '@/modules/schools/components/SchoolSelect';
import { useSimilarRequest } from '../hooks/lists';
import { useRequestForm } from '../hooks/useRequestForm';
import { requestName, titleOf } from '../looks';
import { AccountControl } from './AccountControl';
import { AnswerControl } from './AnswerControl';

const NAMES_THE_PERSON = ['personId', 'newPersonName'];

interface RequestFormProps {
  rules: RequestFormRules;
  onBack: () => void;
  onSubmitted: (id: string) => void;
}

export function RequestForm({ rules, onBack, onSubmitted }: RequestFormProps) {
  const { type, questions } = rules;
  const { t } = useTranslation(requestStrings);
  const { t: schools } = useTranslation(schoolStrings);
  const navigation = useAppNavigation();
  const { asksForPhotos, mistakenForRepairs } = REQUEST_DEFINITIONS[type];
  const mayReport = useAllows(USES_TICKETS);
  const { form, draft, attach, question, school, submit, discard } = useRequestForm(rules, onSubmitted);
  const filled = { type, questions, ...draft.value };
  const similar = useSimilarRequest(filled);

  const picksPerson = fieldsOf(filled).some(({ control }) => control === 'person');
  const schoolHint = picksPerson ? t('form.schoolHint') : school.isFirstAsked ? schools('own.remembered') : undefined;

  const footer = (
    <>
      <FormError control={form.control} />
      {similar && !form.formState.isSubmitting && (
        <Banner
          tone="blue"
          message={t('form.similar', { title: titleOf(similar) })}
          action={{ label: t('form.view'), onPress: () => navigation.push('Request', { id: similar.id }) }}
        />
      )}
      <Button label={t('form.submit')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Screen
      readable
      title={requestName(type)}
      onBack={onBack}
      footer={footer}
      actions={
        draft.dirty && <IconButton icon="trash-outline" color="secondary" label={t('form.discard')} onPress={discard} />
      }
    >
      {draft.unsaved && <Banner message={t('form.unsaved')} />}
      {mistakenForRepairs && mayReport && (
        <Banner
          tone="indigo"
          icon="construct-outline"
          message={t('form.repairs')}
          action={{
            label: t('form.reportRepair'),
            onPress: () => navigation.replace('NewTicket', { kind: 'facilities' }),
          }}
        />
      )}
      <Card>
        <Section title={t('form.sections.details')}>
          <Stack gap="xs">
            <SchoolSelect value={school.id} hint={schoolHint} onChange={(schoolId) => draft.set({ schoolId })} />
            {fieldsOf(filled).map((field) => (
              <Fragment key={field.path}>
                <AnswerControl
                  control={form.control}
                  field={field}
                  filled={filled}
                  needsCost={rules.needsCost}
                  onPickPerson={(person) => draft.set({ person })}
                />
                {question && NAMES_THE_PERSON.includes(field.path) && (
                  <AccountControl question={question} onAnswer={() => form.clearErrors('root')} />
                )}
              </Fragment>
            ))}
          </Stack>
        </Section>
      </Card>
      <Card>
        <Section title={t('form.sections.files')}>
          <AttachField attach={attach} label={t(asksForPhotos ? 'form.photos' : 'form.files')} />
        </Section>
      </Card>
    </Screen>
  );
}
