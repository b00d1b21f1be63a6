import { EDIT_CONFLICT, type Fields } from '@schooldesk/contract/edits';
import { cloneDeep, isEqual, pick, pickBy } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { get, set, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';
import { hasStatus, isRefusal } from '@/common/api/errors';
import { newId } from '@/common/storage/ids';
import { createOnce } from './createOnce';
import { useSchemaForm } from './useSchemaForm';

type Seen = { seen?: Fields };

/** `changes` is the body for a PATCH, and `whole` for a PUT. The server applies only what differs from `seen`. */
type Edit<Body> = { changes: Partial<Body> & Seen; whole: Body & Seen };

type Mutation<Input, Saved> = { mutateAsync: (input: Input) => Promise<Saved> };
type Update<Body, Saved> = Mutation<{ params: { id: string }; body: Body }, Saved>;

type Writes<Body, Saved> = {
  /** Without one, the record is new. */
  id: string | undefined;
  create: Mutation<{ body: Body & { id: string } }, Saved>;
} & ({ patch: Update<Edit<Body>['changes'], Saved> } | { put: Update<Edit<Body>['whole'], Saved> });

/**
 * A form for something that others edit too. It follows `stored` while it is untouched, and saves only what its user
 * changed. A field that someone else changed as well says so, and saving again replaces their value.
 */
export function useEditForm<Values extends FieldValues, Output extends object>(
  schema: ZodType<Output, Values>,
  stored: DefaultValues<NoInfer<Values>>,
) {
  const form = useSchemaForm(schema, stored);
  const { isDirty, defaultValues } = form.formState;
  const followed = useRef(stored);
  /** The values of others that the user has been told of, by path. */
  const shownConflicts = useRef<Fields>({});
  const [madeId] = useState(newId);
  const mayExist = useRef(false);

  useEffect(() => {
    if (isDirty || isEqual(stored, followed.current)) return;
    followed.current = stored;
    shownConflicts.current = {};
    form.reset(stored);
  }, [form, isDirty, stored]);

  async function edit<Body extends object, Saved>(body: Body, send: (edit: Edit<Body>) => Promise<Saved>) {
    const seen = cloneDeep(schema.safeParse(defaultValues).data ?? defaultValues) as Fields;
    for (const [path, theirs] of Object.entries(shownConflicts.current)) set(seen, path, theirs);
    const changed = pickBy(body as Fields, (value, field) => !isEqual(value, seen[field]));
    const withSeen = <Part extends object>(part: Part) => ({ ...part, seen: pick(seen, Object.keys(part)) });
    const typed = cloneDeep(form.getValues());
    try {
      const saved = await send({ changes: withSeen(changed as Partial<Body>), whole: withSeen(body) });
      shownConflicts.current = {};
      // What was typed while the answer was on its way stays, as a further change.
      form.reset(typed, { keepValues: true });
      return saved;
    } catch (error) {
      if (hasStatus(error, 409) && error.code === EDIT_CONFLICT) {
        for (const path of Object.keys(error.errors ?? {})) shownConflicts.current[path] = get(error.current, path);
      }
      throw error;
    }
  }

  async function save<Body extends object, Saved>(body: Body, writes: Writes<NoInfer<Body>, Saved>): Promise<Saved> {
    const params = { id: writes.id ?? madeId };
    const update = ({ changes, whole }: Edit<Body>) =>
      'patch' in writes
        ? writes.patch.mutateAsync({ params, body: changes })
        : writes.put.mutateAsync({ params, body: whole });
    if (writes.id) return edit(body, update);
    try {
      return await createOnce({
        mayExist: mayExist.current,
        create: () => writes.create.mutateAsync({ body: { ...body, ...params } }),
        update: () => update({ changes: body, whole: body }),
      });
    } catch (error) {
      mayExist.current ||= !isRefusal(error);
      throw error;
    }
  }

  return {
    form,
    /** Sends an edit of settings, or of anything else that is never created. */
    edit,
    /** Edits the record, or creates it once however often it is tried. */
    save,
  };
}
