import { REQUEST_DEFINITIONS, REQUEST_TYPES } from '@schooldesk/contract/requests/catalog';
import type { RecordChangeInput } from '@schooldesk/contract/requests/inputs';
import { foldedWords } from '@schooldesk/contract/text';
import { compact, isEqual } from 'es-toolkit';
import type { Change, UserChange } from '../../platform/change';
import { createPerson, updatePerson } from '../lookup/people';
import { indexTicket } from '../tickets/search/indexing';
import { hideInLog, saveRequest } from './history';
import { parseRequest, type StoredRequest } from './policy';

const STAFF_TYPES = REQUEST_TYPES.filter((type) => REQUEST_DEFINITIONS[type].about === 'staff');

const isNamedIn = ({ formData }: StoredRequest, name: string) =>
  isEqual(foldedWords(formData.newPersonName ?? ''), foldedWords(name));

/** Ties a request that had only a typed name, and its tickets, to a person. */
async function tieToPerson(change: Change, request: StoredRequest, personId: string, isConfidential: boolean) {
  const { id, linkedTicketId, createdAt } = request;
  const hiddenFromPersonId = request.hiddenFromPersonId ?? (isConfidential ? personId : null);
  await saveRequest(change, id, { personId, hiddenFromPersonId });
  const tickets = await change.db
    .updateTable('tickets')
    .set({ personId, hiddenFromPersonId })
    .where((eb) => eb.or({ id: linkedTicketId ?? '', followUpOfId: linkedTicketId ?? '' }))
    .returningAll()
    .execute();
  for (const ticket of tickets) await indexTicket(change, ticket);
  change.touch('tickets', 'access');
  await hideInLog(change, hiddenFromPersonId, [id, ...tickets.map((ticket) => ticket.id)], createdAt);
}

/** A hire often gets an account before their record is made, and only the name says that it is theirs. */
export async function recogniseHire(change: Change, userId: string): Promise<void> {
  const { db, workspaceId } = change;
  const user = await db
    .selectFrom('users')
    .select(['name', 'personId', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const untied = await db
    .selectFrom('requests')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('createdAt', '<=', user.createdAt)
    .where('type', 'in', STAFF_TYPES)
    .where('personId', 'is', null)
    .where('requesterId', '!=', userId)
    .execute();
  for (const request of untied.map(parseRequest)) {
    if (isNamedIn(request, user.name)) await tieToPerson(change, request, user.personId, true);
  }
}

/** Someone who returns, or whom an import or an invitation has added meanwhile, has a record already. */
async function findRecord({ db, workspaceId }: Change, request: StoredRequest, given: RecordChangeInput) {
  const { about: kind = 'staff' } = REQUEST_DEFINITIONS[request.type];
  const { externalId, email } = given;
  const clues = compact([
    externalId && { externalId },
    email && { email },
    request.personId && { id: request.personId },
  ]);
  for (const clue of clues) {
    const person = await db
      .selectFrom('people')
      .select(['id', 'name', 'externalId', 'email'])
      .where((eb) => eb.and({ workspaceId, kind, ...clue }))
      .executeTakeFirst();
    if (person && isNamedIn(request, person.name)) return person;
  }
  return undefined;
}

/** Makes the record of a hire or an enrollment, or completes the one that they have. */
export async function recordNewcomer(change: UserChange, request: StoredRequest, given: RecordChangeInput) {
  const { db, actor } = change;
  const { about: kind = 'staff' } = REQUEST_DEFINITIONS[request.type];
  const { newPersonName: name = '', details } = request.formData;
  const known = await findRecord(change, request, given);
  const facts = {
    role: details?.role,
    location: details?.newLocation,
    externalId: known?.externalId || (given.externalId ?? undefined),
    email: known?.email ?? given.email,
    active: true,
  };
  if (known) await updatePerson(change, known.id, facts);
  const personId = known?.id ?? (await createPerson(change, { name, kind, ...facts }));
  const takesPart = await db
    .selectFrom('users')
    .select('id')
    .where('personId', '=', personId)
    .where('id', 'in', [request.requesterId, actor.id])
    .executeTakeFirst();
  await tieToPerson(change, request, personId, kind === 'staff' && !takesPart);
}
