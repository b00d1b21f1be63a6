import type { Attachment } from '@schooldesk/contract/attachments/schemas';
import { belongsTo, type Migrations, primary, required } from '../../platform/database/migrate';
import type { Flag } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    attachments: Omit<Attachment, 'internal' | 'uploadedByName'> & { workspaceId: string; internal: Flag };
    /** Bytes that may be on disk while no attachment holds them: an upload under way, or a removed file. */
    looseFiles: { storageKey: string; since: string };
  }
}

export const attachmentMigrations: Migrations = {
  '0001_080_attachments': async ({ db, text }) => {
    await db.schema
      .createTable('attachments')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('parentType', text, required)
      .addColumn('parentId', text, required)
      .addColumn('messageId', text)
      .addColumn('internal', 'smallint', required)
      .addColumn('fileName', text, required)
      .addColumn('mimeType', text, required)
      .addColumn('sizeBytes', 'integer', required)
      .addColumn('width', 'integer')
      .addColumn('height', 'integer')
      .addColumn('storageKey', text, required)
      .addColumn('uploadedBy', text, belongsTo('users.id'))
      .addColumn('createdAt', text, required)
      .execute();
    await db.schema.createIndex('attachmentsByParent').on('attachments').column('parentId').execute();
    await db.schema
      .createTable('looseFiles')
      .addColumn('storageKey', text, primary)
      .addColumn('since', text, required)
      .execute();
  },
};
