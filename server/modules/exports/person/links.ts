import { compact, groupBy, mapValues, uniq } from 'es-toolkit';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Reading } from '../../../platform/change';
import { slowRead } from '../../../platform/database/slowRead';
import type { Platform } from '../../../platform/platform';
import { visibleRequests } from '../../requests';
import { visibleTickets, workedTickets } from '../../tickets';
import { COUNTED } from './coverage';
import type { Subject } from './subject';

export type Gathering = Reading & { platform: Platform };

type Link = { kind: 'ticket' | 'request' | 'sentMail' | 'heldMail'; id: string; why: string };

/** PostgreSQL refuses an empty list. */
const isAmong = (column: string, values: string[]) =>
  values.length > 0 ? sql<SqlBool>`${sql.ref(column)} in (${sql.join(values)})` : sql.lit<SqlBool>(false);

/** False for the id of a ticket that the reader does not work, or of a request that they do not see. */
const isOpenTo = ({ actor }: Reading, column: string) => sql<SqlBool>`
  not exists (select 1 from tickets where id = ${sql.ref(column)} and (${workedTickets(actor)}) is not true)
  and not exists (select 1 from requests where id = ${sql.ref(column)} and (${visibleRequests(actor)}) is not true)`;

function ticketLinks({ actor }: Reading, { personIds, userIds, people }: Subject): Record<string, Expression<SqlBool>> {
  const within = (ids: Expression<unknown>, column = 'id') => sql<SqlBool>`${sql.ref(`tickets.${column}`)} in (${ids})`;
  const custody = isAmong('custody.personId', personIds);
  // Only a ticket's workers learn whom it is about.
  const worked = (condition: Expression<SqlBool>) => sql<SqlBool>`${condition} and ${workedTickets(actor)}`;
  return {
    'About them': worked(isAmong('personId', personIds)),
    'Asked for by them': isAmong('requesterId', userIds),
    'Imported under their name': isAmong(
      'formerRequester',
      people.flatMap(({ name, email }) => compact([name, email, email && `${name} (${email})`])),
    ),
    'Followed by them': within(sql`select "ticketId" from "ticketFollowers" where ${isAmong('userId', userIds)}`),
    'For a request about them': within(sql`select id from requests where ${isAbout(personIds, userIds)}`, 'requestId'),
    'Handed them a device': worked(within(sql`select "ticketId" from custody where ${custody}`)),
    'On a device while they held it': worked(
      within(sql`select held.id from custody join tickets as held on held."assetId" = custody."assetId"
        where ${custody} and held."personId" is null and held."createdAt" >= "heldFrom"
          and ("heldTo" is null or held."createdAt" <= "heldTo")`),
    ),
    'Once in their name': worked(
      within(sql`select "ticketId" from "ticketHistory"
        where field in ('person', 'requester') and ${isAmong('from', [...personIds, ...userIds])}`),
    ),
  };
}

const isAbout = (personIds: string[], userIds: string[]) =>
  sql<SqlBool>`(${isAmong('requests.personId', personIds)} or ${isAmong('requests.accountId', userIds)})`;

/** By kind and id, how each record that the reader may see concerns the person. Most of these have no index. */
export async function findLinks(reading: Gathering, subject: Subject) {
  const { db, actor, platform } = reading;
  const { personIds, userIds, addresses } = subject;
  const from = (table: string, kind: Link['kind'], why: string, ...conditions: Expression<SqlBool>[]) =>
    sql`select ${sql.lit(kind)} as kind, id, ${sql.lit(why)} as why from ${sql.table(table)}
      where ${sql.join(conditions, sql` and `)}`;
  const own = sql<SqlBool>`"workspaceId" = ${actor.workspaceId}`;
  const toThem = sql<SqlBool>`(${isAmong('userId', userIds)} or ${isAmong('address', addresses)})`;
  const parts = [
    ...Object.entries(ticketLinks(reading, subject)).map(([why, condition]) =>
      from('tickets', 'ticket', why, condition, sql`(${visibleTickets(actor)}) is true`),
    ),
    from('requests', 'request', 'About them', isAbout(personIds, userIds), visibleRequests(actor)),
    from('requests', 'request', 'Submitted by them', isAmong('requesterId', userIds), visibleRequests(actor)),
    from('mails', 'sentMail', '', own, toThem, isOpenTo(reading, 'mails.recordId')),
    from('receivedMails', 'heldMail', '', own, isAmong('sender', addresses), sql`id in (select id from "heldMails")`),
  ];
  const all = sql<Link>`(${sql.join(parts, sql` union all `)})`.as('links');
  const links = groupBy(await slowRead(platform, db.selectFrom(all).selectAll()), ({ kind }) => kind);
  return (kind: Link['kind']) => {
    const byId = groupBy((links as Partial<typeof links>)[kind] ?? [], ({ id }) => id);
    return Object.entries(mapValues(byId, (reasons) => uniq(reasons.map(({ why }) => why)).join('; ')));
  };
}

export async function countWork(reading: Gathering, { userIds }: Subject) {
  if (userIds.length === 0) return [];
  const parts = COUNTED.map(
    ({ label, table, by, on }) => sql`select ${sql.lit(label)} as label, count(*) as count
      from ${sql.table(table)} as counted
      where ${isAmong(`counted.${by}`, userIds)} and ${on ? isOpenTo(reading, `counted.${on}`) : sql.lit(true)}`,
  );
  const all = sql<{ label: string; count: number }>`(${sql.join(parts, sql` union all `)})`.as('counts');
  const counts = await slowRead(reading.platform, reading.db.selectFrom(all).selectAll());
  return counts.filter(({ count }) => count > 0);
}
