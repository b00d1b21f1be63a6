import { sql } from 'kysely';
import { belongsTo, deletedWith, type Migrations } from '../../../platform/database/migrate';

declare module '../../../platform/database/tables' {
  interface Tables {
    /** `tickets.followerIds` turned round, to find a user's tickets. With `requestId`, they must go on seeing that. */
    ticketFollowers: { userId: string; ticketId: string; requestId: string | null };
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
};
