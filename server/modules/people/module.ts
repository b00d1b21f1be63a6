import type { ServerModule } from '../../platform/module';
import { type ListHeldAssets, personRoutes } from './routes';
import { peopleMigrations } from './schema';

export const peopleModule = (listHeldAssets: ListHeldAssets): ServerModule => ({
  migrations: peopleMigrations,
  routes: personRoutes(listHeldAssets),
});
