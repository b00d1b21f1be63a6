import { sql } from 'kysely';
import { belongsTo, deletedWith, type Migrations } from '../../../platform/database/migrate';

declare module '../../../platform/database/tables' {
  interface Tables {
    /** `tickets.followerIds` turned round, to find a user's tickets. With `requestId`, they must go on seeing that. */
    ticketFollowers: { userId: string; ticketId: string; number: number; requestId: string | null };
  }
}

export const followerMigrations: Migrations = {
  '0002_210_followers': async ({ db, text }) => {
    await db.schema.alterTable('tickets').addColumn('followerIds', text).execute();
    await sql`create index "ticketsFollowed" on "tickets" (id) where "followerIds" is not null`.execute(db);
    await db.schema
      .createTable('ticketFollowers')
      .addColumn('userId', text, belongsTo('users.id'))
      .addColumn('ticketId', text, deletedWith('tickets.id'))
      .addColumn('requestId', text)
      .addPrimaryKeyConstraint('ticketFollowersKey', ['userId', 'ticketId'])
      .execute();
    await sql`create index "ticketFollowersByRequest" on "ticketFollowers" ("requestId", "userId")
      where "requestId" is not null`.execute(db);
  },
  // With the ticket's number, a page of what someone follows is read without the rest.
  '0002_211_followed_numbers': async ({ db }) => {
    await db.schema.alterTable('ticketFollowers').addColumn('number', 'integer').execute();
    await sql`update "ticketFollowers" set number = (select number from tickets where id = "ticketId")`.execute(db);
    await sql`create unique index "ticketFollowersByNumber" on "ticketFollowers" ("userId", number)`.execute(db);
    await db.schema.dropIndex('ticketsFollowed').execute();
  },
};
