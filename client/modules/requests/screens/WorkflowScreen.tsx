import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import { workflowForm } from '@schooldesk/contract/requests/inputs';
import type { Workflow } from '@schooldesk/contract/requests/schemas';
import type { Team } from '@schooldesk/contract/users/schemas';
import { mapValues } from 'es-toolkit';
import { Button, EmptyState, QueryState, Screen, toast } from '@/common/components';
import { FormError, submitWith, useDiscardGuard, useEditForm } from '@/common/forms';
import { useAppNavigation, useParams } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { requestStrings } from '@/i18n/en/requests';
import { AskingSection } from '../components/workflow/AskingSection';
import type { Named } from '../components/workflow/section';
import { Sentence } from '../components/workflow/Sentence';
import { StagesSection } from '../components/workflow/StagesSection';
import { WorkSection } from '../components/workflow/WorkSection';
import { useWorkflows } from '../hooks/useWorkflows';
import { useSaveWorkflow } from '../services/api';

function WorkflowForm({ workflow, teams, queues }: { workflow: Workflow; teams: Team[]; queues: Named[] }) {
  const { t } = useTranslation(requestStrings);
  const { t: common } = useTranslation(commonStrings);
  const navigation = useAppNavigation();
  const { type, steps, ...choices } = workflow;
  const { form, edit } = useEditForm(workflowForm, {
    ...choices,
    steps: mapValues(steps, (lines) => lines.join('\n')),
  });
  const { control, formState } = form;
  const section = { control, type, teams, queues };
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const saving = useSaveWorkflow();
  const submit = submitWith(form, async (values) => {
    await edit(values, ({ changes }) => saving.mutateAsync({ params: { type }, body: changes }));
    toast.success(t('workflows.saved'));
    allowLeaving();
    navigation.goBack();
  });

  const footer = (
    <>
      <FormError control={control} />
      <Button label={common('save')} busy={formState.isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Screen readable title={REQUEST_DEFINITIONS[type].label} footer={footer}>
      <Sentence {...section} />
      <StagesSection {...section} />
      <AskingSection {...section} />
      <WorkSection {...section} />
    </Screen>
  );
}

export function WorkflowScreen() {
  const { t } = useTranslation(requestStrings);
  const { t: common } = useTranslation(commonStrings);
  const { type } = useParams<'RequestWorkflow'>();
  const query = useWorkflows();
  const workflow = query.data?.workflows.find((known) => known.type === type);
  if (query.data && workflow) return <WorkflowForm key={type} {...query.data} workflow={workflow} />;
  return (
    <Screen readable title={t('workflows.title')}>
      <QueryState query={query}>
        {() => <EmptyState title={common('frame.nothingHere')} message={common('frame.notFound')} />}
      </QueryState>
    </Screen>
  );
}
