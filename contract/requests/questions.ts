import type { Answers, FormField, Question } from './definition';

export const QUESTION_LIMITS = { questions: 15, choices: 50, answer: 500 };

export const QUESTION_LOOKS: Record<Question['type'], { icon: string; whenMissing: string }> = {
  text: { icon: 'create-outline', whenMissing: 'Fill this in.' },
  number: { icon: 'calculator-outline', whenMissing: 'Enter a number.' },
  date: { icon: 'calendar-outline', whenMissing: 'Choose a date.' },
  choice: { icon: 'list-outline', whenMissing: 'Choose one.' },
  yes_no: { icon: 'help-circle-outline', whenMissing: 'Answer yes or no.' },
};

/** For a question or a queue's work, which may be kept to some kinds. */
export const appliesTo = ({ kinds }: { kinds?: string[] }, { changeKind = '' }: Answers) =>
  !kinds?.length || kinds.includes(changeKind);

export function toField({ key, label, type, required, choices, multiple }: Question): FormField {
  const { icon, whenMissing } = QUESTION_LOOKS[type];
  return { path: `answers.${key}`, label, icon, control: type, choices, multiple, ...(required && { whenMissing }) };
}

export const questionKey = (path: string) => /^answers\.(.+)/.exec(path)?.[1];
