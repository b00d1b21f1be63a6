import type { ServerModule } from '../../platform/module';

export const requests: ServerModule = {};
