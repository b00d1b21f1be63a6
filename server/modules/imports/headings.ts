import type { ColumnChoice } from '@schooldesk/contract/imports/schemas';
import { foldedWords } from '@schooldesk/contract/text';
import { difference, intersection, uniq } from 'es-toolkit';
import { Problem } from '../../platform/problem';

/** How the columns of one kind of file are named. */
export interface Layout<Field extends string> {
  /** The headings that feed each field, best first. The first also names the field. */
  headings: Record<Field, readonly [string, ...string[]]>;
  /** The file needs a column for at least one field of each group. */
  required: readonly (readonly Field[])[];
  /** What people wrote, in which a stray character or a formula's error is no sign of a spoilt file. */
  prose?: readonly Field[];
  /** Headings that are read only where no other column feeds one of these fields. */
  lastResort?: { headings: readonly string[]; fields: readonly Field[] };
  mostRows?: number;
}

/** Case, spaces, punctuation and accents make no difference to a heading or a keyword. */
export const keyword = (text: string) => foldedWords(text).join('');

/** Tells apart "Name (first)" and "Name (last)", and a heading such as "#" from a blank one. */
export const choiceKey = (heading: string) => keyword(heading.slice(0, 200)) || heading;

export const isPassword = (heading: string) => /password|passcode|\bpwd\b/i.test(heading);

/** What people and programs write where there is nothing to say. */
export const isPlaceholder = (text: string) =>
  /^(|no|na|none|null|nobody|unknown|unassigned|notassigned|notspecified|notapplicable|notavailable)$/.test(
    keyword(text),
  );

// Google Admin adds notes such as "[Required]".
const headingKey = (heading: string) => keyword(heading.slice(0, 200).replace(/\[.*?\]|\(.*?\)/g, ''));

const fieldsOf = <Field extends string>(layout: Layout<Field>) => Object.keys(layout.headings) as Field[];

/** Looks up keywords that are listed under what they mean. */
export function meanings<Meaning extends string>(table: Record<Meaning, string>) {
  const entries = Object.entries<string>(table).flatMap(([meaning, words]) =>
    words.split(',').map((word) => [keyword(word), meaning as Meaning] as const),
  );
  const known = new Map(entries);
  return (text: string) => known.get(keyword(text));
}

/** How many of a row's cells are headings of this layout, or were chosen to feed it. */
export function headingCounter<Field extends string>(layout: Layout<Field>, choices: ColumnChoice[]) {
  const own = fieldsOf(layout).flatMap((field) => layout.headings[field]);
  const known = new Set([...own, ...choices.map(({ heading }) => heading)].map(headingKey));
  return (cells: string[]) => cells.filter((cell) => cell && known.has(headingKey(cell))).length;
}

const quoted = (headings: readonly string[]) => headings.map((heading) => `"${heading}"`).join(', ');

export const fieldNames = <Field extends string>(layout: Layout<Field>) =>
  fieldsOf(layout).map((field) => layout.headings[field][0]);

export const knowsField = (layout: Layout<string>, field: string) =>
  Object.values(layout.headings).flat().map(headingKey).includes(headingKey(field));

/** A chosen column is read as though its field's name were its heading. */
function chosenKey<Field extends string>(layout: Layout<Field>, { heading, field }: ColumnChoice): string {
  if (field === null) return '';
  if (isPassword(heading)) throw Problem.invalid('choices', 'A column of passwords is never read.');
  if (knowsField(layout, field)) return headingKey(field);
  throw Problem.invalid('choices', `No field is called "${field}". Use one of these: ${quoted(fieldNames(layout))}.`);
}

function outrankedKeys<Field extends string>(
  { headings, lastResort }: Layout<Field>,
  own: (string | undefined)[],
  chosen: (string | undefined)[],
): string[] {
  if (!lastResort) return [];
  const weak = lastResort.headings.map(headingKey);
  const rivals = lastResort.fields.flatMap((field) => headings[field]).map(headingKey);
  return intersection([...difference(own, weak), ...chosen], rivals).length > 0 ? weak : [];
}

/** The positions of the columns that feed each field, chosen ones and then the best first, and why they will not do. */
export function mapColumns<Field extends string>(layout: Layout<Field>, header: string[], choices: ColumnChoice[]) {
  const chosenKeys = new Map(choices.map((choice) => [choiceKey(choice.heading), chosenKey(layout, choice)]));
  const chosen = header.map((heading) => chosenKeys.get(choiceKey(heading)));
  const unchosen = header.map((heading, at) => (chosen[at] === undefined ? headingKey(heading) : undefined));
  const outranked = outrankedKeys(layout, unchosen, chosen);
  const own = unchosen.map((key) => (outranked.includes(key ?? '') ? undefined : key));
  const positionsIn = (keys: (string | undefined)[], heading: string) => {
    const wanted = headingKey(heading);
    return keys.flatMap((key, at) => (key === wanted ? at : []));
  };
  const positionsOf = (field: Field) =>
    uniq([chosen, own].flatMap((keys) => layout.headings[field].flatMap((heading) => positionsIn(keys, heading))));
  const all = fieldsOf(layout).map((field) => [field, positionsOf(field)] as const);
  const columns = new Map(all.filter(([, positions]) => positions.length > 0));

  const headings = fieldsOf(layout).flatMap((field) => layout.headings[field]);
  const twice = headings.find((heading) => positionsIn(own, heading).length > 1);
  if (twice) return { columns, obstacle: `Two columns are headed "${twice}". Rename or remove one of them.` };
  const missing = layout.required.find((group) => !group.some((field) => columns.has(field)));
  if (!missing) return { columns };
  const wanted = quoted(missing.map((field) => layout.headings[field][0]));
  return { columns, obstacle: `A column is missing. The file needs one of these headings: ${wanted}.` };
}
