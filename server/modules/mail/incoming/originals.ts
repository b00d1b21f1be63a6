import { createReadStream } from 'node:fs';
import type { FastifyReply } from 'fastify';
import { type Change, type Listeners, type Reading, transact } from '../../../platform/change';
import type { Platform } from '../../../platform/platform';
import { found, Problem } from '../../../platform/problem';
import {
  contentPath,
  type ContentRemoved,
  eraseLater,
  publishPart,
  reserveStorage,
  sendDownload,
  writePart,
} from '../../attachments';
import { findVisibleTicket } from '../../tickets';
import type { Chunks } from './parse';

/** The file is swept unless a transaction claims its key. */
export async function storeOriginal(platform: Platform, workspaceId: string, source: Chunks): Promise<string> {
  // As a transaction, so that a batch of mails shares one flush.
  const storageKey = await transact(platform, workspaceId, ({ db }) => reserveStorage({ ...platform, db }));
  const file = contentPath(platform.filesDir, storageKey);
  await writePart(file, source);
  await publishPart(file);
  return storageKey;
}

export const readOriginal = ({ filesDir }: Platform, storageKey: string, range?: { end: number }) =>
  createReadStream(contentPath(filesDir, storageKey), range);

export function sendOriginal(call: { platform: Platform; reply: FastifyReply }, storageKey?: string | null) {
  const file = contentPath(call.platform.filesDir, found(storageKey ?? undefined, 'Original'));
  return sendDownload(call.reply, file, { fileName: 'original.eml', mimeType: 'message/rfc822' });
}

export async function originalOfMessage(reading: Reading, ticketId: string, messageId: string) {
  if (!found(await findVisibleTicket(reading, ticketId), 'Ticket').canWork) throw Problem.forbidden();
  const row = await reading.db
    .selectFrom('receivedMails')
    .select('storageKey')
    .where((eb) => eb.and({ ticketId, messageId }))
    .executeTakeFirst();
  return row?.storageKey;
}

export async function eraseOriginal(change: Change, of: { id: string } | { messageId: string }): Promise<void> {
  const { db } = change;
  const mails = db.selectFrom('receivedMails').select(['id', 'storageKey']);
  const mail = await mails.where((eb) => eb.and(of)).executeTakeFirst();
  if (!mail?.storageKey) return;
  await db.updateTable('receivedMails').set({ storageKey: null }).where('id', '=', mail.id).execute();
  await eraseLater(change, mail.storageKey);
}

/** What was removed from a ticket must not live on in the mail that brought it. */
export const originalListeners: Listeners = {
  'message.contentRemoved': (change, { messageId }: ContentRemoved) => eraseOriginal(change, { messageId }),
};
