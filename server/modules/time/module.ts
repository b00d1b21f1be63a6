import type { ServerModule } from '../../platform/module';
import { timeRoutes } from './routes';
import { timeMigrations } from './schema';
import { stopStrandedTimers } from './timers';

export const timeModule: ServerModule = {
  migrations: timeMigrations,
  routes: timeRoutes,
  listeners: {
    'ticket.moved': (change, { ticket }) => stopStrandedTimers(change, { ticketId: ticket.id }),
    'access.changed': stopStrandedTimers,
  },
};
