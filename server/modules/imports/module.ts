import type { ServerModule } from '../../platform/module';
import { importRoutes } from './routes';

export const importsModule: ServerModule = { routes: importRoutes };
