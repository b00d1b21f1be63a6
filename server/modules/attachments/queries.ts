import type { Attachment, AttachmentParentType } from '@schooldesk/contract/attachments/schemas';
import { keyed } from '../../platform/database/precompiled';
import type { Db, Flag } from '../../platform/database/tables';

const selectAttachments = (db: Db) =>
  db
    .selectFrom('attachments')
    .innerJoin('users', 'users.id', 'uploadedBy')
    .selectAll('attachments')
    .select('users.name as uploadedByName');

const toAttachment = (row: Omit<Attachment, 'internal'> & { internal: Flag }): Attachment => ({
  ...row,
  internal: Boolean(row.internal),
});

type Parent = { type: AttachmentParentType; id: string; withInternal: boolean };

const selectOfParent = keyed((db, parent: Parent) =>
  selectAttachments(db)
    .where('parentId', '=', parent.id)
    .where('parentType', '=', parent.type)
    .$if(!parent.withInternal, (query) => query.where('internal', '=', 0))
    .orderBy('attachments.createdAt')
    .orderBy('attachments.id'),
);

/** The files of a record that the caller has already been found able to see. */
export async function listAttachments(db: Db, { type, id, withInternal }: Parent): Promise<Attachment[]> {
  const rows = await selectOfParent(db, { type, id, withInternal });
  return rows.map(toAttachment);
}

export async function findAttachment(db: Db, workspaceId: string, id: string): Promise<Attachment | undefined> {
  const row = await selectAttachments(db)
    .where('attachments.id', '=', id)
    .where('attachments.workspaceId', '=', workspaceId)
    .executeTakeFirst();
  return row && toAttachment(row);
}
