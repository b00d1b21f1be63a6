import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (test) => ({ extends: true, test });
const apiProject = (name, ...setups) =>
  project({ name, include: ['server/**/*.test.ts'], globalSetup: ['scripts/vitest/build-server.js', ...setups] });

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('client', import.meta.url)) } },
  test: {
    // Generous, because the limit is there to end a hang and not to measure speed.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // A worker loads the server once for all its files.
    isolate: false,
    setupFiles: ['scripts/postgres/choose-database.js', 'scripts/vitest/restore-globals.js'],
    projects: [
      project({ name: 'unit', include: ['{contract,client,bench}/**/*.test.ts', 'scripts/**/*.test.js'] }),
      apiProject('sqlite'),
      apiProject('postgres', 'scripts/postgres/global-setup.js'),
    ],
  },
});
