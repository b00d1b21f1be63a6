import type { MailState, MailTopic } from '@schooldesk/contract/mail/rules';
import type { MailHealth } from '@schooldesk/contract/mail/schemas';
import { belongsTo, deletedWith, type Migrations, primary, required } from '../../platform/database/migrate';
import type { Flag } from '../../platform/database/tables';
import type { News, Recipient } from '../notifications';

export type Direction = 'sending' | 'fetching';

/** One mail to one recipient. Its text is not kept. */
export interface MailRow {
  id: string;
  workspaceId: string;
  /** Null for a mail to a bare address. */
  userId: string | null;
  /** For a user, their address at the last try. */
  address: string;
  /** Unguessable, and in the Message-ID, the References and the body. */
  token: string;
  /** The one record that it is about, if there is one. */
  kind: News['kind'] | null;
  recordId: string | null;
  /** JSON of a `Letter`. Null for a mail of news, which has `mailItems`. */
  letter: string | null;
  /** What an answer becomes, going by what the mail held. Null until the first try, and where it is about no ticket. */
  answerAs: 'reply' | 'note' | 'held' | null;
  /** Whether it may join others in a summary. */
  folds: Flag;
  urgent: Flag;
  state: MailState;
  error: string | null;
  createdAt: string;
  /** When its newest item will have waited long enough. */
  readyAt: string;
  /** The last try. Once it is set the mail may have arrived, so nothing joins it. */
  triedAt: string | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    mailAccounts: {
      workspaceId: string;
      enabled: Flag;
      paused: Flag;
      /** JSON. */
      settings: string;
      sealedSecrets: string;
    };
    mailHealth: MailHealth & { workspaceId: string; direction: Direction };
    mailChoices: { userId: string; topic: MailTopic; chosen: Flag };
    mails: MailRow;
    /** The news that a mail holds. */
    mailItems: Pick<News, 'kind' | 'recordId' | 'type'> &
      Pick<Recipient, 'role'> & { id: string; mailId: string; details: string; messageId: string | null; at: string };
  }
}

export const mailMigrations: Migrations = {
  '0002_301_mail': async ({ db, text }) => {
    await db.schema
      .createTable('mailAccounts')
      .addColumn('workspaceId', text, (column) => belongsTo('workspaces.id')(column).primaryKey())
      .addColumn('enabled', 'smallint', required)
      .addColumn('paused', 'smallint', required)
      .addColumn('settings', text, required)
      .addColumn('sealedSecrets', text, required)
      .execute();
    await db.schema
      .createTable('mailHealth')
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('direction', text, required)
      .addColumn('succeededAt', text)
      .addColumn('failingSince', text)
      .addColumn('failure', text)
      .addPrimaryKeyConstraint('mailHealthKey', ['workspaceId', 'direction'])
      .execute();
    await db.schema
      .createTable('mailChoices')
      .addColumn('userId', text, deletedWith('users.id'))
      .addColumn('topic', text, required)
      .addColumn('chosen', 'smallint', required)
      .addPrimaryKeyConstraint('mailChoicesKey', ['userId', 'topic'])
      .execute();
    await db.schema
      .createTable('mails')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('userId', text, (column) => column.references('users.id').onDelete('cascade'))
      .addColumn('address', text, required)
      .addColumn('token', text, (column) => column.notNull().unique())
      .addColumn('kind', text)
      .addColumn('recordId', text)
      .addColumn('letter', text)
      .addColumn('answerAs', text)
      .addColumn('folds', 'smallint', required)
      .addColumn('urgent', 'smallint', required)
      .addColumn('state', text, required)
      .addColumn('error', text)
      .addColumn('createdAt', text, required)
      .addColumn('readyAt', text, required)
      .addColumn('triedAt', text)
      .execute();
    await db.schema
      .createTable('mailItems')
      .addColumn('id', text, primary)
      .addColumn('mailId', text, deletedWith('mails.id'))
      .addColumn('kind', text, required)
      .addColumn('recordId', text, required)
      .addColumn('type', text, required)
      .addColumn('details', text, required)
      .addColumn('messageId', text)
      .addColumn('role', text, required)
      .addColumn('at', text, required)
      .execute();
    const index = (name: string, table: string, ...columns: string[]) =>
      db.schema.createIndex(name).on(table).columns(columns).execute();
    await index('mailsByState', 'mails', 'workspaceId', 'state', 'createdAt');
    await index('mailsByUser', 'mails', 'userId', 'triedAt');
    await index('mailsByRecord', 'mails', 'recordId');
    await index('mailItemsByMail', 'mailItems', 'mailId');
  },
  // A busy technician's unsent mails would otherwise all be read to find the one about a ticket.
  '0002_600_unsent_mail': async ({ db }) => {
    await db.schema.dropIndex('mailsByRecord').execute();
    await db.schema.createIndex('mailsByRecord').on('mails').columns(['recordId', 'userId', 'triedAt']).execute();
  },
};
