import { defaultSteps } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS, REQUEST_TYPES, type RequestType } from '@schooldesk/contract/requests/catalog';
import type { WorkflowInput } from '@schooldesk/contract/requests/inputs';
import type { Workflow } from '@schooldesk/contract/requests/schemas';
import type { Stage } from '@schooldesk/contract/requests/stages';
import type { Change } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import { found, Problem } from '../../platform/problem';
import { audit } from '../audit';
import { chooseQueue } from '../queues';
import { changeFormRules, readFormRules } from './formRules';
import { checkOtherWork, parseOtherWork } from './otherWork';

type InWorkspace = Pick<Change, 'db' | 'workspaceId'>;

export const typeNamed = (name: string) =>
  found(
    REQUEST_TYPES.find((type) => type === name),
    'Request type',
  );

/** As the database does for the first stage, this leaves a deleted team's stage to admins. */
async function withoutDeletedTeams(db: Change['db'], stages: Stage[]): Promise<Stage[]> {
  const teamIds = stages.flatMap(({ teamId }) => teamId ?? []);
  const teams =
    teamIds.length > 0 ? await db.selectFrom('teams').select('id').where('id', 'in', teamIds).execute() : [];
  return stages.map((stage) => ({ ...stage, teamId: teams.find(({ id }) => id === stage.teamId)?.id ?? null }));
}

async function readChoices({ db, workspaceId }: InWorkspace, type: RequestType) {
  const row = await db
    .selectFrom('requestWorkflows')
    .select(['teamId', 'sameSchool', 'laterStages', 'queueId', 'steps', 'otherWork'])
    .where((eb) => eb.and({ workspaceId, type }))
    .executeTakeFirst();
  return {
    teamId: row?.teamId ?? null,
    sameSchool: row?.sameSchool === 1,
    laterStages: await withoutDeletedTeams(db, JSON.parse(row?.laterStages ?? '[]') as Stage[]),
    queueId: row?.queueId ?? null,
    steps: JSON.parse(row?.steps ?? '{}') as Workflow['steps'],
    otherWork: parseOtherWork(row?.otherWork),
  };
}

const toRow = (choices: Awaited<ReturnType<typeof readChoices>>) => ({
  ...choices,
  sameSchool: flag(choices.sameSchool),
  laterStages: JSON.stringify(choices.laterStages),
  steps: JSON.stringify(choices.steps),
  otherWork: JSON.stringify(choices.otherWork),
});

/** What an admin chose, with the type's defaults for the rest. */
export async function readWorkflow(workspace: InWorkspace, type: RequestType): Promise<Workflow> {
  const { queueId, steps, ...choices } = await readChoices(workspace, type);
  const queue = await chooseQueue(workspace, { queueId, kind: REQUEST_DEFINITIONS[type].queueKind });
  const { submitterTeamId, questions } = await readFormRules(workspace, type);
  return {
    type,
    ...choices,
    submitterTeamId,
    questions,
    queueId: queue.id,
    steps: { ...defaultSteps(type), ...steps },
  };
}

async function requireTeam({ db, workspaceId }: Change, field: string, id: string | null | undefined) {
  const teams = db.selectFrom('teams').select('id').where('workspaceId', '=', workspaceId);
  if (id && !(await teams.where('id', '=', id).executeTakeFirst())) {
    throw Problem.invalid(field, 'Choose one of the teams.');
  }
}

async function refuseStrangers(change: Change, type: RequestType, input: WorkflowInput) {
  const { queueId, steps = {} } = input;
  if (queueId) await chooseQueue(change, { queueId });
  await requireTeam(change, 'teamId', input.teamId);
  await requireTeam(change, 'submitterTeamId', input.submitterTeamId);
  for (const [place, { teamId }] of (input.laterStages ?? []).entries()) {
    await requireTeam(change, `laterStages.${place}.teamId`, teamId);
  }
  const kinds = Object.keys(defaultSteps(type));
  if (Object.keys(steps).some((kind) => !kinds.includes(kind))) {
    throw Problem.invalid('steps', `Give steps under ${kinds.join(', ')}.`);
  }
}

/** New stages hold for later requests. A new queue and new steps hold for later approvals. */
export async function changeWorkflow(change: Change, type: RequestType, given: WorkflowInput): Promise<void> {
  await refuseStrangers(change, type, given);
  const { submitterTeamId, questions, ...input } = given;
  await changeFormRules(change, type, { submitterTeamId, questions });
  const before = await readChoices(change, type);
  const choices = toRow({ ...before, ...input, steps: { ...before.steps, ...input.steps } });
  await change.db
    .insertInto('requestWorkflows')
    .values({ workspaceId: change.workspaceId, type, ...choices })
    .onConflict((conflict) => conflict.columns(['workspaceId', 'type']).doUpdateSet(choices))
    .execute();
  await checkOtherWork(change, await readWorkflow(change, type));
  change.touch('settings');
  if (input.laterStages) change.touch('requestForms');
  const summary = `Changed the workflow of ${REQUEST_DEFINITIONS[type].label.toLowerCase()} requests`;
  await audit(change, { action: 'requestWorkflow.changed', summary });
}
