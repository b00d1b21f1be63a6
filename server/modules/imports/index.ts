import type { ServerModule } from '../../platform/module';

export const imports: ServerModule = {};
