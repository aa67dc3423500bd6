import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { paths } from '../paths';
import { Refusal } from '../refusal';

export const webPrefixes = { app: '/app', backOffice: '/office' } as const;

/** Serves a single-page build: its files, and its page for any path that is not a file. */
async function serveBuild(app: FastifyInstance, prefix: string, root: string): Promise<void> {
  await app.register(
    async (site) => {
      // The build writes a `.br` and a `.gz` beside each file, so nothing is compressed here.
      await site.register(serveStatic, {
        root,
        serve: false,
        preCompressed: true,
      });
      site.get<{ Params: { '*': string } }>(
        '/*',
        { config: { rateLimit: false } },
        (request, reply) => {
          const path = request.params['*'];
          reply.header('vary', 'accept-encoding');
          // Both bundlers put a hash of the content in these files' names.
          if (/^(?:_expo|assets)\//.test(path))
            return reply.sendFile(path, { maxAge: '1y', immutable: true });
          if (extname(path)) return reply.sendFile(path);
          if (!existsSync(root))
            throw new Refusal('not_found', 'This web page is not built; `npm start` builds it');
          return reply.sendFile('index.html');
        },
      );
    },
    { prefix },
  );
  app.get(prefix, (_, reply) => reply.redirect(`${prefix}/`));
}

export async function serveWebBuilds(app: FastifyInstance): Promise<void> {
  await serveBuild(app, webPrefixes.app, paths.webApp);
  await serveBuild(app, webPrefixes.backOffice, paths.backOffice);
  app.get('/', (_, reply) => reply.redirect(`${webPrefixes.app}/`));
}
