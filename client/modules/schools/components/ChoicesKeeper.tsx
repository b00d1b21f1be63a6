import { useCategories } from '../hooks/useCategories';
import { useOwnSchool } from '../hooks/useOwnSchool';

/** Keeps the lists and the user's school on the device, so that a form opens whole, also offline. */
export function ChoicesKeeper() {
  useOwnSchool();
  useCategories();
  return null;
}
