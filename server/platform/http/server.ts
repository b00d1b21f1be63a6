import type { Writable } from 'node:stream';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { API_HEADER } from '@schooldesk/contract/api';
import Fastify, { type FastifyError, type FastifyInstance, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { type ApiOptions, registerApi } from './api';
import { registerOpenApi } from './openApi';
import { sendProblem } from './problems';
import { registerWebApp } from './webApp';

export interface HttpOptions extends ApiOptions {
  webDir?: string;
  logLevel?: string;
  logStream?: Writable;
  /** The addresses of proxies whose forwarding headers are believed. */
  trustProxy?: string;
  /** The origin of Expo's development server, which may then call the API. */
  devOrigin?: string;
  /** Runs before any route is added. */
  extend?(app: FastifyInstance): void;
}

const MAX_JSON_BYTES = 1024 * 1024;

const SELF = ["'self'"];
const CONTENT_POLICY = {
  defaultSrc: SELF,
  // The barcode reader is WebAssembly, and React Native for Web writes its styles into the page.
  scriptSrc: [...SELF, "'wasm-unsafe-eval'"],
  styleSrc: [...SELF, "'unsafe-inline'"],
  imgSrc: [...SELF, 'blob:', 'data:'],
  connectSrc: [...SELF, 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: SELF,
  frameAncestors: ["'none'"],
};

// Database errors carry the values of their rows in other properties.
const describeError = ({ name, message, code, stack = '' }: FastifyError) => ({ type: name, message, code, stack });

/** Checks an answer and strips what its schema does not name. A schema is compiled when it is first needed. */
function serializerCompiler({ schema }: { schema: z.ZodType }) {
  let compiled: z.ZodType | undefined;
  return (answer: unknown) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
}

export async function createHttpServer(options: HttpOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: options.logLevel ?? 'info', stream: options.logStream, serializers: { err: describeError } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 15 * 60_000,
    frameworkErrors: sendProblem,
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler).setErrorHandler(sendProblem);

  // An action without a body is often sent with a JSON content type all the same.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });

  // The route's pattern stands in for its address, which can hold search words and sign-on codes.
  app.addHook('onResponse', (request, reply, done) => {
    const quiet = request.method === 'GET' && reply.statusCode < 400;
    const entry = { method: request.method, route: request.routeOptions.url, status: reply.statusCode };
    request.log[quiet ? 'debug' : 'info']({ ...entry, ms: Math.round(reply.elapsedTime) }, 'request');
    done();
  });

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: options.publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
    // Browsers complain about these two on plain-http addresses, which a school's first trial often has.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  if (options.devOrigin) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: options.devOrigin, credentials: true, methods, exposedHeaders: [API_HEADER] });
  }
  await app.register(cookie);
  await app.register(multipart);
  await app.register(rateLimit, { global: false });
  await registerOpenApi(app);

  options.extend?.(app);
  registerApi(app, options);
  await registerWebApp(app, options.webDir);
  return app;
}
