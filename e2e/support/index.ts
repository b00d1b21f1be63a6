export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility.ts';
export { demoPassword } from './accounts.ts';
export { test } from './fixtures.ts';
export { signIn } from './sign-in.ts';
export { viewports } from './viewports.ts';
