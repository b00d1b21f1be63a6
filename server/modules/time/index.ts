import type { ServerModule } from '../../platform/module';
import { timeRoutes } from './routes';
import { timeMigrations } from './schema';
import { stopStrandedTimers } from './timers';

export const time: ServerModule = {
  migrations: timeMigrations,
  routes: timeRoutes,
  listeners: { 'ticket.moved': stopStrandedTimers },
};
