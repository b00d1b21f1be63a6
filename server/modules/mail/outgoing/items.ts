import { groupBy } from 'es-toolkit';
import type { Reading } from '../../../platform/change';
import type { Db } from '../../../platform/database/tables';
import type { Recipient, Story } from '../../notifications';
import { wishesOf } from '../choices';
import { topicsOf } from './mailing';
import { readFacts, type Shown, showRecord } from './records';

export interface Item extends Pick<Recipient, 'role'> {
  story: Story;
  reply?: { id: string; authorId: string; by: string; text: string };
  /** On a request. */
  commentId?: string;
}

/** One record's news, oldest first. */
export interface Report {
  shown: Shown;
  items: Item[];
}

/** The one way for a ticket's message to reach a mail. It finds no note, whoever the reader is. */
const findReply = (db: Db, ticketId: string, id: string) =>
  db
    .selectFrom('ticketMessages as message')
    .innerJoin('users', 'users.id', 'authorId')
    .select(['message.id', 'authorId', 'users.name as by', 'body as text'])
    .where((eb) => eb.and({ 'message.id': id, ticketId, internal: 0 }))
    .executeTakeFirst();

const exists = async (db: Db, table: 'ticketMessages' | 'attachments', id: string) =>
  (await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst()) !== undefined;

/** What is left of a stored item. News of a note stays news without its text, and only for those who work the ticket. */
async function revive(db: Db, { ticket }: Shown, item: Item, messageId: string | null): Promise<Item | undefined> {
  if (!messageId) return item;
  if (!ticket) return { ...item, commentId: messageId };
  const { type, details } = item.story;
  if (type !== 'ticket.replied' && type !== 'ticket.fileAdded')
    return ticket.canWork && (await exists(db, 'ticketMessages', messageId)) ? item : undefined;
  if (type === 'ticket.fileAdded' && !(await exists(db, 'attachments', details.fileId))) return undefined;
  const reply = await findReply(db, ticket.id, messageId);
  return reply && { ...item, reply };
}

/** The news of a mail that still holds, that its reader may see and that they still want. The rest is deleted. */
export async function currentReports(reading: Reading, mailId: string): Promise<Report[]> {
  const { db, actor } = reading;
  const wants = await wishesOf(db, actor.id);
  const rows = await db
    .selectFrom('mailItems')
    .selectAll()
    .where('mailId', '=', mailId)
    .orderBy('at')
    .orderBy('id')
    .execute();
  const reports = [];
  for (const group of Object.values(groupBy(rows, ({ kind, recordId }) => `${kind}:${recordId}`))) {
    const [shown, facts] = [await showRecord(reading, group[0]!), await readFacts(db, group[0]!)];
    const items = [];
    for (const { id, type, details, role, messageId } of group) {
      const story = { type, details: JSON.parse(details) as unknown } as Story;
      const isWanted = shown && topicsOf(story, { ...facts, userId: actor.id, role }).some(wants);
      const item = isWanted && (await revive(db, shown, { story, role }, messageId));
      if (item) items.push(item);
      else await db.deleteFrom('mailItems').where('id', '=', id).execute();
    }
    if (shown && items.length > 0) reports.push({ shown, items });
  }
  return reports;
}
