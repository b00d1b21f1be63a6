import { pickBy } from 'es-toolkit';

/** Only what the user changed is sent, so that a colleague's change to another field stands. */
export function changedFields<Values extends Record<string, unknown>>(
  values: Values,
  opened: Record<keyof Values, unknown>,
) {
  return pickBy(values, (value, field) => value !== opened[field]);
}
