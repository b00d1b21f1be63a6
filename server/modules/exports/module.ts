import type { ServerModule } from '../../platform/module';
import { exportRoutes } from './routes';

export const exportsModule: ServerModule = { routes: exportRoutes };
