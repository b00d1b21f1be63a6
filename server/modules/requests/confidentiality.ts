import { REQUEST_DEFINITIONS, REQUEST_TYPES } from '@schooldesk/contract/requests/catalog';
import type { Change, UserChange } from '../../platform/change';
import { hideAuditEntries } from '../audit';
import { tieTicketToPerson } from '../tickets';
import { accountOf, listActiveAccounts, selectAccounts, type Subject } from './accounts';
import { saveRequest } from './history';
import { parseRequest, type StoredRequest } from './policy';
import type { RequestRow } from './schema';
import { recallRequest } from './updates';

const STAFF_TYPES = REQUEST_TYPES.filter((type) => REQUEST_DEFINITIONS[type].about === 'staff');

/** The employee who must not see a request about them. Null when they submitted it themselves. */
export async function whomToKeepFrom({ db, workspaceId }: Change, subject: Subject, requesterId: string) {
  const account = accountOf(subject, await listActiveAccounts(db, workspaceId));
  return account?.id === requesterId ? null : (account?.personId ?? subject.id ?? null);
}

/**
 * Hides the requester's recent staff searches from the employee concerned. An admin who saw searches in the audit log,
 * and no request after them, could guess that the request is about them.
 */
export async function hideSearches(change: UserChange, { id, hiddenFromPersonId }: RequestRow): Promise<void> {
  const { db, actor } = change;
  const { previous } = await db
    .selectFrom('requests')
    .select((eb) => eb.fn.max<string | null>('createdAt').as('previous'))
    .where('requesterId', '=', actor.id)
    .where('type', 'in', STAFF_TYPES)
    .where('id', '!=', id)
    .executeTakeFirstOrThrow();
  await hideAuditEntries(change, hiddenFromPersonId, {
    since: previous ?? '',
    actorId: actor.id,
    action: 'staffPicker.searched',
  });
}

/** Sets whom a request and its tickets are about and kept from, when that turns out only after it was submitted. */
export async function tieToPerson(
  change: Change,
  { id, linkedTicketId, createdAt }: StoredRequest,
  tie: Pick<RequestRow, 'personId' | 'hiddenFromPersonId'>,
): Promise<void> {
  await recallRequest(change, id);
  await saveRequest(change, id, tie);
  const ticketIds = linkedTicketId ? await tieTicketToPerson(change, linkedTicketId, tie) : [];
  await hideAuditEntries(change, tie.hiddenFromPersonId, { since: createdAt, recordIds: [id, ...ticketIds] });
}

const subjectOf = ({ person, personId, formData }: StoredRequest): Subject =>
  person ?? { id: personId, name: formData.newPersonName ?? '' };

async function keepFromLikeliestAccount(change: Change, request: StoredRequest): Promise<void> {
  const { person, personId, hiddenFromPersonId } = request;
  const accounts = await listActiveAccounts(change.db, change.workspaceId);
  const account = accountOf(subjectOf(request), accounts);
  if (!account || account.id === request.requesterId || account.personId === hiddenFromPersonId) return;
  // A request that is already hidden from an active account stays so when a namesake appears. Hires are the exception,
  // since their own account is expected to come later.
  const isKept = accounts.some((other) => other.personId === hiddenFromPersonId);
  if (person && isKept && account.personId !== personId) return;
  // A hire often gets an account before their record is made, so an account newer than the request is taken as theirs.
  const isHired = !person && !request.recordChangedAt && account.createdAt >= request.createdAt;
  await tieToPerson(change, request, {
    personId: isHired ? account.personId : personId,
    hiddenFromPersonId: account.personId,
  });
}

/** Adding, renaming or deactivating an account can change which one belongs to the employee of an earlier request. */
export async function recogniseAccount(change: Change, userId: string): Promise<void> {
  const { db, workspaceId } = change;
  const account = await selectAccounts(db, workspaceId).where('users.id', '=', userId).executeTakeFirstOrThrow();
  const otherAccounts = db.selectFrom('users').select('personId').where('id', '!=', userId).where('active', '=', 1);
  const candidates = await db
    .selectFrom('requests')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('type', 'in', STAFF_TYPES)
    .where((eb) => eb('personId', 'is', null).or('personId', 'not in', otherAccounts))
    .execute();
  for (const request of candidates.map(parseRequest)) {
    if (accountOf(subjectOf(request), [account])) await keepFromLikeliestAccount(change, request);
  }
}
