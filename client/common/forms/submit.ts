import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { ApiError } from '@/common/api/client';
import { errorMessage } from '@/common/errors';

type Form<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/** Puts the server's complaints at their fields, and anything else in the form-level line. */
export function showFormError<Values extends FieldValues, Output>(form: Form<Values, Output>, error: unknown): void {
  const complaints = Object.entries((error instanceof ApiError ? error.errors : undefined) ?? {});
  const unplaced = complaints.length === 0 ? [errorMessage(error)] : [];
  let shouldFocus = true;
  for (const [path, message] of complaints) {
    // Only a path with a control on screen can show its message.
    if (get(form.control._fields, `${path}._f.mount`)) {
      form.setError(path as FieldPath<Values>, { message }, { shouldFocus });
      shouldFocus = false;
    } else {
      unplaced.push(message);
    }
  }
  if (unplaced.length > 0) form.setError('root', { message: unplaced.join(' ') });
}

const saving = new WeakSet<object>();

/** A press handler that validates, saves once at a time, and shows a failure in the form, with the typed text kept. */
export function submitWith<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  save: (values: Output) => unknown,
): () => void {
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      showFormError(form, error);
    }
  });
  return () => {
    if (saving.has(form.control)) return;
    saving.add(form.control);
    void submit().finally(() => saving.delete(form.control));
  };
}
