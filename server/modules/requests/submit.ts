import { isAboutStaff } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS, type RequestType } from '@schooldesk/contract/requests/catalog';
import type { NewRequest } from '@schooldesk/contract/requests/inputs';
import type { UserChange } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { Problem } from '../../platform/problem';
import { hidingAlso } from '../../platform/secrecy';
import { rememberSchool, requireSchool, schoolOfUser } from '../schools';
import { hideSearches } from './confidentiality';
import { whomToKeepFrom } from './employee';
import { requireMayAsk } from './formRules';
import { addEvent, saveRequest } from './history';
import { parseRequest } from './policy';
import { checkAnswers, questionsAnswered } from './questions';
import { askDeciders } from './asking';
import { advance, seatApprovers, stagesFrom } from './stages';
import { readWorkflow } from './workflows';

async function findSubject({ db, workspaceId }: UserChange, type: RequestType, id: string) {
  const person = await db
    .selectFrom('people')
    .select(['id', 'name', 'externalId'])
    .where((eb) => eb.and({ id, workspaceId, kind: REQUEST_DEFINITIONS[type].about, active: 1 }))
    .executeTakeFirst();
  if (!person) throw Problem.invalid('formData.personId', 'That person was not found, or has left. Choose again.');
  return person;
}

/** An absent answer, as from a script, is neither a pick nor a confirmation. */
async function answerAboutAccount({ db, workspaceId }: UserChange, accountId: NewRequest['accountId']) {
  if (!accountId) return { noAccount: flag(accountId === null) };
  const account = db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ id: accountId, workspaceId }));
  if (await account.executeTakeFirst()) return { accountId };
  throw Problem.invalid('accountId', 'That account was not found. Choose again.');
}

export async function schoolOfPerson({ db }: UserChange, personId: string | null = null) {
  const inUse = db.selectFrom('schools').select('schools.id').where('retired', '=', 0);
  const own = inUse.innerJoin('people', 'people.schoolId', 'schools.id').where('people.id', '=', personId);
  return personId ? (await own.executeTakeFirst())?.id : undefined;
}

export async function currencyOf({ db, workspaceId }: UserChange): Promise<string> {
  const workspace = db.selectFrom('workspaces').select('currency').where('id', '=', workspaceId);
  return (await workspace.executeTakeFirstOrThrow()).currency;
}

/** That of the person concerned comes first, so that nobody can take a change to another school's approvers. */
async function chooseSchool(change: UserChange, given?: string | null, personId?: string): Promise<string | null> {
  const school = await requireSchool(change, 'schoolId', given);
  const theirs = await schoolOfPerson(change, personId);
  if (theirs) return theirs;
  if (!school) return (await schoolOfUser(change.db, change.actor.id)).schoolId;
  await rememberSchool(change, school.id);
  return school.id;
}

export async function submitRequest(change: UserChange, input: NewRequest): Promise<string> {
  const { db, actor, workspaceId, now } = change;
  const { id = newId(), type } = input;
  await requireMayAsk(change, type);
  const questions = await questionsAnswered(change, input);
  const answers = checkAnswers({ ...input, questions });
  const person = answers.personId ? await findSubject(change, type, answers.personId) : undefined;
  const row = await db
    .insertInto('requests')
    .values({
      id,
      workspaceId,
      type,
      status: 'submitted',
      formData: JSON.stringify(answers),
      questions: JSON.stringify(questions),
      person: person && JSON.stringify(person),
      personId: person?.id,
      ...(isAboutStaff(input) && (await answerAboutAccount(change, input.accountId))),
      schoolId: await chooseSchool(change, input.schoolId, person?.id),
      currency: await currencyOf(change),
      stages: '[]',
      version: 1,
      requesterId: actor.id,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const secrecy = hidingAlso(row, await whomToKeepFrom(db, parseRequest(row)));
  const request = { ...parseRequest(row), ...secrecy };
  if (secrecy.hiddenFromPersonId) {
    await saveRequest(change, id, secrecy);
    await hideSearches(change, request);
  }
  await addEvent(change, request, 'submitted');
  await advance(change, request, stagesFrom(await readWorkflow(change, type)));
  await seatApprovers(change, id);
  await askDeciders(change, id);
  return id;
}
