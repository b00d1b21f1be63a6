import type { Route, RoutingFacts } from '@schooldesk/contract/routing/schemas';
import { compact } from 'es-toolkit';
import type { Change } from '../../platform/change';
import { whoTakesWorkOf } from '../away';
import { chooseQueue, worksQueue } from '../queues';
import { loadActor } from '../users';
import { selectRules } from './queries';

type Workspace = Pick<Change, 'db' | 'workspaceId'>;

const KIND_NAMES = { it: 'IT', facilities: 'Facilities' };

function findRule({ db, workspaceId }: Workspace, facts: RoutingFacts) {
  let rules = selectRules(db, workspaceId);
  for (const fact of ['schoolId', 'categoryId', 'kind'] as const) {
    const column = `routingRules.${fact}` as const;
    rules = rules.where((eb) => eb(column, 'is', null).or(column, '=', facts[fact] ?? null));
  }
  return rules.limit(1).executeTakeFirst();
}

/** Someone who cannot work the queue has no work there for a cover to take. */
async function findAssignee({ db, workspaceId }: Workspace, namedId: string | null, queueId: string) {
  const ifAble = async (id: string | null) => {
    const user = id ? await loadActor(db, id) : undefined;
    return user && worksQueue(user, queueId) ? user : undefined;
  };
  const named = await ifAble(namedId);
  if (!named) return undefined;
  const takerId = await whoTakesWorkOf(db, workspaceId, named.id);
  return takerId === named.id ? named : ifAble(takerId);
}

/** Where a new ticket goes. `rule` names the winning rule for the ticket's history, as in "2 (Lincoln High, Network)". */
export async function routeTicket(workspace: Workspace, facts: RoutingFacts): Promise<Route & { rule?: string }> {
  const rule = await findRule(workspace, facts);
  if (!rule) {
    const { id: queueId, name: queueName, kind } = await chooseQueue(workspace, { kind: facts.kind ?? undefined });
    // A mail names no kind. With no dispatch queue to sort it, it is of the kind of the queue that it would go to.
    if (!facts.kind && (kind === 'it' || kind === 'facilities')) return routeTicket(workspace, { ...facts, kind });
    return { ruleNumber: null, queueId, queueName, assigneeId: null, assigneeName: null, priority: null };
  }
  const { number, queueId, queueName, priority } = rule;
  const assignee = await findAssignee(workspace, rule.assigneeId, queueId);
  const conditions = compact([rule.schoolName, rule.categoryName, rule.kind && KIND_NAMES[rule.kind]]).join(', ');
  return {
    ruleNumber: number,
    rule: conditions ? `${number} (${conditions})` : String(number),
    queueId,
    queueName,
    assigneeId: assignee?.id ?? null,
    assigneeName: assignee?.name ?? null,
    priority,
  };
}
