import { z } from 'zod';
import { latestPossible } from '../../platform/clock';
import { read, SIGNED_IN, write } from '../../platform/http/routes';
import { readCursor, toPage } from '../../platform/paging';
import { found } from '../../platform/problem';
import { audit } from '../audit';
import { endOtherSessions, noteActivity } from './sessions';

export const sessionRoutes = [
  write('POST /me/activity', SIGNED_IN, { apply: noteActivity }),

  read('GET /me/sessions', SIGNED_IN, async ({ db, actor, query }) => {
    const before = readCursor(query.cursor, z.string());
    const rows = await db
      .selectFrom('sessions')
      .selectAll()
      .where('userId', '=', actor.id)
      .where('expiresAt', '>', new Date().toISOString())
      .where('createdAt', '<=', latestPossible())
      .$if(before !== undefined, (list) => list.where('id', '<', before ?? ''))
      .orderBy('id', 'desc')
      .limit(query.limit + 1)
      .execute();
    const sessions = rows.map((row) => ({
      ...row,
      sharedDevice: Boolean(row.sharedDevice),
      current: row.id === actor.sessionId,
    }));
    return toPage(sessions, query.limit, ({ id }) => id);
  }),

  write('DELETE /me/sessions', SIGNED_IN, {
    async apply(change) {
      await endOtherSessions(change, change.actor.id);
      await audit(change, { action: 'signIn.ended', recordId: change.actor.id, summary: 'Ended their other sessions' });
    },
  }),

  write('DELETE /me/sessions/:id', SIGNED_IN, {
    async apply(change, { params }) {
      const userId = change.actor.id;
      const ended = await change.db
        .deleteFrom('sessions')
        .where((eb) => eb.and({ id: params.id, userId }))
        .returning('device')
        .executeTakeFirst();
      const summary = `Ended a session (${found(ended, 'Session').device})`;
      await audit(change, { action: 'signIn.ended', recordId: userId, summary });
    },
  }),
];
