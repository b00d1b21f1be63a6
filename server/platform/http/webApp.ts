import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Problem } from '../problem';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported app. Any other page address gets the app too, which routes it in the browser. */
export async function registerWebApp(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  if (webDir) {
    await app.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, file) {
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !/^\/(api|_expo|assets\/.*\.\w+)(\/|\?|$)/.test(request.url);
    if (!webDir || !isPage) throw Problem.notFound('Route');
    return reply.sendFile('index.html');
  });
}
