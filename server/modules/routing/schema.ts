import type { RoutingRule } from '@schooldesk/contract/routing/schemas';
import { belongsTo, type Migrations, references, required } from '../../platform/database/migrate';

export const RULE_FIELDS = ['id', 'schoolId', 'categoryId', 'kind', 'queueId', 'assigneeId', 'priority'] as const;

declare module '../../platform/database/tables' {
  interface Tables {
    /** `number` is the rule's place in its workspace's table, from 1. */
    routingRules: Pick<RoutingRule, (typeof RULE_FIELDS)[number]> & { workspaceId: string; number: number };
  }
}

export const routingMigrations: Migrations = {
  '0002_150_routing': async ({ db, text }) => {
    await db.schema
      .createTable('routingRules')
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('number', 'integer', required)
      .addColumn('id', text, required)
      .addColumn('schoolId', text, references('schools.id'))
      .addColumn('categoryId', text, references('categories.id'))
      .addColumn('kind', text)
      .addColumn('queueId', text, belongsTo('queues.id'))
      .addColumn('assigneeId', text, references('users.id'))
      .addColumn('priority', text)
      .addPrimaryKeyConstraint('routingRulesKey', ['workspaceId', 'number'])
      .execute();
  },
};
