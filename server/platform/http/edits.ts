import { EDIT_CONFLICT, type Fields, mergeEdit } from '@schooldesk/contract/edits';
import { mapValues } from 'es-toolkit';
import type { ZodType } from 'zod';
import { Problem } from '../problem';

const MAX_QUOTED = 300;

function conflictMessage(theirs: unknown, path: string): string {
  const isReadable = !path.endsWith('Id') && [theirs].flat().every((part) => typeof part !== 'object');
  const text = isReadable ? [theirs].flat().join(', ') : '';
  const quoted = text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text;
  return `Someone else has changed this${quoted && ` to “${quoted}”`}. Save again to replace it.`;
}

/** The body that makes an edit's changes, and no others, in the record as it is stored now. */
export function rebaseEdit(schema: ZodType, { seen, ...wanted }: Fields, stored: object, sets?: readonly string[]) {
  const { merged, conflicts } = mergeEdit(seen as Fields, wanted, stored as Fields, sets);
  if (Object.keys(conflicts).length > 0) {
    const detail = 'Someone else has changed this since you opened it.';
    throw new Problem(409, EDIT_CONFLICT, detail, mapValues(conflicts, conflictMessage));
  }
  // Two edits that are each valid may not be so together.
  const { data, error } = schema.safeParse(merged);
  if (!error) return data;
  const errors = Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message]));
  throw new Problem(400, 'invalid', 'This does not fit what someone else has changed meanwhile.', errors);
}
