import { beforeAll } from 'vitest';
import { storeOriginal } from '../modules/mail/incoming/originals';
import { adoptNumbering } from '../modules/mail/incoming/position';
import { readStored } from '../modules/mail/incoming/reading';
import { takeMail } from '../modules/mail/incoming/taking';
import { newMailToken } from '../modules/mail/tokens';
import { transact } from '../platform/change';
import { DESK, rawMail } from './mails';
import { ticketDesk } from './tickets';

/** A desk that is handed mail as though it had fetched it. */
export function inboxDesk() {
  const tickets = ticketDesk({ publicUrl: 'https://desk.example' });
  const { desk } = tickets;

  beforeAll(async () => {
    const server = { host: '127.0.0.1', port: 9, security: 'none', user: 'help', password: 'secret' };
    await desk.as('admin').put('/mail-settings', { address: DESK, smtp: server, imap: server });
    await transact(desk.platform, desk.workspaceId, (change) => adoptNumbering(change, 'help', 'one', 1, true));
  });

  let uid = 0;
  /** Gives what the desk recorded, with the reason if it is held. Nothing for a copy. */
  async function takeRaw(raw) {
    const { platform, workspaceId } = desk;
    const storageKey = await storeOriginal(platform, workspaceId, [raw]);
    const arrival = await readStored(platform, storageKey, { address: DESK });
    const place = { numbering: 'one', uid: ++uid, arrivedAt: new Date() };
    await takeMail(platform, workspaceId, { place, arrival, storageKey });
    return platform.db
      .selectFrom('receivedMails')
      .leftJoin('heldMails', 'heldMails.id', 'receivedMails.id')
      .selectAll('receivedMails')
      .select('reason')
      .where('uid', '=', String(uid))
      .executeTakeFirst();
  }
  const take = (...mail) => takeRaw(rawMail(...mail));

  /** The token of a mail that the desk has sent. */
  async function mailed(who, recordId, answerAs, more = {}) {
    const [token, now] = [newMailToken(), new Date().toISOString()];
    const to = { userId: desk.userIds[who] ?? who, address: `${who}@demo.example` };
    const times = { createdAt: now, readyAt: now, triedAt: now };
    const mail = { id: token, workspaceId: desk.workspaceId, token, kind: recordId && 'ticket', recordId, answerAs };
    await desk.platform.db
      .insertInto('mails')
      .values({ ...mail, ...to, ...times, folds: 0, urgent: 0, state: 'sent', ...more })
      .execute();
    return token;
  }

  return { ...tickets, takeRaw, take, mailed };
}
