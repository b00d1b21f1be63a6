import { LRUCache } from 'lru-cache';
import { type Change, transact } from '../../platform/change';
import { precompiled } from '../../platform/database/precompiled';
import type { Db } from '../../platform/database/tables';
import type { Job } from '../../platform/jobs';
import { logTouches, type Touch } from '../../platform/updates';

/** An app that has missed more writes than this is told that everything may have changed. */
const WRITES_KEPT = 5000;

/** One write's row in the log. Ids never repeat, so after a restore no cursor names a row that it did not see. */
export interface LogRow {
  id: string;
  position: number;
}

const rowsOf = (db: Db, workspaceId: string) => db.selectFrom('updateLog').where('workspaceId', '=', workspaceId);

const selectRow = precompiled((db, { workspaceId, id }: { workspaceId: string; id: string }) =>
  rowsOf(db, workspaceId).select(['id', 'position']).where('id', '=', id),
);
export const findRow = async (db: Db, workspaceId: string, id: string): Promise<LogRow | undefined> =>
  (await selectRow(db, { workspaceId, id }))[0];

/** A row without touches, which therefore serves anyone as a cursor and tells them nothing. */
export const addMilestone = ({ db, workspaceId }: Change) => logTouches(db, workspaceId, []);

export const lastMilestone = (db: Db, workspaceId: string): Promise<LogRow> =>
  rowsOf(db, workspaceId)
    .select(['id', 'position'])
    .where('touches', '=', '[]')
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();

export const rowsFrom = (db: Db, workspaceId: string, position: number) =>
  rowsOf(db, workspaceId).select(['id', 'position']).where('position', '>=', position).orderBy('position');

// A row never changes, and every open app asks for it.
const parsed = new LRUCache<string, Touch[]>({ maxSize: 4_000_000 });

const selectTouches = precompiled((db, { workspaceId, from }: { workspaceId: string; from: number }) =>
  rowsFrom(db, workspaceId, from).select('touches'),
);

/** The touches of each of these rows, which follow one another. Undefined when one has been cleared away meanwhile. */
export async function touchesOf(db: Db, workspaceId: string, rows: LogRow[]): Promise<Touch[][] | undefined> {
  const found = new Map(rows.map(({ id }) => [id, parsed.get(id)]));
  const firstMissing = rows.find(({ id }) => !found.get(id));
  const missing = firstMissing ? await selectTouches(db, { workspaceId, from: firstMissing.position }) : [];
  for (const { id, touches: text } of missing) {
    const touches = JSON.parse(text) as Touch[];
    found.set(id, touches);
    parsed.set(id, touches, { size: text.length + 100 });
  }
  const touches = rows.map(({ id }) => found.get(id));
  return touches.every((row) => row !== undefined) ? touches : undefined;
}

/** The hourly milestone moves on the cursors of users whom nothing concerns, before their rows are cleared away. */
export const logTrimming: Job = {
  name: 'trim-update-log',
  everyMs: 3_600_000,
  perWorkspace: true,
  run: (platform, { workspaceId }) => transact(platform, workspaceId, trimLog),
};

export async function trimLog(change: Change): Promise<void> {
  const { db, workspaceId } = change;
  await addMilestone(change);
  const { position } = await lastMilestone(db, workspaceId);
  await db
    .deleteFrom('updateLog')
    .where('workspaceId', '=', workspaceId)
    .where('position', '<', position - WRITES_KEPT)
    .execute();
}
