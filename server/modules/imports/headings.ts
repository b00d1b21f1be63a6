import { foldedWords } from '@schooldesk/contract/text';
import { Problem } from '../../platform/problem';

/** How the columns of one kind of file are named. */
export interface Layout<Field extends string> {
  /** The headings that feed each field, best first. The first also names the field. */
  headings: Record<Field, readonly [string, ...string[]]>;
  /** The file needs a column for at least one field of each group. */
  required: readonly (readonly Field[])[];
}

/** Case, spaces, punctuation and accents make no difference to a heading or a keyword. */
export const keyword = (text: string) => foldedWords(text).join('');

// Google Admin adds notes such as "[Required]".
const headingKey = (heading: string) => keyword(heading.slice(0, 200).replace(/\[.*?\]|\(.*?\)/g, ''));

export const fieldsOf = <Field extends string>(layout: Layout<Field>) => Object.keys(layout.headings) as Field[];

/** Looks up keywords that are listed under what they mean. */
export function meanings<Meaning extends string>(table: Record<Meaning, string>) {
  const entries = Object.entries<string>(table).flatMap(([meaning, words]) =>
    words.split(',').map((word) => [keyword(word), meaning as Meaning] as const),
  );
  const known = new Map(entries);
  return (text: string) => known.get(keyword(text));
}

/** How many of a row's cells are headings of this layout. */
export function headingCounter<Field extends string>(layout: Layout<Field>) {
  const known = new Set(fieldsOf(layout).flatMap((field) => layout.headings[field].map(headingKey)));
  return (cells: string[]) => cells.filter((cell) => known.has(headingKey(cell))).length;
}

const quoted = (headings: readonly string[]) => headings.map((heading) => `"${heading}"`).join(', ');

/** The positions of the columns that feed each field, best first. */
export function mapColumns<Field extends string>(layout: Layout<Field>, header: string[]): Map<Field, number[]> {
  const keys = header.map(headingKey);
  const positionOf = (heading: string) => {
    const position = keys.indexOf(headingKey(heading));
    if (position === keys.lastIndexOf(headingKey(heading))) return position;
    throw Problem.invalid('file', `Two columns are headed "${heading}". Rename or remove one of them.`);
  };
  const columns = fieldsOf(layout).map(
    (field) => [field, layout.headings[field].map(positionOf).filter((at) => at >= 0)] as const,
  );
  const mapped = new Map(columns.filter(([, positions]) => positions.length > 0));
  const missing = layout.required.find((group) => !group.some((field) => mapped.has(field)));
  if (!missing) return mapped;
  const wanted = quoted(missing.flatMap((field) => layout.headings[field]));
  throw Problem.invalid('file', `A column is missing. The file needs one of these headings: ${wanted}.`);
}
