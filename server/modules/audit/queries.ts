import type { Page } from '@schooldesk/contract/api';
import type { AuditRecord, AuditFilter } from '@schooldesk/contract/audit/schemas';
import { visibleKinds } from '@schooldesk/contract/people/rules';
import { z } from 'zod';
import type { Reading } from '../../platform/change';
import { instantsOfDays } from '../../platform/localTime';
import { readCursor, toPage } from '../../platform/paging';
import { notHiddenFrom } from '../../platform/secrecy';

const EXPORTED = ['tickets', 'requests', 'assets', 'people', 'person', 'audit'] as const;
export type Exported = (typeof EXPORTED)[number];

/** A summary names no student, so whose record it was is added here, for a reader who may look them up. */
function selectEntries({ db, actor }: Reading) {
  return db
    .selectFrom('auditEntries')
    .leftJoin('users', 'users.id', 'auditEntries.actorId')
    .leftJoin('people', (join) =>
      join
        .onRef('people.id', '=', 'auditEntries.recordId')
        .on((eb) => eb.or(visibleKinds(actor).map((kind) => eb('people.kind', '=', kind)))),
    )
    .select(['auditEntries.id', 'actorId', 'users.name as actorName', 'action', 'recordId', 'summary', 'at'])
    .select(['people.name as personName', 'people.externalId as personExternalId'])
    .where('auditEntries.workspaceId', '=', actor.workspaceId)
    .where(notHiddenFrom('auditEntries', actor.personId));
}

function selectFiltered(reading: Reading, { kind, userId, personId, ...days }: AuditFilter) {
  const { db, actor } = reading;
  const { first, last } = instantsOfDays(days, actor.timeZone);
  let entries = selectEntries(reading).where('at', '>=', first);
  if (days.to) entries = entries.where('at', '<=', last);
  // Rare entries are found by their own index, which the planner would pass over for that of the order.
  const ids = db.selectFrom('auditEntries').select('id');
  if (userId) {
    const naming = (column: 'actorId' | 'recordId') => ids.where(column, '=', userId);
    entries = entries.where('auditEntries.id', 'in', naming('actorId').unionAll(naming('recordId')));
  }
  if (personId) entries = entries.where('auditEntries.id', 'in', ids.where('recordId', '=', personId));
  switch (kind) {
    case undefined:
      return entries;
    case 'signIns':
      return entries.where('action', 'like', 'signIn.%');
    case 'changes':
      return entries.where('action', 'not like', 'signIn.%');
    case 'opened':
      return entries.where('action', '=', 'student.opened');
    case 'exports': {
      const actions = EXPORTED.map((what) => `${what}.exported`);
      const own = ids.where('workspaceId', '=', actor.workspaceId);
      return entries.where('auditEntries.id', 'in', own.where('action', 'in', actions));
    }
  }
}

export async function listAuditEntries(
  reading: Reading,
  { cursor, limit, ...filter }: AuditFilter & { cursor?: string; limit: number },
): Promise<Page<AuditRecord>> {
  const last = readCursor(cursor, z.tuple([z.string(), z.string()]));
  // A cursor lies within the days already, and with two upper bounds SQLite may start from the wrong one.
  let entries = selectFiltered(reading, last ? { ...filter, to: undefined } : filter);
  if (last) entries = entries.where((eb) => eb(eb.refTuple('at', 'auditEntries.id'), '<', eb.tuple(...last)));
  const rows = await entries
    .orderBy('at', 'desc')
    .orderBy('auditEntries.id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ at, id }) => [at, id]);
}
