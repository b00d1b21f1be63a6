import { REQUEST_DEFINITIONS, REQUEST_TYPES, type RequestType } from '@schooldesk/contract/requests/catalog';
import type { Question } from '@schooldesk/contract/requests/definition';
import { dependOnCost } from '@schooldesk/contract/requests/rules';
import type { RequestFormRules } from '@schooldesk/contract/requests/schemas';
import type { FormRulesInput } from '@schooldesk/contract/requests/setup';
import type { Stage } from '@schooldesk/contract/requests/stages';
import { isEqual } from 'es-toolkit';
import { type Actor, can } from '../../platform/actor';
import type { Change, Reading } from '../../platform/change';
import { Problem } from '../../platform/problem';

type InWorkspace = Pick<Change, 'db' | 'workspaceId'>;

interface FormVersion {
  version: number;
  questions: Question[];
  submitterTeamId: string | null;
  createdAt: string;
}

const UNEDITED: FormVersion = { version: 0, questions: [], submitterTeamId: null, createdAt: '' };

const selectVersions = ({ db, workspaceId }: InWorkspace, type: RequestType) =>
  db
    .selectFrom('requestForms')
    .select(['version', 'questions', 'submitterTeamId', 'createdAt'])
    .where((eb) => eb.and({ workspaceId, type }))
    .orderBy('version', 'desc');

const parseVersion = (row: Omit<FormVersion, 'questions'> & { questions: string }): FormVersion => ({
  ...row,
  questions: JSON.parse(row.questions) as Question[],
});

/** Newest first. */
export async function listFormVersions(workspace: InWorkspace, type: RequestType): Promise<FormVersion[]> {
  return [...(await selectVersions(workspace, type).execute()).map(parseVersion), UNEDITED];
}

export async function readFormRules(workspace: InWorkspace, type: RequestType): Promise<FormVersion> {
  const row = await selectVersions(workspace, type).limit(1).executeTakeFirst();
  return row ? parseVersion(row) : UNEDITED;
}

const mayAsk = (actor: Actor, { submitterTeamId }: FormVersion) =>
  !submitterTeamId || actor.teamIds.includes(submitterTeamId) || can(actor, 'requests.oversee');

export async function requireMayAsk({ db, actor }: Reading, type: RequestType): Promise<void> {
  if (!mayAsk(actor, await readFormRules({ db, workspaceId: actor.workspaceId }, type))) throw Problem.forbidden();
}

export async function listOpenForms({ db, actor }: Reading): Promise<RequestFormRules[]> {
  const forms = [];
  const workflows = await db
    .selectFrom('requestWorkflows')
    .selectAll()
    .where('workspaceId', '=', actor.workspaceId)
    .execute();
  for (const type of REQUEST_TYPES) {
    const rules = await readFormRules({ db, workspaceId: actor.workspaceId }, type);
    const needsCost = workflows.some(
      (one) => one.type === type && dependOnCost(JSON.parse(one.laterStages) as Stage[]),
    );
    if (mayAsk(actor, rules))
      forms.push({ type, questions: rules.questions, questionsVersion: rules.version, needsCost });
  }
  return forms;
}

export function refuseUnknownKinds(type: RequestType, field: string, items: { kinds?: string[] }[]): void {
  const known = Object.keys(REQUEST_DEFINITIONS[type].kinds ?? {});
  const at = items.findIndex(({ kinds }) => kinds?.some((kind) => !known.includes(kind)));
  if (at < 0) return;
  const message = known.length > 0 ? `Use the kinds ${known.join(', ')}.` : 'This type has no kinds.';
  throw Problem.invalid(`${field}.${at}.kinds`, message);
}

/** Adds a version, so that a request which was filled in before can still be read against its own. */
export async function changeFormRules(change: Change, type: RequestType, input: FormRulesInput): Promise<void> {
  const { db, workspaceId, now } = change;
  const before = await readFormRules(change, type);
  const { questions = before.questions, submitterTeamId = before.submitterTeamId } = input;
  if (submitterTeamId === before.submitterTeamId && isEqual(questions, before.questions)) return;
  refuseUnknownKinds(type, 'questions', questions);
  const rules = { questions: JSON.stringify(questions), submitterTeamId };
  await db
    .insertInto('requestForms')
    .values({ workspaceId, type, version: before.version + 1, createdAt: now, ...rules })
    .execute();
  change.touch('requestForms');
}
