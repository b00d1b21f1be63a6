import { administrationModule } from './modules/administration';
import { assetsModule, listHeldAssets } from './modules/assets';
import { attachmentsModule } from './modules/attachments';
import { auditModule } from './modules/audit';
import { authModule, authenticate } from './modules/auth';
import { dashboardModule } from './modules/dashboard';
import { importsModule } from './modules/imports';
import { articleFileRule, knowledgeModule } from './modules/knowledge';
import { licensesModule } from './modules/licenses';
import { liveModule } from './modules/live';
import { lookupModule } from './modules/lookup';
import { notificationsModule } from './modules/notifications';
import { operationsModule } from './modules/operations';
import { peopleModule } from './modules/people';
import { queuesModule } from './modules/queues';
import { reportsModule } from './modules/reports';
import { requestFileRule, requestsModule } from './modules/requests';
import { setupModule } from './modules/setup';
import { ssoModule } from './modules/sso';
import { ticketFileRule, ticketsModule } from './modules/tickets';
import { timeModule } from './modules/time';
import { usersModule } from './modules/users';
import { workspacesModule } from './modules/workspaces';
import { createHttpServer, type HttpOptions } from './platform/http/server';
import type { ServerModule } from './platform/module';
import { throttleSweep } from './platform/throttle';

/**
 * A module imports only those listed before it, and listeners run in this order. What a module needs from a later one
 * is handed to it here.
 */
export const modules: readonly ServerModule[] = [
  auditModule,
  workspacesModule,
  peopleModule(listHeldAssets),
  assetsModule,
  lookupModule,
  usersModule,
  authModule,
  ssoModule,
  setupModule,
  administrationModule,
  queuesModule,
  attachmentsModule({ ticket: ticketFileRule, request: requestFileRule, article: articleFileRule }),
  ticketsModule,
  requestsModule,
  timeModule,
  knowledgeModule,
  licensesModule,
  importsModule,
  operationsModule,
  reportsModule,
  dashboardModule,
  notificationsModule,
  liveModule,
];

const routes = modules.flatMap((module) => module.routes ?? []);
export const tasks = [throttleSweep, ...modules.flatMap(({ tasks = [], jobs = [] }) => [...tasks, ...jobs])];

export type AppOptions = Omit<HttpOptions, 'routes' | 'authenticate'>;

export const createApp = (options: AppOptions) => createHttpServer({ ...options, routes, authenticate });
