import { camelCase, uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { idInput, linesOf, requiredText } from '../fields';
import { foldedWords } from '../text';
import { QUESTION_TYPES } from './definition';
import { QUESTION_LIMITS } from './questions';
import { REQUEST_LIMITS } from './rules';

export const kindsInput = z.array(z.string().max(64)).max(20).optional();

const choicesInput = z
  .array(requiredText(REQUEST_LIMITS.line))
  .max(QUESTION_LIMITS.choices, `Offer at most ${QUESTION_LIMITS.choices} choices.`)
  .refine((choices) => uniq(choices).length === choices.length, 'Give each choice once.');

/** Answers are kept in an object, so a key cannot be one of the names that every object has. */
const isQuestionKey = (key: string) => /^[a-z][\w-]{0,63}$/i.test(key) && !(key in {}) && key !== 'prototype';

/** A key that reads like its question, such as `budgetCode`. */
export function newQuestionKey(label: string, others: { key: string }[]): string {
  const words = camelCase(foldedWords(label).join(' ')).slice(0, 40);
  const stem = isQuestionKey(words) ? words : 'question';
  let key = stem;
  for (let count = 2; others.some((other) => other.key === key); count++) key = `${stem}${count}`;
  return key;
}

const asked = z.object({
  label: requiredText(REQUEST_LIMITS.line, 'Write the question.'),
  type: z.enum(QUESTION_TYPES, `Use one of ${QUESTION_TYPES.join(', ')}.`),
  required: z.boolean().optional(),
  multiple: z.boolean().optional(),
  kinds: kindsInput,
});
const offersChoices = z.refine<{ type: string; choices?: string[] }>(
  ({ type, choices = [] }) => type !== 'choice' || choices.length > 0,
  { path: ['choices'], message: 'Give the choices.' },
);

export const questionForm = asked.extend({ choices: linesOf(choicesInput) }).check(offersChoices);

const questionInput = asked
  .extend({
    key: z.string().refine(isQuestionKey, 'Use another key: a letter, then letters, digits, - or _.'),
    choices: choicesInput.optional(),
  })
  .check(offersChoices);

export const questionsInput = z
  .array(questionInput)
  .max(QUESTION_LIMITS.questions, `Ask at most ${QUESTION_LIMITS.questions} questions.`)
  .refine((all) => uniqBy(all, ({ key }) => key).length === all.length, 'Give each question a key of its own.');

/** What a workflow says of its form. */
export const formRulesInput = z.object({
  /** Null lets everyone ask. */
  submitterTeamId: idInput.nullable().optional(),
  questions: questionsInput.optional(),
});
export type FormRulesInput = z.output<typeof formRulesInput>;
