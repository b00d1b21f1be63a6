import type { TicketMail } from '@schooldesk/contract/tickets/schemas';
import { keyed } from '../../platform/database/precompiled';

/** What became of the mail to a ticket's requester and followers, and any other that did not arrive. */
export const listMails = keyed((db, { id }: { id: string }) =>
  db
    .selectFrom('mails')
    .leftJoin('mailItems as item', (join) =>
      join.onRef('item.mailId', '=', 'mails.id').on('item.role', 'in', ['requester', 'follower']),
    )
    .leftJoin('users', 'users.id', 'mails.userId')
    .select(['mails.id', 'item.messageId', 'state', 'error'])
    .select((eb) => eb.fn.coalesce('users.name', 'mails.address').as('toName'))
    .distinct()
    .where((eb) => eb.and({ 'mails.kind': 'ticket', 'mails.recordId': id }))
    .where((eb) => eb('item.messageId', 'is not', null).or('state', 'in', ['failed', 'bounced']))
    .orderBy('mails.id')
    .$assertType<TicketMail>(),
);
