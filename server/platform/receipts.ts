import type { Actor } from './actor';
import { type Change, transact, type UserChange } from './change';
import { isUniqueViolation } from './database/errors';
import { keyed } from './database/precompiled';
import { insertRow } from './database/rows';
import type { Platform } from './platform';
import { Problem } from './problem';

export interface Receipt {
  key: string;
  payloadHash: string;
  /**
   * Whether a refusal is recorded too. False when the key is a record's own id, since the caller could never retry
   * under a new one.
   */
  keepsRefusals: boolean;
}

type Refusal = Pick<Problem, 'status' | 'code' | 'detail' | 'errors'>;
type Stored<Outcome> = { applied: Outcome } | { refused: Refusal };

const FINAL_REFUSALS = [400, 403, 404, 409, 413];

const selectReceipt = keyed((db, which: { userId: string; key: string }) =>
  db
    .selectFrom('receipts')
    .select(['payloadHash', 'outcome'])
    .where((eb) => eb.and(which)),
);

async function findReceipt<Outcome>({ db }: Change, userId: string, receipt: Receipt) {
  const [row] = await selectReceipt(db, { userId, key: receipt.key });
  if (!row) return undefined;
  if (row.payloadHash === receipt.payloadHash) return JSON.parse(row.outcome) as Stored<Outcome>;
  const detail = 'This idempotency key or id was already used for something else.';
  return { refused: { status: 400, code: 'key_reused', detail } };
}

/** A create that arrives again under a new key collides with its own record; the first outcome still stands. */
async function findAppliedTwin<Outcome>({ db }: Change, userId: string, { payloadHash }: Receipt) {
  const rows = await db
    .selectFrom('receipts')
    .select('outcome')
    .where('userId', '=', userId)
    .where('payloadHash', '=', payloadHash)
    .execute();
  return rows.map((row) => JSON.parse(row.outcome) as Stored<Outcome>).find((stored) => !('refused' in stored));
}

async function keep<Outcome>({ db, now }: Change, userId: string, receipt: Receipt, stored: Stored<Outcome>) {
  const { key, payloadHash } = receipt;
  await insertRow(db, 'receipts', { userId, key, payloadHash, outcome: JSON.stringify(stored), createdAt: now });
  return stored;
}

/**
 * Applies a write at most once per key. A refusal is kept too, or a delayed copy could apply after its user gave it up.
 * The outcome must be JSON and hold ids, not records or secrets.
 */
export async function applyOnce<Outcome>(
  platform: Platform,
  actor: Actor,
  receipt: Receipt | undefined,
  apply: (change: UserChange) => Promise<Outcome>,
): Promise<{ outcome: Outcome; repeated: boolean }> {
  let repeated = true;
  const stored = await transact(platform, actor.workspaceId, async (change): Promise<Stored<Outcome>> => {
    const earlier = receipt && (await findReceipt<Outcome>(change, actor.id, receipt));
    if (earlier) return earlier;
    const fresh = { applied: await apply({ ...change, actor }) };
    repeated = false;
    return receipt ? keep(change, actor.id, receipt, fresh) : fresh;
  }).catch((error: unknown): Promise<Stored<Outcome>> => {
    const collided = isUniqueViolation(error);
    const problem = collided ? Problem.conflict('already_exists', 'That record exists already.') : error;
    if (!(problem instanceof Problem && FINAL_REFUSALS.includes(problem.status) && receipt?.keepsRefusals))
      throw problem;
    const { status, code, detail, errors } = problem;
    // The refused write is rolled back by now, and another copy of it may have landed since.
    return transact(platform, actor.workspaceId, async (change) => {
      const earlier = await findReceipt<Outcome>(change, actor.id, receipt);
      if (earlier) return earlier;
      const twin = collided ? await findAppliedTwin<Outcome>(change, actor.id, receipt) : undefined;
      return keep(change, actor.id, receipt, twin ?? { refused: { status, code, detail, errors } });
    });
  });
  if (!('refused' in stored)) return { outcome: stored.applied, repeated };
  const { status, code, detail, errors } = stored.refused;
  throw new Problem(status, code, detail, errors);
}
