import { difference, isEqual, isPlainObject, union } from 'es-toolkit';

export type Fields = Record<string, unknown>;

/** The code of the 409 for a field that someone else has changed too. Its `errors` name the fields. */
export const EDIT_CONFLICT = 'edit_conflict';

/** Makes the additions and removals that lead from `seen` to `wanted`, in the list as it is now. */
export const mergeList = <Item>(seen: readonly Item[], wanted: readonly Item[], stored: readonly Item[]) =>
  union(difference(stored, difference(seen, wanted)), difference(wanted, seen));

/**
 * Lays an edit over the record as it is now, so that only what its author changed is changed. `sets` names the lists
 * whose order means nothing. `conflicts` holds the stored value of each field that both changed, by its dotted path.
 */
export function mergeEdit(seen: Fields, wanted: Fields, stored: Fields, sets: readonly string[] = []) {
  const conflicts: Fields = {};

  function merge(path: string[], before: unknown, mine: unknown, theirs: unknown): unknown {
    if (before === undefined || theirs === undefined) return mine;
    if (isPlainObject(before) && isPlainObject(mine) && isPlainObject(theirs)) {
      const mergeField = ([field, value]: [string, unknown]) => [
        field,
        merge([...path, field], before[field], value, theirs[field]),
      ];
      return Object.fromEntries(Object.entries(mine).map(mergeField));
    }
    if (isEqual(mine, before)) return theirs;
    if (isEqual(theirs, before) || isEqual(theirs, mine)) return mine;
    if (sets.includes(path.join('.')) && Array.isArray(before) && Array.isArray(mine) && Array.isArray(theirs)) {
      return mergeList<unknown>(before, mine, theirs);
    }
    conflicts[path.join('.')] = theirs;
    return mine;
  }

  return { merged: merge([], seen, wanted, { ...stored }), conflicts };
}
