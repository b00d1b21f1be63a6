import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { type Change, transact } from '../../../platform/change';
import { queueTask } from '../../../platform/tasks/queue';
import type { Task } from '../../../platform/tasks/task';
import { indexAtCommit } from './atCommit';
import type { NamedLink } from './documents';
import { searchEngines } from './engines';

const TICKETS_A_WRITE = 50;

function reindex(change: Change, ticketIds: string[]): void {
  for (const ticketId of ticketIds) indexAtCommit(change, { ticketId, reworded: true });
}

export const reindexTickets: Task<{ ticketIds: string[] }> = {
  name: 'reindex-tickets',
  run: (platform, { workspaceId, payload }) =>
    transact(platform, workspaceId, (change) => Promise.resolve(reindex(change, payload.ticketIds))),
};

/** Indexes today's names for the tickets of these records: the newest at the commit, and the rest in short writes after it. */
export async function followRenames(change: Change, link: NamedLink, recordIds: string[]): Promise<void> {
  const tickets = await change.db
    .selectFrom('tickets')
    .select('id')
    .where(link, 'in', sql<string>`(select value from ${searchEngines[change.dialect].listOf(recordIds)})`)
    .orderBy('number', 'desc')
    .execute();
  const [newest = [], ...older] = chunk(
    tickets.map(({ id }) => id),
    TICKETS_A_WRITE,
  );
  reindex(change, newest);
  for (const ticketIds of older) await queueTask(change, reindexTickets, { ticketIds });
}
