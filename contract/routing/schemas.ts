import { z } from 'zod';
import { clientMadeId, id, idInput } from '../fields';
import { CATEGORY_KINDS } from '../schools/rules';
import { PRIORITIES } from '../tickets/rules';

const MAX_ROUTING_RULES = 500;

const kind = z.enum(CATEGORY_KINDS);
const priority = z.enum(PRIORITIES);

/** What rules ask of a ticket. In a rule, a missing one matches anything. */
export const routingFacts = z.object({
  schoolId: idInput.nullish(),
  categoryId: idInput.nullish(),
  kind: kind.nullish(),
});
export type RoutingFacts = z.output<typeof routingFacts>;

export const routingRuleInput = routingFacts.extend({
  id: clientMadeId,
  queueId: idInput,
  assigneeId: idInput.nullish(),
  priority: priority.nullish(),
});
export type RoutingRuleInput = z.output<typeof routingRuleInput>;

export const routingTableInput = z.object({
  items: z.array(routingRuleInput).max(MAX_ROUTING_RULES, `Use at most ${MAX_ROUTING_RULES} rules.`),
  /** The table's version when it was read. Another one by now is a conflict. */
  seenVersion: z.string().max(100).optional(),
});

export const routingRuleSchema = z.object({
  id,
  schoolId: id.nullable(),
  categoryId: id.nullable(),
  kind: kind.nullable(),
  queueId: id,
  assigneeId: id.nullable(),
  priority: priority.nullable(),
  schoolName: z.string().nullable(),
  categoryName: z.string().nullable(),
  queueName: z.string(),
  assigneeName: z.string().nullable(),
  /** The assignee cannot work the queue, so the rule leaves its tickets unassigned. */
  assigneeUnable: z.boolean(),
});
export type RoutingRule = z.infer<typeof routingRuleSchema>;

export const routingTableSchema = z.object({
  items: z.array(routingRuleSchema),
  nextCursor: z.null(),
  version: z.string(),
});
export type RoutingTable = z.infer<typeof routingTableSchema>;

export const routeSchema = z.object({
  /** The winning rule's place in the table, from 1. Null when none holds. */
  ruleNumber: z.number().nullable(),
  queueId: id,
  queueName: z.string(),
  /** The rule's assignee, or their cover while they are away. */
  assigneeId: id.nullable(),
  assigneeName: z.string().nullable(),
  priority: priority.nullable(),
});
export type Route = z.infer<typeof routeSchema>;
