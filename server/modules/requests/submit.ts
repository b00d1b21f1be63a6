import { askedAnswers } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS, type RequestType } from '@schooldesk/contract/requests/catalog';
import type { NewRequest } from '@schooldesk/contract/requests/inputs';
import type { UserChange } from '../../platform/change';
import { newId } from '../../platform/ids';
import { Problem } from '../../platform/problem';
import { hideSearches, whomToKeepFrom } from './confidentiality';
import { addEvent } from './history';
import { askDeciders } from './asking';

async function findSubject({ db, workspaceId }: UserChange, type: RequestType, id: string) {
  const person = await db
    .selectFrom('people')
    .select(['id', 'name', 'externalId'])
    .where((eb) => eb.and({ id, workspaceId, kind: REQUEST_DEFINITIONS[type].about, active: 1 }))
    .executeTakeFirst();
  if (!person) throw Problem.invalid('formData.personId', 'That person was not found, or has left. Choose again.');
  return person;
}

export async function submitRequest(change: UserChange, { id = newId(), type, formData }: NewRequest): Promise<string> {
  const { db, actor, workspaceId, now } = change;
  const answers = askedAnswers({ type, formData });
  const person = answers.personId ? await findSubject(change, type, answers.personId) : undefined;
  const isAboutStaff = REQUEST_DEFINITIONS[type].about === 'staff';
  const subject = person ?? { name: answers.newPersonName ?? '' };
  const request = await db
    .insertInto('requests')
    .values({
      id,
      workspaceId,
      type,
      status: 'submitted',
      formData: JSON.stringify(answers),
      person: person && JSON.stringify(person),
      personId: person?.id,
      hiddenFromPersonId: isAboutStaff ? await whomToKeepFrom(change, subject, actor.id) : null,
      requesterId: actor.id,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (request.hiddenFromPersonId) await hideSearches(change, request);
  await addEvent(change, request, 'submitted');
  await askDeciders(change, id);
  return id;
}
