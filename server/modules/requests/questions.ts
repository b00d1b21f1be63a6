import { askedAnswers, type FilledForm, givenAnswers } from '@schooldesk/contract/requests/answers';
import type { Answers, Question } from '@schooldesk/contract/requests/definition';
import { questionsSchema } from '@schooldesk/contract/requests/forms';
import type { NewRequest } from '@schooldesk/contract/requests/inputs';
import type { Change } from '../../platform/change';
import { Problem } from '../../platform/problem';
import { listFormVersions } from './formRules';

const answeredKeys = (formData: Answers) => Object.keys(givenAnswers(formData));

/**
 * The questions that the requester saw, which may have changed while the request waited on a device. A caller that
 * names no version gets the newest that is no later than its writing and has all the questions that it answers.
 */
export async function questionsAnswered(change: Change, input: NewRequest): Promise<Question[]> {
  const { writtenAt } = change;
  const versions = await listFormVersions(change, input.type);
  const keys = answeredKeys(input.formData);
  const fitting = versions.filter(({ questions }) => keys.every((key) => questions.some((one) => one.key === key)));
  const seen =
    versions.find(({ version }) => version === input.questionsVersion) ??
    fitting.find(({ createdAt }) => !writtenAt || createdAt <= writtenAt) ??
    versions[0];
  return seen?.questions ?? [];
}

/** The form's answers as they are stored. One to a question that was not asked is refused, rather than dropped. */
export function checkAnswers(form: FilledForm): Answers {
  const asked = askedAnswers(form);
  const { data, error } = questionsSchema(form).safeParse(asked.answers);
  const unasked = answeredKeys(form.formData).filter((key) => !Object.hasOwn(asked.answers ?? {}, key));
  const complaints = [
    ...(error?.issues ?? []).map(({ path, message }) => [path.join('.'), message] as const),
    ...unasked.map((key) => [key, 'The form does not ask this.'] as const),
  ];
  if (complaints.length === 0) {
    return askedAnswers({ ...form, formData: { ...asked, answers: data as Answers['answers'] } });
  }
  const labelOf = (key: string) => form.questions?.find((question) => question.key === key)?.label ?? key;
  const detail = complaints.map(([key, message]) => `${labelOf(key)}: ${message}`).join(' ');
  const errors = Object.fromEntries(complaints.map(([key, message]) => [`formData.answers.${key}`, message]));
  throw new Problem(400, 'invalid', detail, errors);
}
