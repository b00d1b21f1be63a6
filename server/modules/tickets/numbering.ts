import { z } from 'zod';
import type { Change } from '../../platform/change';
import { defineSettings } from '../../platform/settings';

const numbering = defineSettings('ticketNumbering', z.object({ resumesAt: z.number().default(1) }));

/** Far more than a district files. Growing with time, it also clears the numbers of an earlier restore of that backup. */
const SKIPPED = { atLeast: 1000, onePerMs: 60_000 };

export async function nextTicketNumber({ db, workspaceId }: Change): Promise<number> {
  const { last } = await db
    .selectFrom('tickets')
    .select((eb) => eb.fn.max<number | null>('number').as('last'))
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return Math.max((last ?? 0) + 1, (await numbering.read(db, workspaceId)).resumesAt);
}

/** People have seen the numbers of tickets that a restore has lost, so no other ticket may get them. */
export async function skipLostNumbers(change: Change, { backupAt }: { backupAt: string }): Promise<void> {
  const lostMs = Math.max(0, Date.parse(change.now) - Date.parse(backupAt));
  const skipped = SKIPPED.atLeast + Math.floor(lostMs / SKIPPED.onePerMs);
  await numbering.write(change, { resumesAt: (await nextTicketNumber(change)) + skipped });
}
