import type { ServerModule } from '../../platform/module';
import { type ListHeldAssets, personRoutes } from './routes';

export const peopleModule = (listHeldAssets: ListHeldAssets): ServerModule => ({
  routes: personRoutes(listHeldAssets),
});
