import type { Attachment, AttachmentParentType } from '@schooldesk/contract/attachments/schemas';
import type { Db } from '../../platform/database/tables';

/** The files of a record that the caller has already been found able to see. */
export async function listAttachments(
  db: Db,
  parent: { type: AttachmentParentType; id: string; withInternal: boolean },
): Promise<Attachment[]> {
  const rows = await db
    .selectFrom('attachments')
    .selectAll()
    .where('parentId', '=', parent.id)
    .where('parentType', '=', parent.type)
    .$if(!parent.withInternal, (query) => query.where('internal', '=', 0))
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => ({ ...row, internal: Boolean(row.internal) }));
}
