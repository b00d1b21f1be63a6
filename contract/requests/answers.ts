import dayjs from 'dayjs';
import { pickBy } from 'es-toolkit';
import { formatMoney } from '../money';
import { foldedWords } from '../text';
import { REQUEST_DEFINITIONS, type RequestType } from './catalog';
import type { Answer, Answers, ChangeKind, FormField, Question, RecordChange } from './definition';
import { appliesTo, questionKey, toField } from './questions';

export interface PickedPerson {
  id: string;
  name: string;
  externalId: string;
  /** From the staff picker: whether an active account is known to be theirs. */
  hasAccount?: boolean;
}

export interface FilledForm {
  type: RequestType;
  formData: Answers;
  person?: PickedPerson | null;
  currency?: string | null;
  questions?: Question[];
}

/** The key of the steps of a type that has no kinds. */
export const ONLY_KIND = 'default';

export const isAboutStaff = ({ type }: { type: RequestType }) => REQUEST_DEFINITIONS[type].about === 'staff';

export function kindOf({ type, formData }: FilledForm): ChangeKind | undefined {
  return REQUEST_DEFINITIONS[type].kinds?.[formData.changeKind ?? ''];
}

/** Nothing when a script left out the detail that the change would apply. */
export function recordChangeOf({ type, formData }: FilledForm): RecordChange | undefined {
  const form = { type, formData };
  const complete = fieldsOf(form).every(({ path, whenMissing }) => !whenMissing || answerAt(form.formData, path));
  return complete ? kindOf(form)?.recordChange : undefined;
}

export function fieldsOf(form: FilledForm): FormField[] {
  const { fields, usualFields = [] } = REQUEST_DEFINITIONS[form.type];
  const asked = form.questions?.filter((question) => appliesTo(question, form.formData)) ?? [];
  return [...fields, ...(kindOf(form)?.fields ?? usualFields), ...asked.map(toField)];
}

export const detailName = (path: string) => /^details\.(.+)/.exec(path)?.[1];

export function answerAt(formData: Answers, path: string): Answer | undefined {
  const [detail, key] = [detailName(path), questionKey(path)];
  const answer = detail ? formData.details?.[detail] : key ? formData.answers?.[key] : formData[path];
  if (Array.isArray(answer)) return key && answer.length > 0 ? answer : undefined;
  return typeof answer === 'object' || answer === '' ? undefined : answer;
}

/** The answers to the district's questions that are not blank, whether or not the form asks them. */
export const givenAnswers = (formData: Answers) =>
  pickBy(formData.answers ?? {}, (_, key) => answerAt(formData, `answers.${key}`) !== undefined);

/** Leaves out blanks, and whatever was typed for another kind. */
export function askedAnswers(form: FilledForm): Answers {
  const asked: Answers = {};
  for (const { path } of fieldsOf(form)) {
    const answer = answerAt(form.formData, path);
    const [detail, key] = [detailName(path), questionKey(path)];
    if (answer === undefined) continue;
    if (detail) asked.details = { ...asked.details, [detail]: String(answer) };
    else if (key) asked.answers = { ...asked.answers, [key]: answer };
    else if (typeof answer === 'string' || typeof answer === 'number') asked[path] = answer;
  }
  return asked;
}

export const personLabel = ({ name, externalId }: Omit<PickedPerson, 'id'>) =>
  externalId ? `${name} · ID ${externalId}` : name;

export const personNameOf = ({ person, formData }: FilledForm) => person?.name ?? formData.newPersonName;

function describeAnswer(form: FilledForm, { path, control }: FormField): string | undefined {
  const answer = answerAt(form.formData, path);
  if (answer === undefined) return undefined;
  if (typeof answer === 'boolean') return answer ? 'Yes' : 'No';
  if (Array.isArray(answer)) return answer.join(', ');
  if (control === 'money') return formatMoney(Number(answer), form.currency);
  if (control === 'kind') return kindOf(form)?.label;
  if (control === 'person') return form.person ? personLabel(form.person) : undefined;
  // dayjs reads a bare date as local midnight, so the day is the same in every time zone.
  return control === 'date' ? dayjs(answer).format('ddd, MMM D, YYYY') : String(answer);
}

/** Each answered field with its answer in words. */
export function summaryOf(form: FilledForm): (FormField & { value: string })[] {
  return fieldsOf(form).flatMap((field) => {
    const value = describeAnswer(form, field);
    return value ? [{ ...field, value }] : [];
  });
}

/** A label that is a question takes no colon. */
export const answerInWords = ({ label, value }: { label: string; value: string }) =>
  `${label}${/[?:]$/.test(label) ? '' : ':'} ${value}`;

export const headlineOf = ({ type, formData }: FilledForm) => REQUEST_DEFINITIONS[type].headline(formData);

export function ticketTextOf(form: FilledForm): { subject: string; description: string } {
  const { effectiveDate } = form.formData;
  const when = effectiveDate ? ` on ${dayjs(effectiveDate).format('MMM D')}` : '';
  return {
    subject: `${REQUEST_DEFINITIONS[form.type].label}: ${headlineOf(form)}${when}`,
    description: summaryOf(form).map(answerInWords).join('\n'),
  };
}

export function areAlike(one: FilledForm, other: FilledForm): boolean {
  const gist = ({ type, formData }: FilledForm) =>
    REQUEST_DEFINITIONS[type].alikeBy.map((path) => foldedWords(String(answerAt(formData, path) ?? '')).join(' '));
  return one.type === other.type && gist(one).some(Boolean) && gist(one).join('\n') === gist(other).join('\n');
}

/** The steps that a type starts with, by kind. */
export function defaultSteps(type: RequestType): Record<string, string[]> {
  const { kinds, steps = [] } = REQUEST_DEFINITIONS[type];
  if (!kinds) return { [ONLY_KIND]: [...steps] };
  return Object.fromEntries(Object.entries(kinds).map(([name, kind]) => [name, [...kind.steps]]));
}
