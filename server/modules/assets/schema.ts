import type { AssetStatus, LoanState } from '@schooldesk/contract/assets/rules';
import { type Generated, sql } from 'kysely';
import { belongsTo, type Migrations, primary, references, required } from '../../platform/database/migrate';
import type { Flag } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    assets: {
      id: string;
      workspaceId: string;
      tag: string;
      serial: string | null;
      name: string;
      model: string | null;
      schoolId: string | null;
      location: string | null;
      assignedPersonId: string | null;
      status: AssetStatus;
      searchText: Generated<string>;
      createdAt: string;
    };
    /** One person's time with one asset. */
    custody: {
      id: string;
      assetId: string;
      personId: string;
      heldFrom: string;
      /** Null while they hold it. */
      heldTo: string | null;
      /** They had it before custody was kept, so `heldFrom` is only when that began. */
      carriedOver: Flag;
      ticketId: string | null;
      loan: LoanState | null;
      /** The broken asset that a loaner stands in for. */
      replacesId: string | null;
    };
  }
}

export const assetMigrations: Migrations = {
  '0002_230_custody': async ({ db, text }) => {
    await db.schema
      .createTable('custody')
      .addColumn('id', text, primary)
      .addColumn('assetId', text, belongsTo('assets.id'))
      .addColumn('personId', text, belongsTo('people.id'))
      .addColumn('heldFrom', text, required)
      .addColumn('heldTo', text)
      .addColumn('carriedOver', 'smallint', required)
      .addColumn('ticketId', text, references('tickets.id'))
      .addColumn('loan', text)
      .addColumn('replacesId', text, references('assets.id'))
      .execute();
    await sql`insert into custody (id, "assetId", "personId", "heldFrom", "carriedOver")
      select id, id, "assignedPersonId", ${sql.lit(new Date().toISOString())}, 1
      from assets where "assignedPersonId" is not null`.execute(db);
    await db.schema.createIndex('custodyByAsset').on('custody').column('assetId').execute();
    await db.schema.createIndex('custodyByPerson').on('custody').column('personId').execute();
    await sql`create index "custodyByTicket" on custody ("ticketId") where "ticketId" is not null`.execute(db);
    await sql`create unique index "custodyOnLoan" on custody ("assetId") where loan = 'out'`.execute(db);
    await db.schema.createIndex('assetsByStatus').on('assets').columns(['workspaceId', 'status', 'tag']).execute();
  },
};
