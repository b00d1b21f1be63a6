import { type Migrations, primary, required } from '../../platform/database/migrate';
import type { Flag } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    workspaces: {
      id: string;
      address: string;
      displayName: string;
      timeZone: string;
      currency: string;
      /** A JSON array of module names. */
      enabledModules: string;
      localSignIn: Flag;
      ssoEnabled: Flag;
      ssoIssuer: string | null;
      ssoClientId: string | null;
      createdAt: string;
    };
  }
}

export const workspaceMigrations: Migrations = {
  '0001_010_workspaces': async ({ db, text }) => {
    await db.schema
      .createTable('workspaces')
      .addColumn('id', text, primary)
      .addColumn('address', text, (column) => column.notNull().unique())
      .addColumn('displayName', text, required)
      .addColumn('timeZone', text, required)
      .addColumn('enabledModules', text, required)
      .addColumn('localSignIn', 'smallint', required)
      .addColumn('ssoEnabled', 'smallint', required)
      .addColumn('ssoIssuer', text)
      .addColumn('ssoClientId', text)
      .addColumn('createdAt', text, required)
      .execute();
  },
  '0002_402_currency': async ({ db, text }) => {
    await db.schema
      .alterTable('workspaces')
      .addColumn('currency', text, (column) => column.notNull().defaultTo('USD'))
      .execute();
  },
};
