import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../config';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route answers with JSON or a download, never with a page. */
    servesData?: true;
  }
}

/** These tell a browser how to treat a page's windows, links and scripts. Data has none. */
const PAGE_ONLY = {
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
} as const;

export function addSecurityHeaders(app: FastifyInstance, { mapTileUrl, mode }: Config): void {
  const strictTransportSecurity = mode === 'real';
  const tileOrigins = mapTileUrl ? [new URL(mapTileUrl).origin] : [];
  const directives = { defaultSrc: ["'self'"], frameAncestors: ["'none'"] };
  const forData = helmet({
    ...PAGE_ONLY,
    strictTransportSecurity,
    contentSecurityPolicy: { useDefaults: false, directives },
  });
  const forPages = helmet({
    strictTransportSecurity,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        ...directives,
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        formAction: ["'self'"],
        // Both web builds write their styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...tileOrigins],
        connectSrc: ["'self'", 'data:', 'blob:'],
      },
    },
  });
  // Fastify's own plugin for helmet builds the middleware again for every request.
  app.addHook('onRequest', (request, reply, done) =>
    (request.routeOptions.config.servesData ? forData : forPages)(request.raw, reply.raw, () =>
      done(),
    ),
  );
}
