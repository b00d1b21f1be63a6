import { deletedWith, type Migrations, primary, required } from '../../platform/database/migrate';

declare module '../../platform/database/tables' {
  interface Tables {
    /** `usedGeneration` is that of the newest refresh token that has been presented. */
    sessions: { id: string; userId: string; usedGeneration: number; createdAt: string; expiresAt: string };
    accessTokens: { hash: string; sessionId: string; expiresAt: string };
    refreshTokens: { hash: string; sessionId: string; generation: number };
  }
}

export const authMigrations: Migrations = {
  '0001_040_auth': async ({ db, text }) => {
    await db.schema
      .createTable('sessions')
      .addColumn('id', text, primary)
      .addColumn('userId', text, deletedWith('users.id'))
      .addColumn('usedGeneration', 'integer', required)
      .addColumn('createdAt', text, required)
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
  },
};
