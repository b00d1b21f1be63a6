import { open } from '../../platform/http/routes';
import type { ServerModule } from '../../platform/module';
import { completeSetup, requireSetupToken } from './service';

export const setupModule: ServerModule = {
  routes: [
    open('POST /setup/check', ({ db, body }) => requireSetupToken(db, body.token)),
    open('POST /setup', completeSetup),
  ],
};
