import { MOST_COUNTED } from '@schooldesk/contract/notifications/rules';
import { partition } from 'es-toolkit';
import type { Reading } from '../../../platform/change';
import { ownItemsIn, recordIsVisible, scopesOf } from './visibility';

/** The scope `request` does not tell what is out of sight, so each item takes a look-up, and only the newest get one. */
const MOST_REQUEST_ITEMS = 2000;

export async function countUnread(reading: Reading) {
  const { db, actor } = reading;
  const unreadIn = (scopes: string[]) =>
    db
      .selectFrom('notifications')
      .select(['kind', 'recordId'])
      .where(ownItemsIn(actor, scopes))
      .where((eb) => eb('read', '=', eb.lit(0)));

  async function countVisible(items: ReturnType<typeof unreadIn>) {
    const visible = db.selectFrom(items.as('notifications')).select('kind').where(recordIsVisible(actor));
    const { count } = await db
      .selectFrom(visible.limit(MOST_COUNTED).as('counted'))
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    return count;
  }

  const [requestScopes, otherScopes] = partition(await scopesOf(reading), (scope) => scope === 'request');
  const ofRequests = await countVisible(unreadIn(requestScopes).orderBy('createdAt', 'desc').limit(MOST_REQUEST_ITEMS));
  return { unread: Math.min(MOST_COUNTED, ofRequests + (await countVisible(unreadIn(otherScopes)))) };
}
