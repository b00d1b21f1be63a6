import { z } from 'zod';
import { calendarDate, requiredText, text } from '../fields';
import { askedAnswers, detailName, fieldsOf, type FilledForm } from './answers';
import { REQUEST_DEFINITIONS, type RequestType } from './catalog';
import type { Answers, FormField, Question } from './definition';
import { QUESTION_LIMITS, QUESTION_LOOKS, questionKey } from './questions';
import { REQUEST_LIMITS } from './rules';
import { costInput } from './stages';

type Shape = Record<string, z.ZodType>;

const notAsked = z.null('This kind of change does not take this.').optional();

/** Each once, in the order that they are offered. */
function severalOf(choices: string[]) {
  const message = 'Choose one or more of those offered.';
  return z
    .array(z.string(), message)
    .refine((picked) => picked.every((one) => choices.includes(one)), message)
    .transform((picked) => choices.filter((one) => picked.includes(one)));
}

function answerSchema({ control, whenMissing, choices = [], multiple }: FormField, kinds: string[]): z.ZodType {
  switch (control) {
    case 'line':
    case 'paragraph':
      return whenMissing ? requiredText(REQUEST_LIMITS[control], whenMissing) : text(REQUEST_LIMITS[control]).nullish();
    case 'quantity':
      return z
        .int(whenMissing)
        .min(1, whenMissing)
        .max(REQUEST_LIMITS.quantity, `Ask for at most ${REQUEST_LIMITS.quantity}.`);
    case 'money':
      return costInput.nullish();
    case 'date':
      return z.iso.date(whenMissing).regex(/^20/, 'Choose a year from 2000 to 2099.');
    case 'person':
      return requiredText(64, whenMissing);
    case 'kind':
      return z.enum(kinds, whenMissing);
    case 'text':
      return whenMissing ? requiredText(QUESTION_LIMITS.answer, whenMissing) : text(QUESTION_LIMITS.answer);
    case 'number':
      return z.number(QUESTION_LOOKS.number.whenMissing);
    case 'choice':
      return multiple ? severalOf(choices) : z.enum(choices, 'Choose one of those offered.');
    case 'yes_no':
      return z.boolean(QUESTION_LOOKS.yes_no.whenMissing);
  }
}

/** What the district's questions take. Unlike an effective date, a date here may be a birthday. */
export function questionsSchema(form: FilledForm) {
  const shape: Shape = {};
  for (const field of fieldsOf(form)) {
    const key = questionKey(field.path);
    if (!key) continue;
    const schema = field.control === 'date' ? calendarDate : answerSchema(field, []);
    shape[key] = field.whenMissing ? schema : schema.optional();
  }
  return z.object(shape).prefault({});
}

function shapesOf(type: RequestType, changeKind: string | undefined) {
  const { kinds = {} } = REQUEST_DEFINITIONS[type];
  const own: Shape = {};
  const details: Shape = {};
  const put = (path: string, schema: z.ZodType) => {
    const detail = detailName(path);
    (detail ? details : own)[detail ?? path] = schema;
  };
  for (const { path } of Object.values(kinds).flatMap((kind) => kind.fields)) put(path, notAsked);
  for (const field of fieldsOf({ type, formData: { changeKind } })) {
    put(field.path, answerSchema(field, changeKind && kinds[changeKind] ? [changeKind] : Object.keys(kinds)));
  }
  return { own, details };
}

/** The shapes are assembled from the definitions, so the compiler cannot work out their type. */
const holdingAnswers = (schema: z.ZodType) => schema as z.ZodType<Answers, Answers>;

/** What the app's form insists on. It may hold answers typed for another kind, which are left behind. */
export function formSchema(type: RequestType, questions?: Question[], needsCost = false) {
  return z.custom<Answers>().transform((typed, context) => {
    const { own, details } = shapesOf(type, typed.changeKind);
    const form = { type, formData: typed, questions };
    if (needsCost && own.cost) own.cost = costInput;
    const schema = holdingAnswers(
      z.object({ ...own, details: z.object(details).prefault({}), answers: questionsSchema(form) }),
    );
    const { data, error } = schema.safeParse(askedAnswers(form));
    for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
    return askedAnswers({ ...form, formData: data ?? {} });
  });
}

/** Only the server knows the questions, so it checks these further. */
const answers = z
  .record(
    z.string().max(64),
    z
      .union(
        [z.string(), z.number(), z.boolean(), z.array(z.string()).max(QUESTION_LIMITS.choices)],
        'Give text, a number, true, false or a list of choices.',
      )
      .nullable(),
  )
  .nullish();

/** The same rules for the API, where `details` may be left out or given as plain text, which becomes its note. */
export function formDataInput(type: RequestType) {
  const [first, ...rest] = Object.keys(REQUEST_DEFINITIONS[type].kinds ?? {}).map((changeKind) => {
    const { own, details } = shapesOf(type, changeKind);
    const asObject = (given: unknown) => (typeof given === 'string' ? { note: given } : given);
    return z.object({
      ...own,
      answers,
      details: z.preprocess(asObject, z.object(details).partial().nullish()).optional(),
    });
  });
  return holdingAnswers(
    first
      ? z.discriminatedUnion('changeKind', [first, ...rest], 'Choose one of the kinds of change.')
      : z.object({ ...shapesOf(type, undefined).own, answers }),
  );
}
