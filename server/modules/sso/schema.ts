import { belongsTo, deletedWith, type Migrations, primary, required } from '../../platform/database/migrate';
import type { Flag } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    /** The issuer, the client ID and the switch are public, and live with the workspace. */
    ssoConnections: {
      workspaceId: string;
      sealedSecret: string;
      /** JSON. */
      options: string;
      failure: string | null;
      failedAt: string | null;
    };
    ssoIdentities: { userId: string; workspaceId: string; issuer: string; subject: string };
    ssoFlows: {
      state: string;
      workspaceId: string;
      nonce: string;
      /** The hash of the PKCE verifier, which only the starting app holds. */
      challenge: string;
      redirectUri: string;
      returnTo: string;
      sharedDevice: Flag;
      /** The provider was told to ask who is there. */
      askAgain: Flag;
      expiresAt: string;
    };
  }
}

export const ssoMigrations: Migrations = {
  '0001_045_sso': async ({ db, text }) => {
    await db.schema
      .createTable('ssoConnections')
      .addColumn('workspaceId', text, (column) => belongsTo('workspaces.id')(column).primaryKey())
      .addColumn('sealedSecret', text, required)
      .addColumn('options', text, required)
      .addColumn('failure', text)
      .addColumn('failedAt', text)
      .execute();
    await db.schema
      .createTable('ssoIdentities')
      .addColumn('userId', text, (column) => deletedWith('users.id')(column).primaryKey())
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('issuer', text, required)
      .addColumn('subject', text, required)
      .addUniqueConstraint('ssoIdentitiesSubject', ['workspaceId', 'issuer', 'subject'])
      .execute();
    await db.schema
      .createTable('ssoFlows')
      .addColumn('state', text, primary)
      .addColumn('workspaceId', text, belongsTo('workspaces.id'))
      .addColumn('nonce', text, required)
      .addColumn('challenge', text, required)
      .addColumn('redirectUri', text, required)
      .addColumn('returnTo', text, required)
      .addColumn('sharedDevice', 'smallint', required)
      .addColumn('askAgain', 'smallint', required)
      .addColumn('expiresAt', text, required)
      .execute();
  },
};
