import { hasStatus } from './api/errors';
import { toast } from './components/toast';
import { errorMessage } from './errors';

/** Reports the failure of an action that has no form to show it in. The API client has already reported a 403. */
export function toastFailure(error: unknown): void {
  if (!hasStatus(error, 403)) toast.error(errorMessage(error));
}
