import type { License } from '@schooldesk/contract/licenses/schemas';
import { belongsTo, type Migrations, primary, required } from '../../platform/database/migrate';

declare module '../../platform/database/tables' {
  interface Tables {
    licenses: License & { workspaceId: string };
  }
}

export const licenseMigrations: Migrations = {
  '0001_130_licenses': async ({ db, text }) => {
    await db.schema
      .createTable('licenses')
      .addColumn('id', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('product', text, required)
      .addColumn('seatsTotal', 'integer', required)
      .addColumn('seatsUsed', 'integer', required)
      .addColumn('expiresOn', text, required)
      .execute();
    await db.schema
      .createIndex('licensesByExpiry')
      .on('licenses')
      .columns(['workspaceId', 'expiresOn', 'id'])
      .execute();
  },
};
