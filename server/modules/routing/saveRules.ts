import type { Received } from '@schooldesk/contract/endpoints';
import type { RoutingRuleInput } from '@schooldesk/contract/routing/schemas';
import type { Change } from '../../platform/change';
import { newId } from '../../platform/ids';
import { Problem } from '../../platform/problem';
import { audit } from '../audit';
import { selectAccounts } from '../people';
import { listQueueNames } from '../queues';
import { listCategories, listSchools } from '../schools';
import { readRoutingTable } from './queries';

/** A retired school or category may stay in a rule that has it, since a ticket made offline can still name it. */
async function ruleChecker({ db, workspaceId }: Change, current: RoutingRuleInput[]) {
  const kept = new Set(current.flatMap(({ schoolId, categoryId }) => [schoolId, categoryId]));
  const usable = <Row extends { id: string; retired: boolean }>(rows: Row[]) =>
    new Map(rows.filter(({ id, retired }) => !retired || kept.has(id)).map((row) => [row.id, row]));
  const ids = (rows: { id: string }[]) => new Set(rows.map(({ id }) => id));
  const known = {
    schoolId: usable(await listSchools(db, workspaceId)),
    categoryId: usable(await listCategories(db, workspaceId)),
    queueId: ids(await listQueueNames(db, workspaceId)),
    assigneeId: ids(await selectAccounts(db, workspaceId).execute()),
  };
  const words = { schoolId: 'schools', categoryId: 'categories', queueId: 'queues', assigneeId: 'users' };

  return (rule: RoutingRuleInput, at: number) => {
    for (const field of ['schoolId', 'categoryId', 'queueId', 'assigneeId'] as const) {
      const id = rule[field];
      if (id && !known[field].has(id))
        throw Problem.invalid(`items.${at}.${field}`, `Choose one of the ${words[field]} in use.`);
    }
    const category = known.categoryId.get(rule.categoryId ?? '');
    if (category && rule.kind && category.kind !== rule.kind) {
      throw Problem.invalid(`items.${at}.kind`, `${category.name} is not of this kind, so the rule would never hold.`);
    }
  };
}

export async function saveRules(change: Change, { items, seenVersion }: Received<'PUT /routing-rules', 'body'>) {
  const { db, workspaceId } = change;
  const current = await readRoutingTable(db, workspaceId);
  if (seenVersion && seenVersion !== current.version) {
    throw Problem.conflict('rules_changed', 'Someone else has just changed the rules. Look them over, and try again.');
  }
  items.forEach(await ruleChecker(change, current.items));
  const rows = items.map(({ id = newId(), ...rule }, at) => ({ ...rule, id, workspaceId, number: at + 1 }));
  if (new Set(rows.map(({ id }) => id)).size < rows.length)
    throw Problem.invalid('items', 'Give each rule an id of its own.');

  await db.deleteFrom('routingRules').where('workspaceId', '=', workspaceId).execute();
  if (rows.length > 0) await db.insertInto('routingRules').values(rows).execute();
  await audit(change, { action: 'settings.routingChanged', summary: `Changed the routing rules, now ${rows.length}` });
  change.touch('settings');
}

export async function refuseIfRoutedTo({ db, workspaceId }: Change, { queueId }: { queueId: string }): Promise<void> {
  const rule = await db
    .selectFrom('routingRules')
    .select('number')
    .where((eb) => eb.and({ workspaceId, queueId }))
    .executeTakeFirst();
  if (rule)
    throw Problem.conflict('in_use', `Routing rule ${rule.number} sends tickets to this queue. Change it first.`);
}
