import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { findPostgres } from './scripts/postgres/find.js';

const withPostgres = Boolean(findPostgres() ?? process.env.CI);
if (!withPostgres) console.warn('PostgreSQL is not installed, so the API tests run on SQLite only.');

const project = (test) => ({ extends: true, test });
const apiTests = ['server/**/*.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('client', import.meta.url)) } },
  test: {
    // Generous, because the limit is there to end a hang and not to measure speed.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    setupFiles: ['scripts/postgres/choose-database.js'],
    projects: [
      project({ name: 'unit', include: ['{contract,client,bench}/**/*.test.ts', 'scripts/**/*.test.js'] }),
      project({ name: 'sqlite', include: apiTests }),
      ...(withPostgres
        ? [project({ name: 'postgres', include: apiTests, globalSetup: 'scripts/postgres/global-setup.js' })]
        : []),
    ],
  },
});
