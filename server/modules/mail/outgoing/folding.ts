import { BURST } from '@schooldesk/contract/notifications/rules';
import { uniqBy } from 'es-toolkit';
import type { Change } from '../../../platform/change';
import type { MailRow } from '../schema';

export const LEAST_FOLDED = BURST.least;

/** Before its first try, a mail takes in its recipient's others if they are a burst. It is then about no one record. */
export async function foldInto({ db }: Change, mail: MailRow): Promise<MailRow> {
  if (!mail.folds || mail.triedAt) return mail;
  const others = await db
    .selectFrom('mails')
    .select(['id', 'recordId'])
    .where((eb) => eb.and({ userId: mail.userId, folds: 1, state: 'waiting' }))
    .where((eb) => eb('triedAt', 'is', null).and('id', '!=', mail.id))
    .limit(BURST.most)
    .execute();
  if (uniqBy([mail, ...others], ({ recordId }) => recordId).length < LEAST_FOLDED) return mail;
  const ids = others.map(({ id }) => id);
  await db.updateTable('mailItems').set({ mailId: mail.id }).where('mailId', 'in', ids).execute();
  await db.deleteFrom('mails').where('id', 'in', ids).execute();
  const summary = { kind: null, recordId: null };
  await db.updateTable('mails').set(summary).where('id', '=', mail.id).execute();
  return { ...mail, ...summary };
}
