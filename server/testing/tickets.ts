import type { TicketStatus } from '@schooldesk/contract/tickets/rules';
import type { Ticket, TicketDetail } from '@schooldesk/contract/tickets/schemas';
import { afterAll, beforeAll } from 'vitest';
import type { CastKey } from '../demo/cast';
import { byDesk } from '../platform/change';
import { storedTitles } from './inbox';
import { startTestServer, type TestServer } from './server';
import { closeDueTickets } from '../modules/tickets/closing';
import { insertTicket, type TicketFields } from '../modules/tickets/create';

type Who = Parameters<TestServer['as']>[0];

const DAY_MINUTES = 24 * 60;

/** A server for one test file, with shorthands for what ticket tests keep doing. */
export function ticketDesk(options?: Parameters<typeof startTestServer>[0]) {
  const desk = {} as TestServer;
  beforeAll(async () => void Object.assign(desk, await startTestServer(options)));
  afterAll(() => desk.close());

  const read = async (id: string, who: Who = 'admin') =>
    (await desk.as(who).get(`/tickets/${id}`)).body as TicketDetail;

  const open = async (fields: object = {}, who: Who = 'requester') =>
    (await desk.as(who).post('/tickets', { subject: 'Cracked screen', ...fields })).body as TicketDetail;

  /** For fields that no route sets, and for tickets of the past. */
  const insert = (fields: Partial<TicketFields> = {}, minutesAgo = 0) =>
    desk.act('requester', minutesAgo, (change) =>
      insertTicket(change, {
        subject: 'Cracked screen',
        description: '',
        priority: 'normal',
        queueId: desk.queueIds['IT Support'],
        requesterId: desk.userIds.requester,
        ...fields,
      }),
    );

  const set = (who: Who, id: string, field: string, to: unknown, more: object = {}) =>
    desk.as(who).post(`/tickets/${id}/status-changes`, { field, to, ...more });

  const say = (who: Who, id: string, body: string, internal = false) =>
    desk.as(who).post(`/tickets/${id}/messages`, { body, internal });

  /** Brings a new ticket to a status by legal moves. Closing also closes every other resolved ticket. */
  async function bring(id: string, status: TicketStatus): Promise<TicketDetail> {
    if (status !== 'new') await set('technician', id, 'assignee', desk.userIds.technician);
    if (status !== 'new') await set('technician', id, 'status', status === 'closed' ? 'resolved' : status);
    if (status === 'closed') await desk.act('admin', -8 * DAY_MINUTES, (change) => closeDueTickets(byDesk(change)));
    return read(id);
  }

  async function list(who: Who, query: Record<string, string | number> = {}): Promise<Ticket[]> {
    const tickets: Ticket[] = [];
    let cursor: string | null = '';
    while (cursor !== null) {
      const search = Object.entries({ limit: 200, ...query, cursor }).map(
        ([name, value]) => `${name}=${encodeURIComponent(value)}`,
      );
      const page = (await desk.as(who).get(`/tickets?${search.join('&')}`)).body as {
        items: Ticket[];
        nextCursor: string | null;
      };
      tickets.push(...page.items);
      cursor = page.nextCursor;
    }
    return tickets;
  }

  const finds = async (who: Who, q: string, id: string) => (await list(who, { q })).some((ticket) => ticket.id === id);

  const inbox = (who: CastKey, recordId: string) =>
    storedTitles(desk.platform.db, { userId: desk.userIds[who], recordId });

  async function auditOf(recordId: string): Promise<string[]> {
    const entries = desk.platform.db.selectFrom('auditEntries').select('action').where('recordId', '=', recordId);
    return (await entries.orderBy('id').execute()).map(({ action }) => action);
  }

  const personOf = (who: CastKey) => desk.act(who, 0, ({ actor }) => Promise.resolve(actor.personId));

  return { desk, read, open, insert, set, say, bring, list, finds, inbox, auditOf, personOf };
}
