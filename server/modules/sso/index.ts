import type { ServerModule } from '../../platform/module';

export const sso: ServerModule = {};
