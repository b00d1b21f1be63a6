import type { Change } from '../../platform/change';
import { stampAfter } from '../../platform/clock';

/** The time for a request's next comment or event. Both are shown in the order of their times. */
export async function nextThreadTime({ db, now }: Change, requestId: string): Promise<string> {
  const { comment, event } = await db
    .selectNoFrom([
      db
        .selectFrom('requestComments')
        .select((eb) => eb.fn.max('createdAt').as('at'))
        .where('requestId', '=', requestId)
        .as('comment'),
      db
        .selectFrom('requestEvents')
        .select((eb) => eb.fn.max('at').as('at'))
        .where('requestId', '=', requestId)
        .as('event'),
    ])
    .executeTakeFirstOrThrow();
  return stampAfter(now, comment, event);
}
