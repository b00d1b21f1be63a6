import type { SignInMethod } from '@schooldesk/contract/auth/rules';
import type { LinkPurpose } from '@schooldesk/contract/users/schemas';
import { deletedWith, type Migrations, primary, required } from '../../platform/database/migrate';
import type { Flag } from '../../platform/database/tables';

export type TokenPurpose = LinkPurpose | 'challenge';

declare module '../../platform/database/tables' {
  interface Tables {
    sessions: {
      id: string;
      userId: string;
      method: SignInMethod;
      sharedDevice: Flag;
      device: string;
      /** The generation of the newest refresh token that has been presented. */
      usedGeneration: number;
      createdAt: string;
      /** When the user last proved who they are, unless that was as the session began. */
      provedAt: string | null;
      lastSeenAt: string;
      /** On a shared device, activity postpones it. */
      expiresAt: string;
    };
    accessTokens: { hash: string; sessionId: string; expiresAt: string };
    refreshTokens: { hash: string; sessionId: string; generation: number };
    oneTimeTokens: { hash: string; userId: string; purpose: TokenPurpose; expiresAt: string };
    authenticators: {
      userId: string;
      /** Sealed. Null until the first code has been confirmed. */
      secret: string | null;
      /** Sealed. A new key that waits for its first code; the old one works until then. */
      pendingSecret: string | null;
      pendingUntil: string | null;
      /** The time step of the latest accepted code. */
      usedStep: number;
    };
    recoveryCodes: { userId: string; hash: string };
  }
}

export const authMigrations: Migrations = {
  '0001_040_auth': async ({ db, text }) => {
    await db.schema
      .createTable('sessions')
      .addColumn('id', text, primary)
      .addColumn('userId', text, deletedWith('users.id'))
      .addColumn('method', text, required)
      .addColumn('sharedDevice', 'smallint', required)
      .addColumn('device', text, required)
      .addColumn('usedGeneration', 'integer', required)
      .addColumn('createdAt', text, required)
      .addColumn('lastSeenAt', text, required)
      .addColumn('expiresAt', text, required)
      .execute();
    await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
    await db.schema
      .createTable('accessTokens')
      .addColumn('hash', text, primary)
      .addColumn('sessionId', text, deletedWith('sessions.id'))
      .addColumn('expiresAt', text, required)
      .execute();
    await db.schema.createIndex('accessTokensBySession').on('accessTokens').column('sessionId').execute();
    await db.schema
      .createTable('refreshTokens')
      .addColumn('hash', text, primary)
      .addColumn('sessionId', text, deletedWith('sessions.id'))
      .addColumn('generation', 'integer', required)
      .execute();
    await db.schema.createIndex('refreshTokensBySession').on('refreshTokens').column('sessionId').execute();
    await db.schema
      .createTable('oneTimeTokens')
      .addColumn('hash', text, primary)
      .addColumn('userId', text, deletedWith('users.id'))
      .addColumn('purpose', text, required)
      .addColumn('expiresAt', text, required)
      .execute();
    await db.schema.createIndex('oneTimeTokensByUser').on('oneTimeTokens').column('userId').execute();
    await db.schema
      .createTable('authenticators')
      .addColumn('userId', text, (column) => deletedWith('users.id')(column).primaryKey())
      .addColumn('secret', text)
      .addColumn('pendingSecret', text)
      .addColumn('usedStep', 'integer', required)
      .execute();
    await db.schema
      .createTable('recoveryCodes')
      .addColumn('userId', text, deletedWith('users.id'))
      .addColumn('hash', text, required)
      .addPrimaryKeyConstraint('recoveryCodesKey', ['userId', 'hash'])
      .execute();
  },
  '0002_040_signing_in_again': async ({ db, text }) => {
    await db.schema.alterTable('sessions').addColumn('provedAt', text).execute();
    await db.schema.alterTable('authenticators').addColumn('pendingUntil', text).execute();
  },
};
