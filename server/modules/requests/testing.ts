import type { CastKey } from '../../demo/cast';
import { seedLookup } from '../../demo/records/lookup';
import { routeRequests } from '../../demo/records/requests';
import { startTestServer } from '../../testing';
import { storedTitles } from '../../testing/inbox';

export const EQUIPMENT = { type: 'equipment', formData: { item: 'Chromebook', quantity: 2, reason: 'Lab loaners' } };
export const FACILITIES = { type: 'facilities', formData: { location: 'Room 12', issue: 'The sink leaks' } };

/** The demo's accounts, people and assets, with no tickets or requests. */
export async function startRequestDesk() {
  const desk = await startTestServer();
  await seedLookup(desk, 'small');
  await routeRequests(desk);
  const { db } = desk.platform;

  async function succeed(answer: ReturnType<typeof desk.visitor.get>) {
    const { status, body } = await answer;
    if (status >= 300) throw new Error(`${status}: ${JSON.stringify(body)}`);
    return body;
  }
  const get = (who: CastKey, path: string) => succeed(desk.as(who).get(path));
  const post = (who: CastKey, path: string, body?: object) => succeed(desk.as(who).post(path, body));
  const administer = (path: string, body: object) => succeed(desk.as('admin').patch(path, body));
  const approve = (id: string, who: CastKey = 'approver') =>
    post(who, `/requests/${id}/decision`, { decision: 'approved' });
  const setTicket = (who: CastKey, ticketId: string, change: object) =>
    post(who, `/tickets/${ticketId}/status-changes`, change);
  const take = (ticketId: string, who: CastKey = 'technician') =>
    setTicket(who, ticketId, { field: 'assignee', to: desk.userIds[who] });
  const resolve = (ticketId: string, outcome?: object, who: CastKey = 'technician') =>
    setTicket(who, ticketId, { field: 'status', to: 'resolved', outcome });

  const person = (externalId: string) =>
    db.selectFrom('people').selectAll().where('externalId', '=', externalId).executeTakeFirstOrThrow();
  const asset = (tag: string) => db.selectFrom('assets').selectAll().where('tag', '=', tag).executeTakeFirstOrThrow();
  const personIdOf = async (who: CastKey) =>
    (await db.selectFrom('users').select('personId').where('id', '=', desk.userIds[who]).executeTakeFirstOrThrow())
      .personId;
  const change = (type: string, formData: object) => ({ type, formData: { effectiveDate: '2027-03-01', ...formData } });

  return {
    ...desk,
    ...{ db, get, post, administer, approve, setTicket, take, resolve, person, asset, personIdOf },
    submit: (request: object, who: CastKey = 'requester') => post(who, '/requests', request),
    studentChange: async (formData: object = {}) =>
      change('student_change', { personId: (await person('004218')).id, changeKind: 'withdrawal', ...formData }),
    departureOf: async (who: CastKey) =>
      change('employee_change', { personId: await personIdOf(who), changeKind: 'departure' }),
    hire: (formData: object = {}) =>
      change('employee_change', { newPersonName: 'Devon Clarke', changeKind: 'hire', ...formData }),
    listed: async (who: CastKey, view: string): Promise<string[]> =>
      (await get(who, `/requests?view=${view}`)).items.map(({ id }: { id: string }) => id),
    inbox: (who: CastKey) => storedTitles(db, { userId: desk.userIds[who] }),
    async fulfil(request: object, outcome?: object) {
      const { id, linkedTicketId } = await approve((await post('requester', '/requests', request)).id);
      await take(linkedTicketId);
      await resolve(linkedTicketId, outcome);
      return get('technician', `/requests/${id}`);
    },
  };
}
