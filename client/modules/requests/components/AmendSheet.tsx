import { fieldsOf } from '@schooldesk/contract/requests/answers';
import { formSchema } from '@schooldesk/contract/requests/forms';
import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { noop } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner, toast } from '@/common/components';
import { FormSheet, submitWith, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { approvalStrings } from '@/i18n/en/requests.approval';
import { SchoolSelect } from '@/modules/schools/components/SchoolSelect';
import { useAmendRequest } from '../services/api';
import { AnswerControl } from './AnswerControl';

/** These say whom a request is about. */
const FIXED = ['changeKind', 'personId', 'newPersonName'];

export function AmendSheet({ request, onClose }: { request: RequestDetail; onClose: () => void }) {
  const { t } = useTranslation(approvalStrings);
  const { id, type, questions, needsCost } = request;
  const form = useSchemaForm(formSchema(type, questions, needsCost), request.formData);
  const { control } = form;
  const [schoolId, setSchoolId] = useState(request.schoolId);
  const filled = { ...request, formData: useWatch({ control, compute: (typed) => typed }) };
  const amending = useAmendRequest();
  const submit = submitWith(form, async (formData) => {
    const { version } = await amending.mutateAsync({ params: { id }, body: { type, formData, schoolId } });
    if (version !== request.version) toast.success(t('amend.done'));
    onClose();
  });
  return (
    <FormSheet
      title={t('amend.title')}
      form={form}
      alsoChanged={schoolId !== request.schoolId}
      onSubmit={submit}
      onClose={onClose}
    >
      {request.timeline.some(({ kind }) => kind === 'stage_approved') && <Banner message={t('amend.warning')} />}
      {!request.person && <SchoolSelect value={schoolId ?? undefined} onChange={setSchoolId} />}
      {fieldsOf(request)
        .filter(({ path }) => !FIXED.includes(path))
        .map((field) => (
          <AnswerControl key={field.path} {...{ control, field, filled, needsCost }} onPickPerson={noop} />
        ))}
    </FormSheet>
  );
}
