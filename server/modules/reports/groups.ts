import type { Grouping } from '@schooldesk/contract/reports/rules';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { monthOf, type Scope } from './periods';

interface Group {
  /** `at` is the instant by which the measure counts a record. */
  keyOf(at: Expression<unknown>, scope: Scope): RawBuilder<string | null>;
  /** Looks up the name of a group whose `groups.key` is an id. */
  name?: RawBuilder<string>;
  /** What the records without a value are called. Without it they are left out. */
  blank?: string;
  /** The key is a code such as `in_progress`. */
  coded?: true;
  /** The key is free text, so "Gym" and "gym" form one group. */
  typed?: true;
}

const column = (name: string) => () => sql.ref<string | null>(name);
const nameIn = (table: string) => sql<string>`(select name from ${sql.table(table)} where id = groups.key)`;

export const GROUPS: Record<Grouping, Group> = {
  queue: { keyOf: column('queueId'), name: nameIn('queues') },
  school: { keyOf: column('schoolId'), name: nameIn('schools'), blank: 'No school' },
  category: { keyOf: column('categoryId'), name: nameIn('categories'), blank: 'No category' },
  month: { keyOf: monthOf, blank: 'Earlier' },
  location: { keyOf: column('location'), blank: 'No location', typed: true },
  priority: { keyOf: column('priority'), coded: true },
  status: { keyOf: column('status'), coded: true },
  assignee: { keyOf: column('assigneeId'), name: nameIn('users'), blank: 'Unassigned' },
  asset: { keyOf: column('assetId'), name: sql`(select tag || ' · ' || name from assets where id = groups.key)` },
  technician: { keyOf: column('userId'), name: nameIn('users') },
  ticket: {
    keyOf: column('ticketId'),
    name: sql`(select '#' || number || ' ' || subject from tickets where id = groups.key)`,
  },
  type: { keyOf: column('type'), coded: true },
};

export const labelOf = (groupBy: Grouping) =>
  (GROUPS[groupBy].name ?? sql`groups.key`).$castTo<string | null>().as('label');

export type Figure = { label: string | null; figure: number };
