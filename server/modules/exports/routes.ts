import { Readable } from 'node:stream';
import { READS_ASSETS } from '@schooldesk/contract/assets/rules';
import { EXPORTS_DIRECTORY } from '@schooldesk/contract/exports/rules';
import { READS_PEOPLE } from '@schooldesk/contract/people/rules';
import { USES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { ADMINS } from '@schooldesk/contract/users/rules';
import contentDisposition from 'content-disposition';
import { requireAccess } from '../../platform/actor';
import { transact } from '../../platform/change';
import { CSV_TYPE } from '../../platform/csv';
import { read, type UserCall } from '../../platform/http/routes';
import { audit, type Exported } from '../audit';
import { exportAssets } from './lists/assets';
import { exportAudit } from './lists/audit';
import { exportPeople } from './lists/people';
import { exportRequests } from './lists/requests';
import { exportTickets } from './lists/tickets';
import { packRecords } from './person/archive';
import { gatherRecords } from './person/gather';

type Download = Pick<UserCall<'GET /exports/people'>, 'platform' | 'actor' | 'reply'>;
type File = { name: string; type: string; content: AsyncIterable<string | Uint8Array> };

/** The entry commits first, so nothing leaves unlogged. */
async function sendAudited(
  { platform, actor, reply }: Download,
  { name, type, content }: File,
  { what, ...entry }: { what: Exported; summary: string; recordId?: string },
) {
  await transact(platform, actor.workspaceId, (change) =>
    audit({ ...change, actor }, { ...entry, action: `${what}.exported` }),
  );
  return reply
    .type(type)
    .header('content-disposition', contentDisposition(name))
    .send(Readable.from(content, { objectMode: false }));
}

/** The log names the filters without their values, since a search may hold a child's name. */
function sendList(call: Download & { query?: object }, what: Exported, content: AsyncIterable<string>) {
  const filters = Object.keys(call.query ?? {}).filter((name) => name !== 'sort');
  const narrowed = filters.length > 0 ? ` (filters: ${filters.join(', ')})` : '';
  const summary = `Exported ${what === 'audit' ? 'the audit log' : what}${narrowed}`;
  return sendAudited(call, { name: `${what}.csv`, type: CSV_TYPE, content }, { what, summary });
}

export const exportRoutes = [
  read('GET /exports/tickets', WORKS_TICKETS, (call) => sendList(call, 'tickets', exportTickets(call, call.query))),

  read('GET /exports/requests', USES_REQUESTS, (call) => sendList(call, 'requests', exportRequests(call, call.query))),

  read('GET /exports/assets', EXPORTS_DIRECTORY, (call) => {
    requireAccess(call.actor, READS_ASSETS);
    return sendList(call, 'assets', exportAssets(call, call.query));
  }),

  read('GET /exports/people', EXPORTS_DIRECTORY, (call) => {
    requireAccess(call.actor, READS_PEOPLE);
    return sendList({ ...call, query: {} }, 'people', exportPeople(call));
  }),

  read('GET /exports/audit', ADMINS, (call) => sendList(call, 'audit', exportAudit(call, call.query))),

  read('GET /people/:id/export', EXPORTS_DIRECTORY, async (call) => {
    const records = await gatherRecords(call, call.params.id);
    const file = { name: 'records.zip', type: 'application/zip', content: await packRecords(call.platform, records) };
    const summary = 'Downloaded everything stored about a person';
    return sendAudited(call, file, { what: 'person', summary, recordId: call.params.id });
  }),
];
