import { IMPORT_LIMITS } from '@schooldesk/contract/imports/rules';
import type { ImportChoices, ImportQuestion } from '@schooldesk/contract/imports/schemas';
import { groupBy, sortBy } from 'es-toolkit';
import { Problem } from '../../platform/problem';
import { choiceKey } from './headings';
import { labelFrom, LeftOut } from './plan';

/** Puts a value to the admin. Gives their answer, else the guess, or a `LeftOut` if they chose to skip its rows. */
export type Ask = <Option extends string>(
  field: string,
  value: string,
  options: readonly Option[],
  guess?: NoInfer<Option>,
) => Option | LeftOut | undefined;

const SKIP = 'Skip';

// Punctuation counts, since /A/B and /AB are two units.
const valueKey = (value: string) => `=${value.normalize().toLowerCase()}`;

/** Answers the values that only an admin can explain, and notes each for the report. */
export function answerSheet({ values = [] }: ImportChoices = {}) {
  const given = groupBy(values.toReversed(), ({ value }) => valueKey(value));
  const asked = new Map<string, Omit<ImportQuestion, 'options'> & { options: readonly string[] }>();

  function answerTo(value: string, options: readonly string[]) {
    const meanings = given[valueKey(value)]?.map(({ meaning }) => choiceKey(meaning));
    if (!meanings) return undefined;
    const all = [...options, SKIP];
    const [answer] = meanings.flatMap((meaning) => all.filter((option) => choiceKey(option) === meaning));
    if (answer) return answer;
    throw Problem.invalid('choices', `"${value}" can mean only one of these: ${all.join(', ')}.`);
  }

  const ask: Ask = (field, text, options, guess) => {
    const value = labelFrom(text);
    const key = field + valueKey(value);
    if (!asked.has(key)) asked.set(key, { field, value, options, answer: answerTo(value, options) ?? guess });
    const answer = asked.get(key)?.answer;
    if (answer === SKIP) return new LeftOut('skipped', `You chose to skip "${value}".`);
    return options.find((option) => option === answer);
  };

  /** In the file's order, so that none moves when it is answered. Of too many, the open ones are kept. */
  function questions(): ImportQuestion[] {
    const all = [...asked.values()];
    const kept = new Set(sortBy(all, [({ answer }) => Boolean(answer)]).slice(0, IMPORT_LIMITS.listedRows));
    return all.filter((one) => kept.has(one)).map((one) => ({ ...one, options: [...one.options, SKIP] }));
  }
  return { ask, questions };
}

/** Asks among options that each stand for a value. */
export function askAmong<Meant>(ask: Ask, field: string, meanings: Record<string, Meant>) {
  const options = Object.keys(meanings);
  return (value: string, guess?: Meant): Meant | LeftOut | undefined => {
    const guessed = options.find((option) => meanings[option] === guess);
    const answer = ask(field, value, options, guessed);
    return typeof answer === 'string' ? meanings[answer] : answer;
  };
}
