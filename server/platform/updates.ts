import { READS_ASSETS } from '@schooldesk/contract/assets/rules';
import { READS_ARTICLES } from '@schooldesk/contract/knowledge/rules';
import { READS_LICENSES } from '@schooldesk/contract/licenses/rules';
import type { Counter, Topic } from '@schooldesk/contract/live/topics';
import { HANDLES_HELD_MAIL } from '@schooldesk/contract/mail/heldRules';
import { READS_NOTIFICATIONS } from '@schooldesk/contract/notifications/rules';
import { MANAGES_OPERATIONS, READS_ALERTS, READS_SERVICES } from '@schooldesk/contract/operations/rules';
import { READS_PEOPLE } from '@schooldesk/contract/people/rules';
import { type Access, allows, type Permission } from '@schooldesk/contract/permissions';
import { PLANS_RECURRING } from '@schooldesk/contract/recurring/rules';
import { READS_REPORTS } from '@schooldesk/contract/reports/rules';
import { USES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { USES_TICKETS, WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { ADMINS } from '@schooldesk/contract/users/rules';
import { uniq } from 'es-toolkit';
import { type Actor, can, seatsOf } from './actor';
import { keyed } from './database/precompiled';
import type { Db } from './database/tables';
import { newId } from './ids';
import { isHiddenFrom, type Secrecy } from './secrecy';

const EVERYONE: Access = {};

/** For each topic: who may hear of it at all, and the counter of `GET /changes` that it moves. */
const TOPICS: Record<Topic, [Access, Counter]> = {
  /** For a change to what someone sees that their roles, teams and queues do not show. */
  everything: [EVERYONE, 'access'],
  /** What `GET /me` says of the workspace. */
  workspace: [EVERYONE, 'access'],
  /** Accounts, roles and teams. Whatever changes anyone's rights must touch a topic that moves this counter. */
  access: [ADMINS, 'access'],
  settings: [ADMINS, 'settings'],
  /** What waits, what failed, and whether mail works. */
  mail: [ADMINS, 'settings'],
  mailChoices: [EVERYONE, 'settings'],
  /** Schools, categories, and which school a user is at. */
  schools: [EVERYONE, 'access'],
  queues: [EVERYONE, 'access'],
  absences: [EVERYONE, 'settings'],
  recurring: [PLANS_RECURRING, 'settings'],
  queueMembers: [WORKS_TICKETS, 'access'],
  /** One ticket, with its thread. */
  tickets: [USES_TICKETS, 'tickets'],
  /** A ticket may have joined or left a list, or moved within one. The id is its queue's. */
  ticketLists: [USES_TICKETS, 'tickets'],
  /** The same, for the tickets that the user holds or asked for. */
  ownTickets: [USES_TICKETS, 'tickets'],
  /** A ticket may have joined or left the links that another shows. */
  ticketLinks: [USES_TICKETS, 'tickets'],
  ticketCounts: [USES_TICKETS, 'tickets'],
  outages: [USES_TICKETS, 'tickets'],
  heldMail: [HANDLES_HELD_MAIL, 'tickets'],
  savedReplies: [WORKS_TICKETS, 'savedReplies'],
  timer: [WORKS_TICKETS, 'timer'],
  requests: [USES_REQUESTS, 'requests'],
  /** Which requests wait for a decision, and for whose. */
  approvals: [USES_REQUESTS, 'requests'],
  /** Who may ask for each type, and what its form asks. */
  requestForms: [USES_REQUESTS, 'settings'],
  assets: [READS_ASSETS, 'assets'],
  people: [READS_PEOPLE, 'people'],
  articles: [READS_ARTICLES, 'articles'],
  licenses: [READS_LICENSES, 'licenses'],
  reports: [READS_REPORTS, 'reports'],
  notifications: [READS_NOTIFICATIONS, 'notifications'],
  services: [READS_SERVICES, 'operations'],
  alerts: [READS_ALERTS, 'operations'],
  /** Monitoring keys. */
  operations: [MANAGES_OPERATIONS, 'operations'],
};

/** A user, or a set of them that is worked out when they poll. */
export type Group = `${'user' | 'queue' | 'seat' | 'can'}:${string}`;
export const toUser = (id: string): Group => `user:${id}`;
export const toQueueWorkers = (id: string): Group => `queue:${id}`;
export const toSeat = (seat: string): Group => `seat:${seat}`;
export const toHoldersOf = (permission: Permission): Group => `can:${permission}`;

export interface Audience extends Partial<Secrecy> {
  /** Without this, all who may hear of the topic. */
  to?: Group[];
}

export interface Touch extends Audience {
  topic: Topic;
  id?: string;
  /** The audience must give up its copies, except for those whom the same write tells of the record plainly. */
  withdrawn?: boolean;
}

export function hearingOf(actor: Actor): (touch: Touch) => boolean {
  const groups = new Set<Group>([
    toUser(actor.id),
    ...actor.permissions.map(toHoldersOf),
    ...(can(actor, 'tickets.work') ? actor.queueIds.map(toQueueWorkers) : []),
    ...seatsOf(actor).map(toSeat),
  ]);
  return ({ topic, to, ...secrecy }) =>
    !isHiddenFrom(secrecy, actor.personId) &&
    (!to || to.some((group) => groups.has(group))) &&
    allows(actor, TOPICS[topic][0]);
}

export const mayChangeRights = ({ topic }: Touch) => TOPICS[topic][1] === 'access';

/** Adds a row to the log. Writes to a workspace commit one at a time, so positions are in the order of commits. */
export async function logTouches(db: Db, workspaceId: string, touches: Touch[]): Promise<void> {
  const distinct = uniq(touches.map((touch) => JSON.stringify(touch)));
  await appendToLog(db, { id: newId(), workspaceId, touches: `[${distinct.join()}]` });
  const counters = touches.flatMap(({ topic, withdrawn }) => [TOPICS[topic][1], ...(withdrawn ? ['access'] : [])]);
  if (counters.length > 0) await bumpCounters(db, { workspaceId, topics: uniq(counters) });
}

const appendToLog = keyed((db, row: { id: string; workspaceId: string; touches: string }) =>
  db.insertInto('updateLog').values({
    ...row,
    position: db
      .selectFrom('updateLog')
      .select((eb) => eb(eb.fn.coalesce(eb.fn.max('position'), eb.lit(0)), '+', eb.lit(1)).as('next'))
      .where('workspaceId', '=', row.workspaceId),
  }),
);

const bumpCounters = keyed((db, { workspaceId, topics }: { workspaceId: string; topics: string[] }) =>
  db
    .insertInto('changeCounters')
    .values(topics.map((topic) => ({ workspaceId, topic, counter: 1 })))
    .onConflict((conflict) =>
      conflict
        .columns(['workspaceId', 'topic'])
        .doUpdateSet((eb) => ({ counter: eb('changeCounters.counter', '+', 1) })),
    ),
);
