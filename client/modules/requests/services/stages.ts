import { formatMoney } from '@schooldesk/contract/money';
import type { ServiceRequest } from '@schooldesk/contract/requests/schemas';
import type { Stage } from '@schooldesk/contract/requests/stages';
import type { Team } from '@schooldesk/contract/users/schemas';
import { requestStrings } from '@/i18n/en/requests';
import { approvalStrings } from '@/i18n/en/requests.approval';
import { hasNobodyAble } from '@/modules/users/services/members';

/** For whom a submitted request waits. */
export function deciderName({ waitingFor, approvingTeamName, requesterName }: ServiceRequest): string {
  if (waitingFor === 'requester') return requesterName;
  if (waitingFor === 'nobody') return approvalStrings.t('nobody');
  return (waitingFor === 'team' && approvingTeamName) || requestStrings.t('timeline.admins');
}

export function listInWords(names: string[]): string {
  const [others, last = ''] = [names.slice(0, -1).join(', '), names.at(-1)];
  return others ? approvalStrings.t('sentence.and', { others, last }) : last;
}

type StageChoice = Pick<Stage, 'teamId'> & Partial<Stage>;

function stageInWords({ teamId, sameSchool, minCost }: StageChoice, teams: Team[], currency?: string): string {
  const team = teams.find(({ id }) => id === teamId);
  let stage = requestStrings.t('timeline.admins');
  if (team && hasNobodyAble(team.members)) stage = approvalStrings.t('sentence.adminsInstead', { team: team.name });
  else if (team) stage = sameSchool ? approvalStrings.t('sentence.atSchool', { team: team.name }) : team.name;
  return minCost ? approvalStrings.t('sentence.from', { stage, cost: formatMoney(minCost, currency) }) : stage;
}

interface Choices extends StageChoice {
  laterStages: StageChoice[];
  queueId: string;
  otherWork?: { queueId: string }[];
}

/** A workflow's stages and queues, each as words for a sentence. */
export function workflowInWords(
  workflow: Choices,
  { teams, queues, currency }: { teams: Team[]; queues: { id: string; name: string }[]; currency?: string },
) {
  const stages = [workflow, ...workflow.laterStages].map((stage) => stageInWords(stage, teams, currency));
  const names = [workflow, ...(workflow.otherWork ?? [])].flatMap(
    ({ queueId }) => queues.find(({ id }) => id === queueId)?.name ?? [],
  );
  return { stages: stages.join(approvalStrings.t('sentence.then')), queues: listInWords([...new Set(names)]) };
}
