import type { ServerModule } from '../../platform/module';
import { alertAudience } from './audience/alerts';
import { duplicateAudience } from './audience/duplicates';
import { requestAudience } from './audience/requests';
import { ticketAudience } from './audience/tickets';
import { inboxDelivery } from './inbox/delivery';
import { inboxRetention } from './inbox/retention';
import { notificationRoutes } from './routes';
import { notificationMigrations } from './schema';

export const notificationsModule: ServerModule = {
  migrations: notificationMigrations,
  routes: notificationRoutes,
  listeners: [ticketAudience, duplicateAudience, requestAudience, alertAudience, inboxDelivery],
  jobs: [inboxRetention],
};
