import { sumBy } from 'es-toolkit';
import { emit, type Listeners, type Reading } from '../../../platform/change';
import { findRow } from '../../../platform/database/rows';
import type { Call } from '../../../platform/http/routes';
import { found } from '../../../platform/problem';
import { hashToken } from '../../../platform/secrets';
import { contentPath, type FileAdded, listAttachments, sendDownload } from '../../attachments';
import { findVisibleTicket } from '../../tickets';
import { hasAccount, loadCorrespondent } from '../../users';
import type { MailRow } from '../schema';
import type { Content } from './content';
import type { Item, Report } from './items';

const MOST_ATTACHED_BYTES = 10_000_000;

const publicFilesOf = ({ db }: Pick<Reading, 'db'>, id: string) =>
  listAttachments(db, { type: 'ticket', id, withInternal: false });

/** Not the token itself, with which whoever was shown the link could answer in its holder's name. */
const keyOf = ({ token }: MailRow, fileId: string) => hashToken(`${token}:${fileId}`);

/** The files of a mail's replies, attached or as links. Someone who cannot sign in gets a link to each file itself. */
export async function filesOf(
  reading: Reading,
  { shown, items }: Report,
  mail: MailRow,
): Promise<Pick<Content, 'blocks' | 'files'>> {
  const bring =
    (id: string, messageId: string | null) =>
    ({ story, reply }: Item) =>
      reply?.id === messageId && (story.type !== 'ticket.fileAdded' || story.details.fileId === id);
  const all = await publicFilesOf(reading, shown.recordId);
  const files = all.filter(({ id, messageId }) => items.some(bring(id, messageId)));
  if (sumBy(files, ({ sizeBytes }) => sizeBytes) <= MOST_ATTACHED_BYTES) return { blocks: [], files };
  const entries = files.map(({ id, fileName }) => ({
    label: fileName,
    path: hasAccount(reading.actor) ? shown.path : `/api/mailed-files/${mail.id}/${keyOf(mail, id)}/${id}`,
  }));
  return { blocks: [{ type: 'list', title: 'Files too large to send by email', entries }] };
}

/** A link works for as long as its file is public and the mail's recipient sees the ticket. */
export async function sendMailedFile(call: Call<'GET /mailed-files/:mailId/:key/:id'>) {
  const { db, params, platform, reply } = call;
  const mail = await findRow(db, 'mails', params.mailId);
  const isGenuine = mail && hashToken(params.key) === hashToken(keyOf(mail, params.id));
  const actor = isGenuine && mail.userId ? await loadCorrespondent(db, mail.userId) : undefined;
  const ticket = actor && mail?.recordId ? await findVisibleTicket({ ...call, actor }, mail.recordId) : undefined;
  const files = ticket ? await publicFilesOf(call, ticket.id) : [];
  const file = found(
    files.find(({ id }) => id === params.id),
    'File',
  );
  return sendDownload(reply, contentPath(platform.filesDir, file.storageKey), file);
}

/** On bad Wi-Fi a file comes long after its reply. Whoever was mailed the reply without it gets it now. */
export const lateFiles: Listeners = {
  async 'message.fileAdded'(change, { parentId: recordId, messageId, ...details }: FileAdded) {
    const recipients = await change.db
      .selectFrom('mails')
      .innerJoin('mailItems as item', 'item.mailId', 'mails.id')
      .select(['userId', 'role'])
      .where((eb) => eb.and({ 'mails.recordId': recordId, messageId, type: 'ticket.replied' }))
      .where('triedAt', 'is not', null)
      .$narrowType<{ userId: string }>()
      .execute();
    if (recipients.length === 0) return;
    const news = { type: 'ticket.fileAdded', details, kind: 'ticket', recordId, messageId } as const;
    await emit(change, 'news.toldByMail', { news, recipients });
  },
};
