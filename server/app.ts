import { administration } from './modules/administration';
import { attachments } from './modules/attachments';
import { audit } from './modules/audit';
import { auth } from './modules/auth';
import { authenticate } from './modules/auth/sessions';
import { dashboard } from './modules/dashboard';
import { imports } from './modules/imports';
import { knowledge } from './modules/knowledge';
import { licenses } from './modules/licenses';
import { live } from './modules/live';
import { lookup } from './modules/lookup';
import { notifications } from './modules/notifications';
import { operations } from './modules/operations';
import { queues } from './modules/queues';
import { reports } from './modules/reports';
import { requests } from './modules/requests';
import { sso } from './modules/sso';
import { tickets } from './modules/tickets';
import { time } from './modules/time';
import { users } from './modules/users';
import { workspaces } from './modules/workspaces';
import { createHttpServer, type HttpOptions } from './platform/http/server';
import type { ServerModule } from './platform/module';
import { throttleSweep } from './platform/throttle';

export const modules: readonly ServerModule[] = [
  administration,
  attachments,
  audit,
  auth,
  dashboard,
  imports,
  knowledge,
  licenses,
  live,
  lookup,
  notifications,
  operations,
  queues,
  reports,
  requests,
  sso,
  tickets,
  time,
  users,
  workspaces,
];

const routes = modules.flatMap((module) => module.routes ?? []);
export const jobs = [throttleSweep, ...modules.flatMap((module) => module.jobs ?? [])];

export type AppOptions = Omit<HttpOptions, 'routes' | 'authenticate'>;

export const createApp = (options: AppOptions) => createHttpServer({ ...options, routes, authenticate });
