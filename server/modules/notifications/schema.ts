import type { InboxItem } from '@schooldesk/contract/notifications/schemas';
import { deletedWith, type Migrations, primary, required } from '../../platform/database/migrate';
import type { Flag } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    notifications: Omit<InboxItem, 'read' | 'subject'> & { read: Flag };
  }
}

export const notificationMigrations: Migrations = {
  '0001_060_notifications': async ({ db, text }) => {
    await db.schema
      .createTable('notifications')
      .addColumn('id', text, primary)
      .addColumn('userId', text, deletedWith('users.id'))
      .addColumn('kind', text, required)
      .addColumn('recordId', text, required)
      .addColumn('title', text, required)
      .addColumn('read', 'smallint', required)
      .addColumn('createdAt', text, required)
      .execute();
    await db.schema
      .createIndex('notificationsByUser')
      .on('notifications')
      .columns(['userId', 'createdAt', 'id'])
      .execute();
    await db.schema.createIndex('notificationsUnread').on('notifications').columns(['userId', 'read']).execute();
  },
};
