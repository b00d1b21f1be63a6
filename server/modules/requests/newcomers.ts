import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import type { RecordChangeInput } from '@schooldesk/contract/requests/inputs';
import { without } from 'es-toolkit';
import type { Change, UserChange } from '../../platform/change';
import { hidingAlso } from '../../platform/secrecy';
import { createPerson, listPeopleWith, selectPeople, updatePerson } from '../people';
import { unlessRetired } from '../schools';
import { tieToPerson } from './confidentiality';
import { findEmployeeAccount, whomToKeepFrom } from './employee';
import { LIKENESS, likenessOf } from './likeness';
import type { StoredRequest } from './policy';

/** Someone who returns, or whom an import or an invitation has added meanwhile, has a record already. */
async function findRecord(change: Change, request: StoredRequest, given: RecordChangeInput) {
  const { about: kind = 'staff' } = REQUEST_DEFINITIONS[request.type];
  const account = await findEmployeeAccount(change.db, request);
  if (account) return selectPeople(change.db).where('id', '=', account.personId).executeTakeFirst();
  const matches = [
    ...(await listPeopleWith(change, kind, 'externalId', given.externalId)),
    ...(await listPeopleWith(change, kind, 'email', given.email)),
  ];
  // Under quite another name the ID or email is more likely mistyped, and is then refused as taken.
  return matches.find(({ name }) => likenessOf(name, request.formData.newPersonName ?? '') >= LIKENESS.near);
}

/** Makes the record of a hire or an enrollment, or completes the one that they have. */
export async function recordNewcomer(change: UserChange, request: StoredRequest, given: RecordChangeInput) {
  const { about: kind = 'staff' } = REQUEST_DEFINITIONS[request.type];
  const { newPersonName: name = '', details } = request.formData;
  const known = await findRecord(change, request, given);
  const facts = {
    // A school can give rights, so that of someone who is here already stays an admin's to change.
    schoolId: known?.active ? undefined : await unlessRetired(change.db, 'schools', request.schoolId),
    role: details?.role,
    location: details?.newLocation,
    externalId: known?.externalId || (given.externalId ?? undefined),
    email: known?.email ?? given.email,
    active: true,
  };
  if (known) await updatePerson(change, known.id, facts);
  const personId = known?.id ?? (await createPerson(change, { name, kind, ...facts }));
  const keptFrom = await whomToKeepFrom(change.db, { ...request, personId });
  // A technician who has just made their own record already knows of the request, so it is not hidden from them.
  await tieToPerson(change, request, { personId, ...hidingAlso(request, without(keptFrom, change.actor.personId)) });
}
