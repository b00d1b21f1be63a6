import type { RoutingTable } from '@schooldesk/contract/routing/schemas';
import { compact, pick, uniq } from 'es-toolkit';
import type { Db } from '../../platform/database/tables';
import { hashToken } from '../../platform/secrets';
import { worksQueue } from '../queues';
import { loadActor } from '../users';
import { RULE_FIELDS } from './schema';

export const selectRules = (db: Db, workspaceId: string) =>
  db
    .selectFrom('routingRules')
    .innerJoin('queues', 'queues.id', 'routingRules.queueId')
    .leftJoin('schools', 'schools.id', 'routingRules.schoolId')
    .leftJoin('categories', 'categories.id', 'routingRules.categoryId')
    .leftJoin('users', 'users.id', 'routingRules.assigneeId')
    .selectAll('routingRules')
    .select(['queues.name as queueName', 'schools.name as schoolName'])
    .select(['categories.name as categoryName', 'users.name as assigneeName'])
    .where('routingRules.workspaceId', '=', workspaceId)
    .orderBy('routingRules.number');

export async function readRoutingTable(db: Db, workspaceId: string): Promise<RoutingTable> {
  const rules = await selectRules(db, workspaceId).execute();
  const assignees = new Map<string | null, Awaited<ReturnType<typeof loadActor>>>();
  for (const id of uniq(compact(rules.map((rule) => rule.assigneeId)))) assignees.set(id, await loadActor(db, id));
  const items = rules.map((rule) => {
    const assignee = assignees.get(rule.assigneeId);
    return { ...rule, assigneeUnable: rule.assigneeId !== null && !(assignee && worksQueue(assignee, rule.queueId)) };
  });
  return { items, nextCursor: null, version: hashToken(JSON.stringify(rules.map((rule) => pick(rule, RULE_FIELDS)))) };
}
