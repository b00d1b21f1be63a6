import type { z } from 'zod';
import { administrationEndpoints } from './administration/endpoints';
import { assetEndpoints } from './assets/endpoints';
import { attachmentEndpoints } from './attachments/endpoints';
import { auditEndpoints } from './audit/endpoints';
import { authEndpoints } from './auth/endpoints';
import { awayEndpoints } from './away/endpoints';
import { dashboardEndpoints } from './dashboard/endpoints';
import { demoEndpoints } from './demo/endpoints';
import { exportEndpoints } from './exports/endpoints';
import { importEndpoints } from './imports/endpoints';
import { knowledgeEndpoints } from './knowledge/endpoints';
import { licenseEndpoints } from './licenses/endpoints';
import { liveEndpoints } from './live/endpoints';
import { loanerEndpoints } from './loaners/endpoints';
import { lookupEndpoints } from './lookup/endpoints';
import { mailEndpoints } from './mail/endpoints';
import { heldMailEndpoints } from './mail/held';
import { notificationEndpoints } from './notifications/endpoints';
import { operationEndpoints } from './operations/endpoints';
import { personEndpoints } from './people/endpoints';
import { queueEndpoints } from './queues/endpoints';
import { recurringEndpoints } from './recurring/endpoints';
import { reportEndpoints } from './reports/endpoints';
import { requestEndpoints } from './requests/endpoints';
import { routingEndpoints } from './routing/endpoints';
import { schoolEndpoints } from './schools/endpoints';
import { ssoEndpoints } from './sso/endpoints';
import { ticketEndpoints } from './tickets/endpoints';
import { timeEndpoints } from './time/endpoints';
import { userEndpoints } from './users/endpoints';
import { workspaceEndpoints } from './workspaces/endpoints';

export const endpoints = {
  ...administrationEndpoints,
  ...assetEndpoints,
  ...attachmentEndpoints,
  ...auditEndpoints,
  ...authEndpoints,
  ...awayEndpoints,
  ...dashboardEndpoints,
  ...demoEndpoints,
  ...exportEndpoints,
  ...importEndpoints,
  ...knowledgeEndpoints,
  ...licenseEndpoints,
  ...liveEndpoints,
  ...loanerEndpoints,
  ...lookupEndpoints,
  ...mailEndpoints,
  ...heldMailEndpoints,
  ...notificationEndpoints,
  ...operationEndpoints,
  ...personEndpoints,
  ...queueEndpoints,
  ...recurringEndpoints,
  ...reportEndpoints,
  ...requestEndpoints,
  ...routingEndpoints,
  ...schoolEndpoints,
  ...ssoEndpoints,
  ...ticketEndpoints,
  ...timeEndpoints,
  ...userEndpoints,
  ...workspaceEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointKey = keyof Endpoints;

type Part = 'query' | 'body' | 'response';

/** A part of an endpoint as its sender writes it. */
export type Sent<Key extends EndpointKey, Name extends Part> =
  Endpoints[Key] extends Record<Name, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

/** A part of an endpoint as its receiver gets it, after parsing. */
export type Received<Key extends EndpointKey, Name extends Part> =
  Endpoints[Key] extends Record<Name, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;
