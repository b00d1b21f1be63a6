import { TICKET_LIMITS, WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { SavedReply } from '@schooldesk/contract/tickets/savedReplies';
import type { Reading, UserChange } from '../../platform/change';
import { read, write } from '../../platform/http/routes';
import { newId } from '../../platform/ids';
import { found, Problem } from '../../platform/problem';
import { audit } from '../audit';

const selectReplies = ({ db, actor }: Reading) =>
  db.selectFrom('savedReplies').selectAll().where('workspaceId', '=', actor.workspaceId);

const readReply = async (reading: Reading, id: string) =>
  found(await selectReplies(reading).where('id', '=', id).executeTakeFirst(), 'Saved reply');

export async function createSavedReply(
  change: UserChange,
  { id = newId(), ...reply }: Omit<SavedReply, 'id'> & { id?: string },
) {
  const { db, workspaceId } = change;
  const existing = await selectReplies(change).clearSelect().select('id').execute();
  if (existing.length >= TICKET_LIMITS.savedReplies) {
    throw Problem.invalid('title', `A workspace holds ${TICKET_LIMITS.savedReplies} saved replies. Delete one first.`);
  }
  await db
    .insertInto('savedReplies')
    .values({ ...reply, id, workspaceId })
    .execute();
  change.touch('savedReplies');
  return id;
}

export const savedReplyRoutes = [
  read('GET /saved-replies', WORKS_TICKETS, async (call) => {
    const replies = await selectReplies(call).execute();
    return { items: replies.sort((a, b) => a.title.localeCompare(b.title)), nextCursor: null };
  }),

  write('POST /saved-replies', WORKS_TICKETS, {
    apply: (change, { body }) => createSavedReply(change, body),
    answer: readReply,
  }),

  write('PUT /saved-replies/:id', WORKS_TICKETS, {
    edits: { stored: (call) => readReply(call, call.params.id) },
    async apply(change, { params, body }) {
      const { id } = await readReply(change, params.id);
      await change.db.updateTable('savedReplies').set(body).where('id', '=', id).execute();
      change.touch('savedReplies');
      return id;
    },
    answer: readReply,
  }),

  write('DELETE /saved-replies/:id', WORKS_TICKETS, {
    async apply(change, { params }) {
      const { id, title } = await readReply(change, params.id);
      await change.db.deleteFrom('savedReplies').where('id', '=', id).execute();
      await audit(change, {
        action: 'savedReply.deleted',
        recordId: id,
        summary: `Deleted the saved reply "${title}"`,
      });
      change.touch('savedReplies');
    },
  }),
];
