import type { InboxItem } from '@schooldesk/contract/notifications/schemas';
import { deletedWith, type Migrations, primary, required } from '../../platform/database/migrate';
import type { Flag } from '../../platform/database/tables';
import type { NewsType } from './news';
import { turnSentencesIntoNews } from './upgrade';

declare module '../../platform/database/tables' {
  interface Tables {
    notifications: Pick<InboxItem, 'id' | 'userId' | 'kind' | 'recordId' | 'createdAt'> & {
      type: NewsType;
      /** JSON. */
      details: string;
      messageId: string | null;
      /** The queue that the user heard of it by working, or the type of request by approving. Otherwise as `kind`. */
      scope: string;
      read: Flag;
    };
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
  '0002_060_notifications_as_news': turnSentencesIntoNews,
};
