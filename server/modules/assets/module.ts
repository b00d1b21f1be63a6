import type { ServerModule } from '../../platform/module';
import { assetRoutes } from './routes';

export const assetsModule: ServerModule = { routes: assetRoutes };
