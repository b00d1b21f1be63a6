import { REQUEST_DEFINITIONS, REQUEST_TYPES } from '@schooldesk/contract/requests/catalog';
import { compact, uniq } from 'es-toolkit';
import type { Change, UserChange } from '../../platform/change';
import { hidingAlso, isHiddenFrom, type Secrecy } from '../../platform/secrecy';
import { hideAuditEntries } from '../audit';
import { linkedAccount, selectAccounts } from '../people';
import { tieTicketToPerson } from '../tickets';
import { askDeciders } from './asking';
import { subjectOf, whomToKeepFrom } from './employee';
import { saveRequest } from './history';
import { accountsAlike } from './likeness';
import { selectParts } from './parts';
import { parseRequest, type StoredRequest } from './policy';
import type { RequestRow } from './schema';
import { recallRequest, touchRequest } from './updates';

const STAFF_TYPES = REQUEST_TYPES.filter((type) => REQUEST_DEFINITIONS[type].about === 'staff');

/**
 * Hides the requester's recent staff searches from the employee concerned. An admin who saw searches in the audit log,
 * and no request after them, could guess that the request is about them.
 */
export async function hideSearches(change: UserChange, request: StoredRequest): Promise<void> {
  const { db, actor } = change;
  const { previous } = await db
    .selectFrom('requests')
    .select((eb) => eb.fn.max<string | null>('createdAt').as('previous'))
    .where('requesterId', '=', actor.id)
    .where('type', 'in', STAFF_TYPES)
    .where('id', '!=', request.id)
    .executeTakeFirstOrThrow();
  await hideAuditEntries(change, request, {
    since: previous ?? '',
    actorId: actor.id,
    action: 'staffPicker.searched',
  });
}

/** Sets whom a request and its tickets are about and kept from, when that turns out only after it was submitted. */
export async function tieToPerson(
  change: Change,
  { id, createdAt }: StoredRequest,
  tie: Pick<RequestRow, 'personId' | keyof Secrecy>,
): Promise<void> {
  await recallRequest(change, id);
  await saveRequest(change, id, tie);
  await askDeciders(change, id);
  const ticketIds = [];
  for (const part of await selectParts(change.db, id).select('id').execute()) {
    ticketIds.push(...(await tieTicketToPerson(change, part.id, tie)));
  }
  await hideAuditEntries(change, tie, { since: createdAt, recordIds: [id, ...ticketIds] });
}

async function review(change: Change, request: StoredRequest): Promise<void> {
  const keptFrom = await whomToKeepFrom(change.db, request);
  if (keptFrom.every((personId) => isHiddenFrom(request, personId))) touchRequest(change, request.id);
  else await tieToPerson(change, request, { personId: request.personId, ...hidingAlso(request, keptFrom) });
}

const selectChanges = ({ db, workspaceId }: Change) =>
  db
    .selectFrom('requests')
    .leftJoin('people', 'people.id', 'requests.personId')
    .selectAll('requests')
    .select(['people.email', 'people.joinedToId'])
    .where('requests.workspaceId', '=', workspaceId)
    .where('type', 'in', STAFF_TYPES);

/** The records that some change is about, and that have the email of another record's account. */
export async function listLinkedByEmail(change: Change): Promise<string[]> {
  const records = await selectChanges(change)
    .innerJoin('users', (join) =>
      join.onRef('users.workspaceId', '=', 'people.workspaceId').onRef('users.email', '=', 'people.email'),
    )
    .whereRef('users.personId', '!=', 'people.id')
    .execute();
  return uniq(compact(records.map(({ personId }) => personId)));
}

/** After a record's links change. */
export async function reviewChangesAbout(change: Change, personId: string): Promise<void> {
  const rows = await selectChanges(change).where('personId', '=', personId).execute();
  for (const row of rows) await review(change, parseRequest(row));
}

/** After accounts are added, edited or deactivated. Records with another account of their own are settled. */
export async function reviewChangesNear(change: Change, userIds: string[]): Promise<void> {
  const { db, workspaceId } = change;
  const accounts = await selectAccounts(db, workspaceId).where('users.id', 'in', userIds).execute();
  const settled = db.selectFrom('users').select('personId').where('id', 'not in', userIds).where('active', '=', 1);
  const rows = await selectChanges(change)
    .where((eb) => eb('personId', 'is', null).or('personId', 'not in', settled))
    .execute();
  for (const request of rows.map(parseRequest)) {
    if (linkedAccount(request, accounts) ?? accountsAlike(subjectOf(request), accounts)[0])
      await review(change, request);
  }
}
