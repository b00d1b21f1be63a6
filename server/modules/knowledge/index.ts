import type { ServerModule } from '../../platform/module';

export const knowledge: ServerModule = {};
