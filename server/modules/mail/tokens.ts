import { randomBytes } from 'node:crypto';
import type { Db } from '../../platform/database/tables';
import type { MailRow } from './schema';

/** Lower-case letters and digits alone, which no mail program folds, breaks or turns into a link. */
export const newMailToken = () => `sd${randomBytes(16).toString('hex')}`;

const TOKEN = /sd[\da-f]{32}/gi;

export const tokensIn = (text: string) => (text.match(TOKEN) ?? []).map((token) => token.toLowerCase());

/** Whoever read a token on a ticket could forge its holder's answer. */
export const withoutTokens = (text: string) => text.replace(TOKEN, '');

export const findMailByToken = (db: Db, workspaceId: string, token: string): Promise<MailRow | undefined> =>
  db
    .selectFrom('mails')
    .selectAll()
    .where((eb) => eb.and({ workspaceId, token }))
    .executeTakeFirst();
