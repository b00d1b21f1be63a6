import { recordChangeOf } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import type { RecordChangeInput } from '@schooldesk/contract/requests/inputs';
import type { UserChange } from '../../platform/change';
import type { Db } from '../../platform/database/tables';
import { createPerson, updatePerson } from '../lookup/people';
import { indexTicket } from '../tickets/search/indexing';
import { addEvent, saveRequest } from './history';
import type { StoredRequest } from './policy';
import { isLeaving, requestToWork } from './work';

/** A new employee may be given an account later, and the request about their hiring stays closed to them. */
async function createRecord(change: UserChange, request: StoredRequest, { externalId, email }: RecordChangeInput) {
  const { db, workspaceId } = change;
  const { about: kind = 'staff' } = REQUEST_DEFINITIONS[request.type];
  const { newPersonName: name = '', details } = request.formData;
  const facts = { role: details?.role, location: details?.newLocation, externalId: externalId ?? undefined, email };
  const personId = await createPerson(change, { name, kind, ...facts });
  const hiddenFromPersonId = kind === 'staff' ? personId : null;
  await saveRequest(change, request.id, { personId, hiddenFromPersonId });
  const ticket = await db
    .updateTable('tickets')
    .set({ personId, hiddenFromPersonId })
    .where('id', '=', request.linkedTicketId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await indexTicket(change, ticket);
  change.touch('tickets');
  if (!hiddenFromPersonId) return;
  await db
    .updateTable('auditEntries')
    .set({ hiddenFromPersonId })
    .where('workspaceId', '=', workspaceId)
    .where('at', '>=', request.createdAt)
    .where('recordId', 'in', [request.id, request.linkedTicketId])
    .execute();
}

export async function changeRecord(change: UserChange, requestId: string, input: RecordChangeInput): Promise<void> {
  const request = await requestToWork(change, requestId, 'canChangeRecord');
  const { details } = request.formData;
  const edits = {
    move: { location: details?.newLocation },
    rename: { name: details?.newName },
    changeRole: { role: details?.role },
    markLeft: { active: false },
  };
  const wanted = recordChangeOf(request);
  await addEvent(change, request, 'record_changed');
  await saveRequest(change, requestId, { recordChangedAt: change.now });
  if (wanted === 'create') await createRecord(change, request, input);
  else if (wanted && request.personId) await updatePerson(change, request.personId, edits[wanted]);
}

/** The account of someone whose leaving has been carried out, while it can still sign in. */
export async function findLeaverAccount(db: Db, request: StoredRequest) {
  if (!isLeaving(request) || request.carriedOut !== 1) return undefined;
  return db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('personId', '=', request.personId)
    .where('active', '=', 1)
    .executeTakeFirst();
}
