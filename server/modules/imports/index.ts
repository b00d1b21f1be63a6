import type { ServerModule } from '../../platform/module';
import { importRoutes } from './routes';

export const imports: ServerModule = { routes: importRoutes };
