import type { ServerModule } from '../../platform/module';

export const administration: ServerModule = {};
