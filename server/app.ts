import { stagingSweep } from './backup/staging';
import { administrationModule } from './modules/administration/module';
import { listHeldAssets } from './modules/assets';
import { assetsModule } from './modules/assets/module';
import { attachmentsModule } from './modules/attachments/module';
import { auditModule } from './modules/audit/module';
import { authenticate, signInSettings } from './modules/auth';
import { authModule } from './modules/auth/module';
import { awayModule } from './modules/away/module';
import { dashboardModule } from './modules/dashboard/module';
import { exportsModule } from './modules/exports/module';
import { importsModule } from './modules/imports/module';
import { articleFileRule } from './modules/knowledge';
import { knowledgeModule } from './modules/knowledge/module';
import { licensesModule } from './modules/licenses/module';
import { liveModule } from './modules/live/module';
import { loanersModule } from './modules/loaners/module';
import { lookupModule } from './modules/lookup/module';
import { mailModule } from './modules/mail/module';
import { notificationsModule } from './modules/notifications/module';
import { operationsModule } from './modules/operations/module';
import { peopleModule } from './modules/people/module';
import { queuesModule } from './modules/queues/module';
import { recurringModule } from './modules/recurring/module';
import { reportsModule } from './modules/reports/module';
import { requestFileRule } from './modules/requests';
import { requestsModule } from './modules/requests/module';
import { routingModule } from './modules/routing/module';
import { schoolsModule } from './modules/schools/module';
import { ssoModule } from './modules/sso/module';
import { ticketFileRule, visibleTickets } from './modules/tickets';
import { ticketsModule } from './modules/tickets/module';
import { timeModule } from './modules/time/module';
import { usersModule } from './modules/users/module';
import { workspacesModule } from './modules/workspaces/module';
import { createHttpServer, type HttpOptions } from './platform/http/server';
import type { ServerModule } from './platform/module';
import { throttleSweep } from './platform/throttle';

/**
 * A module imports only those listed before it, and listeners run in this order. What a module needs from a later one
 * is handed to it here.
 */
export const modules: readonly ServerModule[] = [
  auditModule,
  workspacesModule(signInSettings.read),
  schoolsModule,
  peopleModule(listHeldAssets),
  assetsModule(visibleTickets),
  lookupModule,
  usersModule,
  authModule,
  ssoModule,
  administrationModule,
  awayModule,
  queuesModule,
  routingModule,
  attachmentsModule({ ticket: ticketFileRule, request: requestFileRule, article: articleFileRule }),
  ticketsModule,
  recurringModule,
  requestsModule,
  loanersModule,
  timeModule,
  knowledgeModule,
  licensesModule,
  importsModule,
  operationsModule,
  reportsModule,
  dashboardModule,
  notificationsModule,
  mailModule,
  exportsModule,
  liveModule,
];

const routes = modules.flatMap((module) => module.routes ?? []);
export const services = modules.flatMap((module) => module.services ?? []);
export const tasks = [
  throttleSweep,
  stagingSweep,
  ...modules.flatMap(({ tasks = [], jobs = [] }) => [...tasks, ...jobs]),
];

export type AppOptions = Omit<HttpOptions, 'routes' | 'authenticate'>;

export const createApp = (options: AppOptions) => createHttpServer({ ...options, routes, authenticate });
