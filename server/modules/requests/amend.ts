import { answerInWords, type FilledForm, summaryOf } from '@schooldesk/contract/requests/answers';
import type { Amendment } from '@schooldesk/contract/requests/inputs';
import { isEqual, uniqBy } from 'es-toolkit';
import { emit, type UserChange } from '../../platform/change';
import { found, Problem } from '../../platform/problem';
import { requireSchool } from '../schools';
import { askDeciders, askedIdsOf, stopAsking } from './asking';
import { refuseIfSettled } from './decide';
import { addEvent, saveRequest } from './history';
import { findVisibleRequest, type StoredRequest } from './policy';
import { checkAnswers } from './questions';
import { advance, restartedStages, seatApprovers, stagesOf } from './stages';
import { currencyOf, schoolOfPerson } from './submit';
import { recallRequest } from './updates';

/** Whom a request is about decides whom it is hidden from, and that cannot be taken back. */
function refuseOtherSubject(request: StoredRequest, amended: FilledForm): void {
  if (amended.type !== request.type) throw Problem.invalid('type', 'A request keeps its type.');
  for (const field of ['personId', 'newPersonName'] as const) {
    if (amended.formData[field] === request.formData[field]) continue;
    throw Problem.invalid(`formData.${field}`, 'A request about someone else is a new request. Cancel this one.');
  }
}

/** A line for each answer that changed, so that approvers need not compare. */
function describeChanges(before: FilledForm, after: FilledForm): string[] {
  const [was, is] = [summaryOf(before), summaryOf(after)];
  return uniqBy([...is, ...was], ({ path }) => path).flatMap(({ path, label }) => {
    const [from, to] = [was, is].map((answers) => answers.find((answer) => answer.path === path)?.value ?? 'none');
    return from === to ? [] : answerInWords({ label, value: `${from} → ${to}` });
  });
}

async function newSchoolOf(change: UserChange, request: StoredRequest, given: Amendment['schoolId']) {
  if (!given || given === request.schoolId || (await schoolOfPerson(change, request.personId))) return undefined;
  return requireSchool(change, 'schoolId', given);
}

export async function amendRequest(change: UserChange, id: string, input: Amendment): Promise<void> {
  const request = found(await findVisibleRequest(change, id), 'Request');
  if (request.requesterId !== change.actor.id) throw Problem.forbidden();
  await refuseIfSettled(change, request);
  refuseOtherSubject(request, input);
  const formData = checkAnswers({ ...input, questions: request.questions });
  const school = await newSchoolOf(change, request, input.schoolId);
  if (!school && isEqual(formData, request.formData)) return;

  const currency = await currencyOf(change);
  const amended = { ...request, formData, currency };
  if (school || stagesOf(request).some(({ approvedById }) => approvedById)) await recallRequest(change, id);
  await stopAsking(change, request);
  await saveRequest(change, id, {
    formData: JSON.stringify(formData),
    currency,
    schoolId: school?.id ?? request.schoolId,
    version: request.version + 1,
  });
  const changes = [...describeChanges(request, amended), ...(school ? [`School: ${school.name}`] : [])];
  await addEvent(change, request, 'amended', changes.join('\n'));
  await advance(change, amended, restartedStages(request));
  await seatApprovers(change, id);
  await emit(change, 'request.amended', { request, deciderIds: askedIdsOf(request) });
  await askDeciders(change, id);
}
