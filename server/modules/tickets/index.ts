import type { ServerModule } from '../../platform/module';
import { ticketRoutes } from './routes';
import { ticketMigrations } from './schema';

export const tickets: ServerModule = { migrations: ticketMigrations, routes: ticketRoutes };
