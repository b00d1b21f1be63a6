import { setImmediate as nextTurn } from 'node:timers/promises';
import { READS_ASSETS } from '@schooldesk/contract/assets/rules';
import type { AuditFilter } from '@schooldesk/contract/audit/schemas';
import { HANDLES_HELD_MAIL } from '@schooldesk/contract/mail/heldRules';
import { allows } from '@schooldesk/contract/permissions';
import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import { chunk, compact, sortBy, uniq, uniqBy } from 'es-toolkit';
import type { Reading } from '../../../platform/change';
import { selectCustody } from '../../assets';
import { listAuditEntries } from '../../audit';
import { findHeldMail } from '../../mail';
import { readRequest } from '../../requests';
import { listTickets, readTicket } from '../../tickets';
import { everyPage, ROWS_A_TURN } from '../lists/slices';
import { readWording } from '../words';
import { describeAccount } from './account';
import { countWork, findLinks, type Gathering } from './links';
import { findSubject, type Subject } from './subject';

/** One at a time, so that other requests are answered in between. */
async function inTurns<Item, Result>(items: Item[], read: (item: Item) => Promise<Result>): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(await read(item));
    await nextTurn();
  }
  return results;
}

function readDevices({ db, actor }: Reading, { personIds }: Subject) {
  if (!allows(actor, READS_ASSETS)) return [];
  return selectCustody(db)
    .innerJoin('assets', 'assets.id', 'custody.assetId')
    .select(['tag', 'name', 'serial'])
    .where('personId', 'in', personIds)
    .execute();
}

async function readAudit(reading: Reading, filters: AuditFilter[]) {
  const entries = [];
  for (const filter of filters) {
    for await (const slice of everyPage((page) => listAuditEntries(reading, { ...filter, ...page }))) {
      entries.push(...slice);
      await nextTurn();
    }
  }
  return sortBy(entries, ['at']);
}

async function readOriginals({ db }: Reading, ticket: TicketDetail) {
  const ids = [ticket, ...ticket.messages].filter(({ byEmail }) => byEmail).map(({ id }) => id);
  if (!ticket.canWork || ids.length === 0) return [];
  const mails = await db.selectFrom('receivedMails').select('storageKey').where('messageId', 'in', ids).execute();
  return compact(mails.map(({ storageKey }) => storageKey));
}

/** Tickets that search finds by their name or address. They may be about a namesake. */
async function findMentions(reading: Reading, { people, addresses }: Subject) {
  const searches = uniq([...people.map(({ name }) => name), ...addresses]);
  const pages = await inTurns(searches, (q) => listTickets(reading, { q, limit: ROWS_A_TURN }));
  const tickets = pages.flatMap(({ items }) => items);
  return { tickets: uniqBy(tickets, ({ id }) => id), truncated: pages.some(({ nextCursor }) => nextCursor) };
}

/** Each ticket and request is read as its own screen reads it, so the download holds no more than its reader sees. */
export async function gatherRecords(reading: Gathering, personId: string) {
  const { db, actor } = reading;
  const subject = await findSubject(reading, personId);
  const wording = await readWording(reading);
  const linked = await findLinks(reading, subject);
  const tickets = await inTurns(linked('ticket'), async ([id, why]) => {
    const ticket = await readTicket(reading, id);
    return { ...ticket, why, originals: await readOriginals(reading, ticket) };
  });
  const requests = await inTurns(linked('request'), async ([id, why]) => ({
    ...(await readRequest(reading, id)),
    why,
  }));
  const mailIds = linked('sentMail').map(([id]) => id);
  const sentMails = await inTurns(chunk(mailIds, ROWS_A_TURN), (ids) =>
    db
      .selectFrom('mails')
      .leftJoin('tickets', 'tickets.id', 'mails.recordId')
      .select(['address', 'kind', 'number', 'state', 'mails.createdAt'])
      .where('mails.id', 'in', ids)
      .execute(),
  );
  const held = allows(actor, HANDLES_HELD_MAIL) ? linked('heldMail') : [];
  const mentions = await findMentions(reading, subject);
  const ticketIds = new Set(tickets.map(({ id }) => id));
  const ofRecords = subject.personIds.map((id) => ({ personId: id }));
  const ofAccounts = subject.accounts.map(({ id }) => ({ userId: id }));
  return {
    ...wording,
    reader: actor,
    name: subject.name,
    people: subject.people,
    accounts: await inTurns(subject.accounts, (account) => describeAccount(db, account, wording)),
    devices: await readDevices(reading, subject),
    tickets: sortBy(tickets, ['number']),
    requests: sortBy(requests, ['createdAt']),
    sentMails: sortBy(sentMails.flat(), ['createdAt']),
    heldMails: compact(await inTurns(held, ([id]) => findHeldMail(reading, id))),
    mentions: { ...mentions, tickets: mentions.tickets.filter(({ id }) => !ticketIds.has(id)) },
    openings: await readAudit(reading, ofRecords),
    activity: await readAudit(reading, ofAccounts),
    work: await countWork(reading, subject),
  };
}

export type Records = Awaited<ReturnType<typeof gatherRecords>>;
