import { z } from 'zod';
import type { Change } from '../../platform/change';
import { defineSettings } from '../../platform/settings';

const numbering = defineSettings('ticketNumbering', z.object({ resumesAt: z.number().default(1) }));

export async function nextTicketNumber({ db, workspaceId }: Change): Promise<number> {
  const { last } = await db
    .selectFrom('tickets')
    .select((eb) => eb.fn.max<number | null>('number').as('last'))
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return Math.max((last ?? 0) + 1, (await numbering.read(db, workspaceId)).resumesAt);
}

/** People have seen the numbers of tickets that a restore has lost, so no other ticket may get them. */
export async function skipLostNumbers(change: Change, skip: number): Promise<void> {
  await numbering.write(change, { resumesAt: (await nextTicketNumber(change)) + skip });
}
