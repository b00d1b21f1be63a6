import { API_HEADER, type Endpoint, type Method } from '@schooldesk/contract/api';
import { endpoints } from '@schooldesk/contract/endpoints';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Actor } from '../actor';
import type { Db } from '../database/tables';
import type { Platform } from '../platform';
import { Problem } from '../problem';
import { flawInInput } from './inputGuard';
import { describeRoute } from './openApi';
import { accessTokenOf, type Route } from './routes';

export interface ApiOptions {
  platform: Platform;
  routes: readonly Route[];
  authenticate(platform: Platform, accessToken: string): Promise<Actor | undefined>;
  publicUrl?: string;
}

// Far above a whole school signing in from one address at once.
const VISITOR_RATE = { max: 12_000, timeWindow: 60_000 };

function schemaOf(key: Route['key'], { query, body, response, creates }: Endpoint) {
  const names = [...key.matchAll(/:(\w+)/g)].map(([, name = '']) => [name, z.string()] as const);
  return {
    ...(names.length > 0 && { params: z.object(Object.fromEntries(names)) }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(response && { response: { [creates ? 201 : 200]: response } }),
  };
}

export function registerApi(app: FastifyInstance, { platform, routes, authenticate, publicUrl }: ApiOptions): void {
  const actors = new WeakMap<FastifyRequest, Actor>();

  async function actorOf(request: FastifyRequest, db: Db): Promise<Actor> {
    const actor = await authenticate({ ...platform, db }, accessTokenOf(request));
    if (!actor) throw Problem.unauthenticated();
    return actor;
  }

  // Runs before the body is read, so that a stranger cannot make the server parse anything.
  async function requireSession(request: FastifyRequest): Promise<void> {
    actors.set(request, await actorOf(request, platform.db));
  }

  for (const route of routes) {
    const [method, path] = route.key.split(' ') as [Method, string];
    const endpoint: Endpoint = endpoints[route.key];
    const isOpen = route.access === 'anyone';
    app.route({
      method,
      url: `/api${path}`,
      schema: schemaOf(route.key, endpoint),
      config: { rateLimit: isOpen && VISITOR_RATE, swaggerTransform: describeRoute(route, endpoint) },
      onRequest: isOpen || route.checksSession ? [] : [requireSession],
      preValidation(request, _reply, done) {
        if (endpoint.body) request.body ??= {};
        done(flawInInput(request.params) ?? flawInInput(request.query) ?? flawInInput(request.body));
      },
      async handler(request, reply) {
        void reply.header(API_HEADER, '1').header('cache-control', 'no-store');
        const { db, dialect } = platform;
        const origin = publicUrl ?? `${request.protocol}://${request.host}`;
        const input = request as Pick<Parameters<Route['handle']>[0], 'params' | 'query' | 'body'>;
        const { params, query, body } = input;
        const actor = actors.get(request) ?? null;
        const answer = await route.handle({
          platform,
          db,
          dialect,
          actor,
          actorNow: (tx) => actorOf(request, tx),
          params,
          query,
          body,
          origin,
          request,
          reply,
        });
        if (reply.sent) return reply;
        if (answer === undefined) return reply.code(endpoint.accepts ? 202 : 204).send();
        return reply.code(endpoint.creates ? 201 : 200).send(answer);
      },
    });
  }
}
