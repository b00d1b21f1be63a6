import type { ServerModule } from '../../platform/module';
import { alarmAudience } from './audience/alarms';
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
  listeners: [ticketAudience, alarmAudience, duplicateAudience, requestAudience, alertAudience, inboxDelivery],
  jobs: [inboxRetention],
};
