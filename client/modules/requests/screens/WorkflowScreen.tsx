import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import { workflowForm } from '@schooldesk/contract/requests/inputs';
import type { Workflow } from '@schooldesk/contract/requests/schemas';
import type { Team } from '@schooldesk/contract/users/schemas';
import { mapValues } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { Banner, Button, Card, EmptyState, QueryState, Screen, Section, toast } from '@/common/components';
import { FormError, SelectControl, submitWith, TextControl, useDiscardGuard, useEditForm } from '@/common/forms';
import { useAppNavigation, useParams } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { requestStrings } from '@/i18n/en/requests';
import { userStrings } from '@/i18n/en/users';
import { hasNobodyAble } from '@/modules/users/services/members';
import { useWorkflows } from '../hooks/useWorkflows';
import { useSaveWorkflow } from '../services/api';

type Named = { id: string; name: string };
const optionsOf = (records: Named[]) => records.map(({ id, name }) => ({ value: id, label: name }));

function WorkflowForm({ workflow, teams, queues }: { workflow: Workflow; teams: Team[]; queues: Named[] }) {
  const { t } = useTranslation(requestStrings);
  const { t: common } = useTranslation(commonStrings);
  const navigation = useAppNavigation();
  const { type, teamId, queueId, steps } = workflow;
  const { label, kinds } = REQUEST_DEFINITIONS[type];
  const { form, edit } = useEditForm(workflowForm, {
    teamId,
    queueId,
    steps: mapValues(steps, (lines) => lines.join('\n')),
  });
  const { control, formState } = form;
  const chosenTeamId = useWatch({ control, name: 'teamId' });
  const team = teams.find(({ id }) => id === chosenTeamId);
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
    <Screen readable title={label} footer={footer}>
      <Card>
        <Section title={t('workflows.routing')}>
          <SelectControl
            optional
            control={control}
            name="teamId"
            label={t('workflows.team')}
            hint={t('workflows.teamHint')}
            placeholder={t('workflows.admins')}
            options={optionsOf(teams)}
          />
          {team && hasNobodyAble(team.members) && <Banner message={userStrings.t('members.team.nobodyAble')} />}
          <SelectControl
            control={control}
            name="queueId"
            label={t('workflows.queue')}
            hint={t('workflows.queueHint')}
            options={optionsOf(queues)}
          />
        </Section>
      </Card>
      <Card>
        <Section title={t('work.steps')} description={t('workflows.stepsHint')}>
          {Object.keys(steps).map((kind) => (
            <TextControl
              key={kind}
              multiline
              control={control}
              name={`steps.${kind}`}
              label={kinds?.[kind]?.label ?? label}
            />
          ))}
        </Section>
      </Card>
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
