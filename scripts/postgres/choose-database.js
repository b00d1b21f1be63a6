import { inject } from 'vitest';

// Only the project's own cluster is ever used, never a database named in the developer's shell.
const url = inject('databaseUrl');
if (url) process.env.TEST_DATABASE_URL = url;
else delete process.env.TEST_DATABASE_URL;
