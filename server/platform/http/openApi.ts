import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { type Endpoint, PROBLEM_TYPE } from '@schooldesk/contract/api';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Route } from './routes';

const problemSchema = z.object({
  status: z.number(),
  title: z.string(),
  code: z.string(),
  detail: z.string(),
  errors: z.record(z.string(), z.string()).optional(),
  current: z.unknown().optional(),
});

const ofType = (mediaType: string, schema: z.ZodType) => ({ content: { [mediaType]: { schema } } });

function answerWithoutJson({ sends, redirects, accepts }: Endpoint) {
  return sends ? { 200: ofType(sends, z.file()) } : { [redirects ? 303 : accepts ? 202 : 204]: z.null() };
}

/** Adds what only the document needs to the schemas that the route checks. */
export function describeRoute({ key, access }: Route, endpoint: Endpoint): SwaggerTransform {
  return ({ schema, ...rest }) =>
    jsonSchemaTransform({
      ...rest,
      schema: {
        ...schema,
        summary: endpoint.summary,
        tags: key.split('/').slice(1, 2),
        security: access === 'anyone' ? [] : [{ bearer: [] }],
        ...(endpoint.parts && { consumes: ['multipart/form-data'], body: endpoint.parts }),
        response: { ...(schema.response ?? answerWithoutJson(endpoint)), '4xx': ofType(PROBLEM_TYPE, problemSchema) },
      },
    });
}

/** Describes the routes that are added after this. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Schooldesk API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/api/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
