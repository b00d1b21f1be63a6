import type { Update, Updates } from '@schooldesk/contract/live/schemas';
import { groupBy, omit, uniqBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Actor } from '../../platform/actor';
import type { Db, Dialect } from '../../platform/database/tables';
import { hashToken } from '../../platform/secrets';
import { hearingOf, mayChangeRights, type Touch } from '../../platform/updates';
import { findRow, lastMilestone, type LogRow, rowsFrom, touchesOf } from './log';
import { askInRound } from './rounds';

export interface Poll {
  db: Db;
  dialect: Dialect;
  accessToken: string;
  since: string | undefined;
  /** Checks the session and reads its user's rights, as every other route does. */
  actorNow(db: Db): Promise<Actor>;
}

/** A user as the log is read for them. */
interface Listener {
  userId: string;
  workspaceId: string;
  /** A digest of all that decides what they may see. */
  rights: string;
  hears(touch: Touch): boolean;
}

/**
 * By cursor: whose it is, and up to which row of the log nothing later concerns them. It only saves work, so a server
 * that has not seen a cursor gives the same answer.
 */
const bookmarks = new LRUCache<string, { listener: Listener; readTo: LogRow }>({ max: 20_000 });

function listenerOf(actor: Actor): Listener {
  const sorted = (value: unknown) => (Array.isArray(value) ? [...(value as unknown[])].sort() : value);
  const rights = hashToken(
    JSON.stringify(Object.values(omit(actor, ['sessionId', 'provedAt', 'followsTickets'])).map(sorted)),
  ).slice(0, 16);
  return { userId: actor.id, workspaceId: actor.workspaceId, rights, hears: hearingOf(actor) };
}

/** What one write tells a user. A record is withdrawn only if nothing else in the write tells them of it. */
function updatesIn(touches: Touch[], { hears }: Listener): Update[] {
  const byRecord = groupBy(touches.filter(hears), ({ topic, id }) => `${topic} ${id}`);
  return Object.values(byRecord).map((same) => {
    const { topic, id } = same[0]!;
    return { topic, id, withdrawn: same.every(({ withdrawn }) => withdrawn) || undefined };
  });
}

/** A cursor names the last row that concerned its user, so that it gives away nothing about the rows between. */
function answer(listener: Listener, lastRowId: string, rows: LogRow[], touches: Touch[][]): Updates {
  const told = touches.map((row) => updatesIn(row, listener));
  const last = told.findLastIndex((updates, index) => updates.length > 0 || touches[index]?.length === 0);
  const cursor = `${rows[last]?.id ?? lastRowId}.${listener.rights}`;
  bookmarks.set(cursor, { listener, readTo: rows.at(-1)! });
  return { cursor, updates: uniqBy(told.flat(), (update) => JSON.stringify(update)) };
}

/** The usual poll, which only checks the session and finds the few rows written since the last one. */
async function answerFromBookmark(poll: Poll): Promise<Updates | undefined> {
  const { db, accessToken, since = '' } = poll;
  const { listener, readTo } = bookmarks.get(since) ?? {};
  if (!listener || !readTo) return undefined;
  const { workspaceId } = listener;
  const found = await askInRound(poll, workspaceId, { tokenHash: hashToken(accessToken), from: readTo.position });
  const [start, ...rows] = found.rows;
  if (start?.id !== readTo.id || found.userId !== listener.userId) return undefined;
  if (rows.length === 0) return { cursor: since, updates: [] };
  const touches = await touchesOf(db, workspaceId, rows);
  if (!touches || touches.flat().some(mayChangeRights)) return undefined;
  return answer(listener, since.split('.')[0]!, rows, touches);
}

async function answerAfresh(poll: Poll): Promise<Updates> {
  const { db, since = '' } = poll;
  const [rowId = '', rights] = since.split('.');
  const { workspaceId } = await poll.actorNow(db);
  const known = await findRow(db, workspaceId, rowId);
  const start = known ?? (await lastMilestone(db, workspaceId));
  const rows = await rowsFrom(db, workspaceId, start.position).execute();
  const touches = await touchesOf(db, workspaceId, rows);
  if (!touches || rows[0]?.id !== start.id) return answerAfresh({ ...poll, since: undefined });

  // Read after the log, so that a change of rights is either in these rights or in a row that is still to be read.
  const listener = listenerOf(await poll.actorNow(db));
  const { cursor, updates } = answer(listener, start.id, rows, [[], ...touches.slice(1)]);
  return { cursor, updates: known && rights === listener.rights ? updates : [{ topic: 'everything' }] };
}

export const readUpdates = async (poll: Poll): Promise<Updates> =>
  (await answerFromBookmark(poll)) ?? answerAfresh(poll);
