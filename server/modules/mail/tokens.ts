import { randomBytes } from 'node:crypto';
import type { Db } from '../../platform/database/tables';
import type { MailRow } from './schema';

/** Lower-case letters and digits alone, which no mail program folds, breaks or turns into a link. */
export const newMailToken = () => `sd${randomBytes(16).toString('hex')}`;

export const tokensIn = (text: string) => text.toLowerCase().match(/sd[\da-f]{32}/g) ?? [];

export const findMailByToken = (db: Db, workspaceId: string, token: string): Promise<MailRow | undefined> =>
  db
    .selectFrom('mails')
    .selectAll()
    .where((eb) => eb.and({ workspaceId, token }))
    .executeTakeFirst();
