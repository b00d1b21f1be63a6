import { hasStatus } from '@/common/api/errors';

interface Creation<Saved> {
  /** An earlier try got no answer. */
  mayExist: boolean;
  /** Both name the same client-made id. */
  create: () => Promise<Saved>;
  update: () => Promise<Saved>;
}

/** Where a lost answer may have left the record behind, that one takes the form's values and no second is made. */
export async function createOnce<Saved>({ mayExist, create, update }: Creation<Saved>): Promise<Saved> {
  if (!mayExist) return create();
  return update().catch((error: unknown) => {
    if (hasStatus(error, 404)) return create();
    throw error;
  });
}
