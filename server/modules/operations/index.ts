import type { ServerModule } from '../../platform/module';

export const operations: ServerModule = {};
