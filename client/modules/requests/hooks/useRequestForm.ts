import { askedAnswers, givenAnswers, ticketTextOf } from '@schooldesk/contract/requests/answers';
import type { RequestType } from '@schooldesk/contract/requests/catalog';
import type { Answers } from '@schooldesk/contract/requests/definition';
import { formSchema } from '@schooldesk/contract/requests/forms';
import type { RequestFormRules } from '@schooldesk/contract/requests/schemas';
import { useEffect, useEffectEvent } from 'react';
import { confirmDiscard, submitWith, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { uploadsOf, useAttach } from '@/modules/attachments';
import { useOwnSchool } from '@/modules/schools/hooks/useOwnSchool';
import { requestPath, requestName } from '../looks';
import { useAccountQuestion } from './useAccountQuestion';
import { blankAnswers, useRequestDraft } from './useRequestDraft';

/** A draft keeps its answers to the district's questions, which a device without a connection may not know. */
function toKeep(type: RequestType, typed: Answers): Answers {
  const answers = givenAnswers(typed);
  return { ...askedAnswers({ type, formData: typed }), ...(Object.keys(answers).length > 0 && { answers }) };
}

/** A request's form, kept as a draft on every change and submitted through the outbox. */
export function useRequestForm(rules: RequestFormRules, onSubmitted: (id: string) => void) {
  const { type, questions, questionsVersion } = rules;
  const { t } = useTranslation(requestStrings);
  const draft = useRequestDraft(type);
  const attach = useAttach(draft);
  const form = useSchemaForm(formSchema(type, questions, rules.needsCost), draft.value.formData);
  const { id } = draft;
  const { person } = draft.value;
  const ownSchoolId = useOwnSchool();
  const schoolId = draft.value.schoolId ?? ownSchoolId ?? undefined;
  const question = useAccountQuestion(type, draft);

  const keep = useEffectEvent(() => draft.set({ formData: toKeep(type, form.getValues()) }));
  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => keep() }), [form]);

  const submit = submitWith(form, async (formData) => {
    if (attach.busy) return form.setError('root', { message: t('form.waitForFiles') });
    if (question && question.picked === undefined) {
      question.insist();
      return form.setError('root', { message: t('account.missing') });
    }
    const accountId = question && (question.picked?.id ?? null);
    const link = requestPath(id);
    await draft.send(
      {
        key: id,
        lane: id,
        endpoint: 'POST /requests',
        body: { id, type, formData, schoolId, accountId, questionsVersion },
        label: requestName(type),
        text: ticketTextOf({ type, formData, person, questions }).description,
        shown: formData.personId && person ? { name: person.name, externalId: person.externalId } : undefined,
        link,
      },
      ...uploadsOf(draft, { parentType: 'request', link }),
    );
    onSubmitted(id);
  });

  async function discard() {
    if (!(await confirmDiscard())) return;
    form.reset(blankAnswers(type));
    await draft.clear();
  }

  return { form, draft, attach, question, school: { id: schoolId, isFirstAsked: !ownSchoolId }, submit, discard };
}
