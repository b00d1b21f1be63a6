import type { Change } from '../../../platform/change';
import { findRow } from '../../../platform/database/rows';
import { whoSeesTicket } from '../../tickets';
import { briefly } from '../health';
import type { MailRow } from '../schema';

/** Those who work a ticket see what became of its mail. */
export async function touchTicketOf(change: Change, { kind, recordId }: Pick<MailRow, 'kind' | 'recordId'>) {
  if (kind !== 'ticket') return;
  const ticket = recordId && (await findRow(change.db, 'tickets', recordId));
  if (ticket) change.touch({ topic: 'tickets', id: ticket.id, ...whoSeesTicket(ticket, { workersOnly: true }) });
}

export async function markMail(change: Change, mail: MailRow, state: MailRow['state'], cause?: string): Promise<void> {
  const error = cause === undefined ? null : briefly(cause);
  await change.db.updateTable('mails').set({ state, error }).where('id', '=', mail.id).execute();
  if (state !== mail.state || error !== mail.error) await touchTicketOf(change, mail);
  change.touch('mail');
}
