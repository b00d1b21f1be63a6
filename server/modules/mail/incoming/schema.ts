import type { HoldReason } from '@schooldesk/contract/mail/heldRules';
import { sql } from 'kysely';
import { belongsTo, type Migrations, primary, references, required } from '../../../platform/database/migrate';

declare module '../../../platform/database/tables' {
  interface Tables {
    /** How far a workspace has read. UIDs are text, since they outgrow an integer column. */
    mailboxPositions: {
      workspaceId: string;
      /** Whose mailbox it is. */
      mailbox: string;
      /** The mailbox, server and UIDVALIDITY under which the UIDs hold. Empty before the first try to connect. */
      numbering: string;
      lastUid: string;
      /** UIDs below this were there when the numbering began, and count only if they arrived from `since` on. */
      firstNewUid: string;
      since: string;
    };
    /** A row for each mail that was read, whatever became of it. */
    receivedMails: {
      id: string;
      workspaceId: string;
      fingerprint: string;
      numbering: string;
      uid: string;
      /** Its Message-ID header. */
      headerId: string | null;
      /** Empty for a mail that was ignored or discarded. */
      sender: string;
      ticketId: string | null;
      /** The ticket's own id for a mail that opened it. */
      messageId: string | null;
      /** Of the original. */
      storageKey: string | null;
      createdAt: string;
    };
    heldMails: {
      id: string;
      workspaceId: string;
      fromName: string;
      subject: string;
      excerpt: string;
      reason: HoldReason;
      refusal: string | null;
    };
    /** The tickets and requests that a held mail answers or quotes. It is as secret as they are. */
    heldMailRecords: { mailId: string; recordId: string };
  }
}

export const incomingMigrations: Migrations = {
  '0002_320_incoming_mail': async ({ db, text }) => {
    await db.schema
      .createTable('mailboxPositions')
      .addColumn('workspaceId', text, (column) => column.primaryKey().references('workspaces.id'))
      .addColumn('mailbox', text, required)
      .addColumn('numbering', text, required)
      .addColumn('lastUid', text, required)
      .addColumn('firstNewUid', text, required)
      .addColumn('since', text, required)
      .execute();
    await db.schema
      .createTable('receivedMails')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('fingerprint', text, required)
      .addColumn('numbering', text, required)
      .addColumn('uid', text, required)
      .addColumn('headerId', text)
      .addColumn('sender', text, required)
      .addColumn('ticketId', text, references('tickets.id'))
      .addColumn('messageId', text)
      .addColumn('storageKey', text)
      .addColumn('createdAt', text, required)
      .execute();
    for (const column of ['fingerprint', 'headerId', 'messageId']) {
      await sql`create index ${sql.id(`receivedMails_${column}`)} on "receivedMails" (${sql.id(column)})`.execute(db);
    }
    await db.schema
      .createTable('heldMails')
      .addColumn('id', text, (column) => column.primaryKey().references('receivedMails.id'))
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('fromName', text, required)
      .addColumn('subject', text, required)
      .addColumn('excerpt', text, required)
      .addColumn('reason', text, required)
      .addColumn('refusal', text)
      .execute();
    await db.schema
      .createTable('heldMailRecords')
      .addColumn('mailId', text, belongsTo('heldMails.id'))
      .addColumn('recordId', text, required)
      .addPrimaryKeyConstraint('heldMailRecordsKey', ['mailId', 'recordId'])
      .execute();
  },
};
