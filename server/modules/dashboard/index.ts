import type { ServerModule } from '../../platform/module';

export const dashboard: ServerModule = {};
