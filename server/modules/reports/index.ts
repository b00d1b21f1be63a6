import type { ServerModule } from '../../platform/module';

export const reports: ServerModule = {};
