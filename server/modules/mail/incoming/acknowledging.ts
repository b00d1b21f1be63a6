import type { UserChange } from '../../../platform/change';
import { countUse } from '../../../platform/throttle';
import { queueLetter } from '../outgoing/queue';

/** The last guard against a responder that answers every mail and does not say that it is one. */
const CAPS = [
  { most: 10, windowMs: 3_600_000 },
  { most: 30, windowMs: 86_400_000 },
];

export async function acknowledge(change: UserChange, ticketId: string): Promise<void> {
  const { db, actor } = change;
  for (const { most, windowMs } of CAPS) {
    if ((await countUse(db, `acknowledged:${actor.id}:${windowMs}`, windowMs)).count > most) return;
  }
  const { number } = await db
    .selectFrom('tickets')
    .select('number')
    .where('id', '=', ticketId)
    .executeTakeFirstOrThrow();
  const heading = 'We have your email';
  const text = `It is now ticket #${number}. You will hear from us when someone replies.`;
  const data = { subject: heading, heading, blocks: [{ type: 'text' as const, text }] };
  await queueLetter(change, { kind: 'plain', data }, { to: { userId: actor.id }, ticketId });
}
