import { ADMINS } from '@schooldesk/contract/users/rules';
import { z } from 'zod';
import { read } from '../../platform/http/routes';
import { readCursor, toPage } from '../../platform/paging';
import { notHiddenFrom } from '../../platform/secrecy';

export const auditRoutes = [
  read('GET /audit', ADMINS, async ({ db, actor, query: { cursor, limit, kind, userId } }) => {
    let entries = db
      .selectFrom('auditEntries')
      .leftJoin('users', 'users.id', 'auditEntries.actorId')
      .select(['auditEntries.id', 'actorId', 'users.name as actorName', 'action', 'recordId', 'summary', 'at'])
      .where('auditEntries.workspaceId', '=', actor.workspaceId)
      .where(notHiddenFrom('auditEntries', actor.personId));
    if (kind) entries = entries.where('action', kind === 'signIns' ? 'like' : 'not like', 'signIn.%');
    if (userId) {
      // Each column is searched by its own index. One query with "or" would read the whole log for a user with few
      // entries.
      const naming = (column: 'actorId' | 'recordId') =>
        db.selectFrom('auditEntries').select('id').where(column, '=', userId);
      entries = entries.where('auditEntries.id', 'in', naming('actorId').unionAll(naming('recordId')));
    }
    const last = readCursor(cursor, z.tuple([z.string(), z.string()]));
    if (last) entries = entries.where((eb) => eb(eb.refTuple('at', 'auditEntries.id'), '<', eb.tuple(...last)));
    const rows = await entries
      .orderBy('at', 'desc')
      .orderBy('auditEntries.id', 'desc')
      .limit(limit + 1)
      .execute();
    return toPage(rows, limit, ({ at, id }) => [at, id]);
  }),
];
