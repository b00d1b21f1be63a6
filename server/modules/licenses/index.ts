import type { ServerModule } from '../../platform/module';

export const licenses: ServerModule = {};
