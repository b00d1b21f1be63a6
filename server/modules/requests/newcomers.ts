import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import type { RecordChangeInput } from '@schooldesk/contract/requests/inputs';
import { compact } from 'es-toolkit';
import type { Change, UserChange } from '../../platform/change';
import { createPerson, updatePerson } from '../people';
import { isSameName } from './accounts';
import { tieToPerson, whomToKeepFrom } from './confidentiality';
import type { StoredRequest } from './policy';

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
    if (person && isSameName(person.name, request.formData.newPersonName ?? '')) return person;
  }
  return undefined;
}

/** Makes the record of a hire or an enrollment, or completes the one that they have. */
export async function recordNewcomer(change: UserChange, request: StoredRequest, given: RecordChangeInput) {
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
  const keptFrom = kind === 'staff' ? await whomToKeepFrom(change, { id: personId, name }, request.requesterId) : null;
  // A technician who has just made their own record already knows of the request, so it is not hidden from them.
  await tieToPerson(change, request, {
    personId,
    hiddenFromPersonId: keptFrom === change.actor.personId ? null : keptFrom,
  });
}
